import { createAudioPlayer } from 'expo-audio';

import { applyAudioMode } from './audioMode';
import { createExclusivePlayer } from './exclusivePlayer';

const PROGRESS_INTERVAL_MS = 100;

export const audioPlayer = createExclusivePlayer((uri, listener) => {
  const player = createAudioPlayer({ uri }, { updateInterval: PROGRESS_INTERVAL_MS });
  let isReleased = false;
  const subscription = player.addListener('playbackStatusUpdate', ({ error, didJustFinish, currentTime }) => {
    if (error) listener.onEnd(new Error(`Playback failed with error=${error}`));
    else if (didJustFinish) listener.onEnd();
    else listener.onProgress(currentTime * 1000);
  });
  applyAudioMode({ allowsRecording: false })
    .then(() => !isReleased && player.play())
    .catch(listener.onEnd);

  return () => {
    isReleased = true;
    subscription.remove();
    player.pause();
    // `remove` only unregisters the player from the module. `release` frees the native decoder.
    player.remove();
    player.release();
  };
});
