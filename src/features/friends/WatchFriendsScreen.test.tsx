import { fireEvent, screen } from '@testing-library/react-native';

import type { Device } from '@/api/types';
import { createCommand, createDevice } from '@test/factories';
import { createFriendLink } from '@test/friendFactories';
import { mockError, mockRoute } from '@test/mockApi';
import { emitServerEvent, renderApp } from '@test/renderApp';

const PATH = '/devices/watch-1/friends';
const NOAH = createFriendLink({ origin: 'shake', peerName: 'Noah', threadId: null });

async function renderScreen(fields: Partial<Device> = {}): Promise<void> {
  await renderApp('/devices/watch-1/watch-friends', { devices: [createDevice({ type: 'watch', ...fields })] });
}

async function removeNoah(): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: 'Remove Noah' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Remove' }));
}

test('explains shaking while there are no friends', async () => {
  mockRoute('get', PATH, []);
  await renderScreen();

  expect(await screen.findByText('Shake both watches')).toBeOnTheScreen();
});

test('shows a new friend after an addFriend event', async () => {
  mockRoute('get', PATH, []);
  await renderScreen();
  await screen.findByText('No friends yet');
  mockRoute('get', PATH, [NOAH]);

  emitServerEvent({ type: 'command', deviceId: 'watch-1', payload: createCommand({ kind: 'addFriend' }) });

  expect(await screen.findByText('Noah')).toBeOnTheScreen();
});

test.each<[Device['capabilities'], string]>([
  [['friends'], '1 of 1'],
  [['friends', 'friendText'], '1 of 10'],
])('a watch with %j shows %s', async (capabilities, expectedText) => {
  mockRoute('get', PATH, [NOAH]);
  await renderScreen({ capabilities });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('removes a friend after a confirmation', async () => {
  mockRoute('get', PATH, [NOAH]);
  mockRoute('delete', `${PATH}/link-1`, () => mockRoute('get', PATH, []) && {});
  await renderScreen();

  await removeNoah();

  expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
});

test('reports a failed removal', async () => {
  mockRoute('get', PATH, [NOAH]);
  mockError('delete', `${PATH}/link-1`, 500, 'internal_error');
  await renderScreen();

  await removeNoah();

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
});

test('hides Remove from a viewer', async () => {
  mockRoute('get', PATH, [NOAH]);
  await renderScreen({ role: 'viewer' });
  await screen.findByText('Noah');

  expect(screen.queryByRole('button', { name: 'Remove Noah' })).toBeNull();
});

test('loads again after an error', async () => {
  await renderScreen();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockRoute('get', PATH, [NOAH]);

  fireEvent.press(retryButton);

  expect(await screen.findByText('Noah')).toBeOnTheScreen();
});
