import { captureScreen, expect } from '../e2e/support';

captureScreen('index', async ({ page, app, account, createViewer }) => {
  await account.api.patch('/me', { displayName: 'Anna Weber', mutedAlarmTypes: ['overspeed'] });
  await createViewer(await account.createDevice('watch'));
  await app.open('/settings');
  await expect(page.getByText('1 device shared')).toBeVisible();
});

const PAGES = {
  profile: 'Add a phone number',
  notifications: 'Someone presses the SOS button',
  units: 'Miles, feet and mph',
  appearance: 'Follows your phone',
  about: 'Open-source licenses',
  address: 'Change your e-mail address',
};

for (const [name, text] of Object.entries(PAGES)) {
  captureScreen(name, async ({ page, app }) => {
    await app.open(`/settings/${name}`);
    await expect(page.getByText(text)).toBeVisible();
  });
}

captureScreen('licenses', async ({ page, app }) => {
  await app.open('/settings/licenses');
  await page.getByRole('button', { name: /@date-fns/ }).click();
  await expect(page.getByText(/Permission is hereby granted/)).toBeInViewport();
});

captureScreen('delete-account', async ({ page, app, account }) => {
  await account.createDevice('watch');
  await app.open('/settings/delete-account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await expect(page.getByText('Mila is unbound')).toBeVisible();
});
