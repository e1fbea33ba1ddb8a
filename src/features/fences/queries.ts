import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { api, fetchJson } from '@/api/client';
import { queryClient, SAVED_OFFLINE, WRITTEN_DATA_STALE_TIME_MS } from '@/api/queryClient';
import type { Schemas } from '@/api/types';

import type { Fence } from './outline';

export const MAX_FENCE_COUNT = 50;

const getFencesKey = (deviceId: string): string[] => ['fences', deviceId];
const getFencesPath = (deviceId: string): string => `/devices/${deviceId}/fences`;

export function useFences(deviceId: string): UseQueryResult<Fence[]> {
  return useQuery({
    queryKey: getFencesKey(deviceId),
    queryFn: () => fetchJson<Fence[]>(getFencesPath(deviceId)),
    staleTime: WRITTEN_DATA_STALE_TIME_MS,
    subscribed: useIsFocused(),
    ...SAVED_OFFLINE,
  });
}

async function updateCachedFences(deviceId: string, update: (fences: Fence[]) => Fence[]): Promise<void> {
  const queryKey = getFencesKey(deviceId);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Fence[]>(queryKey, (fences) => fences && update(fences));
}

export function useCreateFence(deviceId: string): UseMutationResult<Fence, Error, Schemas['FenceCreate']> {
  return useMutation({
    mutationFn: async (request) => (await api.post<Fence>(getFencesPath(deviceId), request)).data,
    onSuccess: (fence) =>
      updateCachedFences(deviceId, (fences) => [...fences.filter(({ id }) => id !== fence.id), fence]),
  });
}

export function useUpdateFence({ id, deviceId }: Fence): UseMutationResult<Fence, Error, Schemas['FenceUpdate']> {
  return useMutation({
    mutationFn: async (changes) => (await api.patch<Fence>(`${getFencesPath(deviceId)}/${id}`, changes)).data,
    onSuccess: (updated) =>
      updateCachedFences(deviceId, (fences) => fences.map((fence) => (fence.id === id ? updated : fence))),
  });
}

export function useDeleteFence({ id, deviceId }: Fence): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.delete(`${getFencesPath(deviceId)}/${id}`),
    onSuccess: () => updateCachedFences(deviceId, (fences) => fences.filter((fence) => fence.id !== id)),
  });
}
