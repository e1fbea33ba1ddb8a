import { wrapSchedulersInAct } from './actScheduling';
import './appMocks';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { act, cleanupAsync, render, waitFor } from '@testing-library/react-native';
import { useNetworkState } from 'expo-network';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';

import { dispatchServerEvent } from '@/api/eventStream';
import { profileQuery } from '@/api/profile';
import { persistOptions, queryClient } from '@/api/queryClient';
import type { Device, User } from '@/api/types';
import { answerQuestion } from '@/components/confirmation';
import { hideToast } from '@/components/toast';
import { devicesQuery } from '@/features/devices/queries';
import { AppProviders } from '@/features/shell/AppProviders';
import { useConnectivityStore } from '@/stores/connectivity';
import { endSession } from '@/stores/session';

import { createDevice, createUser } from './factories';
import { FakeWebSocket } from './fakes/FakeWebSocket';
import { createFakeServices, type FakeServices } from './fakes/services';
import { apiServer, mockRoute, mockUnreachableServer } from './mockApi';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

interface Options {
  /** Defaults to one vehicle with the id `vehicle-1`. Null leaves GET /devices to the test. */
  devices?: Device[] | null;
  user?: User;
  isSignedIn?: boolean;
  /** When false, the app starts with `devices` and `user` as its saved data and no request succeeds. */
  isOnline?: boolean;
  services?: FakeServices;
}

beforeAll(() => {
  apiServer.listen();
  wrapSchedulersInAct();
  // A pending garbage collection timer would keep Jest from exiting.
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  Object.defineProperty(globalThis, 'WebSocket', { value: FakeWebSocket, configurable: true });
});

afterEach(async () => {
  await cleanupAsync();
  answerQuestion(false);
  hideToast();
  endSession();
  queryClient.clear();
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  apiServer.resetHandlers();
  FakeWebSocket.instances = [];
  await AsyncStorage.clear();
});

afterAll(() => apiServer.close());

/** Renders the whole app at `url`, on fake services and a mocked API. */
export async function renderApp(url: string, options: Options = {}): Promise<FakeServices> {
  const { devices = [createDevice()], user = createUser(), isSignedIn = true, isOnline = true } = options;
  const services = options.services ?? createFakeServices();
  if (isSignedIn) await services.tokenStorage.save('test-token');
  jest.mocked(useNetworkState).mockReturnValue({ isConnected: isOnline });
  jest.mocked(SplashScreen.hide).mockClear();
  mockRoute('get', '/me', user);
  if (devices) mockRoute('get', '/devices', devices);
  if (!isOnline) {
    await saveOfflineData(devices ?? [], user);
    mockUnreachableServer();
  }

  render(
    <AppProviders services={services}>
      <ExpoRoot context={getMockContext('src/app')} location={url} />
    </AppProviders>,
  );
  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
  return services;
}

export const emitServerEvent: typeof dispatchServerEvent = (event) => act(() => dispatchServerEvent(event));

async function saveOfflineData(devices: Device[], user: User): Promise<void> {
  await queryClient.prefetchQuery({ ...devicesQuery, queryFn: () => devices });
  await queryClient.prefetchQuery({ ...profileQuery, queryFn: () => user });
  await persistQueryClientSave({ queryClient, ...persistOptions });
  queryClient.clear();
}
