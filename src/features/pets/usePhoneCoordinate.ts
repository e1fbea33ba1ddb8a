import { useEffect, useState } from 'react';

import { usePermission } from '@/components/permissions';
import type { Coordinate } from '@/lib/geo';
import { useIsForeground } from '@/lib/useIsForeground';
import { useServices } from '@/services/ServicesProvider';

/** Follows the phone while the app is in the foreground. Null without the permission, and until the first fix. */
export function usePhoneCoordinate(): Coordinate | null {
  const { phoneLocation } = useServices();
  const isGranted = usePermission('location').status === 'granted';
  const isForeground = useIsForeground();
  const [coordinate, setCoordinate] = useState<Coordinate | null>(null);
  useEffect(() => {
    if (isGranted && isForeground) return phoneLocation.watchCoordinate(setCoordinate);
  }, [isGranted, isForeground, phoneLocation]);
  return isGranted ? coordinate : null;
}
