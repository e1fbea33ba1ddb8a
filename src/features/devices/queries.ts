import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api, fetchJson } from '@/api/client';
import { queryClient, SAVED_OFFLINE } from '@/api/queryClient';
import type { Device, Position, Schemas } from '@/api/types';
import { useServerEvent } from '@/api/useServerEvent';

export const devicesQuery = queryOptions({
  queryKey: ['devices'],
  queryFn: () => fetchJson<Device[]>('/devices'),
  staleTime: 2000,
  ...SAVED_OFFLINE,
});

export function useDevices(): UseQueryResult<Device[]> {
  return useQuery(devicesQuery);
}

/** The data is null for a device that is not in the user's list. */
export function useDevice(deviceId: string): UseQueryResult<Device | null> {
  return useQuery({ ...devicesQuery, select: (devices) => devices.find(({ id }) => id === deviceId) ?? null });
}

function updateCachedDevice(deviceId: string, update: (device: Device) => Device): void {
  queryClient.setQueryData(devicesQuery.queryKey, (devices) =>
    devices?.map((device) => (device.id === deviceId ? update(device) : device)),
  );
}

function applyPosition(device: Device, position: Position): Device {
  return { ...device, lastPosition: position, lastFixAt: position.ts };
}

export function useDeviceEvents(): void {
  useServerEvent('position', (position, deviceId) =>
    updateCachedDevice(deviceId, (device) => applyPosition(device, position)),
  );
  useServerEvent('device', (status, deviceId) => updateCachedDevice(deviceId, (device) => ({ ...device, ...status })));
}

export function useBindDevice(): UseMutationResult<Device, Error, Schemas['DeviceCreate']> {
  return useMutation({
    mutationFn: async (request) => (await api.post<Device>('/devices', request)).data,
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
      updateCachedDevice(deviceId, () => device);
    },
  });
}

/** Drops a device that the user no longer has, with every query whose key holds its id. */
export function removeCachedDevice(deviceId: string): void {
  queryClient.setQueryData(devicesQuery.queryKey, (devices) => devices?.filter(({ id }) => id !== deviceId));
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(deviceId) });
  void queryClient.invalidateQueries();
}

export function useUnbindDevice(deviceId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => api.delete(`/devices/${deviceId}`) });
}
