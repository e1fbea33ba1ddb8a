import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { api, fetchJson } from '@/api/client';
import { queryClient, SAVED_OFFLINE, WRITTEN_DATA_STALE_TIME_MS } from '@/api/queryClient';
import type { Device, Schemas } from '@/api/types';
import { devicesQuery } from '@/features/devices/queries';
import { useServices } from '@/services/ServicesProvider';
import type { Files, LocalFile } from '@/services/types';

export type PetProfile = Schemas['PetProfileRead'];
export type ComeHomeClip = Schemas['ComeHomeClipRead'];
export type CorrectionQuota = Schemas['CorrectionQuotaRead'];
export type LostModeChange = 'start' | 'extend' | 'stop';

const UPLOAD_TIMEOUT_MS = 60_000;

const petKeys = {
  profile: (deviceId: string) => ['pets', deviceId, 'profile'] as const,
  comeHomeClip: (deviceId: string) => ['pets', deviceId, 'come-home-clip'] as const,
  correctionQuota: (deviceId: string) => ['pets', deviceId, 'correction-quota'] as const,
};

function invalidateDevices(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: devicesQuery.queryKey });
}

async function uploadFile<Body>(files: Files, path: string, fieldName: string, file: LocalFile): Promise<Body> {
  const form = new FormData();
  form.append(fieldName, await files.toFormPart(file));
  return (await api.putForm<Body>(path, form, { timeout: UPLOAD_TIMEOUT_MS })).data;
}

export function usePetProfile(deviceId: string): UseQueryResult<PetProfile> {
  return useQuery({
    queryKey: petKeys.profile(deviceId),
    queryFn: () => fetchJson<PetProfile>(`/devices/${deviceId}/pet-profile`),
    staleTime: WRITTEN_DATA_STALE_TIME_MS,
    subscribed: useIsFocused(),
    ...SAVED_OFFLINE,
  });
}

export function useUpdatePetProfile(
  deviceId: string,
): UseMutationResult<PetProfile, Error, Schemas['PetProfileUpdate']> {
  return useMutation({
    mutationFn: async (changes) => (await api.put<PetProfile>(`/devices/${deviceId}/pet-profile`, changes)).data,
    onSuccess: (profile) => {
      queryClient.setQueryData(petKeys.profile(deviceId), profile);
      return invalidateDevices();
    },
  });
}

/** Null removes the photo. */
export function useSetPetPhoto(deviceId: string): UseMutationResult<unknown, Error, LocalFile | null> {
  const { files } = useServices();
  const path = `/devices/${deviceId}/pet-profile/photo`;
  return useMutation({
    mutationFn: (photo) => (photo ? uploadFile(files, path, 'photo', photo) : api.delete(path)),
    onSuccess: invalidateDevices,
  });
}

/** The data is null until the owner has recorded a clip. */
export function useComeHomeClip(deviceId: string): UseQueryResult<ComeHomeClip | null> {
  return useQuery({
    queryKey: petKeys.comeHomeClip(deviceId),
    queryFn: () => fetchJson<ComeHomeClip | null>(`/devices/${deviceId}/come-home-clip`),
    staleTime: WRITTEN_DATA_STALE_TIME_MS,
    subscribed: useIsFocused(),
    ...SAVED_OFFLINE,
  });
}

export function useSaveComeHomeClip(deviceId: string): UseMutationResult<ComeHomeClip, Error, LocalFile> {
  const { files } = useServices();
  const queryKey = petKeys.comeHomeClip(deviceId);
  return useMutation({
    mutationFn: (recording) => uploadFile(files, `/devices/${deviceId}/come-home-clip`, 'audio', recording),
    onSuccess: async (clip) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, clip);
    },
  });
}

export function useCorrectionQuota(deviceId: string): UseQueryResult<CorrectionQuota> {
  return useQuery({
    queryKey: petKeys.correctionQuota(deviceId),
    queryFn: () => fetchJson<CorrectionQuota>(`/devices/${deviceId}/correction-quota`),
  });
}

export function useChangeLostMode({ id }: Device): UseMutationResult<unknown, Error, LostModeChange> {
  const path = `/devices/${id}/lost-mode`;
  const requests = {
    start: () => api.put(path),
    extend: () => api.post(`${path}/extend`),
    stop: () => api.delete(path),
  };
  return useMutation({ mutationFn: (change) => requests[change](), onSuccess: invalidateDevices });
}
