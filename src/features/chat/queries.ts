import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { api, fetchJson } from '@/api/client';
import { queryClient, SAVED_OFFLINE } from '@/api/queryClient';
import type { Message, Schemas } from '@/api/types';
import { showErrorToast } from '@/components/toast';

import { appendOlderPage, mergeNewestPage, trimHistory, upsertMessage, type MessageHistory } from './messageHistory';

export type Thread = Schemas['ThreadRead'];

const chatKeys = {
  threads: ['threads'],
  histories: ['messages'],
  history: (threadId: string) => ['messages', threadId],
};

export const threadsQuery = queryOptions({
  queryKey: chatKeys.threads,
  queryFn: async () => {
    const threads = await fetchJson<Thread[]>('/threads');
    // The saved messages of a thread go when the user loses it.
    queryClient.removeQueries({
      queryKey: chatKeys.histories,
      predicate: ({ queryKey }) => !threads.some(({ id }) => queryKey.includes(id)),
    });
    return threads;
  },
  ...SAVED_OFFLINE,
});

export function useThreads(): UseQueryResult<Thread[]> {
  return useQuery(threadsQuery);
}

/** The data is null if no thread of the user matches. */
export function useMatchingThread(isMatch: (thread: Thread) => boolean): UseQueryResult<Thread | null> {
  return useQuery({ ...threadsQuery, select: (threads) => threads.find(isMatch) ?? null });
}

/** The data is null for a device without voice. */
export function useDeviceThread(deviceId: string): UseQueryResult<Thread | null> {
  return useMatchingThread((thread) => thread.kind === 'deviceChat' && thread.deviceId === deviceId);
}

function updateHistory(threadId: string, update: (history: MessageHistory) => MessageHistory): void {
  queryClient.setQueryData<MessageHistory>(chatKeys.history(threadId), (history) => history && update(history));
}

/** Shows a new or changed message at once, in its thread's history and as that thread's last message. */
export function cacheMessage(message: Message): void {
  updateHistory(message.threadId, (history) => upsertMessage(history, message));
  queryClient.setQueryData(threadsQuery.queryKey, (threads) =>
    threads?.map((thread) => {
      if (thread.id !== message.threadId) return thread;
      const items = thread.lastMessage ? [thread.lastMessage] : [];
      return { ...thread, lastMessage: upsertMessage({ items, nextCursor: null }, message).items[0] ?? message };
    }),
  );
  // Only the server knows the unread count.
  void queryClient.invalidateQueries({ queryKey: chatKeys.threads });
}

/** An infinite query would fetch every loaded page on each poll. This one polls the newest page only. */
export function useMessageHistory(threadId: string): UseQueryResult<MessageHistory> {
  useEffect(() => () => updateHistory(threadId, trimHistory), [threadId]);
  return useQuery({
    queryKey: chatKeys.history(threadId),
    queryFn: async ({ queryKey }) => {
      const page = await fetchJson<MessageHistory>(`/threads/${threadId}/messages`);
      return mergeNewestPage(queryClient.getQueryData(queryKey), page);
    },
    ...SAVED_OFFLINE,
  });
}

export function useLoadOlderMessages(threadId: string): UseMutationResult<MessageHistory, Error, string> {
  return useMutation({
    mutationFn: (cursor) => fetchJson<MessageHistory>(`/threads/${threadId}/messages`, { cursor }),
    onSuccess: (page, cursor) => updateHistory(threadId, (history) => appendOlderPage(history, cursor, page)),
  });
}

/** Asks the server to deliver a failed message to the device again. */
export function useRetryMessage(): UseMutationResult<Message, Error, Pick<Message, 'id' | 'threadId'>> {
  return useMutation({
    mutationFn: async ({ id, threadId }) => (await api.post<Message>(`/threads/${threadId}/messages/${id}/retry`)).data,
    onSuccess: cacheMessage,
    onError: (error) => showErrorToast(error),
  });
}

export function useMarkRead(threadId: string): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (messageId) => api.put(`/threads/${threadId}/read-marker`, { messageId }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: chatKeys.threads }),
  });
}
