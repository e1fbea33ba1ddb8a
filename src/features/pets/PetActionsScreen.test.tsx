import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { Message } from '@/api/types';
import { createThread, getFormField, mockThread, mockUploads } from '@test/chatFactories';
import { FakeWebSocket } from '@test/fakes/FakeWebSocket';
import { mockError, mockRoute } from '@test/mockApi';
import {
  COME_HOME_CLIP,
  mockCorrectionQuota,
  mockLatestCommand,
  mockPetActions,
  PET_PATH,
  renderPetScreen,
} from '@test/petFactories';
import { emitServerEvent } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const ACTION_NAMES = ['Come home', 'Send voice', 'Ring', 'Start listening', 'Send level 1…'];

async function recordClip(startName: string, finishName: string): Promise<void> {
  await waitFor(() => expect(screen.getByRole('button', { name: startName })).toBeEnabled());
  await pressButton(startName);
  await pressButton(finishName);
}

async function startListening(): Promise<FakeWebSocket> {
  await pressButton('Start listening');
  const socket = FakeWebSocket.instances.find(({ url }) => url.endsWith(`${PET_PATH}/listen`));
  if (!socket) throw new Error('no listen socket was opened');
  act(() => socket.onmessage?.({ data: new ArrayBuffer(3200) }));
  return socket;
}

afterEach(() => {
  AppState.currentState = 'active';
});

