import type { Alarm, Command, Device } from '@/api/types';
import { isControlCommand, type ControlCommand } from '@/features/commands/controls';

export type Activity =
  | { kind: 'sos'; alarm: Alarm }
  | { kind: 'command'; command: ControlCommand; device: Device }
  | { kind: 'lostMode'; device: Device; until: string };

interface Sources {
  unreadSos: Alarm | null;
  /** Newest first. */
  pendingCommands: readonly Command[];
  devices: readonly Device[];
}

/** Returns the most urgent activity. Times are checked here, because the data goes stale while the phone is offline. */
export function selectActivity({ unreadSos, pendingCommands, devices }: Sources, now: number): Activity | null {
  if (unreadSos) return { kind: 'sos', alarm: unreadSos };
  for (const command of pendingCommands.filter(isControlCommand)) {
    const device = devices.find(({ id }) => id === command.deviceId);
    if (device && Date.parse(command.expiresAt) > now) return { kind: 'command', command, device };
  }
  for (const device of devices) {
    const until = device.lostModeUntil;
    if (until && Date.parse(until) > now) return { kind: 'lostMode', device, until };
  }
  return null;
}
