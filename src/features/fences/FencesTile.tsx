import type { ReactNode } from 'react';

import type { Device } from '@/api/types';

export function FencesTile(_props: { device: Device }): ReactNode {
  return null;
}
