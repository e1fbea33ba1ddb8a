import { differenceInCalendarDays, parseISO } from 'date-fns';
import { useState, type ReactNode } from 'react';

import { getErrorText } from '@/api/errors';
import type { Device } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { DateTimeRow } from '@/components/DateTimeRow';
import { Screen } from '@/components/Screen';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { shiftDate } from '@/lib/dates';
import { goBack } from '@/lib/navigation';
import { formatCount } from '@/lib/text';
import { useIsOnline } from '@/stores/connectivity';

import { GuardFormLoader } from './GuardFormLoader';
import { getGuardSettings, useSaveSchoolGuard, type SchoolGuard } from './queries';
import { getUpcomingHoliday } from './schoolDay';

const DEFAULT_DAY_COUNT = 7;

function createHoliday(start: string, dayCount: number): { start: string; end: string } {
  return { start, end: shiftDate(start, dayCount - 1) };
}

function HolidayForm({ device, guard }: { device: Device; guard: SchoolGuard }): ReactNode {
  const isOnline = useIsOnline();
  const save = useSaveSchoolGuard(device.id);
  const savedHoliday = getUpcomingHoliday(guard);
  const [initialHoliday] = useState(savedHoliday ?? createHoliday(guard.today.date, DEFAULT_DAY_COUNT));
  const [{ start, end }, setHoliday] = useState(initialHoliday);
  const releaseGuard = useDiscardGuard(start !== initialHoliday.start || end !== initialHoliday.end);
  const dayCount = differenceInCalendarDays(parseISO(end), parseISO(start)) + 1;

  function saveHoliday(holidayStart: string | null, holidayEnd: string | null): void {
    save.mutate(
      { ...getGuardSettings(guard), holidayStart, holidayEnd },
      {
        onSuccess: () => {
          releaseGuard();
          goBack();
        },
      },
    );
  }

  return (
    <Screen
      title="Holiday"
      subtitle={device.name}
      footer={
        <>
          <Button
            label="Save holiday"
            isLoading={save.isPending}
            isDisabled={!isOnline}
            onPress={() => saveHoliday(start, end)}
          />
          {savedHoliday && (
            <Button
              variant="danger"
              label="Remove holiday"
              isDisabled={!isOnline || save.isPending}
              onPress={() => saveHoliday(null, null)}
            />
          )}
        </>
      }
    >
      {save.error && <Banner tone="danger" title="Not saved" message={getErrorText(save.error)} />}
      <RowGroup>
        <DateTimeRow
          mode="date"
          title="First day off"
          value={start}
          minDate={start < guard.today.date ? start : guard.today.date}
          onChange={(value) => setHoliday(value <= end ? { start: value, end } : createHoliday(value, dayCount))}
        />
        <DateTimeRow
          mode="date"
          title="Last day off"
          value={end}
          minDate={start}
          onChange={(value) => setHoliday({ start, end: value })}
        />
      </RowGroup>
      <Banner
        icon="sunny"
        title={`${formatCount(dayCount, 'day')} without school alarms`}
        message="They resume by themselves afterwards. SOS and fence alarms keep working."
      />
    </Screen>
  );
}

export function HolidayScreen(): ReactNode {
  return (
    <GuardFormLoader title="Holiday">
      {(device, guard) => guard && <HolidayForm device={device} guard={guard} />}
    </GuardFormLoader>
  );
}
