import { useEffect, useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { interpolateCamera, type Camera } from './camera';

/** Returns the current frame of a transition to `target`, which starts again whenever `target` changes. */
export function useAnimatedCamera(target: Camera, durationMs: number, easing: (fraction: number) => number): Camera {
  const { x, y, zoom } = target;
  const end = useMemo(() => ({ x, y, zoom }), [x, y, zoom]);
  const isImmediate = useReducedMotion() || durationMs === 0;
  const [frame, setFrame] = useState(end);
  const latestFrame = useRef(end);

  useEffect(() => {
    const start = latestFrame.current;
    if (start === end) return;
    const startMs = Date.now();
    let requestId: number;
    function renderFrame(): void {
      const fraction = isImmediate ? 1 : (Date.now() - startMs) / durationMs;
      latestFrame.current = fraction < 1 ? interpolateCamera(start, end, easing(fraction)) : end;
      setFrame(latestFrame.current);
      if (fraction < 1) requestId = requestAnimationFrame(renderFrame);
    }
    renderFrame();
    return () => cancelAnimationFrame(requestId);
  }, [end, durationMs, isImmediate, easing]);

  return isImmediate ? end : frame;
}
