import { focusManager } from '@tanstack/react-query';
import { useNetworkState } from 'expo-network';
import { useEffect } from 'react';

import { api } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { useIsForeground } from '@/lib/useIsForeground';
import { useConnectivityStore, useIsOnline } from '@/stores/connectivity';

const PROBE_INTERVAL_MS = 3000;
const MIN_REFRESH_INTERVAL_MS = 2000;

/** Skips a query that has just succeeded, so that one failing route among working ones cannot cause a loop. */
function refreshQueries(): void {
  const cutoff = Date.now() - MIN_REFRESH_INTERVAL_MS;
  void queryClient.invalidateQueries({
    predicate: ({ state }) => state.fetchStatus === 'idle' && state.dataUpdatedAt < cutoff,
  });
}

/** Tracks whether the app is online, pauses polling in the background, and refreshes everything on a reconnect. */
export function useConnectivityMonitor(): void {
  const hasNetwork = useNetworkState().isConnected !== false;
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => useConnectivityStore.setState({ hasNetwork }), [hasNetwork]);
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);

  useEffect(() => {
    if (isOnline || !hasNetwork || !isForeground) return;
    // The client's interceptor records the result of each probe.
    const timer = setInterval(() => api.get('/health').catch(() => undefined), PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, hasNetwork, isForeground]);

  useEffect(
    () =>
      useConnectivityStore.subscribe((state, previous) => {
        if ((state.hasNetwork && !previous.hasNetwork) || (state.isServerReachable && !previous.isServerReachable)) {
          refreshQueries();
        }
      }),
    [],
  );
}
