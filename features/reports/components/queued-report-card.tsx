import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import {
  ActionMenu,
  Button,
  Card,
  Notice,
  Row,
  StatusChip,
  useCopyText,
  useShowError,
} from '@/shared/components';
import { useFormatters, useProblemMessages } from '@/shared/i18n';
import { useOfflineQueue } from '@/shared/runtime';

import { confirmReportDiscard } from '../confirm-report-discard';
import { useEditRefusedReport, type QueuedReport } from '../hooks/use-edit-refused-report';
import { ReportHeading } from './report-heading';

/** A report that is still on the phone: waiting for a connection, or refused by the server. */
export function QueuedReportCard({ item }: { item: QueuedReport }) {
  const { t } = useTranslation(['reports', 'common']);
  const { formatRelativeTime } = useFormatters();
  const { getProblemMessage } = useProblemMessages();
  const queue = useOfflineQueue();
  const edit = useMutation({ mutationFn: useEditRefusedReport(), onError: useShowError() });
  const copyText = useCopyText();
  const { body, images, refusal } = item;
  const caption = [t(`shortType.${body.type}`), item.appName, formatRelativeTime(body.createdAt)];
  const heading = (
    <ReportHeading type={body.type} title={body.title} caption={caption.join(t('separator'))} />
  );

  if (!refusal) {
    return (
      <Card>
        {heading}
        <Row gap="sm" wrap>
          <StatusChip tone="warning" icon={Clock} label={t('queued.waiting')} />
          {images.length > 0 && (
            <StatusChip icon={Images} label={t('screenshots.count', { count: images.length })} />
          )}
        </Row>
      </Card>
    );
  }

  async function discardReport() {
    if (await confirmReportDiscard(t)) await queue.discard(item.id);
  }

  return (
    <Card tone="error">
      {heading}
      <Notice
        tone="error"
        icon={CircleAlert}
        title={t('queued.refused')}
        message={getProblemMessage(refusal)}
      />
      <Row gap="sm">
        <Button
          fill
          icon={Pencil}
          label={t('queued.edit')}
          loading={edit.isPending}
          onPress={() => edit.mutate(item)}
        />
        <ActionMenu
          title={body.title}
          actions={[
            {
              label: t('common:actions.retry'),
              icon: RotateCw,
              onPress: () => void queue.retry(item.id),
            },
            {
              label: t('queued.copy'),
              icon: Copy,
              onPress: () => void copyText(`${body.title}\n\n${body.steps}`),
            },
            {
              label: t('discard.confirm'),
              icon: Trash,
              destructive: true,
              onPress: () => void discardReport(),
            },
          ]}
        />
      </Row>
    </Card>
  );
}
