import type { ReactNode } from 'react';

import { Button } from '@/components/Button';

import type { DevSchemas } from '../api/types';
import type { ControlProps } from './queries';

type AlarmType = DevSchemas['AlarmAction']['alarmType'];

const LABELS: Record<AlarmType, string> = {
  sos: 'SOS',
  powerCut: 'Power cut',
  vibration: 'Vibration',
  overspeed: 'Overspeed',
  lowBattery: 'Low battery',
};

export function AlarmButton(props: { alarmType: AlarmType } & Pick<ControlProps, 'onControl'>): ReactNode {
  const { alarmType, onControl } = props;
  return (
    <Button label={LABELS[alarmType]} variant="danger" onPress={() => onControl({ kind: 'raiseAlarm', alarmType })} />
  );
}
