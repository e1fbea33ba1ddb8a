import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useUnits } from '@/api/profile';
import type { Device } from '@/api/types';
import { IconTile } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatClockTime } from '@/lib/time';
import { defineStyles, radii, space } from '@/theme';

import type { Player } from './player';
import type { TimelineEntry } from './route';
import type { Playback } from './usePlayback';
import { describeEntries, MOVEMENT_WORDS, type EntryDescription } from './wording';

interface RowProps {
  description: EntryDescription;
  index: number;
  device: Device;
  player: Player;
  onSelect: (entry: TimelineEntry, index: number) => void;
}

function TimelineRow({
  description: { entry, title, subtitle },
  index,
  device,
  player,
  onSelect,
}: RowProps): ReactNode {
  const styles = useStyles();
  const isCurrent = useStore(player.store, ({ readout }) => readout.entryIndex === index);
  const time = formatClockTime(entry.start, { timeZone: device.timeZone });
  const isTrip = entry.kind === 'trip';
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}, ${time}`}
      aria-selected={isCurrent}
      haptic="select"
      onPress={() => onSelect(entry, index)}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <IconTile
        name={isTrip ? MOVEMENT_WORDS[device.type].icon : 'pause'}
        color={isTrip ? 'accent' : 'textMuted'}
        size={36}
      />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </View>
      <Text variant="mono" color={isCurrent ? 'accent' : 'text'}>
        {time}
      </Text>
    </Touchable>
  );
}

export function TimelineList(props: Pick<RowProps, 'device' | 'onSelect'> & { playback: Playback }): ReactNode {
  const { device, playback, onSelect } = props;
  const { route, player } = playback;
  const styles = useStyles();
  const units = useUnits();
  const listRef = useRef<FlashListRef<EntryDescription>>(null);
  const descriptions = useMemo(() => describeEntries(route.entries, device.type, units), [route, device.type, units]);

  // The list follows the playback only while the user has the previous entry in view, and follows every seek.
  useEffect(
    () =>
      player.store.subscribe(({ readout: { entryIndex }, isPlaying }, { readout: previous }) => {
        const list = listRef.current;
        if (!list || entryIndex === previous.entryIndex) return;
        const { startIndex, endIndex } = list.computeVisibleIndices();
        const isAdvancing = isPlaying && entryIndex === previous.entryIndex + 1;
        if (isAdvancing && (previous.entryIndex < startIndex || previous.entryIndex > endIndex)) return;
        if (entryIndex <= startIndex || entryIndex >= endIndex) {
          list.scrollToOffset({ offset: list.getLayout(entryIndex)?.y ?? 0, animated: isAdvancing });
        }
      }),
    [player],
  );

  return (
    <View style={styles.list}>
      <FlashList
        ref={listRef}
        data={descriptions}
        keyExtractor={({ entry }) => String(entry.startIndex)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <TimelineRow description={item} index={index} device={device} player={player} onSelect={onSelect} />
        )}
      />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  list: { flex: 1 },
  content: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm - 1,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  currentRow: { borderColor: colors.border, backgroundColor: colors.surface },
  texts: { flex: 1 },
}));
