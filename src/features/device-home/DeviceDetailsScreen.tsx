import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { getErrorText } from '@/api/errors';
import { useUnits } from '@/api/profile';
import type { Device } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { FormField } from '@/components/TextField';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useCurrentDevice } from '@/features/devices/DeviceLayout';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';
import { useUpdateDevice } from '@/features/devices/queries';
import { goBack } from '@/lib/navigation';
import { formatPhoneNumber } from '@/lib/phone';
import { formatTimeZone } from '@/lib/time';
import { formatQuantity, getSpeedQuantity } from '@/lib/units';
import { nameSchema, phoneSchema } from '@/lib/validation';
import { useIsOnline } from '@/stores/connectivity';

import { createSpeedLimitSchema } from './speedLimit';
import { TimeZoneField } from './TimeZoneField';

function DetailsForm({ device }: { device: Device }): ReactNode {
  const isOnline = useIsOnline();
  const units = useUnits();
  const update = useUpdateDevice(device.id);
  const speedLimit = getSpeedQuantity(device.overspeedKmh, units);
  const schema = z.object({
    name: nameSchema,
    simNumber: phoneSchema,
    timeZone: z.string(),
    overspeedKmh: createSpeedLimitSchema(units),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: device.name,
      simNumber: formatPhoneNumber(device.simNumber),
      timeZone: device.timeZone,
      overspeedKmh: speedLimit.value,
    },
  });
  const { isDirty, dirtyFields } = form.formState;
  const timeZone = useWatch({ control: form.control, name: 'timeZone' });
  const releaseGuard = useDiscardGuard(isDirty);
  const save = form.handleSubmit((values) =>
    update.mutate(
      // A limit that is only displayed in mph would change by rounding.
      { ...values, overspeedKmh: dirtyFields.overspeedKmh ? values.overspeedKmh : undefined },
      {
        onSuccess: () => {
          releaseGuard();
          goBack();
        },
      },
    ),
  );

  return (
    <Screen
      title="Device settings"
      subtitle={`${DEVICE_TYPES[device.type].label} · IMEI ${device.imei}`}
      footer={<Button label="Save" onPress={save} isLoading={update.isPending} isDisabled={!isOnline || !isDirty} />}
    >
      {update.error && <Banner tone="danger" title="Not saved" message={getErrorText(update.error)} />}
      <FormField control={form.control} name="name" label="Name" autoCapitalize="words" />
      <FormField control={form.control} name="simNumber" label="SIM phone number" inputMode="tel" />
      {device.type === 'vehicle' && (
        <FormField
          control={form.control}
          name="overspeedKmh"
          label={`Speed limit (${speedLimit.unit})`}
          hint="You get an alarm above this speed, at most once in 10 minutes."
          inputMode="numeric"
        />
      )}
      <TimeZoneField value={timeZone} onChange={(value) => form.setValue('timeZone', value, { shouldDirty: true })} />
    </Screen>
  );
}

function DetailsList({ device }: { device: Device }): ReactNode {
  const units = useUnits();
  return (
    <Screen title="Details" subtitle={device.name}>
      <RowGroup note="Only the owner can change these.">
        <ListRow title="Type" value={DEVICE_TYPES[device.type].label} />
        <ListRow title="IMEI" value={device.imei} />
        <ListRow title="SIM" value={formatPhoneNumber(device.simNumber)} />
        <ListRow title="Time zone" value={formatTimeZone(device.timeZone)} />
        {device.type === 'vehicle' && (
          <ListRow title="Speed limit" value={formatQuantity(getSpeedQuantity(device.overspeedKmh, units))} />
        )}
      </RowGroup>
    </Screen>
  );
}

export function DeviceDetailsScreen(): ReactNode {
  const device = useCurrentDevice();
  return device.role === 'owner' ? <DetailsForm device={device} /> : <DetailsList device={device} />;
}
