import { createStore, type StoreApi } from 'zustand';

import { getEntryOffsetMs, sampleRoute, type PlaybackRoute, type RouteSample } from './route';

export const PLAYBACK_RATES = [1, 4, 16] as const;
type PlaybackRate = (typeof PLAYBACK_RATES)[number];

/** The map and the scrubber interpolate between two ticks on their own. */
const TICK_INTERVAL_MS = 50;
const READOUT_INTERVAL_MS = 250;
/** A longer pause of the JavaScript thread does not skip a part of the route. */
const MAX_TICK_ELAPSED_MS = 500;
/** Within this time of an entry's start, "previous" goes to the entry before it. */
const RESTART_THRESHOLD_MS = 1500;

interface PlayerState {
  isPlaying: boolean;
  rate: PlaybackRate;
  /** What the text readouts show. It changes at most every READOUT_INTERVAL_MS while the position is moving. */
  readout: RouteSample & { progress: number };
}

export interface PlayerFrame extends RouteSample {
  progress: number;
  /** The time over which to move there. */
  durationMs: number;
  isScrubbing: boolean;
}

/** The playback clock. Frames go to a listener and not through React state. */
export class Player {
  readonly store: StoreApi<PlayerState>;
  private offsetMs = 0;
  private isScrubbing = false;
  private lastTickAtMs = 0;
  private lastReadoutAtMs = 0;
  private timer: ReturnType<typeof setInterval> | undefined;
  private frameListener: ((frame: PlayerFrame) => void) | undefined;

  constructor(private readonly route: PlaybackRoute) {
    const readout = { ...sampleRoute(route, 0), progress: 0 };
    this.store = createStore<PlayerState>(() => ({ isPlaying: false, rate: 1, readout }));
  }

  /** Reports the current frame at once. Unsubscribing pauses the playback. */
  subscribeToFrames(listener: (frame: PlayerFrame) => void): () => void {
    this.frameListener = listener;
    this.emitFrame(0);
    return () => {
      this.frameListener = undefined;
      this.isScrubbing = false;
      this.pause();
    };
  }

  /** Takes the rate of `previous`, and its position too if both routes start at the same time. */
  continueFrom(previous: Player): void {
    this.setRate(previous.store.getState().rate);
    if (previous.route.points[0]?.timeS === this.route.points[0]?.timeS) this.seekToOffset(previous.offsetMs);
  }

  play(): void {
    if (this.offsetMs >= this.route.durationMs) this.seekToOffset(0);
    this.store.setState({ isPlaying: true });
    this.updateTimer();
  }

  pause(): void {
    this.store.setState({ isPlaying: false });
    this.updateTimer();
    this.emitFrame(0);
  }

  setRate(rate: PlaybackRate): void {
    this.store.setState({ rate });
  }

  seekToProgress(progress: number): void {
    this.isScrubbing = false;
    this.updateTimer();
    this.seekToOffset(progress * this.route.durationMs);
  }

  /** Holds the clock at `progress` until `seekToProgress`. Any number of calls cause one frame per tick. */
  scrubToProgress(progress: number): void {
    this.offsetMs = this.clampOffset(progress * this.route.durationMs);
    this.isScrubbing = true;
    this.updateTimer();
  }

  seekToEntry(entryIndex: number): void {
    this.seekToOffset(getEntryOffsetMs(this.route, entryIndex));
  }

  seekToNextTrip(): void {
    this.seekToOffset(this.listTripOffsetsMs().find((offsetMs) => offsetMs > this.offsetMs) ?? this.route.durationMs);
  }

  seekToPreviousTrip(): void {
    const { isPlaying, rate } = this.store.getState();
    const limitMs = this.offsetMs - (isPlaying ? RESTART_THRESHOLD_MS * rate : 0);
    this.seekToOffset(this.listTripOffsetsMs().findLast((offsetMs) => offsetMs < limitMs) ?? 0);
  }

  private listTripOffsetsMs(): number[] {
    return this.route.entries.flatMap(({ kind }, index) =>
      kind === 'trip' ? getEntryOffsetMs(this.route, index) : [],
    );
  }

  private clampOffset(offsetMs: number): number {
    return Math.min(this.route.durationMs, Math.max(0, offsetMs));
  }

  private seekToOffset(offsetMs: number): void {
    this.offsetMs = this.clampOffset(offsetMs);
    this.emitFrame(0);
  }

  private updateTimer(): void {
    if (!this.store.getState().isPlaying && !this.isScrubbing) {
      clearInterval(this.timer);
      this.timer = undefined;
    } else if (this.timer === undefined) {
      this.lastTickAtMs = Date.now();
      this.timer = setInterval(() => this.advanceClock(), TICK_INTERVAL_MS);
    }
  }

  private advanceClock(): void {
    const elapsedMs = Math.min(MAX_TICK_ELAPSED_MS, Math.max(0, Date.now() - this.lastTickAtMs));
    this.lastTickAtMs = Date.now();
    if (!this.isScrubbing) this.offsetMs = this.clampOffset(this.offsetMs + elapsedMs * this.store.getState().rate);
    if (!this.isScrubbing && this.offsetMs >= this.route.durationMs) this.pause();
    else this.emitFrame(TICK_INTERVAL_MS);
  }

  private emitFrame(durationMs: number): void {
    const readout = { ...sampleRoute(this.route, this.offsetMs), progress: this.offsetMs / this.route.durationMs };
    this.frameListener?.({ ...readout, durationMs, isScrubbing: this.isScrubbing });
    if (durationMs === 0 || Math.abs(Date.now() - this.lastReadoutAtMs) >= READOUT_INTERVAL_MS) {
      this.lastReadoutAtMs = Date.now();
      this.store.setState({ readout });
    }
  }
}
