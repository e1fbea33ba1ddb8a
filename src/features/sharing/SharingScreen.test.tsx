import { screen, waitFor } from '@testing-library/react-native';

import { createDevice, createUser } from '@test/factories';
import { mockError, mockRoute } from '@test/mockApi';
import { renderApp } from '@test/renderApp';
import { INVITE, OWNER_SHARE, VIEWER_SHARE } from '@test/sharingFactories';
import { pressButton } from '@test/userActions';

const URL = '/devices/watch-1/sharing';
const AS_OWNER = { devices: [createDevice({ type: 'watch' })] };
const AS_VIEWER = { devices: [createDevice({ type: 'watch', role: 'viewer' })], user: createUser({ id: 'user-2' }) };

beforeEach(() => {
  mockRoute('get', '/devices/watch-1/shares', [OWNER_SHARE, VIEWER_SHARE]);
  mockRoute('get', '/devices/watch-1/invites', [INVITE]);
});

test('shows the owner the viewers and the open invites', async () => {
  await renderApp(URL, AS_OWNER);

  expect(await screen.findByText('jonas@example.com')).toBeOnTheScreen();
  expect(await screen.findByText('Can accept until 18 Jan')).toBeOnTheScreen();
});

test('removes a viewer after a confirmation', async () => {
  mockRoute('delete', '/devices/watch-1/shares/user-2', () => {
    mockRoute('get', '/devices/watch-1/shares', [OWNER_SHARE]);
    return {};
  });
  await renderApp(URL, AS_OWNER);

  await pressButton('Remove Jonas');
  await pressButton('Remove');

  await waitFor(() => expect(screen.queryByText('jonas@example.com')).toBeNull());
});

test("hides the owner's controls from a viewer", async () => {
  await renderApp(URL, AS_VIEWER);

  await screen.findByText('Jonas (you)');

  expect(screen.queryByRole('button', { name: /Remove|Invite/ })).toBeNull();
});

test("hides the owner's controls after a 403", async () => {
  mockError('delete', '/devices/watch-1/shares/user-2', 403, 'forbidden');
  await renderApp(URL, AS_OWNER);
  await pressButton('Remove Jonas');
  mockRoute('get', '/devices', AS_VIEWER.devices);

  await pressButton('Remove');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Remove Jonas' })).toBeNull());
});

test('drops the device when a viewer leaves', async () => {
  mockRoute('delete', '/devices/watch-1/shares/user-2', {});
  await renderApp(URL, AS_VIEWER);
  await screen.findByText('Jonas (you)');
  await pressButton('Leave this device');
  mockRoute('get', '/devices', []);

  await pressButton('Leave');

  expect(await screen.findByText('No devices yet')).toBeOnTheScreen();
});

test('loads the members on "Try again" after an error', async () => {
  mockError('get', '/devices/watch-1/shares', 500, 'internal_error');
  await renderApp(URL, AS_OWNER);
  await screen.findByText("This didn't load");
  mockRoute('get', '/devices/watch-1/shares', [OWNER_SHARE]);

  await pressButton('Try again');

  expect(await screen.findByText('Anna (you)')).toBeOnTheScreen();
});

test('disables inviting while offline', async () => {
  await renderApp(URL, { ...AS_OWNER, isOnline: false });

  expect(await screen.findByRole('button', { name: 'Invite a co-guardian' })).toBeDisabled();
});

test('summarizes each device in the overview', async () => {
  mockRoute('get', '/sharing-summaries', [{ deviceId: 'watch-1', viewerCount: 2, inviteCount: 1 }]);

  await renderApp('/settings/co-guardians', AS_OWNER);

  expect(await screen.findByText('2 co-guardians · 1 open invite')).toBeOnTheScreen();
});
