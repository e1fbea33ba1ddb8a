import type { Alarm, Schemas } from '@/api/types';
import { formatDay } from '@/lib/time';

export type AlarmType = Schemas['AlarmType'];

export interface AlarmFilter {
  deviceId?: string;
  type?: AlarmType;
}

type FeedItem = { kind: 'day'; key: string; label: string } | { kind: 'alarm'; key: string; alarm: Alarm };

const MAX_DISPLAYED_COUNT = 99;

export function matchesFilter(alarm: Alarm, { deviceId, type }: AlarmFilter): boolean {
  return (!deviceId || alarm.deviceId === deviceId) && (!type || alarm.type === type);
}

/** Puts a heading before the first alarm of each day. `alarms` is sorted newest first. */
export function groupByDay(alarms: Alarm[], now: number): FeedItem[] {
  const items: FeedItem[] = [];
  let currentLabel: string | undefined;
  for (const alarm of alarms) {
    const label = formatDay(alarm.ts, now);
    if (label !== currentLabel) items.push({ kind: 'day', key: label, label });
    currentLabel = label;
    items.push({ kind: 'alarm', key: alarm.id, alarm });
  }
  return items;
}

/** The server stops counting at 100 for each device, so a larger number is not exact. */
export function formatUnreadCount(count: number): string {
  return `${count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count} unread`;
}

/** An unread SOS opens the full-screen alert, and any other alarm its map. */
export function getAlarmHref({ id, type, read }: Alarm): `/sos/${string}` | `/alarms/${string}` {
  return type === 'sos' && !read ? `/sos/${id}` : `/alarms/${id}`;
}
