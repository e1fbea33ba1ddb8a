import type { Device } from '@/api/types';

import { useCurrentWeek } from './queries';

export function useTodayDistanceKm(device: Device): number | undefined {
  return useCurrentWeek(device)?.today?.distanceKm;
}
