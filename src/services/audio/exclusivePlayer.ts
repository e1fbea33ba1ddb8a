import type { AudioPlayer, PlaybackListener } from '../types';

/** Starts `uri`, reports to `listener` asynchronously, and returns the function that releases the clip. */
type StartClip = (uri: string, listener: PlaybackListener) => () => void;

/** Returns a player that plays one clip at a time and calls each clip's `onEnd` exactly once. */
export function createExclusivePlayer(startClip: StartClip): AudioPlayer {
  let endCurrentClip: (() => void) | undefined;
  return {
    play(uri, listener) {
      endCurrentClip?.();
      let hasEnded = false;
      const releaseClip = startClip(uri, {
        onProgress: (positionMs) => !hasEnded && listener.onProgress(positionMs),
        onEnd: endClip,
      });
      function endClip(error?: Error): void {
        if (hasEnded) return;
        hasEnded = true;
        releaseClip();
        listener.onEnd(error);
      }
      endCurrentClip = endClip;
      return { stop: () => endClip() };
    },
  };
}
