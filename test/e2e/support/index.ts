import town from '../../../dev/town.json';

export { expect } from '@playwright/test';

export type { Account, BoundDevice } from './account';
export type { AppDriver } from './app';
export { type Fixtures, getLatestCode, test } from './fixtures';
export { captureScreen } from './screens';
export { TIME_ZONE } from './servers';
export { devClient, type SimulatorDriver } from './simulator';

/** Where a simulator starts, and where generated history begins and ends. */
export const HOME = town.center;
