import { useQuery } from '@tanstack/react-query';
import * as Linking from 'expo-linking';
import type { ReactNode } from 'react';

import { queryClient } from '@/api/queryClient';
import { useServices } from '@/services/ServicesProvider';
import type { PermissionName, PermissionStatus } from '@/services/types';

import { Banner, type BannerProps } from './Banner';

interface PermissionState {
  /** Undefined until the phone has answered. It is read again when the app returns from the settings. */
  status: PermissionStatus | undefined;
  /** Asks the user unless they have already agreed, and returns whether the permission is granted. */
  request: () => Promise<boolean>;
}

export function usePermission(name: PermissionName): PermissionState {
  const permission = useServices().permissions[name];
  const queryKey = ['permissions', name];
  const { data: status } = useQuery({ queryKey, queryFn: () => permission.getStatus(), refetchInterval: false });

  async function request(): Promise<boolean> {
    const newStatus = status === 'granted' ? status : await permission.request();
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus === 'granted';
  }

  return { status, request };
}

/** Shows only after the user has refused the permission `name`. */
export function PermissionBanner(props: { name: PermissionName } & Omit<BannerProps, 'action' | 'tone'>): ReactNode {
  const { name, ...bannerProps } = props;
  const { status } = usePermission(name);
  if (status !== 'denied' && status !== 'blocked') return null;
  return (
    <Banner
      tone="warning"
      action={{ label: 'Open settings', onPress: () => void Linking.openSettings().catch(() => undefined) }}
      {...bannerProps}
    />
  );
}
