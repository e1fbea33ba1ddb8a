import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Device, User } from '@/api/types';
import { createMessage, createThread, mockThread } from '@test/chatFactories';
import { createDevice, createPosition, createUser } from '@test/factories';
import { createFriendLink, createNearbyPet } from '@test/friendFactories';
import { mockError, mockRoute } from '@test/mockApi';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

import type { FriendLink, NearbyPet, PetBlock } from './queries';

const PATH = '/devices/pet-1';
const INCOMING_REQUEST = createFriendLink({ state: 'pending', threadId: null });
const SENT_REQUEST = { ...INCOMING_REQUEST, fromDeviceId: 'pet-1', toDeviceId: 'pet-2' };
const BLOCK = { id: 'block-1', petName: 'Biscuit', createdAt: '2027-01-11T09:00:00Z' };

interface Lists {
  links?: FriendLink[];
  nearbyPets?: NearbyPet[];
  blocks?: PetBlock[];
}

function mockLists({ links = [], nearbyPets = [], blocks = [] }: Lists): object {
  mockRoute('get', `${PATH}/friends`, links);
  mockRoute('get', `${PATH}/nearby-pets`, nearbyPets);
  mockRoute('get', `${PATH}/pet-blocks`, blocks);
  return {};
}

async function renderScreen(lists: Lists, fields: { user?: Partial<User>; device?: Partial<Device> } = {}) {
  mockLists(lists);
  await renderApp(`${PATH}/pet-friends`, {
    devices: [createDevice({ type: 'pet', ...fields.device })],
    user: createUser({ petDiscoverable: true, ...fields.user }),
  });
}

test('turning on Discoverable shows the nearby pets', async () => {
  const updateProfile = mockRoute('patch', '/me', createUser({ petDiscoverable: true }));
  await renderScreen({ nearbyPets: [createNearbyPet()] }, { user: { petDiscoverable: false } });

  fireEvent.press(await screen.findByRole('switch', { name: 'Discoverable', checked: false }));

  expect(await screen.findByText('Dog · About 1.5 km away')).toBeOnTheScreen();
  expect(updateProfile.mock.lastCall?.[0].body).toEqual({ petDiscoverable: true });
});

test('the switch stays on when turning it off fails', async () => {
  await renderScreen({});

  fireEvent.press(await screen.findByRole('switch', { name: 'Discoverable' }));

  await screen.findByText('Something went wrong. Try again.');
  expect(screen.getByRole('switch', { name: 'Discoverable' })).toBeChecked();
});

test("shows a distance in the user's units", async () => {
  const nearbyPets = [createNearbyPet({ species: '', distanceKm: 0.5 })];
  await renderScreen({ nearbyPets }, { user: { units: 'imperial' } });

  expect(await screen.findByText('Within 0.3 mi')).toBeOnTheScreen();
});

test('explains that a collar without a recent fix finds no pets', async () => {
  await renderScreen({}, { device: { lastPosition: createPosition({ ts: '2020-01-01T09:00:00Z' }) } });

  expect(await screen.findByText('No recent location')).toBeOnTheScreen();
});

test('sends a request to a nearby pet', async () => {
  const request = mockRoute('post', `${PATH}/friends`, () => mockLists({ links: [SENT_REQUEST] }));
  await renderScreen({ nearbyPets: [createNearbyPet()] });

  await pressButton('Add Biscuit');

  expect(await screen.findByText('Waiting for an answer')).toBeOnTheScreen();
  expect(request.mock.lastCall?.[0].body).toEqual({ toDeviceId: 'pet-2' });
});

test('says how long to wait after too many requests', async () => {
  mockError('post', `${PATH}/friends`, 429, 'rate_limited', { retryAfterS: 7200 });
  await renderScreen({ nearbyPets: [createNearbyPet()] });

  await pressButton('Add Biscuit');

  expect(await screen.findByText("You've sent a lot of requests today. Try again in 2 h.")).toBeOnTheScreen();
});

