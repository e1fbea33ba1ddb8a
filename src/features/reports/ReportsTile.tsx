import type { ReactNode } from 'react';

import type { Device } from '@/api/types';

export function ReportsTile(_props: { device: Device }): ReactNode {
  return null;
}
