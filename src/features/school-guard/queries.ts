import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { api, fetchJson } from '@/api/client';
import { queryClient, SAVED_OFFLINE, WRITTEN_DATA_STALE_TIME_MS } from '@/api/queryClient';
import type { Schemas } from '@/api/types';

export type SchoolGuard = Schemas['SchoolGuardRead'];
export type GuardSettings = Schemas['SchoolGuardWrite'];

const getGuardKey = (deviceId: string): string[] => ['school-guard', deviceId];
const getGuardPath = (deviceId: string): string => `/devices/${deviceId}/school-guard`;

/** The data is null for a watch without a guard. */
export function useSchoolGuard(deviceId: string): UseQueryResult<SchoolGuard | null> {
  return useQuery({
    queryKey: getGuardKey(deviceId),
    queryFn: () => fetchJson<SchoolGuard | null>(getGuardPath(deviceId)),
    staleTime: WRITTEN_DATA_STALE_TIME_MS,
    subscribed: useIsFocused(),
    ...SAVED_OFFLINE,
  });
}

export function getGuardSettings({ deviceId, today, ...settings }: SchoolGuard): GuardSettings {
  return settings;
}

async function setCachedGuard(deviceId: string, guard: SchoolGuard | null): Promise<void> {
  await queryClient.cancelQueries({ queryKey: getGuardKey(deviceId) });
  queryClient.setQueryData(getGuardKey(deviceId), guard);
}

export function useSaveSchoolGuard(deviceId: string): UseMutationResult<SchoolGuard, Error, GuardSettings> {
  return useMutation({
    mutationFn: async (settings) => (await api.put<SchoolGuard>(getGuardPath(deviceId), settings)).data,
    onSuccess: (guard) => setCachedGuard(deviceId, guard),
  });
}

export function useDeleteSchoolGuard(deviceId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.delete(getGuardPath(deviceId)),
    onSuccess: () => setCachedGuard(deviceId, null),
  });
}
