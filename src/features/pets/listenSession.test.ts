import { FakeWebSocket } from '@test/fakes/FakeWebSocket';

import { createListenSession } from './listenSession';

const LOUD_CHUNK = Int16Array.of(-32_768, -32_768).buffer;

function startSession() {
  const socket = new FakeWebSocket('ws://127.0.0.1/listen');
  const output = { push: jest.fn(), close: jest.fn() };
  const openOutput = jest.fn(() => output);
  const session = createListenSession(() => socket as unknown as WebSocket, { open: openOutput });
  session.getState().start();
  return { session, socket, output, openOutput };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('plays a chunk at 8 kHz as it arrives', () => {
  const { socket, output, openOutput } = startSession();

  socket.onmessage?.({ data: LOUD_CHUNK });

  expect(openOutput).toHaveBeenCalledWith(8000);
  expect(output.push).toHaveBeenCalledWith(Float32Array.of(-1, -1));
});

test('appends the level of a chunk to the waveform', () => {
  const { session, socket } = startSession();

  socket.onmessage?.({ data: LOUD_CHUNK });

  expect(session.getState().levels.slice(-2)).toEqual([0, 1]);
});

test('ignores a second start', () => {
  const { session, openOutput } = startSession();

  session.getState().start();

  expect(openOutput).toHaveBeenCalledTimes(1);
});

test('closes the socket and the output on stop', () => {
  const { session, socket, output } = startSession();

  session.getState().stop();

  expect(socket.close).toHaveBeenCalledTimes(1);
  expect(output.close).toHaveBeenCalledTimes(1);
});

test.each([
  [1000, '', 'time_limit'],
  [4409, 'listen_busy', 'listen_busy'],
  [1006, '', 'connection_lost'],
])('maps close code %d with reason "%s" to %s', (code, reason, endReason) => {
  const { session, socket } = startSession();

  socket.onclose?.({ code, reason });

  expect(session.getState()).toMatchObject({ status: 'idle', endReason });
});

test.each([
  [14_999, null],
  [15_000, 'audio_timeout'],
])('%d ms after the last chunk, the end reason is %s', (delayMs, endReason) => {
  const { session, socket } = startSession();
  jest.advanceTimersByTime(10_000);
  socket.onmessage?.({ data: LOUD_CHUNK });

  jest.advanceTimersByTime(delayMs);

  expect(session.getState().endReason).toBe(endReason);
});
