import { AudioContext, AudioManager } from 'react-native-audio-api';

import type { LiveAudioPlayer } from '../types';

export const liveAudioPlayer: LiveAudioPlayer = {
  open(sampleRateHz) {
    AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'spokenAudio' });
    // The queue does not resample, so the context runs at the stream's rate.
    const context = new AudioContext({ sampleRate: sampleRateHz });
    const source = context.createBufferQueueSource();
    source.connect(context.destination);
    // The default offset of -1 fails the library's own range check.
    source.start(0, 0);
    let isClosed = false;
    return {
      push(samples) {
        if (isClosed || samples.length === 0) return;
        const buffer = context.createBuffer(1, samples.length, sampleRateHz);
        // The native side copies a view's whole ArrayBuffer, so it gets an array that owns its buffer.
        buffer.copyToChannel(new Float32Array(samples), 0);
        source.enqueueBuffer(buffer);
      },
      close() {
        if (isClosed) return;
        isClosed = true;
        source.stop();
        void context.close();
      },
    };
  },
};
