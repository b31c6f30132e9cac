import { router, useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { MemberMenu } from '@/features/safety';
import {
  EmptyState,
  Notice,
  QueryPlaceholder,
  Skeleton,
  StackScreen,
  useMemberLabels,
} from '@/shared/components';
import { spacing } from '@/shared/theme';

import { MessageComposer } from '../components/message-composer';
import { MessageList } from '../components/message-list';
import { useMarkMessagesRead, useMessages } from '../queries';

export function ThreadScreen() {
  const { t } = useTranslation('messages');
  const { formatName } = useMemberLabels();
  const { id, reportId, reportTitle } = useLocalSearchParams<{
    id: string;
    reportId?: string;
    reportTitle?: string;
  }>();
  const query = useMessages(id);
  useMarkMessagesRead(query, id);

  if (!query.data?.thread) {
    return (
      <StackScreen title={t('title')}>
        <QueryPlaceholder query={query} skeleton={<Skeleton count={3} />} />
      </StackScreen>
    );
  }

  const { thread, messages } = query.data;
  const name = formatName(thread.counterpart);
  const footer = thread.isClosed ? (
    <Notice message={t('closed')} />
  ) : (
    <MessageComposer
      key={id}
      assignmentId={id}
      report={reportId && reportTitle ? { id: reportId, title: reportTitle } : undefined}
      onRemoveReport={() => router.setParams({ reportId: undefined, reportTitle: undefined })}
    />
  );

  return (
    <StackScreen
      title={name}
      subtitle={thread.app.name}
      right={<MemberMenu member={thread.counterpart} />}
      body="list"
      footer={footer}
    >
      {messages.length > 0 ? (
        <MessageList query={query} messages={messages} counterpartName={name} />
      ) : (
        <ScrollView contentContainerStyle={styles.empty}>
          <EmptyState
            icon={MessageCircle}
            title={t('empty.title')}
            message={thread.isClosed ? undefined : t('empty.message', { name })}
          />
        </ScrollView>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1, paddingHorizontal: spacing.lg } });
