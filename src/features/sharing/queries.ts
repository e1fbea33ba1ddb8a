import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { api, fetchJson } from '@/api/client';
import { queryClient, SAVED_OFFLINE } from '@/api/queryClient';
import type { Device, Schemas } from '@/api/types';
import { devicesQuery } from '@/features/devices/queries';

export type AccessRequest = Schemas['AccessRequestRead'];
export type Invite = Schemas['InviteRead'];
export type ReceivedInvite = Schemas['ReceivedInviteRead'];
export type Share = Schemas['ShareRead'];
export type SharingSummary = Schemas['SharingSummaryRead'];

const sharingKeys = {
  all: ['sharing'],
  summaries: ['sharing', 'summaries'],
  receivedInvites: ['sharing', 'receivedInvites'],
  accessRequests: ['sharing', 'accessRequests'],
  shares: (deviceId: string) => ['sharing', deviceId, 'shares'],
  invites: (deviceId: string) => ['sharing', deviceId, 'invites'],
};

function refreshSharing(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: sharingKeys.all });
}

/** For a mutation whose screen closes: awaiting the refresh would first show that screen without its subject. */
function startSharingRefresh(): void {
  void refreshSharing();
}

function useSavedList<Item>(queryKey: string[], path: string): UseQueryResult<Item[]> {
  return useQuery({ queryKey, queryFn: () => fetchJson<Item[]>(path), subscribed: useIsFocused(), ...SAVED_OFFLINE });
}

export function useSharingSummaries(): UseQueryResult<SharingSummary[]> {
  return useSavedList(sharingKeys.summaries, '/sharing-summaries');
}

export function useShares(deviceId: string): UseQueryResult<Share[]> {
  return useSavedList(sharingKeys.shares(deviceId), `/devices/${deviceId}/shares`);
}

export function useInvites(deviceId: string): UseQueryResult<Invite[]> {
  return useSavedList(sharingKeys.invites(deviceId), `/devices/${deviceId}/invites`);
}

export function useReceivedInvites(): UseQueryResult<ReceivedInvite[]> {
  return useSavedList(sharingKeys.receivedInvites, '/invites');
}

export function useAccessRequests(): UseQueryResult<AccessRequest[]> {
  return useSavedList(sharingKeys.accessRequests, '/access-requests');
}

export function useCreateInvite(deviceId: string): UseMutationResult<Invite, Error, string> {
  return useMutation({
    mutationFn: async (emailOrPhone) => (await api.post<Invite>(`/devices/${deviceId}/invites`, { emailOrPhone })).data,
    onSuccess: (invite) => {
      queryClient.setQueryData<Invite[]>(sharingKeys.invites(deviceId), (invites = []) => [
        ...invites.filter(({ id }) => id !== invite.id),
        invite,
      ]);
      startSharingRefresh();
    },
  });
}

export function useWithdrawInvite({ id, deviceId }: Invite): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.delete(`/devices/${deviceId}/invites/${id}`),
    onSuccess: startSharingRefresh,
  });
}

export function useAcceptInvite(inviteId: string): UseMutationResult<Device, Error, void> {
  return useMutation({
    mutationFn: async () => (await api.post<Device>(`/invites/${inviteId}/accept`)).data,
    onSuccess: async () => {
      await queryClient.invalidateQueries({ queryKey: devicesQuery.queryKey, refetchType: 'all' });
      startSharingRefresh();
    },
  });
}

export function useDeclineInvite(inviteId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => api.delete(`/invites/${inviteId}`), onSuccess: startSharingRefresh });
}

/** The variable is a user id. The watch's contacts change too, so every query of the device is refreshed. */
export function useRemoveViewer(deviceId: string): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (userId) => api.delete(`/devices/${deviceId}/shares/${userId}`),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}

export function useLeaveDevice(deviceId: string): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (ownUserId) => api.delete(`/devices/${deviceId}/shares/${ownUserId}`) });
}

export function useRequestAccess(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (imei) => api.post('/access-requests', { imei }) });
}

export function useAnswerAccessRequest(requestId: string): UseMutationResult<unknown, Error, 'approve' | 'decline'> {
  const path = `/access-requests/${requestId}`;
  return useMutation({
    mutationFn: (answer) => (answer === 'approve' ? api.post(`${path}/approve`) : api.delete(path)),
    onSuccess: refreshSharing,
  });
}
