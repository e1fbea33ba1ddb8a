import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { addServerEventListener } from '@/api/eventStream';
import { POLL_INTERVAL_MS, queryClient } from '@/api/queryClient';
import type { Device } from '@/api/types';

import { devicesQuery } from './queries';

const BATCH_INTERVAL_MS = 250;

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

/** Applies `position` and `device` events to the device list in batches, which bounds the render rate of a fleet. */
export function useDeviceEvents(): void {
  useEffect(() => {
    const changesById = new Map<string, Partial<Device>>();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function queueChanges(changes: Partial<Device>, deviceId: string): void {
      changesById.set(deviceId, { ...changesById.get(deviceId), ...changes });
      timer ??= setTimeout(() => {
        timer = undefined;
        applyChanges(changesById);
        changesById.clear();
      }, BATCH_INTERVAL_MS);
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
