import { useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { createStore, useStore, type StoreApi } from 'zustand';

import { getAuthorizationHeaders } from '@/api/client';
import { showToast } from '@/components/toast';
import { useStopWhenHidden } from '@/lib/useStopWhenHidden';
import { useServices } from '@/services/ServicesProvider';
import type { Services } from '@/services/types';

const PROGRESS_TIMING = { duration: 120, easing: Easing.linear };

export interface ClipSource {
  /** An API path, which starts with a slash and is cached, or the URI of a local recording. */
  uri: string;
  durationMs: number;
}

interface ClipPlayerState {
  /** The clip that is loading or playing. */
  uri: string | null;
  isLoading: boolean;
  positionS: number;
  play(source: ClipSource): Promise<void>;
  stop(): void;
}

export interface ClipPlayer {
  store: StoreApi<ClipPlayerState>;
  progress: SharedValue<number>;
}

function createClipPlayer({ apiUrl, files, audioPlayer }: Services, progress: SharedValue<number>): ClipPlayer {
  let playback: { stop(): void } | undefined;
  let attemptIndex = 0;
  const store = createStore<ClipPlayerState>((set, get) => ({
    uri: null,
    isLoading: false,
    positionS: 0,

    async play({ uri, durationMs }) {
      get().stop();
      const ownIndex = attemptIndex;
      const handleEnd = (error?: unknown): void => {
        if (ownIndex !== attemptIndex) return;
        get().stop();
        if (error) showToast("That voice message didn't play. Check your connection and try again.", 'danger');
      };
      const handleProgress = (positionMs: number): void => {
        progress.set(withTiming(positionMs / durationMs, PROGRESS_TIMING));
        set({ positionS: Math.floor(positionMs / 1000) });
      };
      progress.set(0);
      set({ uri, isLoading: true, positionS: 0 });
      try {
        const localUri = uri.startsWith('/') ? await files.download(`${apiUrl}${uri}`, getAuthorizationHeaders()) : uri;
        if (ownIndex !== attemptIndex) return;
        playback = audioPlayer.play(localUri, { onProgress: handleProgress, onEnd: handleEnd });
        set({ isLoading: false });
      } catch (error) {
        handleEnd(error);
      }
    },

    stop() {
      attemptIndex += 1;
      playback?.stop();
      set({ uri: null });
    },
  }));
  return { store, progress };
}

/**
 * Returns the player of a screen, which stops when the screen or the app leaves the foreground. It is separate from
 * `useClipPlayback`, so that a clip keeps playing when a list unmounts its row.
 */
export function useClipPlayer(): ClipPlayer {
  const services = useServices();
  const progress = useSharedValue(0);
  const [player] = useState(() => createClipPlayer(services, progress));
  const { stop } = player.store.getState();
  useStopWhenHidden(stop);
  return player;
}

interface ClipPlayback {
  status: 'idle' | 'loading' | 'playing';
  positionS: number;
  /** For Waveform. Undefined while idle. */
  progress: SharedValue<number> | undefined;
  toggle(): void;
}

export function useClipPlayback({ store, progress }: ClipPlayer, source: ClipSource): ClipPlayback {
  const status = useStore(store, ({ uri, isLoading }) => {
    if (uri !== source.uri) return 'idle';
    return isLoading ? 'loading' : 'playing';
  });
  const positionS = useStore(store, (state) => (state.uri === source.uri ? state.positionS : 0));
  const { play, stop } = store.getState();
  return {
    status,
    positionS,
    progress: status === 'idle' ? undefined : progress,
    toggle: () => (status === 'idle' ? void play(source) : stop()),
  };
}
