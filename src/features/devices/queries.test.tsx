import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { queryClient } from '@/api/queryClient';
import { createDevice } from '@test/factories';
import { mockRoute } from '@test/mockApi';
import { renderApp } from '@test/renderApp';

import { devicesQuery } from './queries';

test('removes the saved data of only the device that a poll no longer lists', async () => {
  await renderApp('/', { devices: [createDevice(), createDevice({ id: 'vehicle-2', name: 'Van' })] });
  await screen.findByText('Van');
  queryClient.setQueryData(['fences', 'vehicle-1'], []);
  queryClient.setQueryData(['fences', 'vehicle-2'], []);
  mockRoute('get', '/devices', [createDevice()]);

  await act(() => queryClient.refetchQueries({ queryKey: devicesQuery.queryKey }));

  expect(queryClient.getQueriesData({ queryKey: ['fences'] })).toEqual([[['fences', 'vehicle-1'], []]]);
});

test("stops polling Device Home's tiles while another screen covers it", async () => {
  const isPolled = () =>
    queryClient
      .getQueryCache()
      .find({ queryKey: ['phoneEntries', 'vehicle-1'] })
      ?.isActive();
  await renderApp('/devices/vehicle-1');
  await waitFor(() => expect(isPolled()).toBe(true));

  act(() => router.push('/devices/vehicle-1/details'));

  await waitFor(() => expect(isPolled()).toBe(false));
});
