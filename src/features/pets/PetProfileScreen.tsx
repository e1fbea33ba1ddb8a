import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { getErrorText } from '@/api/errors';
import type { Device } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup, SectionTitle } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { QueryView, Skeleton } from '@/components/states';
import { FormField } from '@/components/TextField';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { UnsupportedScreen } from '@/features/commands/UnsupportedScreen';
import { useCurrentDevice } from '@/features/devices/DeviceLayout';
import { goBack } from '@/lib/navigation';
import { useIsOnline } from '@/stores/connectivity';

import { PetPhoto } from './PetPhoto';
import { buildFormValues, OTHER_SPECIES, profileSchema, SPECIES_OPTIONS } from './profileForm';
import { usePetProfile, useUpdatePetProfile } from './queries';

const TITLE = 'Pet profile';

function ProfileForm({ device, species }: { device: Device; species: string }): ReactNode {
  const isOnline = useIsOnline();
  const update = useUpdatePetProfile(device.id);
  const form = useForm({ resolver: zodResolver(profileSchema), defaultValues: buildFormValues(device.name, species) });
  const { isDirty } = form.formState;
  const speciesField = useController({ control: form.control, name: 'speciesOption' }).field;
  const releaseGuard = useDiscardGuard(isDirty);
  const save = form.handleSubmit((changes) =>
    update.mutate(changes, {
      onSuccess: () => {
        releaseGuard();
        goBack();
      },
    }),
  );

  return (
    <Screen
      title={TITLE}
      subtitle="Nearby owners see it only if you turn on Discoverable."
      footer={<Button label="Save" onPress={save} isLoading={update.isPending} isDisabled={!isOnline || !isDirty} />}
    >
      {update.error && <Banner tone="danger" title="Not saved" message={getErrorText(update.error)} />}
      <PetPhoto device={device} />
      <FormField control={form.control} name="petName" label="Name" autoCapitalize="words" />
      <SectionTitle>Species</SectionTitle>
      <SegmentedControl
        label="Species"
        options={SPECIES_OPTIONS}
        value={speciesField.value}
        onChange={speciesField.onChange}
      />
      {speciesField.value === OTHER_SPECIES && (
        <FormField control={form.control} name="otherSpecies" label="Kind of animal" placeholder="Rabbit, horse…" />
      )}
    </Screen>
  );
}

function PetProfile({ device }: { device: Device }): ReactNode {
  const query = usePetProfile(device.id);
  if (query.data && device.role === 'owner') return <ProfileForm device={device} species={query.data.species} />;
  return (
    <Screen title={TITLE} subtitle={device.name}>
      <QueryView query={query} skeleton={<Skeleton heights={[200, 60, 44]} />}>
        {({ species }) => (
          <>
            <PetPhoto device={device} />
            <RowGroup note="Only the owner can change these.">
              <ListRow title="Name" subtitle={device.name} />
              <ListRow title="Species" subtitle={species || 'Not set'} />
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function PetProfileScreen(): ReactNode {
  const device = useCurrentDevice();
  return device.type === 'pet' ? <PetProfile device={device} /> : <UnsupportedScreen title={TITLE} device={device} />;
}
