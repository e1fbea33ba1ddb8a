import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { api, fetchJson } from '@/api/client';
import type { Device } from '@/api/types';
import { showErrorToast } from '@/components/toast';
import { toDateString } from '@/lib/dates';
import { useServices } from '@/services/ServicesProvider';

import type { Period } from './period';
import type { Timeline } from './route';

const EMPTY_POLL_INTERVAL_MS = 10_000;

const playbackKeys = {
  timeline: (deviceId: string, { from, to }: Period) => ['timeline', deviceId, from, to] as const,
};

export function useTimeline(deviceId: string, period: Period): UseQueryResult<Timeline> {
  return useQuery({
    queryKey: playbackKeys.timeline(deviceId, period),
    queryFn: () => fetchJson<Timeline>(`/devices/${deviceId}/timeline`, { from: period.from, to: period.to }),
    refetchOnWindowFocus: false,
    // A route that grew at every poll would shift under the scrubber, so only a period without one is polled.
    refetchInterval: ({ state }) =>
      state.data?.entries.some(({ kind }) => kind === 'trip') ? false : EMPTY_POLL_INTERVAL_MS,
  });
}

export function getGpxFileName(deviceName: string, date: string): string {
  const name = deviceName.replace(/[\\/:*?"<>|%#\s.]+/g, ' ').trim();
  return `${name || 'Route'} ${date}.gpx`;
}

export function useShareGpx(device: Device): UseMutationResult<void, Error, Period> {
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async ({ from, to }) => {
      const response = await api.get<string>(`/devices/${device.id}/gpx`, { params: { from, to } });
      const name = getGpxFileName(device.name, toDateString(from, device.timeZone));
      await sharing.shareTextFile({ name, mimeType: 'application/gpx+xml', text: response.data });
    },
    onError: (error) => showErrorToast(error),
  });
}
