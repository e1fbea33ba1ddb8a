import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import { profileQuery, useProfile, useUpdateProfile } from '@/api/profile';
import { queryClient } from '@/api/queryClient';
import type { Schemas, User } from '@/api/types';
import type { QueryState } from '@/components/states';
import { showErrorToast, showToast } from '@/components/toast';
import { endSession } from '@/stores/session';

type Preferences = Pick<User, 'units' | 'mutedAlarmTypes'>;

/** The data shows a change at once, and reverts with a toast when the save fails. */
export function useAccountPreferences(): [QueryState<Preferences>, (changes: Partial<Preferences>) => void] {
  const { data, error, errorUpdateCount, refetch } = useProfile();
  const update = useUpdateProfile();
  const pending = update.isPending ? update.variables : {};
  const preferences = data && {
    units: pending.units ?? data.units,
    mutedAlarmTypes: pending.mutedAlarmTypes ?? data.mutedAlarmTypes,
  };
  return [
    { data: preferences, error, errorUpdateCount, refetch },
    (changes) => void update.mutateAsync(changes).catch(showErrorToast),
  ];
}

export function useAddAddress(): UseMutationResult<User, Error, Schemas['CodeVerification']> {
  return useMutation({
    mutationFn: async (verification) => (await api.post<User>('/me/addresses', verification)).data,
    onSuccess: (user) => queryClient.setQueryData(profileQuery.queryKey, user),
  });
}

/** A failure keeps this session, so that the user can try again. */
export function useSignOutEverywhere(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.post('/auth/sign-out-everywhere'),
    onSuccess: endSession,
    onError: (error) => showErrorToast(error),
  });
}

export function useDeleteAccount(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.delete('/me'),
    onSuccess: () => {
      endSession();
      showToast('Your account was deleted');
    },
  });
}
