import { useEffect } from 'react';

import { useIsScreenVisible } from './useIsScreenVisible';

/** Calls `stop`, which must be stable, when the screen is covered or unmounted or the app goes to the background. */
export function useStopWhenHidden(stop: () => unknown): void {
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (isVisible) return () => void stop();
  }, [isVisible, stop]);
}
