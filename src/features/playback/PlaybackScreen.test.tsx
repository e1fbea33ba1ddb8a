import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { queryClient } from '@/api/queryClient';
import type { MapViewProps } from '@/services/map/types';
import { createDevice, createUser } from '@test/factories';
import { fakeMapController, FakeMapView } from '@test/fakes/FakeMapView';
import { createFakeServices } from '@test/fakes/services';
import { COMMUTE, createTimeline, EMPTY_TIMELINE, travelToTime } from '@test/historyFactories';
import { mockError, mockRoute } from '@test/mockApi';
import { renderApp } from '@test/renderApp';

import type { Timeline } from './route';

const PLAYBACK_URL = '/devices/vehicle-1/playback';
const TIMELINE_PATH = '/devices/:id/timeline';

const mockRenderWaveform = jest.fn();
jest.mock('@/components/Waveform', () => ({ Waveform: () => void mockRenderWaveform() }));

travelToTime('2027-01-11T09:00:00Z');

async function openPlayback(timeline: Timeline = COMMUTE, options: Parameters<typeof renderApp>[1] = {}) {
  const request = mockRoute('get', TIMELINE_PATH, timeline);
  const services = await renderApp(`/devices/${options.devices?.[0].id ?? 'vehicle-1'}/playback`, options);
  await (timeline.movingS ? screen.findByRole('slider') : screen.findByText('No movement in this period'));
  return { request, services };
}

function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function waitForPeriod(request: jest.Mock, from: string, to: string): Promise<void> {
  const query = { from: `${from}:00.000Z`, to: `${to}:00.000Z` };
  await waitFor(() => expect(request).toHaveBeenLastCalledWith(expect.objectContaining({ query })));
}

test('acceptance check 7: a day with no positions shows "No movement in this period"', async () => {
  mockRoute('get', TIMELINE_PATH, EMPTY_TIMELINE);

  await renderApp(PLAYBACK_URL);

  expect(await screen.findByText('No movement in this period')).toBeOnTheScreen();
});

test('says where the device stayed on a day without a trip', async () => {
  await openPlayback(createTimeline([{ kind: 'stop', durationS: 3600, startPlaceName: 'Home' }]));

  expect(screen.getByText('Family car stayed at Home.')).toBeOnTheScreen();
});

test("opens on today in the device's time zone", async () => {
  const { request } = await openPlayback(COMMUTE, { devices: [createDevice({ timeZone: 'Pacific/Honolulu' })] });

  await waitForPeriod(request, '2027-01-10T10:00', '2027-01-11T10:00');
});

test('does not go past today', async () => {
  await openPlayback();

  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

test('loads the previous day', async () => {
  const { request } = await openPlayback();

  pressButton('Previous day');

  await waitForPeriod(request, '2027-01-10T00:00', '2027-01-11T00:00');
});

test('loads from a chosen start time', async () => {
  const { request } = await openPlayback();
  pressButton(/Change the period/);
  pressButton(/^Start/);

  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', '07:30');

  await waitForPeriod(request, '2027-01-11T07:30', '2027-01-12T00:00');
});

test('reaches the last hour of a day of 25 h', async () => {
  const request = mockRoute('get', TIMELINE_PATH, COMMUTE);
  await renderApp(`${PLAYBACK_URL}?date=2026-10-25`, { devices: [createDevice({ timeZone: 'Europe/Berlin' })] });
  await screen.findByRole('slider');

  pressButton('Last hour');

  await waitForPeriod(request, '2026-10-25T22:00', '2026-10-25T23:00');
});

test('lists trips and stops by fence name', async () => {
  await openPlayback();

  expect(screen.getAllByRole('button', { name: /School/ }).map((row) => row.props.accessibilityLabel)).toEqual([
    'Home to School, 6 km · 10 min, 07:00',
    'Stop 1 · School, 1 h, 07:10',
    'Trip from School, 3 km · 5 min, 08:10',
  ]);
});

test('marks a stop on the map with its number', async () => {
  await openPlayback();

  expect(screen.getByTestId('map-marker-stop-1').props).toMatchObject({
    value: 1,
    coordinate: { lat: 50.06, lon: 10 },
  });
});

test('seeks to a timeline row', async () => {
  await openPlayback();

  pressButton(/^Trip from School/);

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '08:10:00' });
  expect(fakeMapController.moveMarker).toHaveBeenLastCalledWith('device', { lat: 50.06, lon: 10 }, 0);
});

