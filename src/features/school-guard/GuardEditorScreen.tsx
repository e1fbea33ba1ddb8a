import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { getErrorText } from '@/api/errors';
import { useUnits } from '@/api/profile';
import type { Device } from '@/api/types';
import { Button, IconButton } from '@/components/Button';
import { useConfirm } from '@/components/confirmation';
import { DateTimeRow } from '@/components/DateTimeRow';
import { SegmentedControl, WeekdayPicker } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { CenterButtons } from '@/features/fences/CenterButtons';
import { EditorLayout, PANEL_ROW_STYLE } from '@/features/fences/EditorLayout';
import { getTimeZoneNote } from '@/features/fences/timeZoneNote';
import type { Coordinate } from '@/lib/geo';
import { goBack } from '@/lib/navigation';
import { formatQuantity, getLengthQuantity } from '@/lib/units';
import type { MapController } from '@/services/map/types';
import { useIsOnline } from '@/stores/connectivity';

import { buildGuardSettings, getGuardFormValues, guardFormSchema } from './guardForm';
import { GuardFormLoader } from './GuardFormLoader';
import { GUARD_RADIUS_M, PLACE_LABELS, type PlaceKind } from './guardPlaces';
import { PlacesMap } from './PlacesMap';
import { useDeleteSchoolGuard, useSaveSchoolGuard, type SchoolGuard } from './queries';

const PLACE_OPTIONS = (['home', 'school'] as const).map((value) => ({ value, label: PLACE_LABELS[value] }));

function GuardEditor({ device, guard }: { device: Device; guard: SchoolGuard | null }): ReactNode {
  const isOnline = useIsOnline();
  const units = useUnits();
  const confirm = useConfirm();
  const save = useSaveSchoolGuard(device.id);
  const deletion = useDeleteSchoolGuard(device.id);
  const mapRef = useRef<MapController>(null);
  const form = useForm({ resolver: zodResolver(guardFormSchema), defaultValues: getGuardFormValues(device, guard) });
  const { isDirty, isSubmitted } = form.formState;
  const [home, school, start, end, days] = useWatch({
    control: form.control,
    name: ['home', 'school', 'start', 'end', 'days'],
  });
  const [selectedKind, setSelectedKind] = useState<PlaceKind>(home ? 'school' : 'home');
  const releaseGuard = useDiscardGuard(isDirty);
  const places = { home, school };
  const issue = isSubmitted
    ? guardFormSchema.safeParse({ home, school, start, end, days }).error?.issues[0]
    : undefined;
  const radiusText = formatQuantity(getLengthQuantity(GUARD_RADIUS_M, units));

  function closeEditor(): void {
    releaseGuard();
    goBack();
  }

  function movePlace(kind: PlaceKind, coordinate: Coordinate): void {
    form.setValue(kind, coordinate, { shouldDirty: true });
    if (!home && !school) setSelectedKind(kind === 'home' ? 'school' : 'home');
  }

  async function deleteGuard(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Remove School guard?',
      message: `Home, school and the hours are deleted, and you get no more school alarms for ${device.name}.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: closeEditor, onError: (error) => showErrorToast(error) });
  }

  const saveGuard = form.handleSubmit((values) =>
    save.mutate(buildGuardSettings(values, guard), { onSuccess: closeEditor }),
  );

  return (
    <EditorLayout
      map={
        <PlacesMap
          mapRef={mapRef}
          device={device}
          places={places}
          selectedKind={selectedKind}
          onSelect={setSelectedKind}
          onMove={movePlace}
        />
      }
      hint={`Tap to ${places[selectedKind] ? 'move' : 'place'} ${selectedKind}`}
      mapButtons={<CenterButtons device={device} mapRef={mapRef} />}
      panelHeight="46%"
      errorText={issue?.message ?? (save.error ? getErrorText(save.error) : undefined)}
      saveButton={
        <Button label="Save School guard" onPress={saveGuard} isLoading={save.isPending} isDisabled={!isOnline} />
      }
      deleteButton={
        guard && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label="Remove School guard"
            isDisabled={!isOnline}
            onPress={deleteGuard}
          />
        )
      }
    >
      <SegmentedControl label="Place to set" options={PLACE_OPTIONS} value={selectedKind} onChange={setSelectedKind} />
      <View>
        <DateTimeRow
          mode="time"
          title="School starts"
          value={start}
          onChange={(value) => form.setValue('start', value, { shouldDirty: true })}
          style={PANEL_ROW_STYLE}
        />
        <DateTimeRow
          mode="time"
          title="School ends"
          value={end}
          onChange={(value) => form.setValue('end', value, { shouldDirty: true })}
          style={PANEL_ROW_STYLE}
        />
      </View>
      <WeekdayPicker days={days} onChange={(value) => form.setValue('days', value, { shouldDirty: true })} />
      <Text variant="caption" color="textMuted">
        {`Within ${radiusText} of a point counts as being there. ${getTimeZoneNote(device) ?? ''}`}
      </Text>
    </EditorLayout>
  );
}

export function GuardEditorScreen(): ReactNode {
  return (
    <GuardFormLoader title="School guard">
      {(device, guard) => <GuardEditor device={device} guard={guard} />}
    </GuardFormLoader>
  );
}
