import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { api, fetchJson } from '@/api/client';
import type { ErrorTexts } from '@/api/errors';
import { queryClient, SAVED_OFFLINE } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import { showErrorToast, showToast } from '@/components/toast';
import { threadsQuery } from '@/features/chat/queries';

export type FriendLink = Schemas['FriendLinkRead'];
export type NearbyPet = Schemas['NearbyPetRead'];
export type PetBlock = Schemas['PetBlockRead'];

type Resource = 'friends' | 'nearby-pets' | 'pet-blocks';

const ERROR_TEXTS: ErrorTexts = {
  pet_not_found: "This pet isn't nearby any more.",
  friend_request_declined: "This pet's owner has declined your request.",
  friend_request_not_answerable: 'This request has already been answered.',
  rate_limited: "You've sent a lot of requests today. Try again in {wait}.",
};

const friendKeys = {
  all: ['friends'],
  list: (deviceId: string, resource: Resource) => ['friends', deviceId, resource],
};

function getListOptions<Item>(deviceId: string, resource: Resource): UseQueryOptions<Item[]> {
  return {
    queryKey: friendKeys.list(deviceId, resource),
    queryFn: () => fetchJson<Item[]>(`/devices/${deviceId}/${resource}`),
  };
}

export function useFriendLinks(deviceId: string): UseQueryResult<FriendLink[]> {
  return useQuery({ ...getListOptions<FriendLink>(deviceId, 'friends'), subscribed: useIsFocused(), ...SAVED_OFFLINE });
}

/** Not saved offline: a pet whose owner opts out must not stay on other phones. */
export function useNearbyPets(deviceId: string): UseQueryResult<NearbyPet[]> {
  return useQuery({ ...getListOptions<NearbyPet>(deviceId, 'nearby-pets'), gcTime: 0 });
}

export function usePetBlocks(deviceId: string): UseQueryResult<PetBlock[]> {
  return useQuery({ ...getListOptions<PetBlock>(deviceId, 'pet-blocks'), refetchInterval: false, ...SAVED_OFFLINE });
}

/** Stays pending until the lists are fresh. A block affects every pet of the user, and a link affects the threads. */
function useFriendMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<unknown>,
  successText?: string,
): UseMutationResult<unknown, Error, Variables> {
  return useMutation({
    mutationFn,
    onSuccess: () => successText && showToast(successText),
    onError: (error) => showErrorToast(error, ERROR_TEXTS),
    onSettled: () =>
      Promise.all(
        [friendKeys.all, threadsQuery.queryKey].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
      ),
  });
}

export function useRequestFriendship(deviceId: string): UseMutationResult<unknown, Error, Schemas['FriendLinkCreate']> {
  return useFriendMutation((request) => api.post(`/devices/${deviceId}/friends`, request), 'Friend request sent');
}

export function useAnswerRequest(
  deviceId: string,
): UseMutationResult<unknown, Error, Schemas['FriendLinkUpdate'] & { linkId: string }> {
  return useFriendMutation(({ linkId, state }) => api.patch(`/devices/${deviceId}/friends/${linkId}`, { state }));
}

export function useDeleteLink(deviceId: string): UseMutationResult<unknown, Error, string> {
  return useFriendMutation((linkId) => api.delete(`/devices/${deviceId}/friends/${linkId}`));
}

export function useBlockPet(deviceId: string): UseMutationResult<unknown, Error, Schemas['PetBlockCreate']> {
  return useFriendMutation((request) => api.post(`/devices/${deviceId}/pet-blocks`, request), 'Owner blocked');
}

export function useUnblockPet(deviceId: string): UseMutationResult<unknown, Error, string> {
  return useFriendMutation((blockId) => api.delete(`/devices/${deviceId}/pet-blocks/${blockId}`));
}
