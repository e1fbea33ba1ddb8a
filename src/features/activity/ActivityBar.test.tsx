import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createAlarm } from '@test/alarmFactories';
import { mockCommands } from '@test/commandMocks';
import { createCommand, createDevice } from '@test/factories';
import { mockRoute } from '@test/mockApi';
import { emitServerEvent, renderApp } from '@test/renderApp';

const ARM_COMMAND = { kind: 'arm', state: 'sent' } as const;

function createLostCollar() {
  return createDevice({ type: 'pet', lostModeUntil: new Date(Date.now() + 3_600_000).toISOString() });
}

test('an unread SOS comes before a pending command', async () => {
  const latestSos = createAlarm({ deviceName: 'Mila', type: 'sos' });
  mockRoute('get', '/alarms/unread', { totalCount: 1, countsByDevice: {}, latestSos });
  mockRoute('get', '/commands/pending', [createCommand(ARM_COMMAND)]);
  mockRoute('get', `/alarms/${latestSos.id}`, latestSos);
  await renderApp('/');
  await screen.findByRole('button', { name: "I've seen this" });

  act(() => router.back());

  expect(await screen.findByText('SOS · Mila')).toBeOnTheScreen();
  expect(screen.queryByText('Arm · Family car')).toBeNull();
});

test('a pending command comes before lost mode', async () => {
  mockRoute('get', '/commands/pending', [createCommand(ARM_COMMAND)]);

  await renderApp('/', { devices: [createDevice(), createLostCollar()] });

  expect(await screen.findByText('Arm · Family car')).toBeOnTheScreen();
  expect(screen.queryByText('Lost mode · Pixel')).toBeNull();
});

test.each([
  ['is past its expiry', { ...ARM_COMMAND, expiresAt: '2020-01-01T00:00:00Z' }],
  ['belongs to a chat message', { kind: 'sendText' } as const],
])('shows lost mode when the pending command %s', async (_, fields) => {
  const request = mockRoute('get', '/commands/pending', [createCommand(fields)]);

  await renderApp('/', { devices: [createDevice(), createLostCollar()] });

  expect(await screen.findByText('Lost mode · Pixel')).toBeOnTheScreen();
  expect(request).toHaveBeenCalled();
});

test('a pending command opens Commands', async () => {
  mockRoute('get', '/commands/pending', [createCommand(ARM_COMMAND)]);
  mockCommands('vehicle-1', []);
  await renderApp('/');

  fireEvent.press(await screen.findByRole('button', { name: 'Arm · Family car, Sent, waiting for the tracker' }));

  expect(await screen.findByRole('heading', { name: 'Commands' })).toBeOnTheScreen();
});

test('reports how a command ended', async () => {
  await renderApp('/');
  await screen.findByText('Family car');

  emitServerEvent({
    type: 'command',
    deviceId: 'vehicle-1',
    payload: createCommand({ kind: 'arm', state: 'failed', error: 'rejected' }),
  });

  expect(await screen.findByText(/Failed\. The tracker refused it/)).toBeOnTheScreen();
});
