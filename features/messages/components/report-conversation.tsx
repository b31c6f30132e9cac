import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import type { BugReport } from '@/shared/api';
import {
  Button,
  Card,
  Notice,
  SectionHeader,
  SkeletonBlock,
  Text,
  useMemberLabels,
} from '@/shared/components';
import { useFormatters } from '@/shared/i18n';

import { useMarkMessagesRead, useMessages } from '../queries';
import { MessageBubble } from './message-bubble';

const SKELETON_HEIGHT = 40;

/** The messages that refer to a report, for its reporter and the app's owner. */
export function ReportConversation({ report }: { report: BugReport }) {
  const { t } = useTranslation(['messages', 'common']);
  const { formatName } = useMemberLabels();
  const { formatRelativeTime } = useFormatters();
  const query = useMessages(report.assignmentId, report.id);
  useMarkMessagesRead(query, report.assignmentId, report.id);

  function openThread() {
    router.navigate({
      pathname: '/assignments/[id]/thread',
      params: { id: report.assignmentId, reportId: report.id, reportTitle: report.title },
    });
  }

  function renderContent() {
    if (!query.data?.thread) {
      if (!query.isError) return <SkeletonBlock height={SKELETON_HEIGHT} />;
      const retry = { label: t('common:actions.retry'), onPress: () => void query.refetch() };
      return <Notice message={t('conversation.failed')} action={retry} />;
    }
    const { thread, messages } = query.data;
    const name = formatName(thread.counterpart);
    return (
      <>
        {query.hasNextPage && (
          <Button
            variant="text"
            label={t('showEarlier')}
            loading={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        )}
        {[...messages].reverse().map((message) => (
          <MessageBubble
            key={message.id}
            message={message}
            counterpartName={name}
            time={formatRelativeTime(message.createdAt)}
          />
        ))}
        {messages.length === 0 && (
          <Text variant="caption" color="textSecondary">
            {t('conversation.empty')}
          </Text>
        )}
        {thread.isClosed ? (
          <Notice message={t('closed')} />
        ) : (
          <Button
            variant="secondary"
            icon={MessageCircle}
            label={t('writeTo', { name })}
            onPress={openThread}
          />
        )}
      </>
    );
  }

  return (
    <Card>
      <SectionHeader title={t('title')} />
      {renderContent()}
    </Card>
  );
}
