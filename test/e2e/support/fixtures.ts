import { test as baseTest, expect } from '@playwright/test';

import type { Device } from '@/api/types';

import type { DevSchemas } from '../../../dev/api/types';
import { Account, type CreateSimulator } from './account';
import { AppDriver } from './app';
import { devClient, SimulatorDriver } from './simulator';

export interface Fixtures {
  /** Creates a connected, unbound simulator, which is deleted after the test. */
  createSimulator: CreateSimulator;
  createAccount: (options?: DevSchemas['AccountCreate']) => Promise<Account>;
  /** A new account with no devices. */
  account: Account;
  /** Creates an account that is a viewer of a device of `account`. */
  createViewer: (device: Pick<Device, 'id'>) => Promise<Account>;
  /** Drives `page`, by default as `account`. */
  app: AppDriver;
  /** Creates another phone, with its own storage. */
  createApp: (account: Account) => Promise<AppDriver>;
}

function expectNoErrors(app: AppDriver): void {
  expect.soft(app.listUnexpectedErrors(), 'console errors and page errors').toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  createSimulator: async ({}, provide) => {
    const imeis: string[] = [];
    await provide(async (type, options) => {
      const { imei } = await devClient.createSimulator({ type, ...options });
      imeis.push(imei);
      return new SimulatorDriver(imei, type);
    });
    await Promise.all(imeis.map(devClient.deleteSimulator));
  },

  createAccount: async ({ createSimulator }, provide) => {
    await provide(async (options = {}) => {
      const { token, user } = await devClient.createAccount(options);
      return new Account(token, user, createSimulator);
    });
  },

  account: async ({ createAccount }, provide) => {
    await provide(await createAccount({ displayName: 'Anna' }));
  },

  createViewer: async ({ account, createAccount }, provide) => {
    await provide(async (device) => {
      const viewer = await createAccount({ displayName: 'Jonas' });
      await account.addViewer(device, viewer);
      return viewer;
    });
  },

  app: async ({ page, account }, provide) => {
    const app = new AppDriver(page, account);
    await provide(app);
    expectNoErrors(app);
  },

  createApp: async ({ browser }, provide) => {
    const apps: AppDriver[] = [];
    await provide(async (account) => {
      const app = new AppDriver(await browser.newPage(), account);
      apps.push(app);
      return app;
    });
    apps.forEach(expectNoErrors);
    await Promise.all(apps.map((app) => app.page.close()));
  },
});

/** Waits for a one-time code to `address` in the outbox, and returns the newest one. */
export async function getLatestCode(address: string): Promise<string> {
  const findCode = async (): Promise<string> =>
    (await devClient.listMessages(address)).find((message) => message.code)?.code ?? '';
  await expect.poll(findCode).not.toBe('');
  return findCode();
}
