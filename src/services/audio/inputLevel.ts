export const LEVEL_INTERVAL_MS = 100;
const SILENCE_DBFS = -55;

/** Maps a power in dBFS to a level from 0 to 1. */
export function convertDecibelsToLevel(powerDbfs: number): number {
  return Math.min(1, Math.max(0, 1 - powerDbfs / SILENCE_DBFS));
}
