import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockCommands } from '@test/commandMocks';
import { createCommand, createDevice } from '@test/factories';
import { mockError, mockRoute } from '@test/mockApi';
import { emitServerEvent, renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const PATH = '/devices/vehicle-1/commands';

async function confirmDialog(title: string, label: string): Promise<void> {
  await screen.findByRole('heading', { name: title });
  fireEvent.press(screen.getAllByLabelText(label).at(-1)!);
}

test('sends a cut after the confirmation', async () => {
  mockCommands('vehicle-1', []);
  const request = mockRoute('post', PATH, createCommand({ kind: 'cutFuel' }), 201);
  await renderApp(PATH);

  await pressButton(/^Cut fuel/);
  await confirmDialog('Cut the fuel of Family car?', 'Cut fuel');

  await waitFor(() => expect(request.mock.lastCall?.[0].body).toEqual({ kind: 'cutFuel', params: {} }));
});

test('sends nothing when the confirmation is declined', async () => {
  mockCommands('vehicle-1', []);
  const request = mockRoute('post', PATH, createCommand(), 201);
  await renderApp(PATH);

  await pressButton(/^Cut fuel/);
  await pressButton('Cancel');

  await waitFor(() => expect(screen.queryByText('Cut the fuel of Family car?')).toBeNull());
  expect(request).not.toHaveBeenCalled();
});

test('acceptance check 6: an unanswered cut goes from a countdown to expired', async () => {
  const cut = createCommand({ kind: 'cutFuel', state: 'sent', sentAt: new Date().toISOString() });
  mockCommands('vehicle-1', [cut]);
  await renderApp(PATH);
  await screen.findByText(/^[12]:\d\d$/);

  mockCommands('vehicle-1', [{ ...cut, state: 'expired' }]);
  emitServerEvent({ type: 'command', deviceId: 'vehicle-1', payload: { ...cut, state: 'expired' } });

  expect(await screen.findByText("The tracker didn't answer")).toBeOnTheScreen();
  expect(screen.getAllByText('Expired')).toHaveLength(2);
});

test('cancels a held cut', async () => {
  mockCommands('vehicle-1', [createCommand({ kind: 'cutFuel', holdReason: 'tooFast' })]);
  const request = mockRoute('post', `${PATH}/command-1/cancel`, {});
  await renderApp(PATH);

  await pressButton('Cancel Cut fuel');

  await waitFor(() => expect(request).toHaveBeenCalledTimes(1));
});

test('says so when a cancellation comes too late', async () => {
  mockCommands('vehicle-1', [createCommand({ kind: 'arm' })]);
  mockError('post', `${PATH}/command-1/cancel`, 409, 'command_not_cancellable');
  await renderApp(PATH);

  await pressButton('Cancel Arm');

  expect(await screen.findByText("It's too late to cancel this command.")).toBeOnTheScreen();
});

test('offers Restore fuel after a deferred cut expires, also behind a newer cut', async () => {
  mockCommands('vehicle-1', [
    createCommand({ id: 'command-2', kind: 'cutFuel', state: 'failed', error: 'cancelled' }),
    createCommand({ kind: 'cutFuel', state: 'expired', holdReason: 'deferredByDevice' }),
  ]);
  await renderApp(PATH);
  await screen.findByText('The tracker may still cut the fuel');

  fireEvent.press(screen.getAllByRole('button', { name: 'Restore fuel' })[0]!);

  expect(await screen.findByText('Restore the fuel of Family car?')).toBeOnTheScreen();
});

test('sends the chosen report interval', async () => {
  mockCommands('vehicle-1', []);
  const request = mockRoute('post', PATH, createCommand({ kind: 'setInterval' }), 201);
  await renderApp(PATH);

  await pressButton(/^Set report interval/);
  fireEvent.press(await screen.findByRole('radio', { name: /Every 5 min/ }));
  await confirmDialog('Report every 5 min?', 'Set interval');

  await waitFor(() =>
    expect(request.mock.lastCall?.[0].body).toEqual({ kind: 'setInterval', params: { intervalS: 300 } }),
  );
});

test.each([
  [null, "Uses the tracker's own setting"],
  [30, 'Every 30 s'],
])('shows the confirmed interval %s, not the desired one', async (confirmedIntervalS, text) => {
  mockCommands('vehicle-1', [], confirmedIntervalS);

  await renderApp(PATH, { devices: [createDevice({ reportInterval: 600 })] });

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('saves the command dialect', async () => {
  mockCommands('vehicle-1', []);
  const request = mockRoute('patch', '/devices/vehicle-1', createDevice({ commandDialect: 'classic' }));
  await renderApp(PATH);

  await pressButton(/^Command set/);
  fireEvent.press(await screen.findByRole('radio', { name: /Classic/ }));

  await waitFor(() => expect(request.mock.lastCall?.[0].body).toEqual({ commandDialect: 'classic' }));
});

test('names the sender of each command in the history', async () => {
  mockCommands('vehicle-1', [
    createCommand({ id: 'command-2', state: 'acked', senderId: 'user-2', senderName: 'Jonas' }),
    createCommand({ kind: 'arm', state: 'acked' }),
  ]);

  await renderApp(PATH);

  expect(await screen.findByText(/^Jonas · /)).toBeOnTheScreen();
  expect(screen.getByText(/^You · /)).toBeOnTheScreen();
});

test('a watch has Ring and no vehicle command', async () => {
  mockCommands('watch-1', []);

  await renderApp('/devices/watch-1/commands', { devices: [createDevice({ type: 'watch' })] });

  expect(await screen.findByRole('button', { name: /^Ring/ })).toBeEnabled();
  expect(screen.queryByText(/fuel|^Arm$|Command set/i)).toBeNull();
});

test('a viewer sees the history and no control', async () => {
  mockCommands('vehicle-1', [createCommand({ kind: 'arm', senderId: 'user-2' })]);

  await renderApp(PATH, { devices: [createDevice({ role: 'viewer' })] });

  expect(await screen.findByText('Only the owner can send commands.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /fuel|Arm|Cancel|Command set/ })).toBeNull();
});

test('shows a refused request', async () => {
  mockCommands('vehicle-1', []);
  mockError('post', PATH, 409, 'unsupported_feature');
  await renderApp(PATH);

  await pressButton(/^Restart/);
  await confirmDialog('Restart the tracker?', 'Restart');

  expect(await screen.findByText("This device can't do that.")).toBeOnTheScreen();
});

test('the tile warns of an expired deferred cut', async () => {
  mockCommands('vehicle-1', [createCommand({ kind: 'cutFuel', state: 'expired', holdReason: 'deferredByDevice' })]);

  await renderApp('/devices/vehicle-1');

  expect(await screen.findByRole('button', { name: 'Commands, Fuel may be cut' })).toBeOnTheScreen();
});
