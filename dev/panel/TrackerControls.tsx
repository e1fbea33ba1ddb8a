import type { ReactNode } from 'react';

import { ButtonRow } from '@/components/Button';
import { RowGroup, SectionTitle } from '@/components/Card';
import { SwitchRow } from '@/components/ListRow';
import { SegmentedControl } from '@/components/SegmentedControl';

import type { Simulator } from '../api/types';
import { AlarmButton } from './AlarmButton';
import { formatCall, formatFlag, listRecent } from './format';
import { CallForm, StateGroup } from './parts';
import type { ControlProps } from './queries';

const DIALECT_OPTIONS = [
  { value: 'concox', label: 'Concox' },
  { value: 'classic', label: 'Classic' },
] as const;

export function TrackerControls({ simulator: { state }, onControl }: ControlProps<Simulator<'vehicle'>>): ReactNode {
  const connectedFuelText = state.isFuelCutDeferred ? 'Cut deferred' : 'Connected';
  return (
    <>
      <SectionTitle>Raise an alarm</SectionTitle>
      <ButtonRow>
        <AlarmButton alarmType="sos" onControl={onControl} />
        <AlarmButton alarmType="vibration" onControl={onControl} />
      </ButtonRow>
      <ButtonRow>
        <AlarmButton alarmType="powerCut" onControl={onControl} />
        <AlarmButton alarmType="overspeed" onControl={onControl} />
      </ButtonRow>
      <AlarmButton alarmType="lowBattery" onControl={onControl} />
      <RowGroup title="Vehicle">
        <SwitchRow
          title="Ignition"
          value={state.isIgnitionOn}
          onChange={(isIgnitionOn) => onControl({ isIgnitionOn })}
        />
        <SwitchRow
          title="External power"
          value={state.hasExternalPower}
          onChange={(hasExternalPower) => onControl({ hasExternalPower })}
        />
        <SwitchRow
          title="Defer fuel cuts"
          subtitle="Concox only. Turning it off executes a deferred cut"
          value={state.defersFuelCut}
          onChange={(defersFuelCut) => onControl({ defersFuelCut })}
        />
      </RowGroup>
      <SectionTitle>Command dialect</SectionTitle>
      <SegmentedControl
        label="Command dialect"
        options={DIALECT_OPTIONS}
        value={state.dialect}
        onChange={(dialect) => onControl({ dialect })}
      />
      <SectionTitle>Call the tracker</SectionTitle>
      <CallForm onCall={(number) => onControl({ kind: 'receiveCall', number })} />
      <StateGroup
        title="On the tracker"
        values={{
          Calls: listRecent(state.calls, formatCall),
          'Allowed numbers': state.hasExtensions ? state.allowedNumbers : 'Not supported',
          Fuel: state.isFuelCut ? 'Cut' : connectedFuelText,
          Armed: formatFlag(state.isArmed),
        }}
      />
    </>
  );
}
