import { useEffect, useState } from 'react';

import { usePermission } from '@/components/permissions';
import type { Coordinate } from '@/lib/geo';
import { useIsScreenVisible } from '@/lib/useIsScreenVisible';
import { useServices } from '@/services/ServicesProvider';

/** Follows the phone while the screen is visible. Null without the permission, and until the first fix. */
export function usePhoneCoordinate(): Coordinate | null {
  const { phoneLocation } = useServices();
  const isGranted = usePermission('location').status === 'granted';
  const isVisible = useIsScreenVisible();
  const [coordinate, setCoordinate] = useState<Coordinate | null>(null);
  useEffect(() => {
    if (isGranted && isVisible) return phoneLocation.watchCoordinate(setCoordinate);
  }, [isGranted, isVisible, phoneLocation]);
  return isGranted ? coordinate : null;
}
