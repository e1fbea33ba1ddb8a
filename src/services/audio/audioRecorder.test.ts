import { fileContents } from '@test/fakes/expoFileSystem';
import { AudioModule, setAudioModeAsync } from 'expo-audio';

import { audioRecorder } from './audioRecorder';

const mockRecorder = {
  uri: 'file:///cache/Audio/recording.m4a',
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
  getStatus: jest.fn(),
};

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/expoFileSystem'));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-audio', () => ({
  RecordingPresets: jest.requireActual('../../../node_modules/expo-audio/build/RecordingConstants').RecordingPresets,
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  setAudioModeAsync: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  fileContents.clear();
  fileContents.set(mockRecorder.uri, { content: 'aac' });
  mockRecorder.getStatus.mockReturnValue({ durationMillis: 2500, metering: -27.5 });
  mockRecorder.stop.mockImplementation(async () => mockRecorder.getStatus.mockReturnValue({ durationMillis: 0 }));
});
afterEach(() => audioRecorder.cancel());

test('records mono AAC', async () => {
  await audioRecorder.start(jest.fn());

  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({ extension: '.m4a', numberOfChannels: 1, outputFormat: 'aac ' }),
  );
});

test('stop returns the cached file with the duration from before the stop', async () => {
  await audioRecorder.start(jest.fn());

  expect(await audioRecorder.stop()).toEqual({
    uri: 'file:///cache/media/uuid/voice.m4a',
    name: 'voice.m4a',
    mimeType: 'audio/mp4',
    durationMs: 2500,
  });
});

test('reports the level until the recording stops', async () => {
  const onLevel = jest.fn();
  await audioRecorder.start(onLevel);

  jest.advanceTimersByTime(200);
  await audioRecorder.stop();
  jest.advanceTimersByTime(200);

  expect(onLevel.mock.calls).toEqual([[0.5], [0.5]]);
});

test('a cancel that arrives during the start closes the microphone', async () => {
  void audioRecorder.start(jest.fn());
  await audioRecorder.cancel();

  expect(mockRecorder.stop).toHaveBeenCalledTimes(1);
});

test('cancel deletes the recording', async () => {
  await audioRecorder.start(jest.fn());
  await audioRecorder.cancel();

  expect(fileContents.size).toBe(0);
});

test('a failed start leaves the recording mode', async () => {
  mockRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('Microphone is busy'));

  await expect(audioRecorder.start(jest.fn())).rejects.toThrow('Microphone is busy');
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ allowsRecording: false }));
});

test('stop without a recording rejects', async () => {
  await expect(audioRecorder.stop()).rejects.toThrow('no active recording');
});
