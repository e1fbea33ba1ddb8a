import { act, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { createDevice, createPosition } from '@test/factories';
import { mockRoute } from '@test/mockApi';
import { emitServerEvent, renderApp } from '@test/renderApp';

import { devicesQuery } from './queries';

const MOVING_POSITION = createPosition({ status: 'moving', speedKmh: 48 });

test('writes the first event of a burst at once, and the others together', async () => {
  const devices = ['vehicle-1', 'vehicle-2', 'vehicle-3'].map((id) => createDevice({ id }));
  await renderApp('/', { devices });
  await screen.findAllByText('Stopped');
  const getUpdateCount = () => queryClient.getQueryState(devicesQuery.queryKey)?.dataUpdateCount ?? 0;
  const initialCount = getUpdateCount();

  for (const { id } of devices) emitServerEvent({ type: 'position', deviceId: id, payload: MOVING_POSITION });

  await waitFor(() => expect(screen.getAllByText('Moving · 48 km/h')).toHaveLength(3));
  expect(getUpdateCount() - initialCount).toBe(2);
});

test('polls the device list when events have postponed the poll for 10 s', async () => {
  await renderApp('/');
  await screen.findByText('Family car');
  mockRoute('get', '/devices', [createDevice({ name: 'Van' })]);
  act(() => queryClient.setQueryData(devicesQuery.queryKey, [createDevice()], { updatedAt: Date.now() - 10_000 }));

  emitServerEvent({ type: 'position', deviceId: 'vehicle-1', payload: MOVING_POSITION });

  expect(await screen.findByText('Van', {}, { timeout: 8000 })).toBeOnTheScreen();
});
