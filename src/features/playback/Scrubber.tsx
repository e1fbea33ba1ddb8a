import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { Text } from '@/components/Text';
import { Waveform } from '@/components/Waveform';
import { formatClockTime } from '@/lib/time';
import { MIN_TOUCH_SIZE } from '@/theme';

import type { Player } from './player';
import { buildSpeedProfile, sampleRoute } from './route';
import type { Playback } from './usePlayback';

const ACCESSIBILITY_STEP = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ReadoutProps {
  player: Player;
  timeZone: string;
}

function useClockText({ player, timeZone }: ReadoutProps): string {
  const timeS = useStore(player.store, ({ readout }) => Math.round(readout.timeS));
  return formatClockTime(timeS * 1000, { withSeconds: true, timeZone });
}

function Clock(props: ReadoutProps): ReactNode {
  return <Text variant="mono">{useClockText(props)}</Text>;
}

/** Gives the scrubber its role and value. Its children do not render when the value changes. */
function Slider({ children, ...props }: PropsWithChildren<ReadoutProps>): ReactNode {
  const { player } = props;
  const progress = useStore(player.store, ({ readout }) => readout.progress);
  return (
    <View
      accessible
      role="slider"
      aria-label="Position on the route"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      aria-valuetext={useClockText(props)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        player.seekToProgress(progress + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP)
      }
    >
      {children}
    </View>
  );
}

/** The speed profile as a seek bar. A touch seeks at once, and a drag follows the finger on the UI thread. */
export function Scrubber({ playback, timeZone }: { playback: Playback; timeZone: string }): ReactNode {
  const { route, player, progress } = playback;
  const width = useSharedValue(1);
  const levels = useMemo(() => buildSpeedProfile(route), [route]);
  const gesture = useMemo(() => {
    const scrub = (value: number): void => player.scrubToProgress(value);
    const seek = (value: number): void => player.seekToProgress(value);
    const getProgress = (x: number): number => {
      'worklet';
      return Math.min(1, Math.max(0, x / width.get()));
    };
    const followTouch = ({ x }: { x: number }): void => {
      'worklet';
      progress.set(getProgress(x));
      scheduleOnRN(scrub, getProgress(x));
    };
    return Gesture.Pan()
      .withTestId('scrubber')
      .minDistance(0)
      .onBegin(followTouch)
      .onUpdate(followTouch)
      .onFinalize(({ x }) => {
        'worklet';
        scheduleOnRN(seek, getProgress(x));
      });
  }, [player, progress, width]);

  const renderBound = (offsetMs: number): ReactNode => (
    <Text variant="mono" color="textMuted">
      {formatClockTime(sampleRoute(route, offsetMs).timeS * 1000, { timeZone })}
    </Text>
  );

  return (
    <View>
      <Slider player={player} timeZone={timeZone}>
        <GestureDetector gesture={gesture}>
          <View
            testID="scrubber-track"
            collapsable={false}
            onLayout={({ nativeEvent }) => width.set(Math.max(1, nativeEvent.layout.width))}
          >
            <Waveform levels={levels} progress={progress} height={MIN_TOUCH_SIZE} barWidth={4} />
          </View>
        </GestureDetector>
      </Slider>
      <View style={styles.times}>
        {renderBound(0)}
        <Clock player={player} timeZone={timeZone} />
        {renderBound(route.durationMs)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 2 },
});
