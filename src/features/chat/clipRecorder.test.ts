import { createFakeServices, FAKE_RECORDING } from '@test/fakes/services';

import { createClipRecorder } from './clipRecorder';

function setUpRecorder({ isGranted = true } = {}) {
  const { audioRecorder } = createFakeServices();
  const onRecorded = jest.fn();
  const { getState } = createClipRecorder(audioRecorder, { onRecorded, requestPermission: async () => isGranted });
  return { audioRecorder, onRecorded, getState };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports the clip when the recording finishes', async () => {
  const { getState, onRecorded } = setUpRecorder();
  await getState().start('hold');

  await getState().finish();

  expect(onRecorded.mock.calls).toEqual([[expect.objectContaining(FAKE_RECORDING)]]);
});

test('discards a clip of 999 ms', async () => {
  const { getState, onRecorded, audioRecorder } = setUpRecorder();
  audioRecorder.stop.mockResolvedValue({ ...FAKE_RECORDING, durationMs: 999 });
  await getState().start('hold');

  await getState().finish();

  expect([onRecorded.mock.calls, getState().problem]).toEqual([[], 'tooShort']);
});

test('finishes by itself at 60 s', async () => {
  const { getState, onRecorded } = setUpRecorder();
  await getState().start('hold');

  await jest.advanceTimersByTimeAsync(59_999);
  expect(onRecorded).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onRecorded).toHaveBeenCalledTimes(1);
});

test('reports nothing more when the finger lifts after the limit', async () => {
  const { getState, onRecorded } = setUpRecorder();
  await getState().start('hold');
  await jest.advanceTimersByTimeAsync(60_000);

  await getState().finish();

  expect(onRecorded).toHaveBeenCalledTimes(1);
});

test('reports nothing after a cancel', async () => {
  const { getState, onRecorded } = setUpRecorder();
  await getState().start('hold');

  getState().cancel();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(onRecorded).not.toHaveBeenCalled();
});

test('does not open the microphone if the finger lifts during the permission prompt', async () => {
  const { getState, audioRecorder } = setUpRecorder();

  await Promise.all([getState().start('hold'), getState().finish()]);

  expect(audioRecorder.start).not.toHaveBeenCalled();
});

test('stays idle without the permission', async () => {
  const { getState, audioRecorder } = setUpRecorder({ isGranted: false });

  await getState().start('tap');

  expect([getState().status, audioRecorder.start.mock.calls]).toEqual(['idle', []]);
});

test('reports a microphone that fails to open', async () => {
  const { getState, audioRecorder } = setUpRecorder();
  audioRecorder.start.mockRejectedValue(new Error('microphone is in use'));

  await getState().start('tap');

  expect(getState()).toMatchObject({ status: 'idle', problem: 'failed' });
});

test('keeps an interrupted clip until it is confirmed', async () => {
  const { getState, onRecorded } = setUpRecorder();
  await getState().start('hold');

  await getState().interrupt();
  await getState().release();
  expect(onRecorded).not.toHaveBeenCalled();
  await getState().finish();

  expect(onRecorded).toHaveBeenCalledTimes(1);
});
