import { fireEvent, screen } from '@testing-library/react-native';

import { createDevice, createPosition } from '@test/factories';
import { mockError, mockRoute } from '@test/mockApi';
import { emitServerEvent, renderApp } from '@test/renderApp';

test('acceptance check 1: a new account sees "No devices yet" with a bind button', async () => {
  await renderApp('/', { devices: [] });

  expect(await screen.findByText('No devices yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Bind a device' })).toBeEnabled();
});

test('acceptance check 10: shows saved cards under the offline bar while offline', async () => {
  await renderApp('/', { isOnline: false });

  expect(await screen.findByText('Family car')).toBeOnTheScreen();
  expect(screen.getByText('Offline — showing saved data')).toBeOnTheScreen();
});

test('updates a card from a position event', async () => {
  await renderApp('/');
  await screen.findByText('Stopped');

  emitServerEvent({
    type: 'position',
    deviceId: 'vehicle-1',
    payload: createPosition({ status: 'moving', speedKmh: 48 }),
  });

  expect(await screen.findByText('Moving · 48 km/h')).toBeOnTheScreen();
});

test('loads the list on "Try again" after an error', async () => {
  mockError('get', '/devices', 500, 'internal_error');
  await renderApp('/', { devices: null });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockRoute('get', '/devices', [createDevice()]);

  fireEvent.press(retryButton);

  expect(await screen.findByText('Family car')).toBeOnTheScreen();
});

test('renders only the visible part of 200 devices', async () => {
  const devices = Array.from({ length: 200 }, (_, index) =>
    createDevice({ id: `vehicle-${index}`, name: `Van ${index}` }),
  );

  await renderApp('/', { devices });

  expect((await screen.findAllByText(/^Van \d+$/)).length).toBeLessThan(40);
});
