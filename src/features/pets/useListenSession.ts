import { useState } from 'react';

import { openAuthenticatedSocket } from '@/api/eventStream';
import { useStopWhenHidden } from '@/lib/useStopWhenHidden';
import { useServices } from '@/services/ServicesProvider';
import { useSessionStore } from '@/stores/session';

import { createListenSession, type ListenSession } from './listenSession';

/** Returns the screen's session, which ends when the screen or the app leaves the foreground. */
export function useListenSession(deviceId: string): ListenSession {
  const { apiUrl, liveAudioPlayer } = useServices();
  const [session] = useState(() =>
    createListenSession(
      () => openAuthenticatedSocket(apiUrl, `/devices/${deviceId}/listen`, useSessionStore.getState().token ?? ''),
      liveAudioPlayer,
    ),
  );
  const { stop } = session.getState();
  useStopWhenHidden(stop);
  return session;
}
