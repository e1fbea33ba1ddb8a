import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { router, usePathname, type Href } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useProfile, useUnits } from '@/api/profile';
import type { Alarm } from '@/api/types';
import { useServerEvent } from '@/api/useServerEvent';
import { answerQuestion } from '@/components/confirmation';
import { usePermission } from '@/components/permissions';
import { useDevices } from '@/features/devices/queries';
import { useServices } from '@/services/ServicesProvider';
import { useSessionStore } from '@/stores/session';

import { cacheNewAlarm, refreshAlarmLists, useUnreadAlarms } from './queries';
import { buildNotification } from './wording';

const REFRESH_DELAY_MS = 200;

/** Returns the function that updates the caches for a new alarm. A burst of alarms causes one refresh. */
function useAlarmCaching(): (alarm: Alarm) => void {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);
  return (alarm) => {
    cacheNewAlarm(alarm);
    timerRef.current ??= setTimeout(() => {
      timerRef.current = undefined;
      void refreshAlarmLists();
    }, REFRESH_DELAY_MS);
  };
}

function useIncomingAlarms(): void {
  const { pushGateway, notifications, crashReporter } = useServices();
  const token = useSessionStore((state) => state.token);
  const mutedTypes = useProfile().data?.mutedAlarmTypes ?? [];
  const units = useUnits();
  const { status } = usePermission('notifications');
  const cacheAlarm = useAlarmCaching();

  const handlePush = useEffectEvent((alarm: Alarm) => {
    cacheAlarm(alarm);
    if (status === 'denied' || status === 'blocked' || mutedTypes.includes(alarm.type)) return;
    notifications.show(buildNotification(alarm, units, Date.now())).catch(crashReporter.reportError);
  });
  // A PushGateway may leave out muted types, which still belong in the feed.
  useServerEvent('alarm', cacheAlarm);
  useEffect(() => pushGateway.onAlarm((alarm) => handlePush(alarm)), [pushGateway]);
  useEffect(() => {
    pushGateway.register(token);
    return () => pushGateway.register(null);
  }, [pushGateway, token]);
}

/** Asks once the user has a device, because until then there is nothing to be notified of. */
function usePermissionRequest(): void {
  const { crashReporter } = useServices();
  const hasDevices = Boolean(useDevices().data?.length);
  const { status, request } = usePermission('notifications');
  const requestPermission = useEffectEvent(() => request().catch(crashReporter.reportError));
  useEffect(() => {
    if (hasDevices && status === 'undetermined') void requestPermission();
  }, [hasDevices, status]);
}

/** Opens the alarm of a tapped notification, and the alert of the newest unread SOS. */
function useAlarmNavigation(): void {
  const { notifications } = useServices();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  const pathname = usePathname();
  const { data, isFetchedAfterMount } = useUnreadAlarms();
  // The saved summary can hold an SOS that has since been read on another phone.
  const sosId = isFetchedAfterMount ? data?.latestSos?.id : undefined;

  const openRoute = useEffectEvent((href: string) => {
    if (pathname === href) return;
    // These are drawn above every screen, so they would cover the alarm.
    dismissSheets();
    answerQuestion(false);
    Keyboard.dismiss();
    if (pathname.startsWith('/sos/') && href.startsWith('/sos/')) router.replace(href as Href);
    else router.navigate(href as Href);
  });
  useEffect(() => notifications.onOpen((href) => openRoute(href)), [notifications]);
  useEffect(() => {
    if (sosId) openRoute(`/sos/${sosId}`);
  }, [sosId]);
}

/** Mounted while the user is signed in. */
export function AlarmListener(): ReactNode {
  useIncomingAlarms();
  usePermissionRequest();
  useAlarmNavigation();
  return null;
}
