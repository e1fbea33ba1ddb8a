import type { Device } from '@/api/types';

export function useTodayDistanceKm(_device: Device): number | undefined {
  return undefined;
}
