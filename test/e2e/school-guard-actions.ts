import { TZDate } from '@date-fns/tz';

import { HOME, type Account, type BoundDevice } from './support';

export const SCHOOL = { lat: 50.006, lon: 10.012 };
export const STREET = { lat: 50.003, lon: 10.006 };
const LOCAL_HOUR = 7;
const TIME_ZONES = Intl.supportedValuesOf('timeZone');

/** Binds a watch in a time zone where it is now the hour before school. */
export async function createMorningWatch(account: Account): Promise<BoundDevice> {
  const watch = await account.createDevice('watch', { name: 'Mila' });
  const timeZone = TIME_ZONES.find((zone) => new TZDate(Date.now(), zone).getHours() === LOCAL_HOUR);
  await account.api.patch(`/devices/${watch.id}`, { timeZone });
  return watch;
}

export async function createGuardedWatch(account: Account, fields: object = {}): Promise<BoundDevice> {
  const watch = await createMorningWatch(account);
  await account.api.put(`/devices/${watch.id}/school-guard`, {
    homeLat: HOME.lat,
    homeLon: HOME.lon,
    schoolLat: SCHOOL.lat,
    schoolLon: SCHOOL.lon,
    start: '08:00',
    end: '15:00',
    days: [1, 2, 3, 4, 5, 6, 7],
    ...fields,
  });
  return watch;
}
