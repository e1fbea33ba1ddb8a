import type { Schemas } from '@/api/types';
import { wrapLongitude, type Coordinate } from '@/lib/geo';

export type Timeline = Schemas['TimelineRead'];
export type TimelineEntry = Schemas['TimelineEntry'];

/** At 1×, a second of a trip plays in this time, so a 10 min trip takes a minute. */
const PLAYBACK_MS_PER_TRIP_S = 100;
/** A stop of any length plays in this time, which gives it a position of its own on the scrubber. */
const STOP_PLAYBACK_MS = 400;
const PROFILE_LEVEL_COUNT = 240;
const SECONDS_PER_HOUR = 3600;

interface RoutePoint extends Coordinate {
  timeS: number;
  speedKmh: number;
  /** The playback time at 1×. */
  offsetMs: number;
}

/** A timeline prepared for playback. */
export interface PlaybackRoute {
  entries: TimelineEntry[];
  points: RoutePoint[];
  durationMs: number;
}

export interface RouteSample {
  coordinate: Coordinate;
  /** The number of points that have been passed. */
  pointCount: number;
  entryIndex: number;
  timeS: number;
  speedKmh: number;
}

function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index=${index} is outside length=${items.length}`);
  return item;
}

export function getEntryDurationS(entry: TimelineEntry): number {
  return (Date.parse(entry.end) - Date.parse(entry.start)) / 1000;
}

export function getEntryPoints({ points }: PlaybackRoute, entry: TimelineEntry): RoutePoint[] {
  return points.slice(entry.startIndex, entry.endIndex + 1);
}

export function getEntryOffsetMs({ entries, points }: PlaybackRoute, entryIndex: number): number {
  return getItem(points, getItem(entries, entryIndex).startIndex).offsetMs;
}

export function decodeCoordinate({ route }: Timeline, index: number): Coordinate {
  return { lat: getItem(route.latsE6, index) / 1e6, lon: getItem(route.lonsE6, index) / 1e6 };
}

/** Returns null if `timeline` has no trip. */
export function buildPlaybackRoute(timeline: Timeline): PlaybackRoute | null {
  const { entries, route } = timeline;
  if (!entries.some((entry) => entry.kind === 'trip')) return null;
  const points: RoutePoint[] = [];
  let offsetMs = 0;
  for (const entry of entries) {
    // Wi-Fi and cell fixes report no speed, so such a trip gets its average.
    const minSpeedKmh = entry.maxSpeed ? 0 : (entry.distanceKm * SECONDS_PER_HOUR) / (getEntryDurationS(entry) || 1);
    for (let index = points.length; index <= entry.endIndex; index++) {
      const timeS = getItem(route.timesS, index);
      const previous = points[index - 1];
      if (previous) {
        offsetMs += entry.kind === 'stop' ? STOP_PLAYBACK_MS : (timeS - previous.timeS) * PLAYBACK_MS_PER_TRIP_S;
      }
      const { lat, lon } = decodeCoordinate(timeline, index);
      points.push({ lat, lon, timeS, speedKmh: Math.max(minSpeedKmh, getItem(route.speedsKmh, index)), offsetMs });
    }
  }
  return { entries, points, durationMs: Math.max(1, offsetMs) };
}

/** Returns the index of the last of the ascending `items` whose value is at most `limit`, or 0. */
function searchLastIndex<Item>(items: readonly Item[], getValue: (item: Item) => number, limit: number): number {
  let [low, high] = [0, items.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (getValue(getItem(items, middle)) <= limit) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function sampleRoute({ entries, points }: PlaybackRoute, offsetMs: number): RouteSample {
  const lastPassedIndex = searchLastIndex(points, (point) => point.offsetMs, offsetMs);
  const index = Math.min(lastPassedIndex, points.length - 2);
  const entryIndex = searchLastIndex(entries, (entry) => entry.startIndex, index);
  const [start, end] = [getItem(points, index), getItem(points, index + 1)];
  const position = { pointCount: index + 1, entryIndex };
  if (getItem(entries, entryIndex).kind === 'stop') {
    // A stop shows its arrival time, except as the first entry, whose arrival can precede the period.
    const { lat, lon, timeS } = entryIndex === 0 ? end : start;
    return { ...position, coordinate: { lat, lon }, timeS, speedKmh: 0 };
  }
  const fraction = offsetMs < end.offsetMs ? (offsetMs - start.offsetMs) / (end.offsetMs - start.offsetMs) : 1;
  const interpolate = (key: keyof RoutePoint): number => start[key] + (end[key] - start[key]) * fraction;
  const lon = wrapLongitude(start.lon + wrapLongitude(end.lon - start.lon) * fraction);
  return {
    ...position,
    coordinate: { lat: interpolate('lat'), lon },
    timeS: interpolate('timeS'),
    speedKmh: interpolate('speedKmh'),
  };
}

/** Returns the speed at even steps of the playback time, as a fraction of the highest. */
export function buildSpeedProfile(route: PlaybackRoute): number[] {
  const speedsKmh = Array.from(
    { length: PROFILE_LEVEL_COUNT },
    (_, index) => sampleRoute(route, ((index + 0.5) / PROFILE_LEVEL_COUNT) * route.durationMs).speedKmh,
  );
  const maxSpeedKmh = Math.max(1, ...speedsKmh);
  return speedsKmh.map((speedKmh) => speedKmh / maxSpeedKmh);
}
