import type { ReactNode } from 'react';

import type { Device } from '@/api/types';

export function SchoolGuardTile(_props: { device: Device }): ReactNode {
  return null;
}
