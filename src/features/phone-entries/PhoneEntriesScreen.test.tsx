import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Command } from '@/api/types';
import { mockCommands } from '@test/commandMocks';
import { createCommand, createDevice, createUser } from '@test/factories';
import { mockError, mockRoute } from '@test/mockApi';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

import type { PhoneEntry } from './queries';

const PATH = '/devices/vehicle-1/numbers';

function createEntries(count: number): PhoneEntry[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `entry-${index}`,
    deviceId: 'vehicle-1',
    label: `Driver ${index}`,
    number: `+49170123456${index}`,
    kind: 'authorized',
  }));
}

async function submitEntry(label: string, number: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Name'), label);
  fireEvent.changeText(screen.getByLabelText('Phone number'), number);
  await pressButton('Save');
}

describe('Authorized numbers', () => {
  beforeEach(() => void mockRoute('get', PATH, createEntries(1)));

  test('acceptance check 5: refuses an 11th number with a limit message', async () => {
    mockRoute('get', PATH, createEntries(10));
    await renderApp(PATH);

    await pressButton('Add number');

    expect(await screen.findByText(/You can save up to 10 numbers/)).toBeOnTheScreen();
  });

  test.each(['+49 (170) 765-43-21', '0049 170 7654321', '\u202a+49\u00a0170\u20117654321\u202c'])(
    'saves %j in E.164 form',
    async (number) => {
      const request = mockRoute('post', PATH, {}, 201);
      await renderApp(`${PATH}/new`);

      await submitEntry('  Mum ', number);

      await waitFor(() => expect(request.mock.lastCall?.[0].body).toEqual({ label: 'Mum', number: '+491707654321' }));
    },
  );

  test('refuses an incomplete number inline', async () => {
    await renderApp(`${PATH}/new`);

    await submitEntry('Mum', '12');

    expect(await screen.findByText('Enter a full phone number, with its country code.')).toBeOnTheScreen();
  });

  test.each([
    ['phone_entry_duplicate', 'This number is already in the list.'],
    ['phone_entry_limit', 'You can save up to 10 numbers. Delete one to add another.'],
  ])('shows %s and keeps the input', async (code, text) => {
    mockError('post', PATH, 409, code);
    await renderApp(`${PATH}/new`);

    await submitEntry('Mum', '+491701234560');

    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mum');
  });

  test('asks before discarding an edit', async () => {
    await renderApp(PATH);
    await pressButton(/Driver 0/);
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Dad');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('returns to the list after a deletion', async () => {
    mockRoute('delete', `${PATH}/entry-0`, () => void mockRoute('get', PATH, []));
    await renderApp(PATH);
    await pressButton(/Driver 0/);

    await pressButton('Delete number');
    await pressButton('Delete');

    expect(await screen.findByText('No numbers yet')).toBeOnTheScreen();
  });

  test.each<[Partial<Command>, boolean, string]>([
    [{ state: 'acked' }, false, 'Saved on the tracker'],
    [{ state: 'sent' }, true, 'Sending to the tracker…'],
    [{ state: 'expired' }, true, "It didn't answer."],
    [{ state: 'expired' }, false, "It's offline, and gets the change when it reconnects."],
    [{ state: 'failed', error: 'unsupported' }, true, "This tracker can't filter callers"],
    [{ state: 'failed', error: 'rejected' }, true, 'Not saved on the tracker'],
  ])('shows the sync state %j with online=%s', async (fields, online, text) => {
    mockCommands('vehicle-1', [createCommand({ kind: 'syncNumbers', ...fields })]);

    await renderApp(PATH, { devices: [createDevice({ online })] });

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('sends an unanswered list again', async () => {
    mockCommands('vehicle-1', [createCommand({ kind: 'syncNumbers', state: 'expired' })]);
    const request = mockRoute('post', '/devices/vehicle-1/commands', createCommand(), 201);
    await renderApp(PATH);

    await pressButton('Send again');

    await waitFor(() => expect(request.mock.lastCall?.[0].body).toEqual({ kind: 'syncNumbers' }));
  });

  test('a viewer sees the list and no control', async () => {
    await renderApp(PATH, { devices: [createDevice({ role: 'viewer' })] });

    expect(await screen.findByText('Driver 0')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Add number|Driver 0/ })).toBeNull();
  });

  test('a link to the form gives a viewer no form', async () => {
    await renderApp(`${PATH}/new`, { devices: [createDevice({ role: 'viewer' })] });

    expect(await screen.findByText('Only the owner can change this')).toBeOnTheScreen();
  });
});

describe('Contacts', () => {
  async function renderContacts(phone: string | null): Promise<void> {
    const hasNumber = phone !== null;
    mockRoute('get', '/devices/watch-1/numbers', []);
    mockRoute('get', '/devices/watch-1/callers', {
      guardians: [{ userId: 'user-1', name: 'Anna', hasNumber, canCall: hasNumber }],
      sosNames: hasNumber ? ['Anna'] : [],
    });
    await renderApp('/devices/watch-1/contacts', {
      devices: [createDevice({ type: 'watch' })],
      user: createUser({ phone }),
    });
  }

  test('asks an account without a phone number for one', async () => {
    await renderContacts(null);

    expect(await screen.findByText('Add your phone number')).toBeOnTheScreen();
  });

  test('disables Reject unknown callers while no guardian could call', async () => {
    await renderContacts(null);

    expect(await screen.findByRole('switch', { name: 'Reject unknown callers' })).toBeDisabled();
  });

  test('turns on Reject unknown callers', async () => {
    const request = mockRoute('patch', '/devices/watch-1', createDevice({ type: 'watch', rejectUnknown: true }));
    await renderContacts('+491511234567');

    fireEvent.press(await screen.findByRole('switch', { name: 'Reject unknown callers' }));

    await waitFor(() => expect(request.mock.lastCall?.[0].body).toEqual({ rejectUnknown: true }));
  });

  test('warns when SOS has no number to call', async () => {
    await renderContacts(null);

    expect(await screen.findByText('SOS calls no one')).toBeOnTheScreen();
  });
});
