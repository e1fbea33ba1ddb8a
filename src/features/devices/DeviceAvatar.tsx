import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useQuery } from '@tanstack/react-query';

import { getAuthorizationHeaders } from '@/api/client';
import type { DeviceType } from '@/api/types';
import { IconTile } from '@/components/Icon';
import { useServices } from '@/services/ServicesProvider';
import { radii } from '@/theme';

import { DEVICE_TYPES } from './deviceTypes';

interface Props {
  device: { type: DeviceType; photoUrl: string | null };
  size?: number;
}

/** The photo of a device, or the icon of its type until there is one. */
export function DeviceAvatar({ device: { type, photoUrl }, size = 40 }: Props): ReactNode {
  const { apiUrl, files } = useServices();
  const { data: uri } = useQuery({
    queryKey: ['photos', photoUrl],
    queryFn: () => files.download(`${apiUrl}${photoUrl}`, getAuthorizationHeaders()),
    enabled: photoUrl !== null,
    staleTime: Infinity,
    refetchInterval: false,
  });
  if (!uri) return <IconTile name={DEVICE_TYPES[type].icon} color={type} size={size} />;
  const borderRadius = size > 48 ? radii.sheet : radii.tile;
  return <Image source={{ uri }} alt="" cachePolicy="memory" style={{ width: size, height: size, borderRadius }} />;
}
