import type { ReactNode } from 'react';

import type { DeviceType } from '@/api/types';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { RadioRow } from '@/components/ListRow';
import { BackButton } from '@/components/ScreenFrame';
import { StepScreen } from '@/components/StepScreen';
import { DEVICE_TYPE_NAMES, DEVICE_TYPES } from '@/features/devices/deviceTypes';

import { BIND_STEP_COUNT } from './bindForm';

interface Props {
  type: DeviceType;
  onChange: (type: DeviceType) => void;
  onNext: () => void;
}

export function TypeStep({ type, onChange, onNext }: Props): ReactNode {
  return (
    <StepScreen
      stepNumber={1}
      stepCount={BIND_STEP_COUNT}
      caption="Bind a device"
      title="What are you adding?"
      description="Have it switched on, with a SIM card that has mobile data."
      leading={<BackButton />}
      footer={<Button label="Continue" onPress={onNext} />}
    >
      <RowGroup>
        {DEVICE_TYPE_NAMES.map((option) => (
          <RadioRow
            key={option}
            icon={DEVICE_TYPES[option].icon}
            color={option}
            title={DEVICE_TYPES[option].label}
            subtitle={DEVICE_TYPES[option].summary}
            isSelected={option === type}
            onSelect={() => onChange(option)}
          />
        ))}
      </RowGroup>
    </StepScreen>
  );
}
