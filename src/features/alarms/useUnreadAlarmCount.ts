import { useUnreadAlarms } from './queries';

/** Counts the unread alarms of one device, or of all without `deviceId`. */
export function useUnreadAlarmCount(deviceId?: string): number {
  const { data } = useUnreadAlarms();
  return (deviceId ? data?.countsByDevice[deviceId] : data?.totalCount) ?? 0;
}
