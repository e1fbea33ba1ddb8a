import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useUnits } from '@/api/profile';
import type { Device, Position } from '@/api/types';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { PermissionBanner, usePermission } from '@/components/permissions';
import { Text } from '@/components/Text';
import { openDirections } from '@/features/devices/externalActions';
import { isPositionCurrent } from '@/features/devices/status';
import type { Coordinate } from '@/lib/geo';
import { useIsScreenVisible } from '@/lib/useIsScreenVisible';
import { useServices } from '@/services/ServicesProvider';
import { defineStyles, radii, space } from '@/theme';

import { describeDirection } from './direction';

const DISC_SIZE = 64;

/** Points at `bearingDeg` as the phone turns. Without a compass, up is north, as on the map. */
function CompassArrow({ bearingDeg }: { bearingDeg: number }): ReactNode {
  const { phoneLocation } = useServices();
  const [headingDeg, setHeadingDeg] = useState(0);
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (isVisible) return phoneLocation.watchHeading(setHeadingDeg);
  }, [phoneLocation, isVisible]);
  return (
    <View testID="compass-arrow" style={{ transform: [{ rotate: `${bearingDeg - headingDeg}deg` }] }}>
      <Icon name="arrow-up" size={36} color="onAccent" />
    </View>
  );
}

function LocationNotice({ device }: { device: Device }): ReactNode {
  const { status, request } = usePermission('location');
  const message = `Allow it to see how far away ${device.name} is, and which way to go.`;
  if (status === 'undetermined') {
    const action = { label: 'Allow', onPress: () => void request() };
    return <Banner icon="navigate" title="Use your location" message={message} action={action} />;
  }
  if (status === 'granted') {
    const hint = 'If this takes long, check that location is switched on.';
    return <Banner icon="navigate" title="Finding your phone…" message={hint} />;
  }
  return <PermissionBanner name="location" icon="navigate" title="Your location is off" message={message} />;
}

interface Props {
  device: Device;
  position: Position;
  phoneCoordinate: Coordinate | null;
  now: number;
}

/** The distance and direction from the phone to the pet. */
export function DirectionFinder({ device, position, phoneCoordinate, now }: Props): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  const direction = phoneCoordinate && describeDirection(phoneCoordinate, position, units);
  const isCurrent = isPositionCurrent(device, now);
  return (
    <>
      <View style={styles.row}>
        <View style={styles.disc}>
          {typeof direction?.bearingDeg === 'number' ? (
            <CompassArrow bearingDeg={direction.bearingDeg} />
          ) : (
            <Icon name="paw" size={30} color="onAccent" />
          )}
        </View>
        <View accessible style={styles.texts}>
          <Text variant="overline" color={isCurrent ? 'textMuted' : 'warning'} numberOfLines={1}>
            {isCurrent ? device.name : `Last seen · ${device.name}`}
          </Text>
          <Text variant={direction ? 'title' : 'subheading'} maxFontSizeMultiplier={1.2}>
            {direction?.distanceText ?? 'Distance unknown'}
          </Text>
          {direction && <Text color="textMuted">{direction.directionText}</Text>}
        </View>
        <IconButton icon="open-outline" label="Directions" onPress={() => openDirections(position)} />
      </View>
      {!phoneCoordinate && <LocationNotice device={device} />}
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  texts: { flex: 1 },
}));
