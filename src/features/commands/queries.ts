import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { api, fetchJson } from '@/api/client';
import { queryClient, SAVED_OFFLINE } from '@/api/queryClient';
import type { Command, Schemas } from '@/api/types';
import { useServerEvent } from '@/api/useServerEvent';

import { CONTROL_KINDS } from './controls';

const commandKeys = {
  list: (deviceId: string) => ['commands', deviceId] as const,
  controls: (deviceId: string) => ['commands', deviceId, 'controls'] as const,
  summary: (deviceId: string) => ['commands', deviceId, 'summary'] as const,
  pending: ['commands', 'pending'] as const,
};

export function isCommandPending({ state }: Command): boolean {
  return state === 'queued' || state === 'sent';
}

/** The newest command comes first. */
export function useCommands(deviceId: string): UseQueryResult<Command[]> {
  return useQuery({
    queryKey: commandKeys.list(deviceId),
    queryFn: () => fetchJson<Command[]>(`/devices/${deviceId}/commands`),
    ...SAVED_OFFLINE,
  });
}

/** Like useCommands, but limited to CONTROL_KINDS, so that chat messages cannot displace them. */
export function useControlCommands(deviceId: string): UseQueryResult<Command[]> {
  const filter = CONTROL_KINDS.map((kind) => `kind=${kind}`).join('&');
  return useQuery({
    queryKey: commandKeys.controls(deviceId),
    queryFn: () => fetchJson<Command[]>(`/devices/${deviceId}/commands?${filter}`),
    subscribed: useIsFocused(),
    ...SAVED_OFFLINE,
  });
}

export function useCommandSummary(deviceId: string): UseQueryResult<Schemas['CommandSummaryRead']> {
  return useQuery({
    queryKey: commandKeys.summary(deviceId),
    queryFn: () => fetchJson<Schemas['CommandSummaryRead']>(`/devices/${deviceId}/commands/summary`),
    subscribed: useIsFocused(),
    ...SAVED_OFFLINE,
  });
}

export function useLatestCommand(deviceId: string, kind: Command['kind']): Command | undefined {
  return useCommandSummary(deviceId).data?.latestCommands.find((command) => command.kind === kind);
}

/** The user's own pending commands on all devices, newest first. */
export function usePendingCommands(): UseQueryResult<Command[]> {
  return useQuery({ queryKey: commandKeys.pending, queryFn: () => fetchJson<Command[]>('/commands/pending') });
}

export async function invalidateCommands(deviceId: string): Promise<void> {
  await Promise.all(
    [commandKeys.list(deviceId), commandKeys.pending].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );
}

export function useSendCommand(deviceId: string): UseMutationResult<Command, Error, Schemas['CommandCreate']> {
  return useMutation({
    mutationFn: async (request) => (await api.post<Command>(`/devices/${deviceId}/commands`, request)).data,
    onSuccess: () => invalidateCommands(deviceId),
  });
}

export function useCancelCommand({ id, deviceId }: Command): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.post(`/devices/${deviceId}/commands/${id}/cancel`),
    onSettled: () => invalidateCommands(deviceId),
  });
}

export function useCommandEvents(): void {
  useServerEvent('command', (_, deviceId) => void invalidateCommands(deviceId));
}
