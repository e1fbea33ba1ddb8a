import axios from 'axios';

import { createOutboxPushGateway } from './pushGateway';

const getSpy = jest.spyOn(axios, 'get');

function registerGateway() {
  const gateway = createOutboxPushGateway('http://127.0.0.1');
  const listener = jest.fn();
  gateway.onAlarm(listener);
  gateway.register('token');
  return { gateway, listener };
}

beforeEach(() => {
  jest.useFakeTimers();
  getSpy.mockReset().mockResolvedValue({ data: [] });
});
afterEach(() => jest.clearAllTimers());

test('emits only the pushes that follow the registration', async () => {
  getSpy.mockResolvedValueOnce({ data: [{ id: 4, alarm: { id: 'old' } }] });
  getSpy.mockResolvedValueOnce({ data: [{ id: 5, alarm: { id: 'new' } }] });
  const { listener } = registerGateway();

  await jest.advanceTimersByTimeAsync(3000);

  expect(listener.mock.calls).toEqual([[{ id: 'new' }]]);
});

test('keeps its cursor after a failed poll', async () => {
  getSpy.mockResolvedValueOnce({ data: [{ id: 4, alarm: {} }] }).mockRejectedValueOnce(new Error('Network Error'));
  registerGateway();

  await jest.advanceTimersByTimeAsync(2000);

  expect(getSpy.mock.calls.map(([, config]) => config?.params)).toEqual([{}, { after: 4 }, { after: 4 }]);
});

test('stops polling after register(null)', async () => {
  registerGateway().gateway.register(null);

  await jest.advanceTimersByTimeAsync(3000);

  expect(getSpy).toHaveBeenCalledTimes(1);
});
