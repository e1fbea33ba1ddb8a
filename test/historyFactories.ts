import type { Timeline, TimelineEntry } from '@/features/playback/route';
import type { Report } from '@/features/reports/series';

const START_TIME_S = Date.parse('2027-01-10T07:00:00Z') / 1000;
const TRIP_STEP_S = 10;

/** A trip goes 0.001° north, counted as 0.1 km, every 10 s at 36 km/h. */
interface EntryOutline extends Partial<TimelineEntry> {
  kind: TimelineEntry['kind'];
  durationS: number;
}

/** Builds consecutive entries from 07:00 UTC at 50, 10. */
export function createTimeline(outlines: EntryOutline[]): Timeline {
  const route = { timesS: [START_TIME_S], latsE6: [50_000_000], lonsE6: [10_000_000], speedsKmh: [36] };
  const getTime = (): string => new Date(route.timesS.at(-1)! * 1000).toISOString();
  const entries = outlines.map(({ durationS, ...fields }): TimelineEntry => {
    const isTrip = fields.kind === 'trip';
    const [start, startIndex] = [getTime(), route.timesS.length - 1];
    const stepCount = isTrip ? durationS / TRIP_STEP_S : 1;
    for (let step = 0; step < stepCount; step++) {
      route.timesS.push(route.timesS.at(-1)! + durationS / stepCount);
      route.latsE6.push(route.latsE6.at(-1)! + (isTrip ? 1000 : 0));
      route.lonsE6.push(10_000_000);
      route.speedsKmh.push(fields.maxSpeed ?? 36);
    }
    const totals = isTrip ? { distanceKm: stepCount / 10, maxSpeed: 36 } : { distanceKm: 0, maxSpeed: 0 };
    const span = { start, end: getTime(), startIndex, endIndex: startIndex + stepCount };
    return { ...span, ...totals, startPlaceName: null, endPlaceName: null, ...fields };
  });
  const movingS = outlines.reduce((total, { kind, durationS }) => total + (kind === 'trip' ? durationS : 0), 0);
  return { distanceKm: movingS / 100, movingS, entries, route };
}

export const EMPTY_TIMELINE: Timeline = {
  distanceKm: 0,
  movingS: 0,
  entries: [],
  route: { timesS: [], latsE6: [], lonsE6: [], speedsKmh: [] },
};

/** 07:00 to 07:10, a stop until 08:10, then on until 08:15. */
export const COMMUTE = createTimeline([
  { kind: 'trip', durationS: 600, startPlaceName: 'Home', endPlaceName: 'School' },
  { kind: 'stop', durationS: 3600, startPlaceName: 'School', endPlaceName: 'School' },
  { kind: 'trip', durationS: 300, startPlaceName: 'School' },
]);

export const EMPTY_STAT = { distanceKm: 0, driveMin: 0, maxSpeed: 0, alarmCount: 0, minBattery: null, tripCount: 0 };

/** Builds consecutive days from `firstDate`. */
export function createReport(firstDate: string, days: Partial<Report['dailyStats'][number]>[]): Report {
  const getDate = (index: number) => new Date(Date.parse(firstDate) + index * 86_400_000).toISOString().slice(0, 10);
  return {
    dailyStats: days.map((fields, index) => ({
      deviceId: 'vehicle-1',
      date: getDate(index),
      ...EMPTY_STAT,
      ...fields,
    })),
    hourlyStats: null,
  };
}

/** Sets the date. The clock keeps running. */
export function travelToTime(time: string): void {
  beforeEach(() => jest.useFakeTimers({ now: new Date(time), advanceTimers: true }));
  afterEach(() => jest.useRealTimers());
}
