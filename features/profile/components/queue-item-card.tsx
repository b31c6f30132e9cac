import { useMutation } from '@tanstack/react-query';
import Bug from 'lucide-react-native/icons/bug';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PackageSearch from 'lucide-react-native/icons/package-search';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { useEditRefusedReport } from '@/features/reports';
import {
  Button,
  ButtonRow,
  Card,
  Column,
  confirm,
  IconTile,
  Notice,
  Row,
  StatusChip,
  Text,
  TextColumn,
  useShowError,
} from '@/shared/components';
import { useFormatters, useProblemMessages } from '@/shared/i18n';
import type { QueueItem } from '@/shared/offline-queue';
import { useOfflineQueue } from '@/shared/runtime';

const kindIcons = {
  session: Play,
  installCheck: PackageSearch,
  bugReport: Bug,
  featureTick: ListChecks,
};

function getCreationTime(item: QueueItem): string {
  switch (item.kind) {
    case 'session':
      return item.body.openedAt;
    case 'installCheck':
      return item.body.checkedAt;
    case 'bugReport':
      return item.body.createdAt;
    case 'featureTick':
      return item.body.changedAt;
  }
}

export function QueueItemCard({ item }: { item: QueueItem }) {
  const { t } = useTranslation('profile');
  const { formatDateTime } = useFormatters();
  return (
    <Card tone={item.refusal ? 'error' : undefined}>
      <Row wrap>
        <IconTile icon={kindIcons[item.kind]} />
        <TextColumn gap="xs">
          <Row wrap justify="space-between" gap="xs">
            <Text variant="cardTitle">{'appName' in item ? item.appName : t('queue.allApps')}</Text>
            {item.refusal ? (
              <StatusChip tone="error" label={t('queue.refused')} />
            ) : (
              <StatusChip tone="warning" label={t('queue.pending')} />
            )}
          </Row>
          <Text variant="caption" color="textSecondary">
            {t(`queue.kinds.${item.kind}`, { time: formatDateTime(getCreationTime(item)) })}
          </Text>
        </TextColumn>
      </Row>
      {item.kind === 'bugReport' && <Text weight="medium">{item.body.title}</Text>}
      {item.kind === 'featureTick' && (
        <Column gap="xs">
          <Text weight="medium">
            {t(item.body.isTicked ? 'queue.ticked' : 'queue.unticked', {
              title: item.featureTitle,
            })}
          </Text>
          {item.body.note ? (
            <Text selectable color="textSecondary">
              {item.body.note}
            </Text>
          ) : null}
        </Column>
      )}
      {item.refusal && <RefusalPanel item={item} refusal={item.refusal} />}
    </Card>
  );
}

function RefusalPanel({
  item,
  refusal,
}: {
  item: QueueItem;
  refusal: NonNullable<QueueItem['refusal']>;
}) {
  const { t } = useTranslation(['profile', 'common']);
  const { getProblemMessage } = useProblemMessages();
  const queue = useOfflineQueue();
  const editRefusedReport = useEditRefusedReport();
  const showError = useShowError();
  const retry = useMutation({ mutationFn: () => queue.retry(item.id), onError: showError });
  const discard = useMutation({ mutationFn: () => queue.discard(item.id), onError: showError });

  async function requestDiscard() {
    const isConfirmed = await confirm({
      title: t('queue.discardTitle'),
      message: t(`queue.discardMessages.${item.kind}`),
      confirmLabel: t('queue.confirmDiscard'),
      destructive: true,
    });
    if (isConfirmed) discard.mutate();
  }

  return (
    <>
      <Notice tone="error" message={getProblemMessage(refusal)} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('queue.discard')}
          loading={discard.isPending}
          onPress={requestDiscard}
        />
        <Button
          label={t('common:actions.retry')}
          loading={retry.isPending}
          onPress={() => retry.mutate()}
        />
      </ButtonRow>
      {item.kind === 'bugReport' && (
        <Button
          variant="text"
          icon={Pencil}
          label={t('queue.editReport')}
          onPress={() => editRefusedReport(item).catch(showError)}
        />
      )}
    </>
  );
}
