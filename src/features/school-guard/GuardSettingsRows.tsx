import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Device } from '@/api/types';
import { RowGroup } from '@/components/Card';
import { ListRow, SwitchRow } from '@/components/ListRow';
import { showErrorToast } from '@/components/toast';
import { getTimeZoneNote } from '@/features/fences/timeZoneNote';
import { useIsOnline } from '@/stores/connectivity';

import { getGuardSettings, useSaveSchoolGuard, type GuardSettings, type SchoolGuard } from './queries';
import { describeHoliday, describeSchoolHours, getUpcomingHoliday } from './schoolDay';

export function GuardSettingsRows({ device, guard }: { device: Device; guard: SchoolGuard }): ReactNode {
  const isOnline = useIsOnline();
  const save = useSaveSchoolGuard(device.id);
  const settings = save.isPending ? save.variables : getGuardSettings(guard);
  const { kind, date } = guard.today;
  const holiday = getUpcomingHoliday(guard);
  const isOwner = device.role === 'owner';
  const isDisabled = !isOnline || save.isPending;
  const note = [!isOwner && 'Only the owner can change these.', getTimeZoneNote(device)].filter(Boolean).join(' ');

  function saveChanges(changes: Partial<GuardSettings>): void {
    save.mutate({ ...settings, ...changes }, { onError: (error) => showErrorToast(error) });
  }

  function getNavigationHandler(page: 'holiday' | 'edit'): (() => void) | undefined {
    return isOwner ? () => router.navigate(`/devices/${device.id}/school-guard/${page}`) : undefined;
  }

  return (
    <RowGroup note={note}>
      {isOwner && (kind === 'schoolDay' || kind === 'skipped') && (
        <SwitchRow
          icon="play-skip-forward"
          title="Skip today"
          subtitle="For a sick day or a trip"
          value={settings.skippedDate === date}
          isDisabled={isDisabled}
          onChange={(isSkipped) => saveChanges({ skippedDate: isSkipped ? date : null })}
        />
      )}
      <ListRow
        icon="sunny"
        title="Holiday"
        subtitle={holiday ? describeHoliday(holiday) : 'None planned'}
        onPress={getNavigationHandler('holiday')}
      />
      <ListRow
        icon="time"
        title="Places and hours"
        subtitle={describeSchoolHours(guard)}
        onPress={getNavigationHandler('edit')}
      />
      {isOwner && (
        <SwitchRow
          icon="notifications"
          title="School alarms"
          subtitle="Arrived, left and late"
          value={settings.enabled !== false}
          isDisabled={isDisabled}
          onChange={(enabled) => saveChanges({ enabled })}
        />
      )}
    </RowGroup>
  );
}
