import { createExclusivePlayer } from '@/services/audio/exclusivePlayer';
import { convertDecibelsToLevel, LEVEL_INTERVAL_MS } from '@/services/audio/inputLevel';
import { serializeRecorder } from '@/services/audio/serializeRecorder';
import type { LiveAudioPlayer, Recording } from '@/services/types';

import { createCachedUrl } from './files';

const JITTER_BUFFER_S = 0.15;

function startLevelMeter(stream: MediaStream, onLevel: (level: number) => void): () => void {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
    onLevel(convertDecibelsToLevel(10 * Math.log10(meanSquare)));
  }, LEVEL_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    void context.close();
  };
}

export const audioRecorder = serializeRecorder(async (onLevel) => {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
  const recorder = new MediaRecorder(stream);
  const audioData = new Promise<Blob>((resolve) => (recorder.ondataavailable = (event) => resolve(event.data)));
  const stopLevelMeter = startLevelMeter(stream, onLevel);
  const startMs = performance.now();
  recorder.start();

  async function stop(): Promise<Recording> {
    const durationMs = Math.round(performance.now() - startMs);
    recorder.stop();
    stopLevelMeter();
    stream.getTracks().forEach((track) => track.stop());
    const blob = await audioData;
    const mimeType = blob.type.split(';')[0] || 'audio/webm';
    return { uri: createCachedUrl(blob), name: `voice.${mimeType.split('/')[1]}`, mimeType, durationMs };
  }
  return { stop, cancel: async () => URL.revokeObjectURL((await stop()).uri) };
});

export const audioPlayer = createExclusivePlayer((uri, listener) => {
  const audio = new Audio(uri);
  const timer = setInterval(() => listener.onProgress(audio.currentTime * 1000), LEVEL_INTERVAL_MS);
  audio.onended = () => listener.onEnd();
  audio.onerror = () => listener.onEnd(new Error(`Playback failed with MediaError code=${audio.error?.code}`));
  audio.play().catch(listener.onEnd);
  return () => {
    clearInterval(timer);
    audio.pause();
  };
});

export const liveAudioPlayer: LiveAudioPlayer = {
  open(sampleRateHz) {
    const context = new AudioContext();
    let queueEndS = 0;
    let isClosed = false;
    return {
      push(samples) {
        if (isClosed || samples.length === 0) return;
        const buffer = context.createBuffer(1, samples.length, sampleRateHz);
        buffer.getChannelData(0).set(samples);
        const source = new AudioBufferSourceNode(context, { buffer });
        source.connect(context.destination);
        if (queueEndS <= context.currentTime) queueEndS = context.currentTime + JITTER_BUFFER_S;
        source.start(queueEndS);
        queueEndS += buffer.duration;
      },
      close() {
        if (!isClosed) void context.close();
        isClosed = true;
      },
    };
  },
};
