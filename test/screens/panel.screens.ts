import { captureScreen, expect } from '../e2e/support';
import { openPanel } from '../e2e/support/panel';

captureScreen('list', async ({ page, app, account, createSimulator }) => {
  await account.createDevice('vehicle');
  await createSimulator('pet', { name: 'Spare collar' });
  await account.api.post('/auth/code', { emailOrPhone: account.user.email });
  await openPanel(app);
  await expect(page.getByText('Add a unit')).toBeAttached();
});

for (const type of ['vehicle', 'watch', 'pet'] as const) {
  captureScreen(type, async ({ page, app, account }) => {
    await account.createDevice(type, { name: `Selected ${type}` });
    await openPanel(app);
    await page.getByRole('dialog').getByText(`Selected ${type}`).click();
    await expect(page.getByRole('radio', { name: 'School' })).toBeVisible();
  });
}
