import { dispatchServerEvent } from '@/api/eventStream';
import type { Alarm } from '@/api/types';

import { createEventStreamPushGateway } from './pushGateway';

const ALARM = { id: 'alarm-1' } as Alarm;

test.each([
  ['token', [[ALARM]]],
  [null, []],
])('after register(%p) the listener gets %j', (token, expectedCalls) => {
  const gateway = createEventStreamPushGateway();
  const listener = jest.fn();
  const unsubscribe = gateway.onAlarm(listener);
  gateway.register('previous-token');
  gateway.register(token);

  dispatchServerEvent({ type: 'alarm', deviceId: 'device-1', payload: ALARM });
  unsubscribe();

  expect(listener.mock.calls).toEqual(expectedCalls);
});