describe('come home', () => {
  test('is sent with one tap', async () => {
    const postCommand = mockPetActions();
    await renderPetScreen('pet-actions');

    await pressButton('Come home');

    await waitFor(() => expect(postCommand.mock.calls[0]?.[0].body).toEqual({ kind: 'comeHome' }));
  });

  test('shows that the collar did not answer', async () => {
    mockPetActions();
    mockLatestCommand({ kind: 'comeHome', state: 'expired', sentAt: new Date().toISOString() });

    await renderPetScreen('pet-actions');

    expect(await screen.findByText("The collar didn't answer")).toBeOnTheScreen();
  });

  test('previews the stored clip on the phone', async () => {
    mockPetActions();
    const services = await renderPetScreen('pet-actions');

    await pressButton('Preview');

    await waitFor(() => expect(services.audioPlayer.play.mock.calls[0]?.[0]).toContain('clip-1'));
  });

  test('becomes available after the first recording is saved', async () => {
    mockPetActions(null);
    mockRoute('put', `${PET_PATH}/come-home-clip`, COME_HOME_CLIP);
    await renderPetScreen('pet-actions');
    await pressButton('Record your call');
    await recordClip('Start recording', 'Finish recording');

    await pressButton('Save call');

    expect(await screen.findByText('Plays your 0:04 recording')).toBeOnTheScreen();
  });

  test('keeps the recording after a failed save', async () => {
    mockError('put', `${PET_PATH}/come-home-clip`, 500, 'internal_error');
    await renderPetScreen('come-home');
    await recordClip('Start recording', 'Finish recording');

    await pressButton('Save call');

    await screen.findByText('Not saved');
    expect(screen.getByRole('button', { name: 'Play voice message, 3 s' })).toBeOnTheScreen();
  });

  test('asks before an unsaved recording is discarded', async () => {
    mockPetActions();
    await renderPetScreen('pet-actions');
    await pressButton('Re-record');
    await recordClip('Start recording', 'Finish recording');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('send voice', () => {
  test('shows the delivery of the clip', async () => {
    mockPetActions();
    const upload = mockUploads();
    await renderPetScreen('pet-actions');
    await recordClip('Send voice', 'Send recording');
    await waitFor(() => expect(upload).toHaveBeenCalled());
    const message = { ...(upload.mock.results[0]?.value as Message), state: 'delivered' as const };
    mockThread([message], createThread({ deviceId: 'pet-1', lastMessage: message }));

    emitServerEvent({ type: 'message', deviceId: 'pet-1', payload: message });

    expect(await screen.findByRole('button', { name: 'Send voice, Delivered' })).toBeOnTheScreen();
  });

  test('uploads the same message again on "Try again"', async () => {
    mockPetActions();
    const failedUpload = mockError('post', '/threads/thread-1/messages', 500, 'internal_error');
    await renderPetScreen('pet-actions');
    await recordClip('Send voice', 'Send recording');
    await screen.findByText("Your voice didn't reach Pixel");
    const upload = mockUploads();

    await pressButton('Try again');

    await waitFor(() => expect(upload).toHaveBeenCalled());
    expect(getFormField(upload.mock.calls[0]?.[0].body, 'id')).toBe(
      getFormField(failedUpload.mock.calls[0]?.[0].body, 'id'),
    );
  });
});

describe('listen', () => {
  beforeEach(() => void mockPetActions());

  test('shows a timer while it runs', async () => {
    await renderPetScreen('pet-actions');

    await startListening();

    expect(screen.getByRole('timer')).toHaveTextContent(/^0:0\d$/);
  });

  test('ends when the app goes to the background', async () => {
    await renderPetScreen('pet-actions');
    const socket = await startListening();

    AppState.currentState = 'background';
    act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('background')));

    expect(socket.close).toHaveBeenCalled();
  });

  test('ends when another screen opens', async () => {
    await renderPetScreen('pet-actions');
    const socket = await startListening();

    await pressButton('Voice messages');

    expect(socket.close).toHaveBeenCalled();
  });

  test('ends when a recording starts', async () => {
    await renderPetScreen('pet-actions');
    const socket = await startListening();

    await recordClip('Send voice', 'Discard recording');

    expect(socket.close).toHaveBeenCalled();
  });

  test('explains a refusal', async () => {
    await renderPetScreen('pet-actions');
    const socket = await startListening();

    act(() => socket.onclose?.({ code: 4409, reason: 'listen_busy' }));

    expect(screen.getByText("You're already listening on another phone.")).toBeOnTheScreen();
  });
});

describe('correct', () => {
  test('sends level 1 by default, after the confirmation', async () => {
    const postCommand = mockPetActions();
    await renderPetScreen('pet-actions');

    await pressButton('Send level 1…');
    await pressButton('Send level 1');

    await waitFor(() => expect(postCommand.mock.calls[0]?.[0].body).toEqual({ kind: 'correct', params: { level: 1 } }));
  });

  test('sends nothing when the confirmation is cancelled', async () => {
    const postCommand = mockPetActions();
    await renderPetScreen('pet-actions');

    await pressButton('Send level 1…');
    await pressButton('Cancel');

    await pressButton('Ring');
    await waitFor(() => expect(postCommand.mock.calls.map(([{ body }]) => body)).toEqual([{ kind: 'playRingtone' }]));
  });

  test('shows the wait after a refusal by the server', async () => {
    mockPetActions();
    mockError('post', `${PET_PATH}/commands`, 429, 'correction_limit', { retryAfterS: 420 });
    await renderPetScreen('pet-actions');
    await screen.findByText('3 of 3 left in these 10 minutes');
    mockCorrectionQuota({ remainingCount: 0, retryAfterS: 420 });

    await pressButton('Send level 1…');
    await pressButton('Send level 1');

    expect(await screen.findByText(/^Wait (7:00|6:5\d)$/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send level 1…' })).toBeDisabled();
  });

  test('is available again when the wait ends', async () => {
    mockPetActions();
    mockCorrectionQuota({ remainingCount: 0, retryAfterS: 1 });

    await renderPetScreen('pet-actions');

    await screen.findByText('1 of 3 left in these 10 minutes');
    expect(screen.getByRole('button', { name: 'Send level 1…' })).toBeEnabled();
  });
});

describe('availability', () => {
  beforeEach(() => void mockPetActions());

  test('disables every action while the collar is offline', async () => {
    await renderPetScreen('pet-actions', { online: false });

    for (const name of ACTION_NAMES) expect(await screen.findByRole('button', { name })).toBeDisabled();
  });

  test('disables corrections while the phone is offline', async () => {
    await renderPetScreen('pet-actions', {}, { isOnline: false });

    expect(await screen.findByRole('button', { name: 'Send level 1…' })).toBeDisabled();
  });

  test('offers a viewer only Come home and Send voice', async () => {
    await renderPetScreen('pet-actions', { role: 'viewer' });

    await screen.findByText("Plays the owner's 0:04 recording");
    const names = [...ACTION_NAMES, 'Re-record'].filter((name) => screen.queryByRole('button', { name }));
    expect(names).toEqual(['Come home', 'Send voice']);
  });

  test('explains what a stock collar lacks', async () => {
    await renderPetScreen('pet-actions', { capabilities: ['voice', 'ring'] });

    expect(await screen.findByText("This collar can't send live sound.")).toBeOnTheScreen();
    expect(screen.getByText("This collar can't give corrections.")).toBeOnTheScreen();
  });

  test('does not blame the collar where corrections are switched off', async () => {
    mockCorrectionQuota({ isEnabled: false });

    await renderPetScreen('pet-actions', { capabilities: ['voice', 'ring', 'listen'] });

    expect(await screen.findByText("Corrections aren't offered here.")).toBeOnTheScreen();
  });

  test('explains a location-only collar', async () => {
    await renderPetScreen('pet-actions', { capabilities: ['locate'] });

    expect(await screen.findByText('This collar only tracks')).toBeOnTheScreen();
  });
});
