import { useEffect, type ReactNode } from 'react';

import { connectEventStream } from '@/api/eventStream';
import { PlainStack } from '@/components/PlainStack';
import { AlarmListener } from '@/features/alarms/AlarmListener';
import { ChatListener } from '@/features/chat/ChatListener';
import { useCommandEvents } from '@/features/commands/queries';
import { useDeviceEvents } from '@/features/devices/useDeviceEvents';
import { useIsForeground } from '@/lib/useIsForeground';
import { useServices } from '@/services/ServicesProvider';
import { useIsOnline } from '@/stores/connectivity';
import { useSessionStore } from '@/stores/session';

/**
 * The stream stays open in the background, where it feeds notifications until the system suspends the app.
 * A suspended socket can be dead without a close event, so each change of `isForeground` opens a new one.
 */
function useEventStream(): void {
  const { apiUrl } = useServices();
  const token = useSessionStore((state) => state.token);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (token && isOnline) return connectEventStream(apiUrl, token);
  }, [apiUrl, token, isOnline, isForeground]);
}

export function SignedInLayout(): ReactNode {
  useEventStream();
  useDeviceEvents();
  useCommandEvents();
  return (
    <>
      <PlainStack />
      <AlarmListener />
      <ChatListener />
    </>
  );
}
