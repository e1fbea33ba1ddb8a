import type { Command } from '@/api/types';
import { createCommand, createDevice } from '@test/factories';

import { getCommandStatus, getCountdown } from './commandStatus';

const SENT_AT = '2027-01-11T09:00:01Z';

test.each<[Partial<Command>, string, string]>([
  [{ state: 'queued' }, 'Pending', 'Sending to the tracker'],
  [{ state: 'queued', holdReason: 'awaitingFix' }, 'Pending', 'Waiting for GPS to confirm a safe speed'],
  [{ state: 'queued', holdReason: 'tooFast' }, 'Pending', 'Waiting for the vehicle to slow to 20 km/h'],
  [{ state: 'sent' }, 'Pending', 'Sent, waiting for the tracker'],
  [{ state: 'sent', holdReason: 'deferredByDevice' }, 'Pending', "Not cut yet. The tracker waits until it's safe"],
  [{ state: 'acked' }, 'Done', 'The tracker confirmed it'],
  [{ state: 'failed', error: 'noFix' }, 'Failed', 'The tracker has no GPS signal'],
  [{ state: 'failed', error: 'cancelled' }, 'Cancelled', 'Not carried out'],
  [{ state: 'failed', error: 'superseded' }, 'Replaced', 'A newer command took over'],
  [{ state: 'expired', sentAt: SENT_AT }, 'Expired', "The tracker didn't answer"],
  [{ state: 'expired' }, 'Expired', 'Not sent: the tracker was offline'],
  [{ state: 'expired', holdReason: 'tooFast' }, 'Expired', 'Not sent: the vehicle was too fast'],
  [{ state: 'expired', kind: 'setInterval' }, 'Expired', 'Will be sent when the tracker reconnects'],
])('describes %j as %s', (fields, label, reason) => {
  const command = createCommand({ kind: 'cutFuel', ...fields });

  expect(getCommandStatus(command, createDevice(), 'metric')).toMatchObject({ label, reason });
});

test('gives the speed limit of a cut in imperial units', () => {
  const command = createCommand({ kind: 'cutFuel', holdReason: 'tooFast' });

  expect(getCommandStatus(command, createDevice(), 'imperial').reason).toContain('12 mph');
});

test('an offline device takes precedence over a hold reason', () => {
  const command = createCommand({ kind: 'cutFuel', holdReason: 'tooFast' });

  expect(getCommandStatus(command, createDevice({ online: false }), 'metric').reason).toBe(
    'Waiting for the tracker to reconnect',
  );
});

test.each([
  ['2027-01-11T08:59:00Z', { remainingS: 120, fraction: 1 }],
  ['2027-01-11T09:00:30Z', { remainingS: 90, fraction: 0.75 }],
  ['2027-01-11T09:05:00Z', { remainingS: 0, fraction: 0 }],
])('keeps the countdown within the lifetime at %s', (now, expected) => {
  const command = createCommand({ createdAt: '2027-01-11T09:00:00Z', expiresAt: '2027-01-11T09:02:00Z' });

  expect(getCountdown(command, Date.parse(now))).toEqual(expected);
});
