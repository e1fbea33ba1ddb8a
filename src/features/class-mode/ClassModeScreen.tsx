import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Device } from '@/api/types';
import { Button } from '@/components/Button';
import { Card, RowGroup } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { EmptyState, QueryView, Skeleton } from '@/components/states';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { NEW_ITEM_ID } from '@/features/commands/SettingEditor';
import { SyncBanner, useIsOutOfSync } from '@/features/commands/SyncBanner';
import { UnsupportedScreen } from '@/features/commands/UnsupportedScreen';
import { useCurrentDevice } from '@/features/devices/DeviceLayout';
import { formatScheduleTime, formatTimeZone, getPhoneTimeZone } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import { useIsOnline } from '@/stores/connectivity';
import { space } from '@/theme';

import { useClassSlots, type ClassSlot } from './queries';
import { formatUpcomingDay, getScheduleState, getWeekTime, type ScheduleState } from './schedule';
import { ERROR_TEXTS, MAX_SLOT_COUNT } from './slotForm';
import { SlotRow } from './SlotRow';
import { WeekChart } from './WeekChart';

const TITLE = 'Class mode';

function openForm(device: Device, slotId: string): void {
  router.push(`/devices/${device.id}/class-mode/${slotId}`);
}

function describeState(state: ScheduleState, isOutOfSync: boolean): [string, string] {
  switch (state.kind) {
    case 'active':
      return [
        `In class until ${formatScheduleTime(state.end)}`,
        isOutOfSync ? "The watch doesn't have this schedule yet" : 'The watch only shows the time',
      ];
    case 'upcoming':
      return ['Not in class now', `Starts ${formatUpcomingDay(state)} at ${formatScheduleTime(state.start)}`];
    case 'off':
      return ['Class mode is off', 'Every class time is switched off'];
  }
}

function Schedule({ device, slots }: { device: Device; slots: ClassSlot[] }): ReactNode {
  const time = getWeekTime(useNow(10_000), device.timeZone);
  const state = getScheduleState(slots, time);
  const [title, message] = describeState(state, useIsOutOfSync(device.id, 'classMode'));
  const isOwner = device.role === 'owner';
  const notes = [
    device.timeZone !== getPhoneTimeZone() && `Times are in the watch's time zone: ${formatTimeZone(device.timeZone)}.`,
    isOwner ? 'Tap a time to change it.' : 'Only the owner can change these.',
  ];
  return (
    <>
      <Card>
        <View style={styles.state}>
          <IconTile name="book" color={state.kind === 'active' ? 'accent' : 'textMuted'} />
          <View style={styles.stateTexts}>
            <Text variant="subheading">{title}</Text>
            <Text variant="caption" color="textMuted">
              {message}
            </Text>
          </View>
        </View>
        <WeekChart periods={slots.filter(({ enabled }) => enabled)} time={time} />
      </Card>
      <RowGroup title={`${slots.length} of ${MAX_SLOT_COUNT}`} note={notes.filter(Boolean).join(' ')}>
        {slots.map((slot) => (
          <SlotRow
            key={slot.id}
            slot={slot}
            time={time}
            onEdit={isOwner ? () => openForm(device, slot.id) : undefined}
          />
        ))}
      </RowGroup>
    </>
  );
}

function AddButton({ device, slotCount }: { device: Device; slotCount: number }): ReactNode {
  const isOnline = useIsOnline();
  const isFull = slotCount >= MAX_SLOT_COUNT;
  return (
    <Button
      label="Add class time"
      icon="add"
      variant={isFull ? 'secondary' : 'primary'}
      isDisabled={!isOnline}
      onPress={() => (isFull ? showToast(ERROR_TEXTS.class_slot_limit, 'warning') : openForm(device, NEW_ITEM_ID))}
    />
  );
}

export function ClassModeScreen(): ReactNode {
  const device = useCurrentDevice();
  const query = useClassSlots(device.id);
  const isTimeZoneOutOfSync = useIsOutOfSync(device.id, 'syncTimeZone');
  const isOwner = device.role === 'owner';
  if (!device.capabilities.includes('classMode')) return <UnsupportedScreen title={TITLE} device={device} />;
  return (
    <Screen
      title={TITLE}
      subtitle={device.name}
      footer={isOwner && query.data && <AddButton device={device} slotCount={query.data.length} />}
    >
      <QueryView query={query} skeleton={<Skeleton heights={[62, 190, 68]} />}>
        {(slots) => (
          <>
            <SyncBanner device={device} kind="classMode" />
            {isTimeZoneOutOfSync && <SyncBanner device={device} kind="syncTimeZone" subject="Time zone" />}
            {slots.length > 0 ? (
              <Schedule device={device} slots={slots} />
            ) : (
              <EmptyState
                icon="book"
                title="No class times yet"
                message={`During class, the watch only shows the time.${isOwner ? '' : ' The owner can set this up.'}`}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  state: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stateTexts: { flex: 1 },
});
