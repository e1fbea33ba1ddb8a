import { fireEvent, screen, within } from '@testing-library/react-native';

import type { Device } from '@/api/types';
import { createDevice } from '@test/factories';
import { mockRoute } from '@test/mockApi';
import { renderApp } from '@test/renderApp';

test.each<[Partial<Device>, string]>([
  [{ fuelCut: true }, 'Fuel is cut'],
  [{ externalPower: false }, 'Power is cut'],
  [{ battery: 12 }, 'Battery is low'],
  [{ online: false }, 'The tracker is offline'],
  [{ type: 'watch', id: 'vehicle-1', gpsFixed: false }, 'The watch is connected, but has no GPS signal'],
])('shows the abnormal status %j', async (fields, expected) => {
  await renderApp('/devices/vehicle-1', { devices: [createDevice(fields)] });

  expect(await within(await screen.findByTestId('banner')).findByText(expected)).toBeOnTheScreen();
});

test('hides Unbind from a viewer', async () => {
  await renderApp('/devices/vehicle-1', { devices: [createDevice({ role: 'viewer' })] });

  fireEvent.press(await screen.findByRole('button', { name: 'More' }));

  expect(screen.getByText('Your access')).toBeOnTheScreen();
  expect(screen.queryByText('Unbind')).not.toBeOnTheScreen();
});

test('unbinds nothing when the dialog is cancelled', async () => {
  const unbindRoute = mockRoute('delete', '/devices/vehicle-1', {});
  await renderApp('/devices/vehicle-1');
  fireEvent.press(await screen.findByRole('button', { name: 'More' }));
  fireEvent.press(screen.getByText('Unbind'));

  fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));
  await screen.findByRole('button', { name: 'Live map' });

  expect(unbindRoute).not.toHaveBeenCalled();
});

test('explains a device that is no longer in the list', async () => {
  await renderApp('/devices/vehicle-2');

  expect(await screen.findByText("This device isn't in your list")).toBeOnTheScreen();
});
