import { useMemo } from 'react';

import type { Device } from '@/api/types';
import { useTheme } from '@/theme';

import { buildMapShapes, type MapShapes } from './mapShapes';
import { parseOutline } from './outline';
import { useFences } from './queries';

/** Returns the map overlays of the active fences of `device`. */
export function useFenceShapes(device: Device): MapShapes {
  const fences = useFences(device.id).data;
  const color = useTheme().colors.success;
  return useMemo(() => {
    const activeFences = fences?.filter((fence) => fence.active) ?? [];
    return buildMapShapes(activeFences.map((fence) => ({ id: fence.id, outline: parseOutline(fence), color })));
  }, [fences, color]);
}
