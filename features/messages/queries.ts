import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import {
  invalidateTopics,
  listMessages,
  markMessagesRead,
  sendMessage,
  type LiveTopic,
  type MessageSubmission,
} from '@/shared/api';

const getThreadKey = (assignmentId: string) => ['messages', assignmentId];

/** The topics whose data holds unread counts. */
const UNREAD_COUNT_TOPICS: LiveTopic[] = ['messages', 'assignments', 'apps', 'reports'];

export type MessagesQuery = ReturnType<typeof useMessages>;

/** A thread's messages, newest first. With `reportId`, only those that refer to that report. */
export function useMessages(assignmentId: string, reportId?: string) {
  return useInfiniteQuery({
    queryKey: [...getThreadKey(assignmentId), { reportId }],
    queryFn: ({ pageParam }) =>
      listMessages(assignmentId, { reportId, cursor: pageParam ?? undefined }),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: ({ pages }) => ({
      thread: pages[0]?.thread,
      messages: pages.flatMap((page) => page.items),
    }),
  });
}

/** Stays pending until the thread shows the new message. */
export function useSendMessage(assignmentId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (submission: MessageSubmission) => sendMessage(assignmentId, submission),
    onSettled: () => queryClient.invalidateQueries({ queryKey: getThreadKey(assignmentId) }),
  });
}

/** Marks the loaded messages as read while their screen is in front. */
export function useMarkMessagesRead(query: MessagesQuery, assignmentId: string, reportId?: string) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const { mutate } = useMutation({
    mutationFn: (lastMessageId: string) =>
      markMessagesRead(assignmentId, { lastMessageId, reportId }),
    onSuccess: () => invalidateTopics(queryClient, UNREAD_COUNT_TOPICS),
  });

  const newestUnreadId = query.data?.messages.find((message) => message.isUnread)?.id;
  useEffect(() => {
    if (isFocused && newestUnreadId) mutate(newestUnreadId);
  }, [isFocused, newestUnreadId, mutate]);
}
