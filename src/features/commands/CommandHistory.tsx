import { useState, type ReactNode } from 'react';

import { useProfile, useUnits } from '@/api/profile';
import type { Device } from '@/api/types';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { formatMoment } from '@/lib/time';
import { useNow } from '@/lib/useNow';

import { getCommandStatus } from './commandStatus';
import { CONTROLS, getCommandTitle, type ControlCommand } from './controls';

const COLLAPSED_ROW_COUNT = 5;

export function CommandHistory({ device, commands }: { device: Device; commands: ControlCommand[] }): ReactNode {
  const units = useUnits();
  const userId = useProfile().data?.id;
  const now = useNow(60_000);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCommands = isExpanded ? commands : commands.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <RowGroup title="History">
      {commands.length === 0 && (
        <ListRow
          icon="time"
          color="textMuted"
          title="Nothing sent yet"
          subtitle="Each command appears here, with who sent it."
        />
      )}
      {visibleCommands.map((command) => {
        const { label, reason, color } = getCommandStatus(command, device, units);
        const sender = command.senderId === userId ? 'You' : (command.senderName ?? 'Keepsight');
        const origin = `${sender} · ${formatMoment(command.createdAt, now)}`;
        return (
          <ListRow
            key={command.id}
            icon={CONTROLS[command.kind].icon}
            color="textMuted"
            title={getCommandTitle(command, device)}
            subtitle={label === 'Failed' || label === 'Expired' ? `${origin}\n${reason}` : origin}
            trailing={
              <Text variant="overline" color={color}>
                {label}
              </Text>
            }
          />
        );
      })}
      {visibleCommands.length < commands.length && (
        <Button label="Show older" variant="plain" onPress={() => setIsExpanded(true)} />
      )}
    </RowGroup>
  );
}
