import { createStore, type StoreApi } from 'zustand';

import { resampleLevels } from '@/components/waveformGeometry';
import type { AudioRecorder } from '@/services/types';
import type { RecordedClip } from '@/stores/drafts';

const MIN_CLIP_DURATION_MS = 1000;
export const MAX_CLIP_DURATION_MS = 60_000;
const CLIP_LEVEL_COUNT = 48;

/** `hold` ends when the finger lifts, and `tap` at the next tap. */
type RecordingMode = 'hold' | 'tap';
type RecordingProblem = 'tooShort' | 'failed';

export interface ClipRecorderState {
  /** `interrupted` keeps a clip that was cut short, until the user sends or discards it. */
  status: 'idle' | 'starting' | 'recording' | 'interrupted';
  mode: RecordingMode;
  elapsedMs: number;
  /** Every input level of the clip so far. */
  levels: number[];
  problem: RecordingProblem | null;
  start(mode: RecordingMode): Promise<void>;
  /** Ends the recording and reports its clip. */
  finish(): Promise<void>;
  /** Finishes a held recording, but not one that was interrupted under the finger. */
  release(): Promise<void>;
  /** Releases the microphone and keeps the clip. */
  interrupt(): Promise<void>;
  /** Returns whether there was anything to discard. */
  cancel(): boolean;
  setCallbacks(callbacks: ClipRecorderCallbacks): void;
}

interface ClipRecorderCallbacks {
  /** Resolves to whether the microphone may be used. */
  requestPermission(): Promise<boolean>;
  onRecorded(clip: RecordedClip): void;
}

export function createClipRecorder(
  audioRecorder: AudioRecorder,
  initialCallbacks: ClipRecorderCallbacks,
): StoreApi<ClipRecorderState> {
  let callbacks = initialCallbacks;
  /** Identifies the current recording, so that a late result of an earlier one is ignored. */
  let attemptIndex = 0;
  let limitTimer: ReturnType<typeof setTimeout> | undefined;
  let interruptedClip: Promise<RecordedClip | null> | undefined;

  return createStore<ClipRecorderState>((set, get) => {
    async function stopRecording(status: 'idle' | 'interrupted'): Promise<RecordedClip | null> {
      const levels = resampleLevels(get().levels, CLIP_LEVEL_COUNT);
      clearTimeout(limitTimer);
      attemptIndex += 1;
      set({ status });
      const recording = await audioRecorder.stop().catch(() => null);
      if (recording && recording.durationMs >= MIN_CLIP_DURATION_MS) return { ...recording, levels };
      // A phone fails to stop a recording that has no samples yet, which is also a clip that is too short.
      const problem = recording || get().elapsedMs < MIN_CLIP_DURATION_MS ? 'tooShort' : 'failed';
      if (get().status === status) set({ status: 'idle', problem });
      return null;
    }

    return {
      status: 'idle',
      mode: 'hold',
      elapsedMs: 0,
      levels: [],
      problem: null,

      async start(mode) {
        if (get().status !== 'idle') return;
        const ownIndex = ++attemptIndex;
        let startMs = Date.now();
        set({ status: 'starting', mode, elapsedMs: 0, levels: [], problem: null });
        try {
          const isGranted = await callbacks.requestPermission();
          if (ownIndex !== attemptIndex) return;
          if (!isGranted) return set({ status: 'idle' });
          await audioRecorder.start((level) => {
            if (ownIndex !== attemptIndex || get().status !== 'recording') return;
            set({ levels: [...get().levels, level], elapsedMs: Date.now() - startMs });
          });
          if (ownIndex !== attemptIndex) return;
          startMs = Date.now();
          limitTimer = setTimeout(get().finish, MAX_CLIP_DURATION_MS);
          set({ status: 'recording' });
        } catch {
          if (ownIndex === attemptIndex) set({ status: 'idle', problem: 'failed' });
        }
      },

      async finish() {
        const { status, cancel } = get();
        if (status === 'idle') return;
        if (status === 'starting') {
          cancel();
          return set({ problem: 'tooShort' });
        }
        if (status === 'interrupted') set({ status: 'idle' });
        const clip = await (status === 'interrupted' ? interruptedClip : stopRecording('idle'));
        if (clip) callbacks.onRecorded(clip);
      },

      async release() {
        if (get().mode === 'hold') await get().finish();
      },

      async interrupt() {
        const { status, cancel } = get();
        if (status === 'starting') cancel();
        if (status !== 'recording') return;
        set({ mode: 'tap' });
        interruptedClip = stopRecording('interrupted');
        await interruptedClip;
      },

      cancel() {
        const { status } = get();
        clearTimeout(limitTimer);
        attemptIndex += 1;
        set({ status: 'idle' });
        // The audio is discarded, so a failure to finalize its file does not matter.
        if (status === 'starting' || status === 'recording') audioRecorder.cancel().catch(() => undefined);
        return status !== 'idle';
      },

      setCallbacks(newCallbacks) {
        callbacks = newCallbacks;
      },
    };
  });
}
