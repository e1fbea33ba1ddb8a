import type { Command, Device } from '@/api/types';
import type { ComeHomeClip, CorrectionQuota } from '@/features/pets/queries';

import { createThread, mockThread } from './chatFactories';
import { createCommand, createDevice } from './factories';
import { mockRoute } from './mockApi';
import { renderApp } from './renderApp';

export const PET_PATH = '/devices/pet-1';

export const COME_HOME_CLIP: ComeHomeClip = {
  id: 'clip-1',
  durationMs: 4000,
  peaks: [10, 100, 40],
  audioUrl: `${PET_PATH}/come-home-clip/clip-1/audio`,
};

/** Renders the screen `name` of the pet `pet-1`, which has `fields`. */
export function renderPetScreen(name: string, fields: Partial<Device> = {}, options?: Parameters<typeof renderApp>[1]) {
  return renderApp(`${PET_PATH}/${name}`, { devices: [createDevice({ type: 'pet', ...fields })], ...options });
}

export function mockCorrectionQuota(fields: Partial<CorrectionQuota> = {}): void {
  const quota: CorrectionQuota = { isEnabled: true, maxCount: 3, remainingCount: 3, retryAfterS: null, ...fields };
  mockRoute('get', `${PET_PATH}/correction-quota`, quota);
}

export function mockLatestCommand(fields: Partial<Command>): void {
  const latestCommands = [createCommand({ deviceId: 'pet-1', ...fields })];
  mockRoute('get', `${PET_PATH}/commands/summary`, { latestCommands, confirmedIntervalS: null });
}

/** Mocks what Pet Actions loads, and returns the mock of POST /commands. */
export function mockPetActions(clip: ComeHomeClip | null = COME_HOME_CLIP) {
  mockRoute('get', `${PET_PATH}/come-home-clip`, clip);
  mockCorrectionQuota();
  mockThread([], createThread({ deviceId: 'pet-1', title: 'Pixel' }));
  return mockRoute('post', `${PET_PATH}/commands`, createCommand({ deviceId: 'pet-1' }), 201);
}
