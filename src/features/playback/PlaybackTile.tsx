import type { ReactNode } from 'react';

import type { Device } from '@/api/types';

export function PlaybackTile(_props: { device: Device }): ReactNode {
  return null;
}
