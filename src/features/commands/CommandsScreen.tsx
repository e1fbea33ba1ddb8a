import type { ReactNode } from 'react';

import { useUnits } from '@/api/profile';
import type { Device } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { QueryView, Skeleton } from '@/components/states';
import { StatRow } from '@/components/StatRow';
import { useCurrentDevice } from '@/features/devices/DeviceLayout';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';
import { isPositionCurrent } from '@/features/devices/status';
import { getSpeedQuantity } from '@/lib/units';
import { useNow } from '@/lib/useNow';
import { useIsOnline } from '@/stores/connectivity';

import { CommandHistory } from './CommandHistory';
import { hasExpiredDeferredCut } from './commandStatus';
import { ControlGroups } from './ControlGroups';
import { getScreenTitle, isControlCommand } from './controls';
import { DialectRow } from './DialectRow';
import { useControlCommands } from './queries';
import { useConfirmedCommand } from './useConfirmedCommand';

function formatFlag(flag: boolean | null, trueText: string, falseText: string): string | undefined {
  if (flag === null) return undefined;
  return flag ? trueText : falseText;
}

function VehicleState({ device }: { device: Device }): ReactNode {
  const units = useUnits();
  const position = isPositionCurrent(device, useNow(10_000)) ? device.lastPosition : null;
  return (
    <Card>
      <StatRow
        stats={[
          { label: 'Fuel', value: formatFlag(device.fuelCut, 'Cut', 'On'), color: device.fuelCut ? 'danger' : 'text' },
          { label: 'Alarm', value: formatFlag(device.armed, 'Armed', 'Off'), color: device.armed ? 'success' : 'text' },
          { label: 'Ignition', value: formatFlag(device.ignitionOn, 'On', 'Off') },
          { label: 'Speed', ...(position && getSpeedQuantity(position.speedKmh, units)) },
        ]}
      />
    </Card>
  );
}

function DeferredCutWarning({ device }: { device: Device }): ReactNode {
  const isOnline = useIsOnline();
  const { requestCommand, sendingKind } = useConfirmedCommand(device);
  const action = {
    label: 'Restore fuel',
    isDisabled: !isOnline || sendingKind !== undefined,
    onPress: () => void requestCommand('restoreFuel'),
  };
  return (
    <Banner
      tone="danger"
      title="The tracker may still cut the fuel"
      message="It postponed the cut, and can carry it out at any time."
      action={device.role === 'owner' ? action : undefined}
    />
  );
}

export function CommandsScreen(): ReactNode {
  const device = useCurrentDevice();
  const query = useControlCommands(device.id);
  return (
    <Screen title={getScreenTitle(device)} subtitle={`${device.name} · ${device.online ? 'Online' : 'Offline'}`}>
      <QueryView query={query} skeleton={<Skeleton heights={[76, 124, 124, 124]} />}>
        {(allCommands) => {
          const commands = allCommands.filter(isControlCommand);
          return (
            <>
              {hasExpiredDeferredCut(commands) && <DeferredCutWarning device={device} />}
              {!device.online && device.role === 'owner' && (
                <Banner
                  tone="warning"
                  icon="cloud-offline"
                  title={`The ${DEVICE_TYPES[device.type].noun} is offline`}
                  message="What you send waits up to 10 minutes for it to reconnect."
                />
              )}
              {device.type === 'vehicle' && <VehicleState device={device} />}
              <ControlGroups device={device} commands={commands} />
              <DialectRow device={device} />
              <CommandHistory device={device} commands={commands} />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
