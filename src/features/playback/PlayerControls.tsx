import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useUnits } from '@/api/profile';
import type { Device } from '@/api/types';
import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StatRow } from '@/components/StatRow';
import { Touchable } from '@/components/Touchable';
import { getDistanceQuantity, getSpeedQuantity, type Units } from '@/lib/units';
import { defineStyles, GUTTER, MIN_TOUCH_SIZE, radii, space } from '@/theme';

import { PLAYBACK_RATES, type Player } from './player';
import type { Timeline } from './route';
import { Scrubber } from './Scrubber';
import type { Playback } from './usePlayback';
import { getDurationQuantity, MOVEMENT_WORDS } from './wording';

const PLAY_BUTTON_SIZE = 56;
const RATE_OPTIONS = PLAYBACK_RATES.map((rate) => ({ value: rate, label: `${rate}×` }));

function CurrentSpeed({ player, units }: { player: Player; units: Units }): ReactNode {
  const speedKmh = useStore(player.store, ({ readout }) => readout.speedKmh);
  return <StatRow stats={[{ label: 'Speed', ...getSpeedQuantity(speedKmh, units) }]} />;
}

function Transport({ player }: { player: Player }): ReactNode {
  const styles = useStyles();
  const isPlaying = useStore(player.store, (state) => state.isPlaying);
  const rate = useStore(player.store, (state) => state.rate);
  return (
    <View style={styles.transport}>
      <View style={styles.rates}>
        <SegmentedControl
          label="Playback speed"
          options={RATE_OPTIONS}
          value={rate}
          onChange={(value) => player.setRate(value)}
        />
      </View>
      <Touchable
        aria-label={isPlaying ? 'Pause' : 'Play'}
        haptic="press"
        onPress={() => (isPlaying ? player.pause() : player.play())}
        style={[styles.playButton, !isPlaying && styles.centeredTriangle]}
      >
        <Icon name={isPlaying ? 'pause' : 'play'} size={26} color="onAccent" />
      </Touchable>
      <View style={styles.skipButtons}>
        <IconButton icon="play-skip-back" label="Skip back" onPress={() => player.seekToPreviousTrip()} />
        <IconButton icon="play-skip-forward" label="Skip forward" onPress={() => player.seekToNextTrip()} />
      </View>
    </View>
  );
}

interface Props {
  device: Device;
  timeline: Timeline;
  playback: Playback;
}

export function PlayerControls({ device, timeline, playback }: Props): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  return (
    <View style={styles.controls}>
      <View style={styles.stats}>
        <View style={styles.totals}>
          <StatRow
            stats={[
              { label: 'Distance', ...getDistanceQuantity(timeline.distanceKm, units) },
              { label: MOVEMENT_WORDS[device.type].moving, ...getDurationQuantity(timeline.movingS / 60) },
            ]}
          />
        </View>
        <View style={styles.speed}>
          <CurrentSpeed player={playback.player} units={units} />
        </View>
      </View>
      <Scrubber playback={playback} timeZone={device.timeZone} />
      <Transport player={playback.player} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  controls: { gap: space.sm, paddingHorizontal: GUTTER, paddingBottom: space.sm },
  stats: { flexDirection: 'row' },
  totals: { flex: 2 },
  speed: { flex: 1 },
  transport: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  rates: { flex: 1, minWidth: 3 * MIN_TOUCH_SIZE },
  playButton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  centeredTriangle: { paddingLeft: 3 },
  skipButtons: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: space.sm },
}));
