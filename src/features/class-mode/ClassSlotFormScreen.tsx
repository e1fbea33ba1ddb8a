import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { getErrorText } from '@/api/errors';
import type { Device } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { RowGroup, SectionTitle } from '@/components/Card';
import { useConfirm } from '@/components/confirmation';
import { DateTimeRow } from '@/components/DateTimeRow';
import { Screen } from '@/components/Screen';
import { WeekdayPicker } from '@/components/SegmentedControl';
import { FieldError } from '@/components/TextField';
import { showErrorToast } from '@/components/toast';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { SettingEditor } from '@/features/commands/SettingEditor';
import { useCurrentDevice } from '@/features/devices/DeviceLayout';
import { goBack } from '@/lib/navigation';
import { formatScheduleRange } from '@/lib/time';
import { useIsOnline } from '@/stores/connectivity';

import { useClassSlots, useDeleteClassSlot, useSaveClassSlot, type ClassSlot } from './queries';
import { type Period } from './schedule';
import { createSlotSchema, ERROR_TEXTS, suggestPeriod } from './slotForm';

interface Props {
  device: Device;
  slot: ClassSlot | undefined;
  otherSlots: ClassSlot[];
}

function ClassSlotForm({ device, slot, otherSlots }: Props): ReactNode {
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const saveSlot = useSaveClassSlot(device.id, slot?.id);
  const deleteSlot = useDeleteClassSlot(device.id);
  const form = useForm({
    resolver: zodResolver(createSlotSchema(otherSlots)),
    defaultValues: slot ? { days: slot.days, start: slot.start, end: slot.end } : suggestPeriod(otherSlots),
  });
  const { isDirty, errors } = form.formState;
  const [days, start, end] = useWatch({ control: form.control, name: ['days', 'start', 'end'] });
  const releaseGuard = useDiscardGuard(isDirty);
  const isDisabled = !isOnline || saveSlot.isPending || deleteSlot.isPending;

  function closeForm(): void {
    releaseGuard();
    goBack();
  }

  function setField(name: keyof Period, value: Period[keyof Period]): void {
    form.setValue(name, value, { shouldDirty: true });
    // An overlap depends on all three fields.
    void form.trigger();
  }

  const submitForm = form.handleSubmit((period) => saveSlot.mutate(period, { onSuccess: closeForm }));

  async function confirmDeletion(savedSlot: ClassSlot): Promise<void> {
    const title = `Delete ${formatScheduleRange(savedSlot)}?`;
    const message = 'The watch works normally at this time again.';
    if (await confirm({ title, message, confirmLabel: 'Delete', isDestructive: true })) {
      deleteSlot.mutate(savedSlot.id, { onSuccess: closeForm, onError: (error) => showErrorToast(error) });
    }
  }

  return (
    <Screen
      title={slot ? 'Edit class time' : 'New class time'}
      subtitle={device.name}
      action={
        slot && (
          <IconButton
            icon="trash"
            color="danger"
            label="Delete class time"
            isDisabled={isDisabled}
            onPress={() => void confirmDeletion(slot)}
          />
        )
      }
      footer={<Button label="Save" onPress={submitForm} isLoading={saveSlot.isPending} isDisabled={isDisabled} />}
    >
      {saveSlot.error && <Banner tone="danger" title="Not saved" message={getErrorText(saveSlot.error, ERROR_TEXTS)} />}
      <RowGroup title="Time">
        <DateTimeRow mode="time" title="Starts" value={start} onChange={(value) => setField('start', value)} />
        <DateTimeRow mode="time" title="Ends" value={end} onChange={(value) => setField('end', value)} />
      </RowGroup>
      {errors.end?.message && <FieldError text={errors.end.message} />}
      <SectionTitle>Days</SectionTitle>
      <WeekdayPicker days={days} onChange={(value) => setField('days', value)} />
      {errors.days?.message && <FieldError text={errors.days.message} />}
    </Screen>
  );
}

export function ClassSlotFormScreen(): ReactNode {
  const device = useCurrentDevice();
  const query = useClassSlots(device.id);
  return (
    <SettingEditor title="Class time" device={device} query={query}>
      {(slot, slots) => (
        <ClassSlotForm device={device} slot={slot} otherSlots={slots.filter(({ id }) => id !== slot?.id)} />
      )}
    </SettingEditor>
  );
}
