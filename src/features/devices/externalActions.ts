import { showToast } from '@/components/toast';
import type { Coordinate } from '@/lib/geo';
import { getDirectionsUrl, openUrl } from '@/lib/links';

export async function openDirections(destination: Coordinate): Promise<void> {
  if (!(await openUrl(getDirectionsUrl(destination)))) showToast('There is no maps app on this phone.', 'danger');
}

export async function callNumber(e164Number: string): Promise<void> {
  if (!(await openUrl(`tel:${e164Number}`))) showToast("This phone can't make calls.", 'danger');
}
