import { screen, waitFor } from '@testing-library/react-native';

import { createDevice } from '@test/factories';
import { createFakeServices, type FakeServices } from '@test/fakes/services';
import { mockRoute } from '@test/mockApi';
import { mockLatestCommand, PET_PATH, renderPetScreen } from '@test/petFactories';
import { pressButton } from '@test/userActions';

const POINT_800_M_SOUTH = { lat: 49.9928, lon: 10 };

function getEndTime(minuteCount: number): string {
  return new Date(Date.now() + minuteCount * 60_000).toISOString();
}

async function movePhoneSouth(services: FakeServices): Promise<void> {
  await waitFor(() => expect(services.phoneLocation.watchCoordinate).toHaveBeenCalled());
  services.emitCoordinate(POINT_800_M_SOUTH);
}

test('shows the countdown after the start', async () => {
  mockRoute('put', `${PET_PATH}/lost-mode`, () => {
    const lostModeUntil = getEndTime(30);
    mockRoute('get', '/devices', [createDevice({ type: 'pet', lostModeUntil })]);
    return { lostModeUntil };
  });
  await renderPetScreen('lost-mode');

  await pressButton('Start lost mode');

  expect(await screen.findByRole('timer')).toHaveTextContent(/^(30:0|29:5)\d$/);
});

test('requests an extension', async () => {
  const extend = mockRoute('post', `${PET_PATH}/lost-mode/extend`, { lostModeUntil: getEndTime(35) });
  await renderPetScreen('lost-mode', { lostModeUntil: getEndTime(5) });

  await pressButton('Extend');

  await waitFor(() => expect(extend).toHaveBeenCalledTimes(1));
});

test('ends lost mode after a confirmation', async () => {
  const stop = mockRoute('delete', `${PET_PATH}/lost-mode`, {});
  await renderPetScreen('lost-mode', { lostModeUntil: getEndTime(5) });

  await pressButton('Found');
  await pressButton('End lost mode');

  await waitFor(() => expect(stop).toHaveBeenCalledTimes(1));
});

test('shows the distance and direction from the phone', async () => {
  const services = await renderPetScreen('lost-mode');

  await movePhoneSouth(services);

  expect(screen.getByText('801 m')).toBeOnTheScreen();
  expect(screen.getByText('north of you')).toBeOnTheScreen();
});

test('turns the arrow against the heading of the phone', async () => {
  const services = await renderPetScreen('lost-mode');
  await movePhoneSouth(services);

  services.emitHeading(90);

  expect(screen.getByTestId('compass-arrow')).toHaveStyle({ transform: [{ rotate: '-90deg' }] });
});

test('follows the phone once the location is allowed', async () => {
  const services = createFakeServices();
  services.setPermission('location', 'undetermined');
  await renderPetScreen('lost-mode', {}, { services });

  await pressButton('Allow');

  await waitFor(() => expect(services.phoneLocation.watchCoordinate).toHaveBeenCalled());
});

test('can be started although the location is denied', async () => {
  const services = createFakeServices();
  services.setPermission('location', 'blocked');

  await renderPetScreen('lost-mode', {}, { services });

  await screen.findByText('Your location is off');
  expect(screen.getByRole('button', { name: 'Start lost mode' })).toBeEnabled();
});

test('says that the collar refused the interval', async () => {
  mockLatestCommand({ kind: 'setInterval', state: 'failed', error: 'rejected' });

  await renderPetScreen('lost-mode', { lostModeUntil: getEndTime(5) });

  expect(await screen.findByText('The collar refused faster updates.')).toBeOnTheScreen();
});

test('disables the start while the phone is offline', async () => {
  await renderPetScreen('lost-mode', {}, { isOnline: false });

  expect(await screen.findByRole('button', { name: 'Start lost mode' })).toBeDisabled();
});

test('shows a viewer the countdown without controls', async () => {
  await renderPetScreen('lost-mode', { role: 'viewer', lostModeUntil: getEndTime(5) });

  await screen.findByRole('timer');
  expect(screen.queryByRole('button', { name: /Extend|Found/ })).toBeNull();
});
