import { useUnits } from '@/api/profile';
import type { Device } from '@/api/types';
import { useConfirm } from '@/components/confirmation';
import { showErrorToast } from '@/components/toast';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';
import { formatDuration } from '@/lib/time';
import type { Units } from '@/lib/units';

import { CONTROLS, formatMaxCutSpeed, type ControlKind } from './controls';
import { useSendCommand } from './queries';

function getQuestionTexts(kind: ControlKind, device: Device, units: Units, intervalS = 0): [string, string] {
  const { name } = device;
  const { noun } = DEVICE_TYPES[device.type];
  const texts: Record<ControlKind, [string, string]> = {
    cutFuel: [
      `Cut the fuel of ${name}?`,
      'The engine stops, and power steering and braking assistance can stop with it. ' +
        `For safety, the command is only sent at ${formatMaxCutSpeed(units)} or slower.`,
    ],
    restoreFuel: [`Restore the fuel of ${name}?`, 'The engine can run again. A fuel cut that is waiting is cancelled.'],
    arm: [`Arm ${name}?`, 'You get an alarm if the vehicle is shaken or moved.'],
    disarm: [`Disarm ${name}?`, 'You no longer get an alarm when the vehicle is shaken.'],
    playRingtone: [`Ring the ${noun}?`, `The ${noun} plays a loud sound, so that you can find it.`],
    setInterval: [
      `Report every ${formatDuration(intervalS)}?`,
      'Frequent updates draw a more exact route, and use more battery and mobile data.',
    ],
    restart: [`Restart the ${noun}?`, `The ${noun} is offline for about a minute. It keeps its settings.`],
    locate: [`Locate ${name}?`, `The ${noun} is asked for its location.`],
  };
  return texts[kind];
}

interface ConfirmedCommand {
  /** Asks the user, and sends the command if they confirm. */
  requestCommand: (kind: ControlKind, intervalS?: number) => Promise<void>;
  /** The kind whose request is in flight. */
  sendingKind: string | undefined;
}

export function useConfirmedCommand(device: Device): ConfirmedCommand {
  const confirm = useConfirm();
  const units = useUnits();
  const sendCommand = useSendCommand(device.id);

  async function requestCommand(kind: ControlKind, intervalS?: number): Promise<void> {
    const [title, message] = getQuestionTexts(kind, device, units, intervalS);
    const deadline = kind === 'setInterval' ? 'when it reconnects' : 'if it reconnects within 10 minutes';
    const offlineNote = `\n\nThe ${DEVICE_TYPES[device.type].noun} is offline. It gets the command ${deadline}.`;
    const isConfirmed = await confirm({
      title,
      message: device.online ? message : message + offlineNote,
      confirmLabel: kind === 'setInterval' ? 'Set interval' : CONTROLS[kind].label,
      isDestructive: kind === 'cutFuel',
    });
    if (!isConfirmed) return;
    await sendCommand.mutateAsync({ kind, params: { intervalS } }).catch(showErrorToast);
  }

  return { requestCommand, sendingKind: sendCommand.isPending ? sendCommand.variables.kind : undefined };
}
