import { usePermission } from '@/components/permissions';
import type { Coordinate } from '@/lib/geo';
import { useServices } from '@/services/ServicesProvider';

/** Returns a function that asks for the location permission and resolves to the phone's coordinate, or to null. */
export function useLocatePhone(): () => Promise<Coordinate | null> {
  const { phoneLocation } = useServices();
  const permission = usePermission('location');
  return async () => ((await permission.request()) ? phoneLocation.getCoordinate().catch(() => null) : null);
}
