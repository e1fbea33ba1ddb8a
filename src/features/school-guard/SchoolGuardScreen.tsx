import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Device } from '@/api/types';
import { useServerEvent } from '@/api/useServerEvent';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { EmptyState, QueryView, Skeleton } from '@/components/states';
import { useCurrentDevice } from '@/features/devices/DeviceLayout';
import { getDeviceMarkers } from '@/features/devices/status';
import { MapCard } from '@/features/fences/MapCard';
import { useNow } from '@/lib/useNow';
import { useIsOnline } from '@/stores/connectivity';
import { useTheme } from '@/theme';

import { getGuardPlaces, getPlaceBounds, getPlaceCircles, listPlaces, PLACE_LABELS } from './guardPlaces';
import { GuardSettingsRows } from './GuardSettingsRows';
import { useSchoolGuard, type SchoolGuard } from './queries';
import { TodayCard } from './TodayCard';

function GuardOverview({ device, guard }: { device: Device; guard: SchoolGuard }): ReactNode {
  const { colors } = useTheme();
  const now = useNow(10_000);
  const places = getGuardPlaces(guard);
  const placeMarkers = listPlaces(places).map((place) => ({
    ...place,
    id: place.kind,
    accessibilityLabel: PLACE_LABELS[place.kind],
  }));
  return (
    <>
      <TodayCard device={device} guard={guard} now={now} />
      <MapCard
        accessibilityLabel={`Home and school of ${device.name} on the map`}
        initialCoordinates={getPlaceBounds(places)}
        circles={getPlaceCircles(places, colors.accent)}
        markers={[...placeMarkers, ...getDeviceMarkers(device, now)]}
      />
      <GuardSettingsRows device={device} guard={guard} />
    </>
  );
}

function GuardIntroduction({ device }: { device: Device }): ReactNode {
  const isOnline = useIsOnline();
  const isOwner = device.role === 'owner';
  return (
    <EmptyState
      icon="school"
      title={isOwner ? 'Watch over the school run' : 'Not set up yet'}
      message={`${isOwner ? 'Mark home and school' : 'Ask the owner to mark home and school'}, and get an alarm when ${device.name} arrives, leaves or is 15 minutes late.`}
    >
      {isOwner && (
        <Button
          label="Set up School guard"
          isDisabled={!isOnline}
          onPress={() => router.navigate(`/devices/${device.id}/school-guard/edit`)}
        />
      )}
    </EmptyState>
  );
}

export function SchoolGuardScreen(): ReactNode {
  const device = useCurrentDevice();
  const query = useSchoolGuard(device.id);

  function refetchGuard(_: unknown, deviceId: string): void {
    if (deviceId === device.id) void query.refetch();
  }
  useServerEvent('alarm', refetchGuard);
  useServerEvent('device', refetchGuard);

  return (
    <Screen title="School guard" subtitle={device.name}>
      <QueryView query={query} skeleton={<Skeleton heights={[168, 200, 180]} />}>
        {(guard) => (guard ? <GuardOverview device={device} guard={guard} /> : <GuardIntroduction device={device} />)}
      </QueryView>
    </Screen>
  );
}
