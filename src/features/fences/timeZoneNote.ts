import type { Device } from '@/api/types';
import { formatTimeZone, getPhoneTimeZone } from '@/lib/time';

/** Returns a note for a schedule whose time zone is not the phone's. */
export function getTimeZoneNote({ timeZone }: Device): string | undefined {
  return timeZone === getPhoneTimeZone() ? undefined : `Times are local to ${formatTimeZone(timeZone)}.`;
}
