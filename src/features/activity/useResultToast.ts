import { useIsFocused } from 'expo-router';

import { useProfile, useUnits } from '@/api/profile';
import type { Device } from '@/api/types';
import { useServerEvent } from '@/api/useServerEvent';
import { showToast } from '@/components/toast';
import { getCommandStatus } from '@/features/commands/commandStatus';
import { getCommandTitle, isControlCommand } from '@/features/commands/controls';

/** Reports how the user's command ended when it leaves the bar. A device's own screens show that themselves. */
export function useResultToast(devices: readonly Device[]): void {
  const isFocused = useIsFocused();
  const userId = useProfile().data?.id;
  const units = useUnits();
  useServerEvent('command', (command, deviceId) => {
    const device = devices.find(({ id }) => id === deviceId);
    if (!isFocused || !device || command.senderId !== userId || !isControlCommand(command)) return;
    const { label, reason, color } = getCommandStatus(command, device, units);
    if (color === 'success' || color === 'warning' || color === 'danger') {
      showToast(`${getCommandTitle(command, device)} · ${device.name}\n${label}. ${reason}.`, color);
    }
  });
}
