import { setAudioModeAsync } from 'expo-audio';

/** While `allowsRecording` is on, iOS keeps the play-and-record category, so it is on only during a recording. */
export function applyAudioMode({ allowsRecording }: { allowsRecording: boolean }): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'doNotMix' });
}
