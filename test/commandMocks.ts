import type { Command } from '@/api/types';

import { mockRoute } from './mockApi';

/** Serves `commands`, newest first, as the history and the summary of `deviceId`. */
export function mockCommands(deviceId: string, commands: Command[], confirmedIntervalS: number | null = null): void {
  mockRoute('get', `/devices/${deviceId}/commands`, () => commands);
  mockRoute('get', `/devices/${deviceId}/commands/summary`, () => ({ latestCommands: commands, confirmedIntervalS }));
}
