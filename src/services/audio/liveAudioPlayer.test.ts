import { liveAudioPlayer } from './liveAudioPlayer';

const mockSource = { connect: jest.fn(), start: jest.fn(), stop: jest.fn(), enqueueBuffer: jest.fn() };
const mockBuffer = { copyToChannel: jest.fn() };
const mockContext = { createBufferQueueSource: () => mockSource, createBuffer: () => mockBuffer, close: jest.fn() };

jest.mock('react-native-audio-api', () => ({
  AudioContext: jest.fn(() => mockContext),
  AudioManager: { setAudioSessionOptions: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

test('starts the queue with an explicit offset', () => {
  liveAudioPlayer.open(8000);

  expect(mockSource.start).toHaveBeenCalledWith(0, 0);
});

test('queues only the samples of a view into a larger buffer', () => {
  liveAudioPlayer.open(8000).push(new Float32Array([1, 0.5, -0.5, 1]).subarray(1, 3));

  expect([...new Float32Array(mockBuffer.copyToChannel.mock.lastCall[0].buffer)]).toEqual([0.5, -0.5]);
  expect(mockSource.enqueueBuffer).toHaveBeenCalledWith(mockBuffer);
});

test('drops samples that arrive after close', () => {
  const output = liveAudioPlayer.open(8000);
  output.close();
  output.push(new Float32Array(160));

  expect(mockSource.enqueueBuffer).not.toHaveBeenCalled();
});

test('closes the context once', () => {
  const output = liveAudioPlayer.open(8000);
  output.close();
  output.close();

  expect(mockContext.close).toHaveBeenCalledTimes(1);
});
