import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/shared/components';
import { useDraftStorage } from '@/shared/forms';
import type { QueueItem } from '@/shared/offline-queue';
import { useOfflineQueue } from '@/shared/runtime';
import { useServices } from '@/shared/services';

import { getDraftName, reportDraftSchema } from '../report-draft';

export type QueuedReport = Extract<QueueItem, { kind: 'bugReport' }>;

/** Returns the function that moves a refused report from the queue back into the form. */
export function useEditRefusedReport() {
  const { t } = useTranslation('reports');
  const { fileStorage } = useServices();
  const queue = useOfflineQueue();
  const storage = useDraftStorage(reportDraftSchema);

  return async function editRefusedReport({ id, body, images }: QueuedReport) {
    const { assignmentId, type, title, steps, createdAt } = body;
    const draftName = getDraftName(assignmentId);
    const otherDraft = await storage.read(draftName);
    if (otherDraft) {
      const isConfirmed = await confirm({
        title: t('replaceDraft.title'),
        message: t('replaceDraft.message'),
        confirmLabel: t('replaceDraft.confirm'),
        destructive: true,
      });
      if (!isConfirmed) return;
      await Promise.all(otherDraft.images.map(fileStorage.remove));
    }
    await storage.write(draftName, { type, title, steps, createdAt, images });
    await queue.withdraw(id);
    router.push(`/assignments/${assignmentId}/report`);
  };
}
