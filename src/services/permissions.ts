import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import { createAlarmChannel } from './notifications';
import type { Permission, PermissionName, PermissionStatus } from './types';

type PermissionCall = () => Promise<PermissionResponse>;

function convertToStatus({ granted, status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  if (!canAskAgain) return 'blocked';
  return status === 'undetermined' ? 'undetermined' : 'denied';
}

function createPermission(getPermission: PermissionCall, requestPermission: PermissionCall): Permission {
  return {
    getStatus: async () => convertToStatus(await getPermission()),
    request: async () => convertToStatus(await requestPermission()),
  };
}

export const permissions: Record<PermissionName, Permission> = {
  camera: createPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  location: createPermission(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
  microphone: createPermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
  notifications: createPermission(getPermissionsAsync, async () => {
    // Android 13 shows its prompt only after the app has created a channel.
    await createAlarmChannel();
    return requestPermissionsAsync();
  }),
};
