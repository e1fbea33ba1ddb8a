import { captureScreen, expect } from '../e2e/support';

captureScreen('owner', async ({ page, app, account, createAccount }) => {
  const watch = await account.createDevice('watch');
  await account.addViewer(
    watch,
    await createAccount({ displayName: 'Бабушка Валентина Константиновна Преображенская' }),
  );
  await account.api.post(`/devices/${watch.id}/invites`, { emailOrPhone: 'tom.weber@example.com' });
  await app.open(`/devices/${watch.id}/sharing`);
  await expect(page.getByText('tom.weber@example.com')).toBeVisible();
});

captureScreen('viewer', async ({ page, app, account, createViewer }) => {
  const collar = await account.createDevice('pet');
  await app.open(`/devices/${collar.id}/sharing`, await createViewer(collar));
  await expect(page.getByText('People with access')).toBeVisible();
});

captureScreen('new-invite', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await app.open(`/devices/${car.id}/invites/new`);
  await page.getByLabel('Their e-mail or phone number').fill('tom');
  await page.getByRole('button', { name: 'Send invite' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
});

captureScreen('card', async ({ page, app, account }) => {
  const watch = await account.createDevice('watch');
  const { data } = await account.api.post(`/devices/${watch.id}/invites`, { emailOrPhone: 'tom.weber@example.com' });
  await app.open(`/devices/${watch.id}/invites/${data.id}`);
  await expect(page.getByRole('button', { name: 'Share card' })).toBeVisible();
});

captureScreen('received-invite', async ({ page, app, account, createAccount }) => {
  const owner = await createAccount({ displayName: 'Tom' });
  const watch = await owner.createDevice('watch');
  const { data } = await owner.api.post(`/devices/${watch.id}/invites`, { emailOrPhone: account.user.email });
  await app.open(`/invites/${data.id}`);
  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
});

captureScreen('unavailable-invite', async ({ page, app }) => {
  await app.open('/invites/absent');
  await expect(page.getByText("This invite isn't available")).toBeVisible();
});

for (const [name, route] of Object.entries({ inbox: '/', overview: '/settings/co-guardians' })) {
  captureScreen(name, async ({ page, app, account, createAccount }) => {
    const other = await createAccount({ displayName: 'Tom' });
    const collar = await other.createDevice('pet');
    await other.api.post(`/devices/${collar.id}/invites`, { emailOrPhone: account.user.email });
    await other.api.post('/access-requests', { imei: (await account.createDevice('watch')).imei });
    await app.open(route);
    await expect(page.getByRole('button', { name: 'Approve' })).toBeVisible();
  });
}
