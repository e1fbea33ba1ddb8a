import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Device } from '@/api/types';
import { useServerEvent } from '@/api/useServerEvent';
import { Button, IconButton } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { EmptyState, QueryView, Skeleton } from '@/components/states';
import { Text } from '@/components/Text';
import { useCurrentDevice } from '@/features/devices/DeviceLayout';
import { getDeviceMarkers } from '@/features/devices/status';
import { useNow } from '@/lib/useNow';
import { useIsOnline } from '@/stores/connectivity';
import { useTheme } from '@/theme';

import { FenceCard } from './FenceCard';
import { MapCard } from './MapCard';
import { buildMapShapes } from './mapShapes';
import { getVertices, parseOutline, type Fence } from './outline';
import { MAX_FENCE_COUNT, useFences } from './queries';
import { describeFenceLimit, FENCE_WORDING } from './wording';

function FenceList({ device, fences }: { device: Device; fences: Fence[] }): ReactNode {
  const { colors } = useTheme();
  const now = useNow(10_000);
  const items = fences.map((fence) => ({
    id: fence.id,
    outline: parseOutline(fence),
    color: fence.active ? colors.accent : colors.textMuted,
  }));
  return (
    <>
      <MapCard
        accessibilityLabel={`${FENCE_WORDING[device.type].title} of ${device.name} on the map`}
        initialCoordinates={items.flatMap(({ outline }) => getVertices(outline))}
        markers={getDeviceMarkers(device, now)}
        {...buildMapShapes(items)}
      />
      {device.role === 'owner' && fences.length >= MAX_FENCE_COUNT && (
        <Text variant="caption" color="textMuted">
          {describeFenceLimit(device.type)}
        </Text>
      )}
      {fences.map((fence) => (
        <FenceCard key={fence.id} device={device} fence={fence} now={now} />
      ))}
    </>
  );
}

export function FenceListScreen(): ReactNode {
  const device = useCurrentDevice();
  const isOnline = useIsOnline();
  const query = useFences(device.id);
  useServerEvent('device', (_, deviceId) => {
    if (deviceId === device.id) void query.refetch();
  });
  const { icon, title, noun, examplePlaces } = FENCE_WORDING[device.type];
  const isOwner = device.role === 'owner';
  const fenceCount = query.data?.length ?? 0;
  const addButtonProps = {
    icon: 'add',
    label: `Add a ${noun}`,
    isDisabled: !isOnline || fenceCount >= MAX_FENCE_COUNT,
    onPress: () => router.navigate(`/devices/${device.id}/fences/new`),
  } as const;

  return (
    <Screen
      title={title}
      subtitle={device.name}
      action={isOwner && fenceCount > 0 && <IconButton {...addButtonProps} />}
    >
      <QueryView query={query} skeleton={<Skeleton heights={[200, 84, 84]} />}>
        {(fences) =>
          fences.length > 0 ? (
            <FenceList device={device} fences={fences} />
          ) : (
            <EmptyState
              icon={icon}
              title={`No ${noun}s yet`}
              message={
                isOwner
                  ? `Draw one around ${examplePlaces}, and get an alarm when ${device.name} leaves or comes back.`
                  : `Ask the owner to add one. You then get an alarm when ${device.name} leaves it.`
              }
            >
              {isOwner && <Button {...addButtonProps} />}
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
