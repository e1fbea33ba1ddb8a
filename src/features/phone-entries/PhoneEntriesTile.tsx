import type { ReactNode } from 'react';

import type { Device } from '@/api/types';

export function PhoneEntriesTile(_props: { device: Device }): ReactNode {
  return null;
}
