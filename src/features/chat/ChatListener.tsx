import type { ReactNode } from 'react';

export function ChatListener(): ReactNode {
  return null;
}
