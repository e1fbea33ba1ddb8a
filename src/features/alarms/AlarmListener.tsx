import type { ReactNode } from 'react';

export function AlarmListener(): ReactNode {
  return null;
}
