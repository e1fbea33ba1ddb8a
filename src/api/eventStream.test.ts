import { FakeWebSocket } from '@test/fakes/FakeWebSocket';

import { connectEventStream } from './eventStream';

let disconnect: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  FakeWebSocket.instances = [];
  Object.defineProperty(globalThis, 'WebSocket', { value: FakeWebSocket, configurable: true });
  disconnect = connectEventStream('https://api.example.com', 'token');
});

afterEach(() => {
  disconnect();
  jest.useRealTimers();
});

test('ignores an event of an unknown type', () => {
  const data = JSON.stringify({ type: 'firmware', deviceId: 'vehicle-1', payload: {} });

  expect(() => FakeWebSocket.instances[0]?.onmessage?.({ data })).not.toThrow();
});

test('reconnects 1 s after the socket closes', () => {
  FakeWebSocket.instances[0]?.onclose?.({ code: 1006, reason: '' });

  jest.advanceTimersByTime(1000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});
