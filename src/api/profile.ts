import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Units } from '@/lib/units';

import { api, fetchJson } from './client';
import { queryClient, SAVED_OFFLINE } from './queryClient';
import type { Schemas, User } from './types';

export const profileQuery = queryOptions({
  queryKey: ['profile'],
  queryFn: () => fetchJson<User>('/me'),
  staleTime: 60_000,
  refetchInterval: false,
  ...SAVED_OFFLINE,
});

export function useProfile(): UseQueryResult<User> {
  return useQuery(profileQuery);
}

export function useUpdateProfile(): UseMutationResult<User, Error, Schemas['UserUpdate']> {
  return useMutation({
    mutationFn: async (changes) => (await api.patch<User>('/me', changes)).data,
    onSuccess: (user) => queryClient.setQueryData(profileQuery.queryKey, user),
  });
}

export function useUnits(): Units {
  return useProfile().data?.units ?? 'metric';
}
