import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api, fetchJson } from '@/api/client';
import { queryClient, SAVED_OFFLINE } from '@/api/queryClient';
import type { Command, Schemas } from '@/api/types';
import { useServerEvent } from '@/api/useServerEvent';

export const commandKeys = {
  list: (deviceId: string) => ['commands', deviceId] as const,
};

export function isCommandPending({ state }: Command): boolean {
  return state === 'queued' || state === 'sent';
}

/** The newest command comes first. */
export function useCommands(deviceId: string): UseQueryResult<Command[]> {
  return useQuery(
    queryOptions({
      queryKey: commandKeys.list(deviceId),
      queryFn: () => fetchJson<Command[]>(`/devices/${deviceId}/commands`),
      ...SAVED_OFFLINE,
    }),
  );
}

export function useSendCommand(deviceId: string): UseMutationResult<Command, Error, Schemas['CommandCreate']> {
  return useMutation({
    mutationFn: async (request) => (await api.post<Command>(`/devices/${deviceId}/commands`, request)).data,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: commandKeys.list(deviceId) }),
  });
}

export function useCommandEvents(): void {
  useServerEvent(
    'command',
    (_, deviceId) => void queryClient.invalidateQueries({ queryKey: commandKeys.list(deviceId) }),
  );
}
