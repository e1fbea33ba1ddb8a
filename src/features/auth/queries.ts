import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import { profileQuery } from '@/api/profile';
import { queryClient } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import { useServices } from '@/services/ServicesProvider';
import { endSession, startSession } from '@/stores/session';

export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (emailOrPhone) => api.post('/auth/code', { emailOrPhone }) });
}

export function useSignIn(): UseMutationResult<void, Error, Schemas['CodeVerification']> {
  const { tokenStorage } = useServices();
  return useMutation({
    mutationFn: async (verification) => {
      const { token, user } = (await api.post<Schemas['SignInRead']>('/auth/verify', verification)).data;
      await tokenStorage.save(token);
      // The saved data can be another account's if the previous session ended without clearing it.
      queryClient.removeQueries();
      queryClient.setQueryData(profileQuery.queryKey, user);
      startSession(token);
    },
  });
}

/** Signs out on this phone even when the server cannot be told. */
export function useSignOut(): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => api.post('/auth/sign-out'), onSettled: endSession });
}
