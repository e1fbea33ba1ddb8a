import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { fetchJson } from '@/api/client';
import { SAVED_OFFLINE } from '@/api/queryClient';
import type { Device } from '@/api/types';
import { useToday } from '@/lib/dates';

import { getPeriodStart, type ReportRange } from './ranges';
import { sumStats, type PeriodStat, type Report } from './series';

/** Each request makes the server analyze the current day, so reports poll less often than live data. */
const POLL_INTERVAL_MS = 60_000;
const RETRY_INTERVAL_MS = 10_000;

const reportKeys = {
  range: (deviceId: string, range: ReportRange) => ['reports', deviceId, range] as const,
  period: (device: Device, range: ReportRange, date: string) =>
    [...reportKeys.range(device.id, range), date, device.timeZone] as const,
};

/** Loads the period that contains `date`. The current period of each range is saved for offline use. */
export function useReport(device: Device, range: ReportRange, date: string): UseQueryResult<Report> {
  const startDate = getPeriodStart(range, date);
  const isCurrent = startDate === getPeriodStart(range, useToday(device.timeZone));
  const queryKey = reportKeys.period(device, range, startDate);
  return useQuery({
    queryKey,
    queryFn: async ({ client }) => {
      const report = await fetchJson<Report>(`/devices/${device.id}/reports`, { range, date: startDate });
      // A saved query is never garbage collected, so each period replaces the one before it.
      if (isCurrent) {
        client.removeQueries({
          queryKey: reportKeys.range(device.id, range),
          predicate: (query) => query.meta?.isSavedOffline === true && !query.queryKey.includes(startDate),
        });
      }
      return report;
    },
    refetchInterval: ({ state }) => (state.status === 'success' ? POLL_INTERVAL_MS : RETRY_INTERVAL_MS),
    subscribed: useIsFocused(),
    ...(isCurrent && SAVED_OFFLINE),
  });
}

export function useCurrentWeek(device: Device): { today: PeriodStat | undefined; total: PeriodStat } | undefined {
  const today = useToday(device.timeZone);
  const stats = useReport(device, 'week', today).data?.dailyStats;
  return stats && { today: stats.find(({ date }) => date === today), total: sumStats(stats) };
}
