import { useQuery } from '@tanstack/react-query';
import { addMinutes, max, subHours, subMinutes } from 'date-fns';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';

import { fetchJson } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import type { Device, Position } from '@/api/types';
import { useServerEvent } from '@/api/useServerEvent';

const LEAD_IN_MIN = 10;
const MAX_SPAN_H = 2;
/** Covers a phone clock that runs behind the server's. */
const CLOCK_MARGIN_MIN = 10;

/** Appends `position` unless `trail` already reaches it. */
function extendTrail(trail: Position[], position: Position | null): Position[] {
  const lastId = trail.at(-1)?.id ?? 0;
  return position && position.id > lastId ? [...trail, position] : trail;
}

/** Returns the positions from shortly before the calling screen opened, oldest first. */
export function useTrail({ id, lastPosition }: Device): Position[] {
  const [openedAt] = useState(Date.now);
  const queryKey = ['trail', id, openedAt];
  const { data } = useQuery({
    queryKey,
    queryFn: () => {
      const now = new Date();
      return fetchJson<Position[]>(`/devices/${id}/positions`, {
        from: max([subMinutes(openedAt, LEAD_IN_MIN), subHours(now, MAX_SPAN_H)]).toISOString(),
        to: addMinutes(now, CLOCK_MARGIN_MIN).toISOString(),
      });
    },
    gcTime: 0,
    // `subscribed: false` would let the trail be collected while the screen is covered.
    enabled: useIsFocused(),
  });
  useServerEvent('position', (position, deviceId) => {
    if (deviceId === id)
      queryClient.setQueryData<Position[]>(queryKey, (trail) => trail && extendTrail(trail, position));
  });
  return useMemo(() => extendTrail(data ?? [], lastPosition), [data, lastPosition]);
}
