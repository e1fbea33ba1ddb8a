import type { Fence } from '@/features/fences/outline';
import type { SchoolGuard } from '@/features/school-guard/queries';

export function createFence(fields: Partial<Fence> = {}): Fence {
  return {
    id: 'fence-1',
    deviceId: 'vehicle-1',
    name: 'Home',
    shape: 'circle',
    points: [[50, 10]],
    radiusM: 500,
    onEnter: false,
    onExit: true,
    schedule: null,
    active: true,
    isInside: true,
    crossedAt: null,
    ...fields,
  };
}

export function createSchoolGuard(
  fields: Partial<SchoolGuard> = {},
  todayFields: Partial<SchoolGuard['today']> = {},
): SchoolGuard {
  return {
    deviceId: 'watch-1',
    homeLat: 50,
    homeLon: 10,
    schoolLat: 50.01,
    schoolLon: 10.02,
    start: '08:00',
    end: '15:00',
    days: [1, 2, 3, 4, 5],
    enabled: true,
    skippedDate: null,
    holidayStart: null,
    holidayEnd: null,
    today: {
      date: new Date().toISOString().slice(0, 10),
      kind: 'schoolDay',
      isLate: false,
      leftHomeAt: null,
      arrivedAt: null,
      leftSchoolAt: null,
      returnedHomeAt: null,
      ...todayFields,
    },
    ...fields,
  };
}
