import { createStore, type StoreApi } from 'zustand';

import type { LiveAudioPlayer } from '@/services/types';

import { computeLevel, decodePcm16 } from './pcm';

export const LISTEN_DURATION_S = 60;
export const VISIBLE_LEVEL_COUNT = 60;
const SAMPLE_RATE_HZ = 8000;
/** Also ends a session whose connection broke without a close frame. */
const AUDIO_TIMEOUT_MS = 15_000;
const NORMAL_CLOSE_CODE = 1000;

interface ListenState {
  status: 'idle' | 'connecting' | 'listening';
  startedAtMs: number;
  /** The levels of the latest chunks, oldest first. */
  levels: number[];
  /** `time_limit`, `audio_timeout`, `connection_lost` or the server's error code. Null after the user's own stop. */
  endReason: string | null;
  start(): void;
  stop(): void;
}

export type ListenSession = StoreApi<ListenState>;

export function createListenSession(openSocket: () => WebSocket, audioPlayer: LiveAudioPlayer): ListenSession {
  let socket: WebSocket | undefined;
  let output: ReturnType<LiveAudioPlayer['open']> | undefined;
  let audioTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<ListenState>((set, get) => {
    function endSession(endReason: string | null): void {
      if (!socket) return;
      clearTimeout(audioTimer);
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
      output?.close();
      socket = undefined;
      set({ status: 'idle', endReason });
    }

    function restartAudioTimer(): void {
      clearTimeout(audioTimer);
      audioTimer = setTimeout(() => endSession('audio_timeout'), AUDIO_TIMEOUT_MS);
    }

    function playChunk(chunk: ArrayBuffer): void {
      const samples = decodePcm16(chunk);
      output?.push(samples);
      restartAudioTimer();
      set({ status: 'listening', levels: [...get().levels.slice(1), computeLevel(samples)] });
    }

    return {
      status: 'idle',
      startedAtMs: 0,
      levels: [],
      endReason: null,

      start() {
        if (socket) return;
        output = audioPlayer.open(SAMPLE_RATE_HZ);
        socket = openSocket();
        socket.binaryType = 'arraybuffer';
        socket.onmessage = ({ data }) => playChunk(data);
        socket.onclose = ({ code, reason }) =>
          endSession(code === NORMAL_CLOSE_CODE ? 'time_limit' : reason || 'connection_lost');
        restartAudioTimer();
        const levels = Array<number>(VISIBLE_LEVEL_COUNT).fill(0);
        set({ status: 'connecting', startedAtMs: Date.now(), levels, endReason: null });
      },

      stop: () => endSession(null),
    };
  });
}
