import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Device } from '@/api/types';
import { createDevice } from '@test/factories';
import { createFence } from '@test/fenceFactories';
import { mockError, mockRoute } from '@test/mockApi';
import { renderApp } from '@test/renderApp';

const PATH = '/devices/vehicle-1/fences';
const SQUARE: [number, number][] = [
  [50, 10],
  [50, 10.01],
  [50.01, 10.01],
  [50.01, 10],
];

function pressControl(role: 'button' | 'radio' | 'checkbox' | 'switch', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
}

function tapMap([lat, lon]: [number, number]) {
  fireEvent.press(screen.getByLabelText('Map for drawing the fence'), { lat, lon });
}

async function openNewFence(device: Device = createDevice()) {
  mockRoute('get', PATH, []);
  const creation = mockRoute('post', PATH, createFence({ name: 'Garage' }), 201);
  const services = await renderApp(PATH, { devices: [device] });
  fireEvent.press(await screen.findByRole('button', { name: 'Add a fence' }));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Garage');
  return { creation, services };
}

async function openSavedFence(fence = createFence()) {
  mockRoute('get', PATH, [fence]);
  const update = mockRoute('patch', `${PATH}/fence-1`, fence);
  await renderApp(PATH);
  fireEvent.press(await screen.findByText('Home'));
  await screen.findByLabelText('Name');
  return update;
}

async function saveFence(route: ReturnType<typeof mockRoute>) {
  pressControl('button', 'Save fence');
  await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
  return route.mock.lastCall?.[0].body;
}

test('a new fence is a circle on the device that alerts on leaving', async () => {
  const { creation } = await openNewFence();

  expect(await saveFence(creation)).toEqual({
    name: 'Garage',
    shape: 'circle',
    points: [[50, 10]],
    radiusM: 300,
    onEnter: false,
    onExit: true,
    schedule: null,
  });
});

test('the list shows a new fence', async () => {
  const { creation } = await openNewFence();

  await saveFence(creation);

  expect(await screen.findByText('Garage')).toBeOnTheScreen();
});

test('the stepper changes the radius', async () => {
  await openNewFence();

  pressControl('button', 'Larger radius');

  expect(await screen.findByTestId('map-circle-outline')).toHaveProp('radiusM', 400);
});

test('saves a polygon from taps on the map', async () => {
  const { creation } = await openNewFence();

  pressControl('radio', 'Polygon');
  SQUARE.forEach(tapMap);

  expect(await saveFence(creation)).toMatchObject({ shape: 'polygon', points: SQUARE, radiusM: null });
});

test('moves a point by tapping it and then the map', async () => {
  const update = await openSavedFence(createFence({ shape: 'polygon', points: SQUARE, radiusM: null }));

  pressControl('button', 'Point 4');
  tapMap([50.02, 10]);

  expect(await saveFence(update)).toMatchObject({ points: [...SQUARE.slice(0, 3), [50.02, 10]] });
});

test('refuses a self-intersecting polygon with the reason', async () => {
  const update = await openSavedFence(createFence({ shape: 'polygon', points: SQUARE, radiusM: null }));

  fireEvent(screen.getByTestId('map-handle-0'), 'drag', { lat: 50.005, lon: 10.02 });
  pressControl('button', 'Save fence');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Save fence' })).toBeEnabled());
  expect(screen.getByText(/The outline crosses itself/)).toBeOnTheScreen();
  expect(update).not.toHaveBeenCalled();
});

test('Undo restores a removed point', async () => {
  await openSavedFence(createFence({ shape: 'polygon', points: SQUARE, radiusM: null }));
  pressControl('button', 'Point 2');
  pressControl('button', 'Remove point 2');
  expect(await screen.findByText('Tap to add a point · 3 of 20')).toBeOnTheScreen();

  pressControl('button', 'Undo');

  expect(await screen.findByText('Tap to add a point · 4 of 20')).toBeOnTheScreen();
});

test('saves the active days and hours', async () => {
  const { creation, services } = await openNewFence();

  pressControl('checkbox', 'Sunday');
  pressControl('button', /Active hours/);
  pressControl('switch', 'All day');
  pressControl('button', /From/);
  services.pickDateTime('22:00');

  expect(await saveFence(creation)).toMatchObject({
    schedule: { days: [1, 2, 3, 4, 5, 6], start: '22:00', end: '18:00' },
  });
});

test('asks for at least one day', async () => {
  await openSavedFence(createFence({ schedule: { days: [5], start: '22:00', end: '06:00' } }));

  pressControl('checkbox', 'Friday');
  pressControl('button', 'Save fence');

  expect(await screen.findByText('Choose at least one day.')).toBeOnTheScreen();
});

test('asks for a name', async () => {
  await openNewFence();

  fireEvent.changeText(screen.getByLabelText('Name'), ' ');
  pressControl('button', 'Save fence');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

test('asks for a tap on the map when the device has no position', async () => {
  await openNewFence(createDevice({ lastPosition: null }));

  pressControl('button', 'Save fence');

  expect(await screen.findByText('Tap the map to choose where it goes.')).toBeOnTheScreen();
});

test('keeps the input when the server refuses the fence', async () => {
  await openNewFence();
  mockError('post', PATH, 409, 'fence_limit');

  pressControl('button', 'Save fence');

  expect(await screen.findByText('You can save up to 50 fences. Delete one to add another.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Garage');
});

test('asks before discarding a moved fence', async () => {
  await openSavedFence();

  tapMap([50.01, 10]);
  pressControl('button', 'Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('deletes a fence after a confirmation', async () => {
  await openSavedFence();
  mockRoute('delete', `${PATH}/fence-1`, null);

  pressControl('button', 'Delete fence');
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('No fences yet')).toBeOnTheScreen();
});

test('disables saving while offline', async () => {
  await renderApp(`${PATH}/new`, { isOnline: false });

  expect(await screen.findByRole('button', { name: 'Save fence' })).toBeDisabled();
});

test('a viewer sees a fence without handles', async () => {
  mockRoute('get', PATH, [createFence()]);
  await renderApp(`${PATH}/fence-1`, { devices: [createDevice({ role: 'viewer' })] });

  expect(await screen.findByTestId('map-circle-fence-1')).toBeOnTheScreen();
  expect(screen.queryByTestId('map-handle-0')).toBeNull();
});

test('says that a linked fence was deleted', async () => {
  mockRoute('get', PATH, []);
  await renderApp(`${PATH}/fence-1`);

  expect(await screen.findByText('This fence was deleted')).toBeOnTheScreen();
});
