import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Assignment } from '@/shared/api';
import { navigateBack, showSnackbar } from '@/shared/components';
import { useDraftStorage } from '@/shared/forms';
import { useIsOffline, useOfflineQueue, useServerClock } from '@/shared/runtime';
import { useServices } from '@/shared/services';

import { confirmReportDiscard } from '../confirm-report-discard';
import {
  getDraftName,
  isDraftEmpty,
  reportDraftSchema,
  reportFormSchema,
  type ReportDraft,
} from '../report-draft';
import { useDeviceFacts } from './use-device-facts';

/** The Bug Report form. Every change is stored on the phone, and submitting queues the report. */
export function useReportForm(assignment: Assignment, initialValues: ReportDraft) {
  const { t } = useTranslation('reports');
  const { fileStorage, getDeviceInfo, haptics } = useServices();
  const queue = useOfflineQueue();
  const serverClock = useServerClock();
  const isOffline = useIsOffline();
  const storage = useDraftStorage(reportDraftSchema);
  const deviceFacts = useDeviceFacts(assignment);
  const form = useForm({ resolver: zodResolver(reportFormSchema), defaultValues: initialValues });
  const draftName = getDraftName(assignment.id);
  // A second tap can arrive before the button renders as busy, and one form is one report.
  const isSubmitted = useRef(false);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (isSubmitted.current) return;
          void (isDraftEmpty(values)
            ? storage.remove(draftName)
            : storage.write(draftName, values));
        },
      }),
    [form, storage, draftName],
  );

  async function deleteDraft() {
    await storage.remove(draftName);
    await Promise.all(form.getValues('images').map(fileStorage.remove));
  }

  async function queueReport({ images, createdAt, ...fields }: ReportDraft) {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    const body = {
      ...fields,
      ...deviceFacts,
      id: randomUUID(),
      assignmentId: assignment.id,
      createdAt: createdAt ?? serverClock.now().toISOString(),
      timeZone: getDeviceInfo().timeZone,
    };
    try {
      await queue.enqueue({ kind: 'bugReport', appName: assignment.app.name, body, images });
    } catch {
      isSubmitted.current = false;
      showSnackbar(t('form.saveFailed'));
      return;
    }
    await deleteDraft();
    haptics.play('success');
    showSnackbar(t(isOffline ? 'form.queuedOffline' : 'form.queued'), {
      label: t('form.viewReports'),
      onPress: () => router.push('/reports'),
    });
    router.dismissTo('/testing');
  }

  async function discardDraft() {
    if (!(await confirmReportDiscard(t))) return;
    await deleteDraft();
    navigateBack();
  }

  return { form, deviceFacts, submit: () => form.handleSubmit(queueReport)(), discardDraft };
}
