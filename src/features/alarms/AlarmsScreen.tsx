import type { ReactNode } from 'react';

export function AlarmsScreen(): ReactNode {
  return null;
}
