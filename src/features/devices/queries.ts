import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { api, fetchJson } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import { queryClient, SAVED_OFFLINE, WRITTEN_DATA_STALE_TIME_MS } from '@/api/queryClient';
import type { Device, Schemas } from '@/api/types';

function removeDeviceQueries(deviceId: string): void {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(deviceId) });
}

export const devicesQuery = queryOptions({
  queryKey: ['devices'],
  queryFn: async ({ queryKey }) => {
    const devices = await fetchJson<Device[]>('/devices');
    // The owner can unbind a device or end its share, and its saved data must then leave this phone.
    const deviceIds = new Set(devices.map(({ id }) => id));
    for (const { id } of queryClient.getQueryData<Device[]>(queryKey) ?? []) {
      if (!deviceIds.has(id)) removeDeviceQueries(id);
    }
    return devices;
  },
  staleTime: WRITTEN_DATA_STALE_TIME_MS,
  ...SAVED_OFFLINE,
});

export function useDevices(): UseQueryResult<Device[]> {
  return useQuery({ ...devicesQuery, subscribed: useIsFocused() });
}

/** The data is null for a device that is not in the user's list. */
export function useDevice(deviceId: string): UseQueryResult<Device | null> {
  return useQuery({ ...devicesQuery, select: (devices) => devices.find(({ id }) => id === deviceId) ?? null });
}

async function postDevice(request: Schemas['DeviceCreate']): Promise<Device> {
  return (await api.post<Device>('/devices', request)).data;
}

export function useBindDevice(): UseMutationResult<Device, Error, Schemas['DeviceCreate']> {
  return useMutation({
    mutationFn: (request) =>
      postDevice(request).catch((error: unknown) => {
        // Android can report a zone such as `GMT+03:00`, which is not an IANA name. The owner can change it later.
        if (hasErrorCode(error, 'invalid_input') && error.fields?.timeZone)
          return postDevice({ ...request, timeZone: 'UTC' });
        throw error;
      }),
    onSuccess: async (device) => {
      await queryClient.cancelQueries({ queryKey: devicesQuery.queryKey });
      queryClient.setQueryData(devicesQuery.queryKey, (devices = []) => [
        ...devices.filter(({ id }) => id !== device.id),
        device,
      ]);
    },
  });
}

export function useUpdateDevice(deviceId: string): UseMutationResult<Device, Error, Schemas['DeviceUpdate']> {
  return useMutation({
    mutationFn: async (changes) => (await api.patch<Device>(`/devices/${deviceId}`, changes)).data,
    onSuccess: async (device) => {
      await queryClient.cancelQueries({ queryKey: devicesQuery.queryKey });
      queryClient.setQueryData(devicesQuery.queryKey, (devices) =>
        devices?.map((cached) => (cached.id === deviceId ? device : cached)),
      );
    },
  });
}

/** Drops a device that the user no longer has, with every query whose key holds its id. */
export function removeCachedDevice(deviceId: string): void {
  queryClient.setQueryData(devicesQuery.queryKey, (devices) => devices?.filter(({ id }) => id !== deviceId));
  removeDeviceQueries(deviceId);
  void queryClient.invalidateQueries();
}

export function useUnbindDevice(deviceId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => api.delete(`/devices/${deviceId}`) });
}
