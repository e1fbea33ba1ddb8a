import { COMMUTE } from '@test/historyFactories';

import { Player, type PlayerFrame } from './player';
import { buildPlaybackRoute } from './route';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createPlayer() {
  const player = new Player(buildPlaybackRoute(COMMUTE)!);
  const frames: PlayerFrame[] = [];
  const unsubscribe = player.subscribeToFrames((frame) => frames.push(frame));
  const getClock = () => new Date(frames.at(-1)!.timeS * 1000).toISOString().slice(11, 19);
  return { player, frames, unsubscribe, getClock };
}

test.each([
  [1, '07:00:10'],
  [4, '07:00:40'],
  [16, '07:02:40'],
] as const)('reaches its time after one second at %i×', (rate, expected) => {
  const { player, getClock } = createPlayer();
  player.setRate(rate);

  player.play();
  jest.advanceTimersByTime(1000);

  expect(getClock()).toBe(expected);
});

test('skips a stop', () => {
  const { player, getClock } = createPlayer();
  player.seekToEntry(1);

  player.play();
  jest.advanceTimersByTime(500);

  expect(getClock()).toBe('08:10:01');
});

test('keeps its position while paused', () => {
  const { player, getClock } = createPlayer();
  player.play();
  jest.advanceTimersByTime(1000);

  player.pause();
  jest.advanceTimersByTime(5000);

  expect(getClock()).toBe('07:00:10');
});

test('pauses at the end', () => {
  const { player } = createPlayer();

  player.play();
  jest.advanceTimersByTime(100_000);

  expect(player.store.getState()).toMatchObject({ isPlaying: false, readout: { progress: 1 } });
});

test('restarts when played at the end', () => {
  const { player, getClock } = createPlayer();
  player.seekToProgress(1);

  player.play();

  expect(getClock()).toBe('07:00:00');
});

test('emits one frame per tick for any number of scrub events', () => {
  const { player, frames } = createPlayer();

  for (let percent = 1; percent <= 50; percent++) player.scrubToProgress(percent / 100);
  jest.advanceTimersByTime(50);

  expect(frames.map(({ progress }) => progress)).toEqual([0, 0.5]);
});

test('holds the clock during a scrub and resumes after it', () => {
  const { player, getClock } = createPlayer();
  player.play();

  player.scrubToProgress(0);
  jest.advanceTimersByTime(3000);
  player.seekToProgress(0);
  jest.advanceTimersByTime(1000);

  expect(getClock()).toBe('07:00:10');
});

test('skips forward to the next trip', () => {
  const { player, getClock } = createPlayer();

  player.seekToNextTrip();

  expect(getClock()).toBe('08:10:00');
});

test('skips back to the start of the current trip', () => {
  const { player, getClock } = createPlayer();
  player.seekToProgress(0.9);

  player.seekToPreviousTrip();

  expect(getClock()).toBe('08:10:00');
});

test('skips back to the previous trip just after a trip has started playing', () => {
  const { player, getClock } = createPlayer();
  player.seekToEntry(2);
  player.play();
  jest.advanceTimersByTime(500);

  player.seekToPreviousTrip();

  expect(getClock()).toBe('07:00:00');
});

test('leaves no timer after its listener unsubscribes', () => {
  const { player, unsubscribe } = createPlayer();
  player.play();

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
