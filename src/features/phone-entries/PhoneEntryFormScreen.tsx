import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorText, hasErrorCode } from '@/api/errors';
import type { Device } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { useConfirm } from '@/components/confirmation';
import { Screen } from '@/components/Screen';
import { FormField } from '@/components/TextField';
import { showErrorToast } from '@/components/toast';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { SettingEditor } from '@/features/commands/SettingEditor';
import { useCurrentDevice } from '@/features/devices/DeviceLayout';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';
import { goBack } from '@/lib/navigation';
import { formatPhoneNumber } from '@/lib/phone';
import { nameSchema, phoneSchema } from '@/lib/validation';
import { useIsOnline } from '@/stores/connectivity';

import { ERROR_TEXTS, getListDescription } from './listDescription';
import { useDeletePhoneEntry, usePhoneEntries, useSavePhoneEntry, type PhoneEntry } from './queries';

const entrySchema = z.object({ label: nameSchema, number: phoneSchema });

function PhoneEntryForm({ device, entry }: { device: Device; entry: PhoneEntry | undefined }): ReactNode {
  const { noun, nameHint } = getListDescription(device);
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const saveEntry = useSavePhoneEntry(device.id, entry?.id);
  const deleteEntry = useDeletePhoneEntry(device.id);
  const form = useForm({
    resolver: zodResolver(entrySchema),
    defaultValues: { label: entry?.label ?? '', number: entry ? formatPhoneNumber(entry.number) : '' },
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const isDisabled = !isOnline || saveEntry.isPending || deleteEntry.isPending;

  function closeForm(): void {
    releaseGuard();
    goBack();
  }

  function showDuplicateError(error: Error): void {
    if (hasErrorCode(error, 'phone_entry_duplicate')) {
      form.setError('number', { message: ERROR_TEXTS.phone_entry_duplicate });
    }
  }

  const submitForm = form.handleSubmit((values) => {
    if (!isDisabled) saveEntry.mutate(values, { onSuccess: closeForm, onError: showDuplicateError });
  });

  async function confirmDeletion({ id, label }: PhoneEntry): Promise<void> {
    const message = `The ${noun} is removed from the ${DEVICE_TYPES[device.type].noun} too.`;
    if (await confirm({ title: `Delete ${label}?`, message, confirmLabel: 'Delete', isDestructive: true })) {
      deleteEntry.mutate(id, { onSuccess: closeForm, onError: (error) => showErrorToast(error) });
    }
  }

  return (
    <Screen
      title={`${entry ? 'Edit' : 'New'} ${noun}`}
      subtitle={device.name}
      action={
        entry && (
          <IconButton
            icon="trash"
            color="danger"
            label={`Delete ${noun}`}
            isDisabled={isDisabled}
            onPress={() => void confirmDeletion(entry)}
          />
        )
      }
      footer={<Button label="Save" onPress={submitForm} isLoading={saveEntry.isPending} isDisabled={isDisabled} />}
    >
      {saveEntry.error && !hasErrorCode(saveEntry.error, 'phone_entry_duplicate') && (
        <Banner tone="danger" title="Not saved" message={getErrorText(saveEntry.error, ERROR_TEXTS)} />
      )}
      <FormField
        control={form.control}
        name="label"
        label="Name"
        hint={nameHint}
        autoFocus={!entry}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormField
        control={form.control}
        name="number"
        label="Phone number"
        hint="Type it, or paste it from your contacts."
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}

export function PhoneEntryFormScreen(): ReactNode {
  const device = useCurrentDevice();
  const query = usePhoneEntries(device.id);
  return (
    <SettingEditor title={getListDescription(device).title} device={device} query={query}>
      {(entry) => <PhoneEntryForm device={device} entry={entry} />}
    </SettingEditor>
  );
}
