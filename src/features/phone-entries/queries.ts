import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { api, fetchJson } from '@/api/client';
import { queryClient, SAVED_OFFLINE } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import { invalidateCommands } from '@/features/commands/queries';

export type PhoneEntry = Schemas['PhoneEntryRead'];
export type WatchCallers = Schemas['WatchCallersRead'];

const phoneEntryKeys = {
  list: (deviceId: string) => ['phoneEntries', deviceId] as const,
  callers: (deviceId: string) => ['phoneEntries', deviceId, 'callers'] as const,
};

export function usePhoneEntries(deviceId: string): UseQueryResult<PhoneEntry[]> {
  return useQuery({
    queryKey: phoneEntryKeys.list(deviceId),
    queryFn: () => fetchJson<PhoneEntry[]>(`/devices/${deviceId}/numbers`),
    subscribed: useIsFocused(),
    ...SAVED_OFFLINE,
  });
}

export function useWatchCallers(deviceId: string): UseQueryResult<WatchCallers> {
  return useQuery({
    queryKey: phoneEntryKeys.callers(deviceId),
    queryFn: () => fetchJson<WatchCallers>(`/devices/${deviceId}/callers`),
    subscribed: useIsFocused(),
    ...SAVED_OFFLINE,
  });
}

function invalidatePhoneEntries(deviceId: string): Promise<unknown> {
  return Promise.all([
    queryClient.invalidateQueries({ queryKey: phoneEntryKeys.list(deviceId) }),
    invalidateCommands(deviceId),
  ]);
}

/** Without `entryId`, the mutation creates an entry. */
export function useSavePhoneEntry(
  deviceId: string,
  entryId?: string,
): UseMutationResult<unknown, Error, Schemas['PhoneEntryCreate']> {
  const path = `/devices/${deviceId}/numbers`;
  return useMutation({
    mutationFn: (entry) => (entryId ? api.patch(`${path}/${entryId}`, entry) : api.post(path, entry)),
    onSuccess: () => invalidatePhoneEntries(deviceId),
  });
}

export function useDeletePhoneEntry(deviceId: string): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (entryId) => api.delete(`/devices/${deviceId}/numbers/${entryId}`),
    onSuccess: () => invalidatePhoneEntries(deviceId),
  });
}
