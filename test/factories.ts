import type { Command, Device, Position, User } from '@/api/types';

export function createUser(fields: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'anna@example.com',
    phone: null,
    displayName: 'Anna',
    createdAt: '2027-01-01T09:00:00Z',
    petDiscoverable: false,
    units: 'metric',
    mutedAlarmTypes: [],
    ...fields,
  };
}

export function createPosition(fields: Partial<Position> = {}): Position {
  const ts = fields.ts ?? new Date().toISOString();
  return {
    id: Date.parse(ts),
    deviceId: 'vehicle-1',
    ts,
    lat: 50,
    lon: 10,
    speedKmh: 0,
    heading: 0,
    accuracyM: 10,
    source: 'gps',
    status: 'stopped',
    ...fields,
  };
}

const DEVICE_DEFAULTS: Record<Device['type'], Pick<Device, 'name' | 'capabilities'>> = {
  vehicle: { name: 'Family car', capabilities: ['fuelRelay', 'arm', 'callerFilter'] },
  watch: { name: 'Mila', capabilities: ['contacts', 'classMode', 'timeZone', 'text', 'voice', 'ring', 'friends'] },
  pet: { name: 'Pixel', capabilities: ['voice', 'ring', 'correct', 'listen'] },
};

/** The id defaults to `vehicle-1`, `watch-1` or `pet-1`. */
export function createDevice(fields: Partial<Device> = {}): Device {
  const { type = 'vehicle', id = `${type}-1`, lastPosition = createPosition({ deviceId: id }) } = fields;
  return {
    id,
    type,
    name: DEVICE_DEFAULTS[type].name,
    capabilities: ['locate', 'reportInterval', 'restart', ...DEVICE_DEFAULTS[type].capabilities],
    imei: '353413532150362',
    simNumber: '+4915112345678',
    ownerId: 'user-1',
    role: 'owner',
    createdAt: '2027-01-01T09:00:00Z',
    timeZone: 'UTC',
    reportInterval: 60,
    overspeedKmh: 120,
    rejectUnknown: false,
    commandDialect: 'concox',
    photoUrl: null,
    online: true,
    lastSeenAt: new Date().toISOString(),
    battery: 83,
    signal: 4,
    gpsFixed: true,
    ignitionOn: null,
    armed: null,
    fuelCut: null,
    externalPower: null,
    place: null,
    lostModeUntil: null,
    lastPosition,
    lastFixAt: lastPosition?.ts ?? null,
    ...fields,
  };
}

export function createCommand(fields: Partial<Command> = {}): Command {
  return {
    id: 'command-1',
    deviceId: 'vehicle-1',
    kind: 'locate',
    params: {},
    state: 'queued',
    createdAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + 120_000).toISOString(),
    sentAt: null,
    ackAt: null,
    error: null,
    holdReason: null,
    senderId: 'user-1',
    senderName: 'Anna',
    ...fields,
  };
}
