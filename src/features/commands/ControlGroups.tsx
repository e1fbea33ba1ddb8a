import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { Device } from '@/api/types';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { OptionSheet } from '@/components/Sheet';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';
import { formatDuration } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import { useIsOnline } from '@/stores/connectivity';
import { useTheme } from '@/theme';

import { CommandProgress } from './CommandProgress';
import { CONTROLS, getControlLabel, listControlGroups, type ControlCommand, type ControlKind } from './controls';
import { isCommandPending, useCommandSummary } from './queries';
import { useConfirmedCommand } from './useConfirmedCommand';

const RESULT_VISIBLE_DURATION_MS = 5 * 60_000;

const INTERVAL_OPTIONS = [
  { value: 10, description: 'The most exact route' },
  { value: 20 },
  { value: 30 },
  { value: 60, description: 'A good balance' },
  { value: 120 },
  { value: 300 },
  { value: 600, description: 'The longest battery life' },
].map((option) => ({ ...option, label: `Every ${formatDuration(option.value)}` }));

/** Returns the newest command of `kind` while it is pending, or while it is the recent last result in its group. */
function findVisibleCommand(
  commands: ControlCommand[],
  kind: ControlKind,
  groupKinds: ControlKind[],
  now: number,
): ControlCommand | undefined {
  const command = commands.find((candidate) => candidate.kind === kind);
  if (!command || isCommandPending(command)) return command;
  const isNewestInGroup = commands.find((candidate) => groupKinds.includes(candidate.kind)) === command;
  const isRecent = now - Date.parse(command.ackAt ?? command.expiresAt) < RESULT_VISIBLE_DURATION_MS;
  return isNewestInGroup && isRecent ? command : undefined;
}

function describeInterval(device: Device, confirmedIntervalS: number | null | undefined): string {
  if (confirmedIntervalS === undefined) return CONTROLS.setInterval.description;
  if (confirmedIntervalS === null) return `Uses the ${DEVICE_TYPES[device.type].noun}'s own setting`;
  return `Every ${formatDuration(confirmedIntervalS)}${device.lostModeUntil ? ', while lost mode is on' : ''}`;
}

export function ControlGroups({ device, commands }: { device: Device; commands: ControlCommand[] }): ReactNode {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const now = useNow(10_000);
  const confirmedIntervalS = useCommandSummary(device.id).data?.confirmedIntervalS;
  const { requestCommand, sendingKind } = useConfirmedCommand(device);
  const [isIntervalSheetOpen, setIsIntervalSheetOpen] = useState(false);
  const intervalText = describeInterval(device, confirmedIntervalS);

  if (device.role !== 'owner') {
    return (
      <RowGroup note="Only the owner can send commands.">
        <ListRow icon={CONTROLS.setInterval.icon} title="Location updates" subtitle={intervalText} />
      </RowGroup>
    );
  }
  return (
    <>
      {listControlGroups(device).map(({ title, kinds }) => (
        <RowGroup key={title} title={title}>
          {kinds.map((kind) => {
            const command = findVisibleCommand(commands, kind, kinds, now);
            return (
              <View key={kind}>
                <ListRow
                  icon={CONTROLS[kind].icon}
                  color={kind === 'cutFuel' ? 'danger' : 'accent'}
                  title={getControlLabel(kind, device)}
                  subtitle={kind === 'setInterval' ? intervalText : CONTROLS[kind].description}
                  trailing={sendingKind === kind ? <ActivityIndicator color={colors.accent} /> : undefined}
                  isDisabled={!isOnline || sendingKind === kind}
                  onPress={() => (kind === 'setInterval' ? setIsIntervalSheetOpen(true) : void requestCommand(kind))}
                />
                {command && <CommandProgress command={command} device={device} />}
              </View>
            );
          })}
        </RowGroup>
      ))}
      <OptionSheet
        title={getControlLabel('setInterval', device)}
        isOpen={isIntervalSheetOpen}
        onClose={() => setIsIntervalSheetOpen(false)}
        options={INTERVAL_OPTIONS}
        value={confirmedIntervalS ?? undefined}
        onChange={(intervalS) => void requestCommand('setInterval', intervalS)}
      />
    </>
  );
}