test('offers no second request to a pet that declined', async () => {
  await renderScreen({ links: [{ ...SENT_REQUEST, state: 'declined' }], nearbyPets: [createNearbyPet()] });
  await screen.findByText('Declined');

  expect(screen.queryByRole('button', { name: 'Add Biscuit' })).toBeNull();
});

test('does not repeat a friend in the nearby section', async () => {
  await renderScreen({ links: [createFriendLink()], nearbyPets: [createNearbyPet()] });

  expect(await screen.findByText('No other pets nearby')).toBeOnTheScreen();
});

test.each([
  ['Accept', 'accepted'],
  ['Decline', 'declined'],
])('%s answers a request with %s', async (label, state) => {
  const answer = mockRoute('patch', `${PATH}/friends/link-1`, () => mockLists({}));
  await renderScreen({ links: [INCOMING_REQUEST] });

  await pressButton(label);

  await waitFor(() => expect(screen.queryByText('Wants to be friends')).toBeNull());
  expect(answer.mock.lastCall?.[0].body).toEqual({ state });
});

test('withdraws a sent request', async () => {
  mockRoute('delete', `${PATH}/friends/link-1`, () => mockLists({ nearbyPets: [createNearbyPet()] }));
  await renderScreen({ links: [SENT_REQUEST] });

  await pressButton('Options for Biscuit');
  await pressButton('Withdraw request');

  expect(await screen.findByRole('button', { name: 'Add Biscuit' })).toBeOnTheScreen();
});

describe('a friend with unread messages', () => {
  beforeEach(async () => {
    const lastMessage = createMessage({ senderId: 'user-2', body: 'Park at five?' });
    const fields = { deviceId: 'pet-1', title: 'Biscuit', unreadCount: 2, lastMessage };
    mockThread([lastMessage], createThread({ kind: 'petFriend', ...fields }));
    await renderScreen({ links: [createFriendLink()] });
  });

  test('shows their count', async () => {
    expect(await screen.findByLabelText('2 unread')).toBeOnTheScreen();
  });

  test('opens the chat', async () => {
    fireEvent.press(await screen.findByText('Park at five?'));

    expect(await screen.findByText('Friend of Pixel')).toBeOnTheScreen();
  });
});

test('removes a friend after a confirmation', async () => {
  mockRoute('delete', `${PATH}/friends/link-1`, () => mockLists({ nearbyPets: [createNearbyPet()] }));
  await renderScreen({ links: [createFriendLink()] });

  await pressButton('Options for Biscuit');
  await pressButton('Remove friend');
  await pressButton('Remove');

  expect(await screen.findByRole('button', { name: 'Add Biscuit' })).toBeOnTheScreen();
});

test('blocks an owner after a confirmation', async () => {
  const block = mockRoute('post', `${PATH}/pet-blocks`, () => mockLists({ blocks: [BLOCK] }));
  await renderScreen({ links: [INCOMING_REQUEST] });

  await pressButton('Options for Biscuit');
  await pressButton('Block owner');
  await pressButton('Block');

  expect(await screen.findByText("Biscuit's owner")).toBeOnTheScreen();
  expect(block.mock.lastCall?.[0].body).toEqual({ deviceId: 'pet-2' });
});

test('unblocks an owner', async () => {
  mockRoute('delete', `${PATH}/pet-blocks/block-1`, () => mockLists({ nearbyPets: [createNearbyPet()] }));
  await renderScreen({ blocks: [BLOCK] });

  await pressButton('Unblock');

  expect(await screen.findByRole('button', { name: 'Add Biscuit' })).toBeOnTheScreen();
});

test('a viewer sees friends and no controls', async () => {
  await renderScreen({ links: [createFriendLink({ threadId: null })] }, { device: { role: 'viewer' } });
  await screen.findByText('Biscuit');

  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.queryByRole('button', { name: /Biscuit/ })).toBeNull();
});
