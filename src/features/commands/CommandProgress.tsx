import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useUnits } from '@/api/profile';
import type { Device } from '@/api/types';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import { formatTimer } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import { useIsOnline } from '@/stores/connectivity';
import { defineStyles, MIN_TOUCH_SIZE, radii, space } from '@/theme';

import { getCommandStatus, getCountdown } from './commandStatus';
import { getCommandTitle, type ControlCommand } from './controls';
import { CountdownBar } from './CountdownBar';
import { isCommandPending, useCancelCommand } from './queries';

const ERROR_TEXTS = { command_not_cancellable: "It's too late to cancel this command." };

interface Props {
  command: ControlCommand;
  device: Device;
}

function CancelButton({ command, device }: Props): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const cancel = useCancelCommand(command);
  return (
    <Touchable
      aria-label={`Cancel ${getCommandTitle(command, device)}`}
      disabled={!isOnline || cancel.isPending}
      // The callbacks of `mutate` are dropped when the refreshed state unmounts this button.
      onPress={() => void cancel.mutateAsync().catch((error) => showErrorToast(error, ERROR_TEXTS))}
      style={styles.cancel}
    >
      <Text variant="label" color="accent">
        Cancel
      </Text>
    </Touchable>
  );
}

function Countdown({ command }: { command: ControlCommand }): ReactNode {
  const styles = useStyles();
  const { remainingS, fraction } = getCountdown(command, useNow(1000));
  return (
    <View style={styles.line}>
      <View style={styles.fill}>
        <CountdownBar fraction={fraction} />
      </View>
      <Text role="timer" variant="mono">
        {formatTimer(remainingS)}
      </Text>
    </View>
  );
}

/** The state of a command, below the row that sent it. */
export function CommandProgress({ command, device }: Props): ReactNode {
  const styles = useStyles();
  const { label, reason, color, icon } = getCommandStatus(command, device, useUnits());
  const isCancellable = device.role === 'owner' && command.state === 'queued' && command.senderId !== null;
  return (
    <View style={styles.panel}>
      <View style={styles.line}>
        <Icon name={icon} color={color} />
        <View role="status" aria-live="polite" style={styles.fill}>
          <Text variant="label" color={color}>
            {command.params.intervalS ? `${label} · ${getCommandTitle(command, device)}` : label}
          </Text>
          <Text variant="caption" color="textMuted">
            {reason}
          </Text>
        </View>
        {isCancellable && <CancelButton command={command} device={device} />}
      </View>
      {isCommandPending(command) && <Countdown command={command} />}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  panel: {
    gap: space.xs,
    marginHorizontal: space.lg,
    marginBottom: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
  cancel: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
