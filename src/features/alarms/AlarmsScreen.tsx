import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUnits } from '@/api/profile';
import type { Device } from '@/api/types';
import { Button, IconButton } from '@/components/Button';
import { SectionTitle } from '@/components/Card';
import { PermissionBanner } from '@/components/permissions';
import { ListScreen } from '@/components/Screen';
import { QueryFallback, Skeleton } from '@/components/states';
import { showErrorToast } from '@/components/toast';
import { useDevices } from '@/features/devices/queries';
import { useNow } from '@/lib/useNow';
import { useIsOnline } from '@/stores/connectivity';
import { space } from '@/theme';

import { AlarmRow } from './AlarmRow';
import { listAlarmTypes } from './alarmTypes';
import { EmptyFeed } from './EmptyFeed';
import { formatUnreadCount, groupByDay, type AlarmFilter } from './feed';
import { FeedFilters } from './FeedFilters';
import { dropOlderFeedPages, listSavedAlarms, useAlarmFeed, useMarkAlarmsRead } from './queries';
import { useUnreadAlarmCount } from './useUnreadAlarmCount';

const SKELETON_HEIGHTS = [68, 68, 68, 68, 68];

/** Ignores an unknown type, and a device that is no longer in `devices`. */
function useRouteFilter(devices: Device[] | undefined): AlarmFilter {
  const params = useLocalSearchParams<{ deviceId?: string; type?: string }>();
  const isKnownDevice = devices?.some(({ id }) => id === params.deviceId) ?? true;
  const deviceId = isKnownDevice ? params.deviceId : undefined;
  const type = listAlarmTypes().find((name) => name === params.type);
  return useMemo(() => ({ deviceId, type }), [deviceId, type]);
}

function setRouteFilter({ deviceId, type }: AlarmFilter): void {
  router.setParams({ deviceId, type });
}

export function AlarmsScreen(): ReactNode {
  const devices = useDevices().data;
  const filter = useRouteFilter(devices);
  const feed = useAlarmFeed(filter, useIsFocused());
  const unreadCount = useUnreadAlarmCount(filter.deviceId);
  const markAlarmsRead = useMarkAlarmsRead();
  const isOnline = useIsOnline();
  const units = useUnits();
  const now = useNow(60_000);
  const alarms = useMemo(() => feed.data ?? (isOnline ? [] : listSavedAlarms(filter)), [feed.data, isOnline, filter]);
  const items = useMemo(() => groupByDay(alarms, now), [alarms, now]);
  const hasUnreadAlarms = alarms.some(({ read }) => !read) || (!filter.type && unreadCount > 0);

  function loadOlderAlarms(): void {
    if (feed.hasNextPage && !feed.isFetchingNextPage) void feed.fetchNextPage();
  }

  const pageStatus = feed.isFetchingNextPage ? (
    <Skeleton heights={[68]} />
  ) : (
    <Button label="Load older alarms" variant="secondary" isDisabled={!isOnline} onPress={loadOlderAlarms} />
  );

  return (
    <ListScreen
      isTab
      title="Alarms"
      subtitle={alarms.length > 0 ? (unreadCount > 0 ? formatUnreadCount(unreadCount) : 'None unread') : undefined}
      action={
        <IconButton
          icon="checkmark-done"
          label="Mark all read"
          isDisabled={!hasUnreadAlarms || !isOnline || markAlarmsRead.isPending}
          onPress={() => markAlarmsRead.mutate(filter, { onError: (error) => showErrorToast(error) })}
        />
      }
      header={
        <>
          <PermissionBanner
            name="notifications"
            icon="notifications-off"
            title="Notifications are off"
            message="Turn them on to hear about alarms at once."
          />
          {devices && devices.length > 0 && <FeedFilters devices={devices} filter={filter} onChange={setRouteFilter} />}
        </>
      }
      list={{
        data: items,
        keyExtractor: ({ key }) => key,
        getItemType: ({ kind }) => kind,
        renderItem: ({ item }) =>
          item.kind === 'day' ? (
            <SectionTitle>{item.label}</SectionTitle>
          ) : (
            <AlarmRow alarm={item.alarm} units={units} now={now} />
          ),
        onStartReached: () => isOnline && dropOlderFeedPages(filter),
        onEndReached: () => isOnline && loadOlderAlarms(),
        ListFooterComponent: feed.hasNextPage ? <View style={styles.footer}>{pageStatus}</View> : null,
        ListEmptyComponent: feed.data ? (
          <EmptyFeed
            hasDevices={devices?.length !== 0}
            isFiltered={Boolean(filter.deviceId ?? filter.type)}
            onClearFilter={() => setRouteFilter({})}
          />
        ) : (
          <QueryFallback query={feed} skeleton={<Skeleton heights={SKELETON_HEIGHTS} />} />
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: space.md },
});
