import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { api, fetchJson } from '@/api/client';
import { queryClient, SAVED_OFFLINE } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import { invalidateCommands } from '@/features/commands/queries';

export type ClassSlot = Schemas['ClassSlotRead'];

const classSlotKeys = { list: (deviceId: string) => ['classSlots', deviceId] as const };

export function useClassSlots(deviceId: string): UseQueryResult<ClassSlot[]> {
  return useQuery({
    queryKey: classSlotKeys.list(deviceId),
    queryFn: () => fetchJson<ClassSlot[]>(`/devices/${deviceId}/class-slots`),
    subscribed: useIsFocused(),
    ...SAVED_OFFLINE,
  });
}

function invalidateClassSlots(deviceId: string): Promise<unknown> {
  return Promise.all([
    queryClient.invalidateQueries({ queryKey: classSlotKeys.list(deviceId) }),
    invalidateCommands(deviceId),
  ]);
}

/** Without `slotId`, the mutation creates a slot and needs `days`, `start` and `end`. */
export function useSaveClassSlot(
  deviceId: string,
  slotId?: string,
): UseMutationResult<unknown, Error, Schemas['ClassSlotUpdate']> {
  const path = `/devices/${deviceId}/class-slots`;
  return useMutation({
    mutationFn: (fields) => (slotId ? api.patch(`${path}/${slotId}`, fields) : api.post(path, fields)),
    onSuccess: () => invalidateClassSlots(deviceId),
  });
}

export function useDeleteClassSlot(deviceId: string): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (slotId) => api.delete(`/devices/${deviceId}/class-slots/${slotId}`),
    onSuccess: () => invalidateClassSlots(deviceId),
  });
}
