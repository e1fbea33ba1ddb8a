import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwitchTrack } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import { formatScheduleRange, formatWeekdays } from '@/lib/time';
import { useIsOnline } from '@/stores/connectivity';
import { space } from '@/theme';

import { useSaveClassSlot, type ClassSlot } from './queries';
import { containsTime, type WeekTime } from './schedule';

interface Props {
  slot: ClassSlot;
  time: WeekTime;
  /** Without it, the row is read-only. */
  onEdit?: () => void;
}

export function SlotRow({ slot, time, onEdit }: Props): ReactNode {
  const isOnline = useIsOnline();
  const saveSlot = useSaveClassSlot(slot.deviceId, slot.id);
  const isEnabled = saveSlot.isPending ? Boolean(saveSlot.variables.enabled) : slot.enabled;
  const name = `${formatScheduleRange(slot)}, ${formatWeekdays(slot.days)}`;
  const enabledText = containsTime(slot, time) ? 'Active now' : 'On';
  const texts = (
    <>
      <Text variant="monoLarge" color={isEnabled ? 'text' : 'textMuted'}>
        {formatScheduleRange(slot)}
      </Text>
      <Text variant="caption" color="textMuted">
        {formatWeekdays(slot.days)} · {isEnabled ? enabledText : 'Off'}
      </Text>
    </>
  );

  if (!onEdit) return <View style={styles.texts}>{texts}</View>;
  return (
    <View style={styles.row}>
      <Touchable aria-label={`Edit ${name}`} onPress={onEdit} style={[styles.texts, styles.fill]}>
        {texts}
      </Touchable>
      <Touchable
        role="switch"
        aria-label={name}
        aria-checked={isEnabled}
        haptic="select"
        disabled={!isOnline || saveSlot.isPending}
        onPress={() => saveSlot.mutate({ enabled: !isEnabled }, { onError: (error) => showErrorToast(error) })}
        style={styles.switch}
      >
        <SwitchTrack isOn={isEnabled} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  texts: { paddingLeft: space.lg, paddingVertical: space.md },
  fill: { flex: 1 },
  switch: { justifyContent: 'center', paddingHorizontal: space.lg },
});
