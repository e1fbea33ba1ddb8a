import { screen } from '@testing-library/react-native';

import { createThread } from '@test/chatFactories';
import { createDevice } from '@test/factories';
import { createFriendLink } from '@test/friendFactories';
import { mockRoute } from '@test/mockApi';
import { renderApp } from '@test/renderApp';

const devices = [createDevice({ type: 'pet' }), createDevice({ type: 'watch' })];

test('counts friends without sent requests', async () => {
  const sentRequest = createFriendLink({ state: 'pending', fromDeviceId: 'pet-1', toDeviceId: 'pet-3' });
  mockRoute('get', '/devices/pet-1/friends', [createFriendLink(), sentRequest]);
  await renderApp('/devices/pet-1', { devices });

  expect(await screen.findByRole('button', { name: 'Friends, 1 friend' })).toBeOnTheScreen();
});

test('puts requests and unread messages first', async () => {
  mockRoute('get', '/devices/pet-1/friends', [createFriendLink(), createFriendLink({ state: 'pending' })]);
  mockRoute('get', '/threads', [createThread({ kind: 'petFriend', deviceId: 'pet-1', unreadCount: 2 })]);
  await renderApp('/devices/pet-1', { devices });

  expect(await screen.findByRole('button', { name: 'Friends, 1 request · 2 unread' })).toBeOnTheScreen();
});

test("does not count a watch's voice chat as a friend's messages", async () => {
  mockRoute('get', '/devices/watch-1/friends', []);
  mockRoute('get', '/threads', [createThread({ unreadCount: 2 })]);
  await renderApp('/devices/watch-1', { devices });
  await screen.findByRole('button', { name: 'Voice chat, 2 unread' });

  expect(await screen.findByRole('button', { name: 'Friends, None yet' })).toBeOnTheScreen();
});