test('keeps its position when a refresh extends the route', async () => {
  await openPlayback(createTimeline([{ kind: 'trip', durationS: 600 }]));
  fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  mockRoute('get', TIMELINE_PATH, COMMUTE);

  await act(() => queryClient.invalidateQueries());

  await screen.findByText('Home to School');
  expect(screen.getByText('07:00:30')).toBeOnTheScreen();
});

test('seeks to where a drag on the scrubber ends', async () => {
  await openPlayback(createTimeline([{ kind: 'trip', durationS: 600 }]));
  fireEvent(screen.getByTestId('scrubber-track'), 'layout', { nativeEvent: { layout: { width: 300 } } });

  await act(async () => fireGestureHandler(getByGestureTestId('scrubber'), [{ x: 10 }, { x: 80 }, { x: 150 }]));

  expect(await screen.findByText('07:05:00')).toBeOnTheScreen();
});

test('seeks by a screen reader action', async () => {
  await openPlayback(createTimeline([{ kind: 'trip', durationS: 600 }]));

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(screen.getByText('07:00:30')).toBeOnTheScreen();
});

test('moves the marker on every frame without rendering the map or the scrubber', async () => {
  const onMapCommit = jest.fn();
  const MapView = (props: MapViewProps) => (
    <Profiler id="map" onRender={onMapCommit}>
      <FakeMapView {...props} />
    </Profiler>
  );
  await openPlayback(COMMUTE, { services: { ...createFakeServices(), MapView } });
  await act(() => jest.advanceTimersByTimeAsync(500));
  pressButton('Play');
  [onMapCommit, mockRenderWaveform, fakeMapController.moveMarker].forEach((mock) => mock.mockClear());

  for (let frame = 0; frame < 40; frame++) act(() => jest.advanceTimersByTime(50));

  expect(fakeMapController.moveMarker).toHaveBeenCalledTimes(40);
  expect(onMapCommit).not.toHaveBeenCalled();
  expect(mockRenderWaveform).not.toHaveBeenCalled();
});

test('renders only the visible part of a long timeline', async () => {
  const kinds = Array.from({ length: 300 }, (_, index) => (index % 2 ? 'stop' : 'trip'));

  await openPlayback(createTimeline(kinds.map((kind) => ({ kind, durationS: 240 }))));

  expect(screen.getAllByText(/^(Trip|Stop) \d+$/).length).toBeLessThan(40);
});

test("uses the user's units", async () => {
  await openPlayback(COMMUTE, { user: createUser({ units: 'imperial' }) });

  expect(await screen.findByLabelText('Distance: 5.6 mi')).toBeOnTheScreen();
});

test.each([
  ['vehicle', 'Driving: 15 min'],
  ['watch', 'Moving: 15 min'],
  ['pet', 'Active: 15 min'],
] as const)("shows a viewer the time on trips in a %s owner's words", async (type, expected) => {
  await openPlayback(COMMUTE, { devices: [createDevice({ type, role: 'viewer' })] });

  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

test('shares the period as a GPX file', async () => {
  mockRoute('get', '/devices/vehicle-1/gpx', '<gpx/>');
  const { services } = await openPlayback();

  pressButton('Share as GPX');

  const file = { name: 'Family car 2027-01-11.gpx', mimeType: 'application/gpx+xml', text: '<gpx/>' };
  await waitFor(() => expect(services.sharing.shareTextFile).toHaveBeenCalledWith(file));
});

test('reports a failed export', async () => {
  mockError('get', '/devices/vehicle-1/gpx', 500, 'internal_error');
  await openPlayback();

  pressButton('Share as GPX');

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
});

test('loads the route on "Try again" after an error', async () => {
  mockError('get', TIMELINE_PATH, 500, 'internal_error');
  await renderApp(PLAYBACK_URL);
  await screen.findByText("This didn't load");
  mockRoute('get', TIMELINE_PATH, COMMUTE);

  pressButton('Try again');

  expect(await screen.findByText('Home to School')).toBeOnTheScreen();
});

test('explains that a route needs a connection while offline', async () => {
  await renderApp(PLAYBACK_URL, { isOnline: false });

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});
