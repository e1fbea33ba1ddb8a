import type { Command, Device } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';
import { formatDuration } from '@/lib/time';
import { formatQuantity, getSpeedQuantity, type Units } from '@/lib/units';

const MAX_CUT_SPEED_KMH = 20;

/** The command kinds that a person sends by name. The others belong to a feature's own screen. */
export const CONTROL_KINDS = [
  'cutFuel',
  'restoreFuel',
  'arm',
  'disarm',
  'playRingtone',
  'setInterval',
  'restart',
  'locate',
] as const satisfies Command['kind'][];

export type ControlKind = (typeof CONTROL_KINDS)[number];
export type ControlCommand = Command & { kind: ControlKind };

interface Control {
  label: string;
  icon: IconName;
  capability: Device['capabilities'][number];
  description: string;
}

export const CONTROLS: Record<ControlKind, Control> = {
  cutFuel: { label: 'Cut fuel', icon: 'ban', capability: 'fuelRelay', description: 'Stops the engine from running' },
  restoreFuel: {
    label: 'Restore fuel',
    icon: 'water',
    capability: 'fuelRelay',
    description: 'Lets the engine run again',
  },
  arm: {
    label: 'Arm',
    icon: 'lock-closed',
    capability: 'arm',
    description: 'Raises an alarm if the vehicle is disturbed',
  },
  disarm: { label: 'Disarm', icon: 'lock-open', capability: 'arm', description: 'Turns those alarms off' },
  playRingtone: { label: 'Ring', icon: 'volume-high', capability: 'ring', description: 'Find it by its sound' },
  setInterval: {
    label: 'Set report interval',
    icon: 'timer',
    capability: 'reportInterval',
    description: 'How often it sends its location',
  },
  restart: { label: 'Restart', icon: 'power', capability: 'restart', description: 'Helps if it misbehaves' },
  locate: { label: 'Locate now', icon: 'locate', capability: 'locate', description: 'Asks for its location' },
};

export function isControlCommand(command: Command): command is ControlCommand {
  return command.kind in CONTROLS;
}

export function getScreenTitle(device: Device): string {
  return device.type === 'vehicle' ? 'Commands' : 'Controls';
}

export function getControlLabel(kind: ControlKind, device: Device): string {
  return kind === 'setInterval' && device.type !== 'vehicle' ? 'Location updates' : CONTROLS[kind].label;
}

export function getCommandTitle({ kind, params }: ControlCommand, device: Device): string {
  return params.intervalS ? `Report every ${formatDuration(params.intervalS)}` : getControlLabel(kind, device);
}

/** Returns the sections of the screen, with only the controls that `device` has. */
export function listControlGroups(device: Device): { title: string; kinds: ControlKind[] }[] {
  const groups: { title: string; kinds: ControlKind[] }[] = [
    { title: 'Engine', kinds: ['cutFuel', 'restoreFuel'] },
    { title: 'Theft alarm', kinds: ['arm', 'disarm'] },
    { title: DEVICE_TYPES[device.type].noun, kinds: ['playRingtone', 'setInterval', 'restart'] },
  ];
  return groups
    .map(({ title, kinds }) => ({
      title,
      kinds: kinds.filter((kind) => device.capabilities.includes(CONTROLS[kind].capability)),
    }))
    .filter(({ kinds }) => kinds.length > 0);
}

export function formatMaxCutSpeed(units: Units): string {
  return formatQuantity(getSpeedQuantity(MAX_CUT_SPEED_KMH, units));
}
