import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { createMessage, createMessageRange, createThread, createVoiceMessage, mockThread } from '@test/chatFactories';
import { createDevice } from '@test/factories';
import { mockError, mockRoute } from '@test/mockApi';
import { emitServerEvent, renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn(async () => true) }));

const CHAT_URL = '/devices/watch-1/chat';
const devices = [createDevice({ type: 'watch' }), createDevice({ type: 'pet' })];

test('invites the first message in an empty thread', async () => {
  mockThread();

  await renderApp(CHAT_URL, { devices });

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('loads the messages on "Try again" after an error', async () => {
  mockThread();
  mockError('get', '/threads/thread-1/messages', 500, 'internal_error');
  await renderApp(CHAT_URL, { devices });
  await screen.findByText("This didn't load");
  mockThread([createMessage()]);

  await pressButton('Try again');

  expect(await screen.findByText('Text 1')).toBeOnTheScreen();
});

test('says that a thread is unavailable after the friendship ended', async () => {
  mockThread();

  await renderApp('/threads/deleted-thread', { devices });

  expect(await screen.findByText("This chat isn't available")).toBeOnTheScreen();
});

test('accepts text in a friend thread although the collar has none', async () => {
  mockThread([], createThread({ kind: 'petFriend', deviceId: 'pet-1', peerDeviceId: 'pet-2', title: 'Biscuit' }));

  await renderApp('/threads/thread-1', { devices });

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

test('offers no text field for a collar', async () => {
  mockThread([], createThread({ deviceId: 'pet-1', title: 'Pixel' }));

  await renderApp('/devices/pet-1/chat', { devices });

  await screen.findByText('A collar plays voice only');
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test("dials the watch's SIM on Call", async () => {
  mockThread();
  await renderApp(CHAT_URL, { devices });

  await pressButton('Call Mila');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+4915112345678');
});

test('shows a delivery from its event', async () => {
  mockThread([createMessage()]);
  await renderApp(CHAT_URL, { devices });
  await screen.findByText(/· Sent$/);

  emitServerEvent({ type: 'message', deviceId: 'watch-1', payload: createMessage({ state: 'delivered' }) });

  expect(await screen.findByText(/· Delivered$/)).toBeOnTheScreen();
});

test('retries a message that the watch did not get', async () => {
  mockThread([createMessage({ state: 'failed' })]);
  mockRoute('post', '/threads/thread-1/messages/message-1/retry', createMessage());
  await renderApp(CHAT_URL, { devices });

  await pressButton('Not delivered · Tap to retry');

  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
});

test('marks the newest message read', async () => {
  mockThread([createVoiceMessage({ sequence: 2 }), createVoiceMessage()], createThread({ unreadCount: 2 }));
  const markRead = mockRoute('put', '/threads/thread-1/read-marker', {});

  await renderApp(CHAT_URL, { devices });

  await waitFor(() => expect(markRead.mock.lastCall?.[0].body).toEqual({ messageId: 'message-2' }));
});

test('loads the older page at the end of the list', async () => {
  mockThread();
  mockRoute('get', '/threads/thread-1/messages', ({ query }) =>
    query.cursor === '3'
      ? { items: createMessageRange(2, 1), nextCursor: null }
      : { items: createMessageRange(4, 3), nextCursor: '3' },
  );
  await renderApp(CHAT_URL, { devices });

  fireEvent(await screen.findByTestId('message-list'), 'endReached');

  expect(await screen.findByText('Text 1')).toBeOnTheScreen();
});

test('renders only the newest part of 5,000 messages', async () => {
  mockThread(createMessageRange(5000, 1));

  await renderApp(CHAT_URL, { devices });

  await screen.findByText('Text 5000');
  expect(screen.getAllByTestId('message').length).toBeLessThan(50);
});

describe('playback', () => {
  async function startPlayback() {
    mockThread([createVoiceMessage()]);
    const services = await renderApp(CHAT_URL, { devices });
    await pressButton('Play voice message, 7 s');
    await screen.findByRole('button', { name: 'Stop voice message, 7 s', busy: false });
    return services;
  }

  test('downloads the clip with the session token', async () => {
    const { files } = await startPlayback();

    expect(files.download).toHaveBeenCalledWith('http://127.0.0.1:8000/threads/thread-1/messages/message-1/audio', {
      Authorization: 'Bearer test-token',
    });
  });

  test('counts the seconds played', async () => {
    const services = await startPlayback();

    services.emitPlaybackProgress(3200);

    expect(screen.getByText('0:03')).toBeOnTheScreen();
  });

  test('offers Play again at the end', async () => {
    const services = await startPlayback();

    services.endPlayback();

    expect(screen.getByRole('button', { name: 'Play voice message, 7 s' })).toBeOnTheScreen();
  });

  test('reports a clip that fails to play', async () => {
    const services = await startPlayback();

    services.endPlayback(new Error('decoder failed'));

    expect(screen.getByText(/didn't play/)).toBeOnTheScreen();
  });

  test('stops when a recording starts', async () => {
    await startPlayback();

    await pressButton('Record a voice message');

    expect(await screen.findByRole('button', { name: 'Play voice message, 7 s' })).toBeOnTheScreen();
  });
});

describe('outside the thread', () => {
  test('shows the unread count on Device Home after an event', async () => {
    mockThread();
    await renderApp('/devices/watch-1', { devices });
    await screen.findByText('Say hello');
    mockThread([], createThread({ unreadCount: 1 }));

    emitServerEvent({ type: 'message', deviceId: 'watch-1', payload: createVoiceMessage() });

    expect(await screen.findByRole('button', { name: 'Voice chat, 1 unread' })).toBeOnTheScreen();
  });

  test.each([
    ['/', [[{ id: 'message-1', title: 'Mila', body: 'Voice message', href: '/threads/thread-1' }]]],
    [CHAT_URL, []],
  ])('on %s, a clip from the watch gives the notifications %j', async (url, expectedCalls) => {
    mockThread();
    const { notifications } = await renderApp(url, { devices });
    await screen.findAllByText('Mila');

    emitServerEvent({ type: 'message', deviceId: 'watch-1', payload: createVoiceMessage() });

    expect(notifications.show.mock.calls).toEqual(expectedCalls);
  });
});
