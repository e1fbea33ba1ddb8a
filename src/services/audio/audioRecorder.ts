import { AudioModule, RecordingPresets } from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { moveToCache } from '../files';
import { applyAudioMode } from './audioMode';
import { convertDecibelsToLevel, LEVEL_INTERVAL_MS } from './inputLevel';
import { serializeRecorder } from './serializeRecorder';

const FILE_NAME = 'voice.m4a';
/** HIGH_QUALITY is the preset that records AAC on both platforms. */
const { android, ios, extension, sampleRate } = RecordingPresets.HIGH_QUALITY;
const MONO_AAC = { extension, sampleRate, numberOfChannels: 1, bitRate: 64_000, isMeteringEnabled: true };

export const audioRecorder = serializeRecorder(async (onLevel) => {
  await applyAudioMode({ allowsRecording: true });
  // The constructor takes the platform's options at the top level, as `useAudioRecorder` passes them.
  const recorder = new AudioModule.AudioRecorder({ ...MONO_AAC, ...(Platform.OS === 'ios' ? ios : android) });
  let levelTimer: ReturnType<typeof setInterval> | undefined;

  async function releaseRecorder(): Promise<void> {
    recorder.release();
    await applyAudioMode({ allowsRecording: false });
  }

  async function finishRecording(): Promise<{ uri: string | null; durationMs: number }> {
    clearInterval(levelTimer);
    try {
      // `stop` resets the duration.
      const durationMs = recorder.getStatus().durationMillis;
      await recorder.stop();
      return { uri: recorder.uri, durationMs };
    } finally {
      await releaseRecorder();
    }
  }

  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    await releaseRecorder();
    throw error;
  }
  levelTimer = setInterval(
    () => onLevel(convertDecibelsToLevel(recorder.getStatus().metering ?? -Infinity)),
    LEVEL_INTERVAL_MS,
  );

  return {
    async stop() {
      const { uri, durationMs } = await finishRecording();
      if (!uri) throw new Error(`The recorder has no uri after durationMs=${durationMs}`);
      return { uri: await moveToCache(uri, FILE_NAME), name: FILE_NAME, mimeType: 'audio/mp4', durationMs };
    },
    async cancel() {
      const { uri } = await finishRecording();
      const file = uri ? new File(uri) : null;
      if (file?.exists) file.delete();
    },
  };
});
