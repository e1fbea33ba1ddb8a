import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { RowGroup, SectionTitle } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { DEVICE_TYPE_NAMES, DEVICE_TYPES } from '@/features/devices/deviceTypes';

import type { Simulator, SimulatorType } from '../api/types';
import { describeSimulator } from './format';
import { ErrorBanner } from './parts';
import { devClient } from './queries';

const UNIT_NAMES = { vehicle: 'Tracker', watch: 'Watch', pet: 'Collar' };

interface Props {
  simulators: Simulator[];
  onSelect: (imei: string) => void;
}

export function SimulatorList({ simulators, onSelect }: Props): ReactNode {
  const creation = useMutation({
    mutationFn: (type: SimulatorType) => devClient.createSimulator({ type, name: UNIT_NAMES[type] }),
    onSuccess: ({ imei }) => onSelect(imei),
  });
  return (
    <>
      <SimulatorGroup title="Bound" simulators={simulators.filter(({ isBound }) => isBound)} onSelect={onSelect} />
      <SimulatorGroup title="Unbound" simulators={simulators.filter(({ isBound }) => !isBound)} onSelect={onSelect} />
      <SectionTitle>Add a unit</SectionTitle>
      {creation.error && <ErrorBanner error={creation.error} />}
      <ButtonRow>
        {DEVICE_TYPE_NAMES.map((type) => (
          <Button
            key={type}
            label={UNIT_NAMES[type]}
            variant="secondary"
            isDisabled={creation.isPending}
            onPress={() => creation.mutate(type)}
          />
        ))}
      </ButtonRow>
    </>
  );
}

function SimulatorGroup({ title, simulators, onSelect }: Props & { title: string }): ReactNode {
  if (simulators.length === 0) return null;
  return (
    <RowGroup title={title}>
      {simulators.map((simulator) => (
        <ListRow
          key={simulator.imei}
          icon={DEVICE_TYPES[simulator.type].icon}
          color={simulator.type}
          title={simulator.name}
          subtitle={simulator.isBound ? describeSimulator(simulator) : `IMEI ${simulator.imei}`}
          onPress={() => onSelect(simulator.imei)}
        />
      ))}
    </RowGroup>
  );
}
