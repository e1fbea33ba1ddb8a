import { tz } from '@date-fns/tz';
import { format, getHours, parseISO } from 'date-fns';

import type { DeviceType, Schemas } from '@/api/types';
import { getDurationQuantity, MOVEMENT_WORDS } from '@/features/playback/wording';
import { toDateString } from '@/lib/dates';
import { formatClockTime } from '@/lib/time';
import { convertFromKm, getDistanceQuantity, getSpeedQuantity, type Quantity, type Units } from '@/lib/units';

import type { ReportRange } from './ranges';

export type Report = Schemas['ReportRead'];
export type PeriodStat = Omit<Schemas['DailyStatRead'], 'deviceId' | 'date'>;

const HOURS_PER_AXIS_LABEL = 6;
const DAYS_PER_AXIS_LABEL = 7;
const AXIS_STEP_FACTORS = [1, 2, 3, 4, 5, 6, 8, 10];

/** One bar of each chart, and one row of the table. */
export interface ReportInterval {
  key: string;
  /** Absent for an hour. */
  date?: string;
  name: string;
  shortName: string;
  axisLabel: string;
  isFuture: boolean;
  stat: PeriodStat;
}

export interface Metric {
  title: string;
  /** The caption in the summary and in the table. */
  label: string;
  emptyText: string;
  /** Returns the value in the user's units. */
  getValue: (stat: PeriodStat) => number | null;
  getQuantity: (stat: PeriodStat) => Quantity | undefined;
  /** The unit of `getValue`. */
  axisUnit: string;
}

export type Metrics = Record<'distance' | 'moving' | 'speed' | 'alarms' | 'battery', Metric>;

export function createMetrics(deviceType: DeviceType, range: ReportRange, units: Units): Metrics {
  const words = MOVEMENT_WORDS[deviceType];
  const emptyText = 'No movement in this period';
  return {
    distance: {
      title: `Distance per ${range === 'day' ? 'hour' : 'day'}`,
      label: 'Distance',
      emptyText,
      getValue: (stat) => convertFromKm(stat.distanceKm, units),
      getQuantity: (stat) => getDistanceQuantity(stat.distanceKm, units),
      axisUnit: getDistanceQuantity(0, units).unit,
    },
    moving: {
      title: words.movingTime,
      label: words.moving,
      emptyText,
      getValue: (stat) => stat.driveMin,
      getQuantity: (stat) => getDurationQuantity(stat.driveMin),
      axisUnit: 'min',
    },
    speed: {
      title: 'Top speed',
      label: 'Top',
      emptyText: 'No speed recorded in this period',
      getValue: (stat) => convertFromKm(stat.maxSpeed, units),
      getQuantity: (stat) => getSpeedQuantity(stat.maxSpeed, units),
      axisUnit: getSpeedQuantity(0, units).unit,
    },
    alarms: {
      title: 'Alarms',
      label: 'Alarms',
      emptyText: 'No alarms in this period',
      getValue: (stat) => stat.alarmCount,
      getQuantity: (stat) => ({ value: String(stat.alarmCount), unit: '' }),
      axisUnit: '',
    },
    battery: {
      title: 'Lowest battery',
      label: 'Battery',
      emptyText: 'No battery level reported in this period',
      getValue: (stat) => stat.minBattery,
      getQuantity: (stat) => (stat.minBattery === null ? undefined : { value: String(stat.minBattery), unit: '%' }),
      axisUnit: '%',
    },
  };
}

export function describeValue(metric: Metric, stat: PeriodStat): string {
  const quantity = metric.getQuantity(stat);
  return quantity ? `${quantity.value} ${quantity.unit}`.trim() : 'no data';
}

export function listIntervals(report: Report, timeZone: string, nowMs: number): ReportInterval[] {
  if (report.hourlyStats) {
    return report.hourlyStats.map((stat) => {
      const name = formatClockTime(stat.start, { timeZone });
      const hasLabel = getHours(stat.start, { in: tz(timeZone) }) % HOURS_PER_AXIS_LABEL === 0;
      const isFuture = Date.parse(stat.start) > nowMs;
      return { key: stat.start, name, shortName: name, axisLabel: hasLabel ? name : '', isFuture, stat };
    });
  }
  const today = toDateString(nowMs, timeZone);
  const isWeek = report.dailyStats.length <= DAYS_PER_AXIS_LABEL;
  return report.dailyStats.map((stat, index) => {
    const formatDate = (pattern: string): string => format(parseISO(stat.date), pattern);
    const monthLabel = index % DAYS_PER_AXIS_LABEL === 0 ? formatDate('d') : '';
    return {
      key: stat.date,
      date: stat.date,
      name: formatDate('EEE d MMM'),
      shortName: formatDate('EEE d'),
      axisLabel: isWeek ? formatDate('EEEEE') : monthLabel,
      isFuture: stat.date > today,
      stat,
    };
  });
}

export function sumStats(stats: readonly PeriodStat[]): PeriodStat {
  const sum = (key: Exclude<keyof PeriodStat, 'minBattery'>): number =>
    stats.reduce((total, stat) => total + stat[key], 0);
  const batteries = stats.flatMap((stat) => stat.minBattery ?? []);
  return {
    distanceKm: sum('distanceKm'),
    driveMin: sum('driveMin'),
    maxSpeed: Math.max(0, ...stats.map((stat) => stat.maxSpeed)),
    alarmCount: sum('alarmCount'),
    minBattery: batteries.length > 0 ? Math.min(...batteries) : null,
    tripCount: sum('tripCount'),
  };
}

export function hasActivity({ distanceKm, driveMin, maxSpeed, alarmCount }: PeriodStat): boolean {
  return distanceKm > 0 || driveMin > 0 || maxSpeed > 0 || alarmCount > 0;
}

/** Returns the top of an axis that holds `maxValue`. From 1 up, its half is a round integer too. */
export function getAxisMax(maxValue: number): number {
  if (maxValue < 1) return 1;
  const half = Math.max(1, maxValue / 2);
  const magnitude = 10 ** Math.floor(Math.log10(half));
  return 2 * magnitude * (AXIS_STEP_FACTORS.find((factor) => factor * magnitude >= half) ?? 10);
}
