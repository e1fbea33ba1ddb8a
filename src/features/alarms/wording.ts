import type { Alarm, DeviceType } from '@/api/types';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';
import { formatMoment } from '@/lib/time';
import { formatQuantity, getSpeedQuantity, type Units } from '@/lib/units';
import type { LocalNotification } from '@/services/types';

import { getAlarmHref, type AlarmType } from './feed';

interface AlarmText {
  /** Short, and without the device's name. */
  title: string;
  /** Whole sentences that name the device. */
  message: string;
}

const UNNAMED_AREAS: Record<DeviceType, string> = { vehicle: 'a fence', watch: 'a fence', pet: 'the safe area' };
const TYPES_WITH_PLACE_IN_TITLE: AlarmType[] = ['fenceIn', 'fenceOut', 'schoolArrive', 'schoolLeave'];

function describeEntry({ deviceName: name, deviceType }: Alarm, place: string): AlarmText {
  if (deviceType === 'watch') return { title: `Arrived at ${place}`, message: `${name} arrived at ${place}.` };
  if (deviceType === 'pet') return { title: `Back inside ${place}`, message: `${name} is back inside ${place}.` };
  return { title: `Entered ${place}`, message: `${name} entered ${place}.` };
}

function describeOverspeed({ deviceName: name, deviceType, speedKmh }: Alarm, units: Units): AlarmText {
  const speed = speedKmh ? ` at ${formatQuantity(getSpeedQuantity(speedKmh, units))}` : '';
  if (deviceType !== 'vehicle') return { title: `Moving fast${speed}`, message: `${name} was moving fast${speed}.` };
  return { title: `Speeding${speed}`, message: `${name} was over your speed limit${speed}.` };
}

function describeSchoolLate({ deviceName: name, fixAt, fixFreshness }: Alarm, now: number): AlarmText {
  if (fixFreshness === 'current' || fixFreshness === 'recent') {
    return { title: 'Not at school', message: `${name} had not arrived 15 minutes after school started.` };
  }
  const lastFixText = fixAt ? `It was last seen ${formatMoment(fixAt, now)}.` : 'It has not sent a location yet.';
  return {
    title: 'No signal at school time',
    message: `There is no signal from ${name}'s watch, so we can't confirm the arrival at school. ${lastFixText}`,
  };
}

export function describeAlarm(alarm: Alarm, units: Units, now: number): AlarmText {
  const { deviceName: name, deviceType } = alarm;
  const place = alarm.placeName ?? UNNAMED_AREAS[deviceType];
  const { noun } = DEVICE_TYPES[deviceType];
  const hardware = deviceType === 'vehicle' ? `The ${noun} in ${name}` : `${name}'s ${noun}`;
  switch (alarm.type) {
    case 'fenceIn':
      return describeEntry(alarm, place);
    case 'fenceOut':
      return { title: `Left ${place}`, message: `${name} ${deviceType === 'pet' ? 'got out of' : 'left'} ${place}.` };
    case 'overspeed':
      return describeOverspeed(alarm, units);
    case 'vibration':
      return { title: 'Vibration', message: `${hardware} was shaken or moved.` };
    case 'powerCut':
      return { title: 'Power cut', message: `${hardware} lost power and switched to its own battery.` };
    case 'lowBattery': {
      const advice = deviceType === 'vehicle' ? 'Check its wiring.' : 'Charge it soon.';
      return { title: 'Low battery', message: `${hardware} is low on battery. ${advice}` };
    }
    case 'sos':
      return {
        title: 'SOS',
        message:
          deviceType === 'watch' ? `${name} pressed SOS on the watch.` : `${hardware} had its SOS button pressed.`,
      };
    case 'schoolLate':
      return describeSchoolLate(alarm, now);
    case 'schoolArrive':
      return { title: 'Arrived at school', message: `${name} arrived at school.` };
    case 'schoolLeave':
      return { title: 'Left school', message: `${name} left school.` };
    case 'deviceOffline': {
      const contact = alarm.lastSeenAt ? ` The last contact was ${formatMoment(alarm.lastSeenAt, now)}.` : '';
      return { title: 'Went offline', message: `${hardware} stopped reporting.${contact}` };
    }
  }
}

/** Returns the location for a feed row, or null when the title already names it. */
export function describeAlarmLocation(alarm: Alarm, now: number): string | null {
  const { lat, lon, fixAt, placeName } = alarm;
  if (lat === null || lon === null || fixAt === null) return 'No location';
  if (alarm.fixFreshness !== 'current') return `Last seen ${formatMoment(fixAt, now)}`;
  if (TYPES_WITH_PLACE_IN_TITLE.includes(alarm.type)) return null;
  // The place of a schoolLate alarm is the school, where the watch is not.
  return placeName && alarm.type !== 'schoolLate' ? `Near ${placeName}` : 'On the map';
}

export function buildNotification(alarm: Alarm, units: Units, now: number): LocalNotification {
  const { title, message } = describeAlarm(alarm, units, now);
  return { id: alarm.id, title: `${alarm.deviceName} · ${title}`, body: message, href: getAlarmHref(alarm) };
}
