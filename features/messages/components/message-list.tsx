import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { Message } from '@/shared/api';
import { Button, Column, Text } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

import type { MessagesQuery } from '../queries';
import { MessageBubble } from './message-bubble';

interface MessageListProps {
  query: MessagesQuery;
  /** Newest first. */
  messages: Message[];
  counterpartName: string;
}

/** The newest message is at the bottom, and scrolling up loads earlier ones. */
export function MessageList({ query, messages, counterpartName }: MessageListProps) {
  const { t } = useTranslation('messages');
  const { formatDate, formatTime } = useFormatters();

  function loadEarlierMessages() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  function renderMessage(message: Message, earlierMessage: Message | undefined) {
    const date = formatDate(message.createdAt);
    const startsDay = !earlierMessage || formatDate(earlierMessage.createdAt) !== date;
    return (
      <Column>
        {startsDay && (
          <Text variant="label" color="textSecondary" align="center">
            {date}
          </Text>
        )}
        <MessageBubble
          message={message}
          counterpartName={counterpartName}
          time={formatTime(message.createdAt)}
          showsReportLink
        />
      </Column>
    );
  }

  return (
    <FlatList
      inverted
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={({ item, index }) => renderMessage(item, messages[index + 1])}
      onEndReached={loadEarlierMessages}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="text"
            label={t('showEarlier')}
            loading={query.isFetchingNextPage}
            onPress={loadEarlierMessages}
          />
        ) : null
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, padding: spacing.lg } });
