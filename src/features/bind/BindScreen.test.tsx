import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as time from '@/lib/time';
import { createDevice } from '@test/factories';
import { createFakeServices } from '@test/fakes/services';
import { mockError, mockRoute } from '@test/mockApi';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

async function submitImei(imei: string) {
  await pressButton('Continue');
  fireEvent.changeText(await screen.findByLabelText('IMEI'), imei);
  await pressButton('Continue');
}

async function submitDevice() {
  await submitImei('35-341353-215036-2');
  fireEvent.changeText(await screen.findByLabelText('Name'), ' Family car ');
  fireEvent.changeText(screen.getByLabelText('SIM phone number'), '0151 12345678');
  await pressButton('Bind device');
}

test('acceptance check 2: a wrong check digit shows an inline error and creates no device', async () => {
  const bindRoute = mockRoute('post', '/devices', createDevice(), 201);
  await renderApp('/bind', { devices: [] });

  await submitImei('353413532150363');

  expect(await screen.findByText("That IMEI isn't valid. Check each digit against the label.")).toBeOnTheScreen();
  expect(bindRoute).not.toHaveBeenCalled();
});

test('sends the typed values in their clean form', async () => {
  const bindRoute = mockRoute('post', '/devices', createDevice(), 201);
  await renderApp('/bind');

  await submitDevice();
  await screen.findByRole('button', { name: 'Live map' });

  expect(bindRoute.mock.lastCall?.[0].body).toEqual({
    type: 'vehicle',
    imei: '353413532150362',
    name: 'Family car',
    simNumber: '+4915112345678',
    timeZone: 'UTC',
  });
});

test.each(['device_not_found', 'device_offline'])('shows the setup SMS after %s', async (code) => {
  mockError('post', '/devices', 409, code);
  mockRoute('get', '/gateway-address', { host: 'gps.example.com', gt06Port: 5023, watchPort: 5093 });
  await renderApp('/bind', { devices: [] });

  await submitDevice();

  expect(await screen.findByText('SERVER,1,gps.example.com,5023,0#')).toBeOnTheScreen();
});

test('says how long binding is locked', async () => {
  mockError('post', '/devices', 429, 'binding_locked', { retryAfterS: 1800 });
  await renderApp('/bind', { devices: [] });

  await submitDevice();

  expect(await screen.findByText('Too many IMEIs were tried. Try again in 30 min.')).toBeOnTheScreen();
});

test('takes the IMEI from a scanned label and ignores its other barcodes', async () => {
  const services = await renderApp('/bind', { devices: [] });
  await pressButton('Continue');
  await pressButton('Scan the barcode');
  await screen.findByTestId('scanner');

  services.scanText('SN:20270042');
  services.scanText('IMEI:353413532150362');

  expect(await screen.findByDisplayValue('353413532150362')).toBeOnTheScreen();
});

test('offers typing when the camera is refused', async () => {
  const services = createFakeServices();
  services.setPermission('camera', 'undetermined', 'blocked');
  await renderApp('/bind', { devices: [], services });
  await pressButton('Continue');

  await pressButton('Scan the barcode');

  expect(await screen.findByText('Allow it to scan, or type the IMEI.')).toBeOnTheScreen();
});

test("binds with UTC when the server refuses the phone's time zone", async () => {
  jest.spyOn(time, 'getPhoneTimeZone').mockReturnValueOnce('GMT+03:00');
  const bindRoute = mockError('post', '/devices', 422, 'invalid_input', { fields: { timeZone: 'unknown' } });
  await renderApp('/bind', { devices: [] });

  await submitDevice();

  await waitFor(() => expect(bindRoute).toHaveBeenCalledTimes(2));
  expect(bindRoute.mock.calls.map(([{ body }]) => body)).toMatchObject([
    { timeZone: 'GMT+03:00' },
    { timeZone: 'UTC' },
  ]);
});
