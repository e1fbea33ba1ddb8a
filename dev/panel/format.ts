import type { DevSchemas, Simulator } from '../api/types';

const RECENT_ENTRY_COUNT = 5;

/** Returns the newest entries of a log, newest first. */
export function listRecent<Entry>(log: Entry[], formatEntry: (entry: Entry) => string = String): string[] {
  return log.slice(-RECENT_ENTRY_COUNT).reverse().map(formatEntry);
}

export function formatCall({ number, isAccepted }: DevSchemas['CallRead']): string {
  return `${number} · ${isAccepted ? 'rang' : 'dropped'}`;
}

export function formatClip(durationS: number): string {
  return `${durationS.toFixed(1)} s`;
}

export function formatFlag(value: boolean): string {
  return value ? 'Yes' : 'No';
}

export function describeSimulator({ state, isMoving, speedKmh }: Simulator): string {
  return [
    state.isConnected ? 'Connected' : 'Offline',
    isMoving ? `${Math.round(speedKmh)} km/h` : 'stopped',
    ...(state.hasGpsFix ? [] : ['no GPS']),
    ...(state.replyMode === 'normal' ? [] : [`${state.replyMode} mode`]),
  ].join(' · ');
}
