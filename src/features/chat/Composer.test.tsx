import '@test/appMocks';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { useConnectivityStore } from '@/stores/connectivity';
import { useDraftStore } from '@/stores/drafts';
import { endSession } from '@/stores/session';
import { getFormField, mockThread, mockUploads } from '@test/chatFactories';
import { createDevice } from '@test/factories';
import { createFakeServices, FAKE_RECORDING } from '@test/fakes/services';
import { mockError } from '@test/mockApi';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

async function renderChat(services = createFakeServices()) {
  mockThread();
  await renderApp('/devices/watch-1/chat', { devices: [createDevice({ type: 'watch' })], services });
  await screen.findByText('No messages yet');
  return services;
}

async function sendText(text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Send');
}

async function recordByTapping(): Promise<void> {
  await pressButton('Record a voice message');
  await pressButton('Send voice message');
}

function setNetwork(hasNetwork: boolean): void {
  act(() => useConnectivityStore.setState({ hasNetwork }));
}

async function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  await act(async () => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)));
}

afterEach(() => {
  AppState.currentState = 'active';
});

describe('text', () => {
  test('is sent without its surrounding spaces', async () => {
    const upload = mockUploads();
    await renderChat();

    await sendText('  Dinner at six ');

    await screen.findByText(/· Sent$/);
    expect(upload.mock.calls.map(([{ body }]) => getFormField(body, 'body'))).toEqual(['Dinner at six']);
  });

  test('over 1,000 characters is kept and cannot be sent', async () => {
    await renderChat();

    fireEvent.changeText(screen.getByLabelText('Message'), 'x'.repeat(1001));

    expect(screen.getByText('Too long: 1001 of 1000 characters')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('typed offline is sent once and in order on the reconnect', async () => {
    const upload = mockUploads();
    await renderChat();
    setNetwork(false);
    await sendText('First');
    await sendText('Second');
    expect(screen.getAllByText(/Waiting for connection/)).toHaveLength(2);

    setNetwork(true);

    await waitFor(() => expect(useDraftStore.getState().drafts).toEqual([]));
    expect(upload.mock.calls.map(([{ body }]) => getFormField(body, 'body'))).toEqual(['First', 'Second']);
  });

  test('is sent again by itself, with the same id, after an outage', async () => {
    await renderChat();
    const failedUpload = mockError('post', '/threads/thread-1/messages', 503, 'unavailable');
    await sendText('Hello');
    await screen.findByText(/Waiting for connection/);

    const upload = mockUploads();

    await screen.findByText(/· Sent$/);
    const [firstId, secondId] = [failedUpload, upload].map(({ mock }) => getFormField(mock.lastCall?.[0].body, 'id'));
    expect([firstId, secondId]).toEqual([expect.any(String), firstId]);
  });

  test('in the queue is erased from the phone on sign-out', async () => {
    await renderChat();
    setNetwork(false);
    await sendText('Private');
    expect(await AsyncStorage.getItem('keepsight.drafts')).toContain('Private');

    await act(async () => endSession());

    expect(await AsyncStorage.getItem('keepsight.drafts')).not.toContain('Private');
  });
});

describe('voice', () => {
  test('is recorded and sent with two taps', async () => {
    mockUploads();
    const { files } = await renderChat();

    await recordByTapping();

    await screen.findByText(/· Sent$/);
    expect(files.toFormPart).toHaveBeenCalledWith(expect.objectContaining(FAKE_RECORDING));
  });

  test('is cancelled by sliding left', async () => {
    const { audioRecorder } = await renderChat();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('record-hold'), [
        { state: State.BEGAN },
        { state: State.ACTIVE, translationX: 0 },
        { translationX: -120 },
        { state: State.END },
      ]),
    );

    expect(audioRecorder.cancel).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Hold to record, up to 60 s')).toBeOnTheScreen();
  });

  test('is discarded with its button', async () => {
    const { audioRecorder } = await renderChat();
    await pressButton('Record a voice message');

    await pressButton('Discard recording');

    expect([audioRecorder.cancel.mock.calls.length, useDraftStore.getState().drafts]).toEqual([1, []]);
  });

  test('under 1 s gives a hint', async () => {
    const { audioRecorder } = await renderChat();
    audioRecorder.stop.mockResolvedValue({ ...FAKE_RECORDING, durationMs: 600 });

    await recordByTapping();

    expect(screen.getByText('Too short. Speak for at least a second.')).toBeOnTheScreen();
  });

  test('stops recording in the background and waits for a decision', async () => {
    const { audioRecorder } = await renderChat();
    await pressButton('Record a voice message');

    await setAppState('background');

    expect(audioRecorder.stop).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Recording stopped. Send it or discard it.')).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    await renderChat();

    setNetwork(false);

    expect(screen.getByRole('button', { name: 'Record a voice message' })).toBeDisabled();
  });

  test('shows the settings banner after the microphone is refused', async () => {
    const services = createFakeServices();
    services.setPermission('microphone', 'undetermined', 'blocked');
    await renderChat(services);

    await pressButton('Record a voice message');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  test('is sent on a retry after a failed upload', async () => {
    await renderChat();
    await recordByTapping();
    await screen.findByText('Not sent · Tap to retry');
    mockUploads();

    await pressButton('Not sent · Tap to retry');

    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  });

  test('can be deleted after a failed upload', async () => {
    await renderChat();
    await recordByTapping();

    await pressButton('Delete unsent message');

    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  });

  test('that the server refuses gets the reason', async () => {
    mockError('post', '/threads/thread-1/messages', 422, 'invalid_audio');
    await renderChat();

    await recordByTapping();

    expect(await screen.findByText("That recording can't be played. Record it again.")).toBeOnTheScreen();
  });

  test('left in the queue for hours is not sent by itself', async () => {
    const upload = mockUploads();
    const content = { kind: 'voice' as const, clip: { ...FAKE_RECORDING, levels: [] } };
    const ts = new Date(Date.now() - 3 * 3_600_000).toISOString();
    await renderChat();

    await act(async () =>
      useDraftStore.setState({ drafts: [{ id: 'old', threadId: 'thread-1', ts, state: 'sending', content }] }),
    );

    await screen.findByText('Not sent · Tap to retry');
    expect(upload).not.toHaveBeenCalled();
  });
});
