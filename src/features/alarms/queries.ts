import {
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api, fetchJson } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import { queryClient, SAVED_OFFLINE } from '@/api/queryClient';
import type { Alarm, Schemas } from '@/api/types';

import { matchesFilter, type AlarmFilter } from './feed';

type FeedPage = Schemas['Page_AlarmRead_'];
type FeedData = InfiniteData<FeedPage, string | undefined>;

const POLL_INTERVAL_PER_PAGE_MS = 10_000;

const alarmKeys = {
  unread: ['alarms', 'unread'],
  feeds: ['alarms', 'feed'],
  feed: ({ deviceId, type }: AlarmFilter) => ['alarms', 'feed', deviceId ?? null, type ?? null],
  details: ['alarms', 'detail'],
  detail: (alarmId: string) => ['alarms', 'detail', alarmId],
};

const unreadAlarmsQuery = queryOptions({
  queryKey: alarmKeys.unread,
  queryFn: () => fetchJson<Schemas['UnreadAlarmsRead']>('/alarms/unread'),
  ...SAVED_OFFLINE,
});

export function useUnreadAlarms(): UseQueryResult<Schemas['UnreadAlarmsRead']> {
  return useQuery(unreadAlarmsQuery);
}

function flattenPages(data: FeedData | undefined): Alarm[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function useAlarmFeed(filter: AlarmFilter, isEnabled: boolean): UseInfiniteQueryResult<Alarm[]> {
  return useInfiniteQuery({
    queryKey: alarmKeys.feed(filter),
    queryFn: ({ pageParam }) => fetchJson<FeedPage>('/alarms', { ...filter, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    enabled: isEnabled,
    // A poll requests every loaded page, so the interval grows with them to keep the request rate constant.
    refetchInterval: ({ state }) => POLL_INTERVAL_PER_PAGE_MS * (state.data?.pages.length ?? 1),
    ...(!filter.deviceId && !filter.type && SAVED_OFFLINE),
  });
}

/** Bounds the saved data and the cost of a poll after a long scroll. */
export function dropOlderFeedPages(filter: AlarmFilter): void {
  queryClient.setQueryData<FeedData>(alarmKeys.feed(filter), (data) =>
    data && data.pages.length > 1
      ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
      : undefined,
  );
}

/** Only the unfiltered feed is saved offline, so a filter is then applied on the phone. */
export function listSavedAlarms(filter: AlarmFilter): Alarm[] {
  return flattenPages(queryClient.getQueryData(alarmKeys.feed({}))).filter((alarm) => matchesFilter(alarm, filter));
}

function findCachedAlarm(alarmId: string): Alarm | undefined {
  const feeds = queryClient.getQueriesData<FeedData>({ queryKey: alarmKeys.feeds });
  const latestSos = queryClient.getQueryData(unreadAlarmsQuery.queryKey)?.latestSos;
  if (latestSos?.id === alarmId) return latestSos;
  return feeds.flatMap(([, data]) => flattenPages(data)).find(({ id }) => id === alarmId);
}

/** The data is null for an alarm that the user can no longer see. */
export function useAlarm(alarmId: string): UseQueryResult<Alarm | null> {
  return useQuery({
    queryKey: alarmKeys.detail(alarmId),
    queryFn: () =>
      fetchJson<Alarm>(`/alarms/${alarmId}`).catch((error: unknown) => {
        if (hasErrorCode(error, 'not_found', 'invalid_input')) return null;
        throw error;
      }),
    initialData: () => findCachedAlarm(alarmId),
    // An alarm changes only by being read, so the poll is just the retry.
    refetchInterval: ({ state }) => state.data === undefined && POLL_INTERVAL_PER_PAGE_MS,
  });
}

/** Lets the screens of a new alarm open without waiting for a request. */
export function cacheNewAlarm(alarm: Alarm): void {
  queryClient.setQueryData<Alarm>(alarmKeys.detail(alarm.id), (cachedAlarm) => cachedAlarm ?? alarm);
}

export async function refreshAlarmLists(): Promise<void> {
  await Promise.all([alarmKeys.unread, alarmKeys.feeds].map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

async function markCachedAlarmsRead(isAffected: (alarm: Alarm) => boolean): Promise<void> {
  const markRead = (alarm: Alarm): Alarm => (isAffected(alarm) ? { ...alarm, read: true } : alarm);
  await queryClient.cancelQueries({ queryKey: alarmKeys.details, predicate: ({ state }) => Boolean(state.data) });
  queryClient.setQueriesData<Alarm | null>({ queryKey: alarmKeys.details }, (alarm) => alarm && markRead(alarm));
  queryClient.setQueriesData<FeedData>(
    { queryKey: alarmKeys.feeds },
    (data) => data && { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(markRead) })) },
  );
  await refreshAlarmLists();
}

export function useMarkAlarmRead(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (alarmId) => api.patch(`/alarms/${alarmId}`, { read: true }),
    onSuccess: (_, alarmId) => markCachedAlarmsRead(({ id }) => id === alarmId),
  });
}

export function useMarkAlarmsRead(): UseMutationResult<unknown, Error, AlarmFilter> {
  return useMutation({
    mutationFn: (filter) => api.post('/alarms/mark-read', filter),
    onSuccess: (_, filter) => markCachedAlarmsRead((alarm) => matchesFilter(alarm, filter)),
  });
}
