/** The loading, error and offline states of the screens that take them from the shared components. */
import { captureScreen, expect } from '../e2e/support';

const SCREENS = [
  { route: 'class-mode', deviceType: 'watch', apiPath: /\/class-slots$/ },
  { route: 'contacts', deviceType: 'watch', apiPath: /\/numbers$/ },
  { route: 'numbers', deviceType: 'vehicle', apiPath: /\/numbers$/ },
  { route: 'sharing', deviceType: 'vehicle', apiPath: /\/shares$/ },
  { route: 'pet-profile', deviceType: 'pet', apiPath: /\/pet-profile$/ },
  { route: 'watch-friends', deviceType: 'watch', apiPath: /\/friends$/ },
] as const;

for (const { route, deviceType, apiPath } of SCREENS) {
  captureScreen(`${route}-loading`, async ({ page, app, account }) => {
    const device = await account.createDevice(deviceType);
    await app.holdRequests(apiPath);
    await app.open(`/devices/${device.id}/${route}`);
    await expect(page.getByText(device.name, { exact: true }).last()).toBeAttached();
    await expect(page.getByLabel('Loading').last()).toBeVisible();
  });

  captureScreen(`${route}-error`, async ({ page, app, account }) => {
    const device = await account.createDevice(deviceType);
    await app.failRequests(apiPath);
    await app.open(`/devices/${device.id}/${route}`);
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  });

  captureScreen(`${route}-offline`, async ({ page, app, account }) => {
    const device = await account.createDevice(deviceType);
    const response = page.waitForResponse(
      (candidate) => candidate.request().resourceType() === 'xhr' && apiPath.test(candidate.url()),
    );
    await app.open(`/devices/${device.id}/${route}`);
    await response;
    await app.setOffline(true);
    await expect(page.getByText('Offline — showing saved data')).toBeVisible();
  });
}
