import { randomUUID } from 'node:crypto';

import { captureScreen, expect } from '../e2e/support';

captureScreen('address', async ({ page, app }) => {
  await app.open('/', null);
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});

captureScreen('wrong-code', async ({ page, app }) => {
  await app.failRequests('/auth/verify', { status: 401, code: 'wrong_code' });
  await app.open('/', null);
  await page.getByLabel('E-mail or phone number').fill(`anna.${randomUUID().slice(0, 4)}@example.com`);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').fill('123456');
  await expect(page.getByText(/^That code isn't right/)).toBeVisible();
});
