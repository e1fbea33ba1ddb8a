import { createAudioPlayer } from 'expo-audio';

import { audioPlayer } from './audioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: async () => {} }));

function startClip() {
  const player = {
    addListener: jest.fn((_name: string, _listener: (status: object) => void) => ({ remove: jest.fn() })),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player as never);
  const listener = { onProgress: jest.fn(), onEnd: jest.fn() };
  const { stop } = audioPlayer.play('file:///clip.m4a', listener);
  return { player, stop, ...listener, emitStatus: player.addListener.mock.lastCall![1] };
}

beforeEach(() => jest.useFakeTimers());

test('plays once the audio mode is set', async () => {
  const { player } = startClip();
  await jest.runAllTimersAsync();

  expect(player.play).toHaveBeenCalledTimes(1);
});

test('a clip that is stopped at once never plays', async () => {
  const { player, stop } = startClip();
  stop();
  await jest.runAllTimersAsync();

  expect(player.play).not.toHaveBeenCalled();
});

test('reports progress in milliseconds', () => {
  const { emitStatus, onProgress } = startClip();
  emitStatus({ currentTime: 1.5 });

  expect(onProgress).toHaveBeenCalledWith(1500);
});

test('a stop after the end does not call onEnd again', () => {
  const { emitStatus, stop, onEnd } = startClip();
  emitStatus({ didJustFinish: true });
  stop();

  expect(onEnd.mock.calls).toEqual([[undefined]]);
});

test('a decoder error ends the clip with an error', () => {
  const { emitStatus, onEnd } = startClip();
  emitStatus({ error: 'Source error' });

  expect(onEnd).toHaveBeenCalledWith(new Error('Playback failed with error=Source error'));
});

test('a second clip releases the first', () => {
  const { player } = startClip();
  startClip();

  expect(player.release).toHaveBeenCalledTimes(1);
});
