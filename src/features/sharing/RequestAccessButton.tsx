import type { ReactNode } from 'react';

export function RequestAccessButton(_props: { imei: string; onRequested: () => void }): ReactNode {
  return null;
}
