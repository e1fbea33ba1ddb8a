import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { addServerEventListener } from '@/api/eventStream';
import { POLL_INTERVAL_MS, queryClient } from '@/api/queryClient';
import type { Device } from '@/api/types';

import { devicesQuery } from './queries';

const BATCH_INTERVAL_MS = 100;

function applyChanges(changesById: Map<string, Partial<Device>>): void {
  const { queryKey } = devicesQuery;
  const fetchedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
  queryClient.setQueryData(
    queryKey,
    (devices) =>
      devices?.map((device) => (changesById.has(device.id) ? { ...device, ...changesById.get(device.id) } : device)),
    { updatedAt: fetchedAt },
  );
  // Each cache write restarts the `refetchInterval` timer, so frequent events would postpone the poll indefinitely.
  if (Date.now() - fetchedAt >= POLL_INTERVAL_MS && focusManager.isFocused()) {
    void queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
  }
}

/** Applies `position` and `device` events to the device list at once, but at most every BATCH_INTERVAL_MS. */
export function useDeviceEvents(): void {
  useEffect(() => {
    const changesById = new Map<string, Partial<Device>>();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function flushChanges(): void {
      timer = undefined;
      if (changesById.size === 0) return;
      applyChanges(changesById);
      changesById.clear();
      timer = setTimeout(flushChanges, BATCH_INTERVAL_MS);
    }

    function queueChanges(changes: Partial<Device>, deviceId: string): void {
      changesById.set(deviceId, { ...changesById.get(deviceId), ...changes });
      if (timer === undefined) flushChanges();
    }

    const removeStatusListener = addServerEventListener('device', queueChanges);
    const removePositionListener = addServerEventListener('position', (position, deviceId) =>
      queueChanges({ lastPosition: position, lastFixAt: position.ts }, deviceId),
    );
    return () => {
      clearTimeout(timer);
      removeStatusListener();
      removePositionListener();
    };
  }, []);
}
