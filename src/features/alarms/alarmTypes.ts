import type { Alarm, DeviceType } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { DEVICE_TYPE_NAMES } from '@/features/devices/deviceTypes';
import type { ColorName } from '@/theme';

import type { AlarmType } from './feed';

interface AlarmTypeDescription {
  icon: IconName;
  label: string;
  /** Without it, the alarm takes the accent of its device. */
  color?: ColorName;
  /** The devices that raise it. Without it, all do. */
  deviceTypes?: DeviceType[];
}

export const ALARM_TYPES: Record<AlarmType, AlarmTypeDescription> = {
  sos: { icon: 'alert-circle', label: 'SOS', color: 'danger' },
  fenceOut: { icon: 'exit', label: 'Left an area' },
  fenceIn: { icon: 'enter', label: 'Entered an area' },
  schoolLate: { icon: 'time', label: 'Not at school', color: 'danger', deviceTypes: ['watch'] },
  schoolArrive: { icon: 'school', label: 'Arrived at school', deviceTypes: ['watch'] },
  schoolLeave: { icon: 'walk', label: 'Left school', deviceTypes: ['watch'] },
  powerCut: { icon: 'flash-off', label: 'Power cut', color: 'danger', deviceTypes: ['vehicle'] },
  vibration: { icon: 'pulse', label: 'Vibration', color: 'warning', deviceTypes: ['vehicle'] },
  overspeed: { icon: 'speedometer', label: 'Speeding', color: 'warning', deviceTypes: ['vehicle'] },
  lowBattery: { icon: 'battery-dead', label: 'Low battery', color: 'warning' },
  deviceOffline: { icon: 'cloud-offline', label: 'Offline', color: 'warning' },
};

/** Returns the types that any of `deviceTypes` raises, in display order. */
export function listAlarmTypes(deviceTypes: DeviceType[] = DEVICE_TYPE_NAMES): AlarmType[] {
  return (Object.keys(ALARM_TYPES) as AlarmType[]).filter((type) =>
    deviceTypes.some((deviceType) => ALARM_TYPES[type].deviceTypes?.includes(deviceType) ?? true),
  );
}

export function getAlarmColor({ type, deviceType }: Alarm): ColorName {
  return ALARM_TYPES[type].color ?? deviceType;
}
