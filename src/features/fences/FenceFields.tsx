import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { View } from 'react-native';

import type { Device } from '@/api/types';
import { SwitchRow } from '@/components/ListRow';
import { WeekdayPicker } from '@/components/SegmentedControl';
import { FormField } from '@/components/TextField';

import { ActiveHoursField } from './ActiveHoursField';
import { PANEL_ROW_STYLE } from './EditorLayout';
import type { FenceFormValues } from './fenceForm';
import { FENCE_WORDING } from './wording';

const TRIGGERS = [
  { name: 'onExit', verb: 'leaves' },
  { name: 'onEnter', verb: 'enters' },
] as const;

export function FenceFields({ device, control }: { device: Device; control: Control<FenceFormValues> }): ReactNode {
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder={FENCE_WORDING[device.type].exampleName}
        autoCapitalize="sentences"
        enterKeyHint="done"
      />
      <View>
        {TRIGGERS.map(({ name, verb }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <SwitchRow
                title={`Alarm when ${device.name} ${verb}`}
                value={field.value}
                onChange={field.onChange}
                style={PANEL_ROW_STYLE}
              />
            )}
          />
        ))}
        <Controller
          control={control}
          name="days"
          render={({ field }) => <WeekdayPicker days={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="hours"
          render={({ field }) => <ActiveHoursField device={device} hours={field.value} onChange={field.onChange} />}
        />
      </View>
    </>
  );
}
