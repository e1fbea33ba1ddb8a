import type { ReactNode } from 'react';

import { RowGroup, SectionTitle } from '@/components/Card';
import { SwitchRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';

import type { Simulator } from '../api/types';
import { CollarControls } from './CollarControls';
import { describeSimulator, listRecent } from './format';
import { MovementControls } from './MovementControls';
import { CopyRow, ErrorBanner, StateGroup } from './parts';
import { useSimulatorControl, type ControlProps } from './queries';
import { TrackerControls } from './TrackerControls';
import { WatchControls } from './WatchControls';

const MAX_COMMAND_LENGTH = 36;
const BATTERY_OPTIONS = [5, 20, 50, 84, 100].map((value) => ({ value, label: `${value}%` }));
const REPLY_OPTIONS = [
  { value: 'normal', label: 'Normal' },
  { value: 'silent', label: 'Silent' },
  { value: 'error', label: 'Error' },
] as const;

interface Props {
  simulator: Simulator;
  simulators: Simulator[];
  action: ReactNode;
}

export function SimulatorScreen({ simulator, simulators, action }: Props): ReactNode {
  const { mutate: onControl, error } = useSimulatorControl(simulator.imei);
  const { state } = simulator;
  return (
    <Screen isTab title="Simulator" action={action} footer={error && <ErrorBanner error={error} />}>
      <RowGroup title={simulator.name} note={describeSimulator(simulator)}>
        <CopyRow title={simulator.imei} subtitle={simulator.isBound ? 'IMEI' : 'IMEI · unbound'} icon="barcode" />
      </RowGroup>
      <MovementControls simulator={simulator} onControl={onControl} />
      <HardwareControls simulator={simulator} onControl={onControl} />
      {simulator.type === 'vehicle' && <TrackerControls simulator={simulator} onControl={onControl} />}
      {simulator.type === 'watch' && (
        <WatchControls simulator={simulator} simulators={simulators} onControl={onControl} />
      )}
      {simulator.type === 'pet' && <CollarControls simulator={simulator} onControl={onControl} />}
      <StateGroup
        title="Firmware"
        values={{
          'Report interval': `${state.reportIntervalS} s`,
          Restarts: String(state.restartCount),
          'Latest commands': listRecent(state.receivedCommands, (text) => text.slice(0, MAX_COMMAND_LENGTH)),
        }}
      />
    </Screen>
  );
}

function HardwareControls({ simulator: { state }, onControl }: ControlProps): ReactNode {
  return (
    <>
      <RowGroup title="Signal">
        <SwitchRow title="Cellular coverage" value={state.isOnline} onChange={(isOnline) => onControl({ isOnline })} />
        <SwitchRow
          title="GPS fix"
          subtitle="Off is the same as being indoors"
          value={state.hasGpsFix}
          onChange={(hasGpsFix) => onControl({ hasGpsFix })}
        />
      </RowGroup>
      <SectionTitle>Replies to commands</SectionTitle>
      <SegmentedControl
        label="Replies to commands"
        options={REPLY_OPTIONS}
        value={state.replyMode}
        onChange={(replyMode) => onControl({ replyMode })}
      />
      <SectionTitle>Battery</SectionTitle>
      <SegmentedControl
        label="Battery"
        options={BATTERY_OPTIONS}
        value={state.battery}
        onChange={(battery) => onControl({ battery })}
      />
    </>
  );
}
