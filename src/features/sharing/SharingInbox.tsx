import type { ReactNode } from 'react';

export function SharingInbox(): ReactNode {
  return null;
}
