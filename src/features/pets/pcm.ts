import { convertDecibelsToLevel } from '@/services/audio/inputLevel';

const MAX_AMPLITUDE = 32_768;
const BYTES_PER_SAMPLE = 2;

/** Converts little-endian signed 16-bit samples to the range from -1 to 1. */
export function decodePcm16(buffer: ArrayBuffer): Float32Array {
  const view = new DataView(buffer);
  const length = Math.floor(buffer.byteLength / BYTES_PER_SAMPLE);
  return Float32Array.from({ length }, (_, index) => view.getInt16(index * BYTES_PER_SAMPLE, true) / MAX_AMPLITUDE);
}

/** Returns a bar height from 0 to 1, on the scale of the recorder's input level. */
export function computeLevel(samples: Float32Array): number {
  const power = samples.reduce((sum, sample) => sum + sample ** 2, 0) / Math.max(1, samples.length);
  return convertDecibelsToLevel(10 * Math.log10(power));
}
