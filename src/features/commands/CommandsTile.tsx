import type { ReactNode } from 'react';

import type { Command, Device } from '@/api/types';
import { FeatureTile } from '@/components/FeatureTile';

import { hasExpiredDeferredCut } from './commandStatus';
import { getScreenTitle } from './controls';
import { isCommandPending, useControlCommands } from './queries';

function getAlertText(device: Device, commands: Command[]): string | undefined {
  if (hasExpiredDeferredCut(commands)) return 'Fuel may be cut';
  const pendingCount = commands.filter((command) => command.kind !== 'locate' && isCommandPending(command)).length;
  if (pendingCount > 0) return `${pendingCount} pending`;
  return device.fuelCut ? 'Fuel is cut' : undefined;
}

function getIdleText(device: Device): string {
  if (device.type !== 'vehicle') return device.capabilities.includes('ring') ? 'Ring, restart' : 'Updates, restart';
  if (device.armed === null) return 'Fuel and alarm';
  return device.armed ? 'Armed' : 'Disarmed';
}

export function CommandsTile({ device }: { device: Device }): ReactNode {
  const alertText = getAlertText(device, useControlCommands(device.id).data ?? []);
  return (
    <FeatureTile
      icon={device.type === 'vehicle' ? 'flash' : 'options'}
      title={getScreenTitle(device)}
      subtitle={alertText ?? getIdleText(device)}
      isHighlighted={alertText !== undefined}
      href={`/devices/${device.id}/commands`}
    />
  );
}
