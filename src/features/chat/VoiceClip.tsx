import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Waveform } from '@/components/Waveform';
import { formatDuration, formatTimer } from '@/lib/time';
import { applyOpacity, space, useTheme } from '@/theme';

import { useClipPlayback, type ClipPlayer, type ClipSource } from './useClipPlayback';

interface Props {
  player: ClipPlayer;
  clip: ClipSource & { levels: number[] };
  style?: StyleProp<ViewStyle>;
}

/** A play button, a waveform and a duration, as one control. */
export function VoiceClip({ player, clip, style }: Props): ReactNode {
  const { colors } = useTheme();
  const { status, positionS, progress, toggle } = useClipPlayback(player, clip);
  const durationS = clip.durationMs / 1000;
  return (
    <Touchable
      aria-label={`${status === 'idle' ? 'Play' : 'Stop'} voice message, ${formatDuration(durationS)}`}
      aria-busy={status === 'loading'}
      onPress={toggle}
      style={[styles.clip, style]}
    >
      <View style={styles.icon}>
        {status === 'loading' ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Icon name={status === 'playing' ? 'stop' : 'play'} color="accent" />
        )}
      </View>
      <Waveform
        levels={clip.levels}
        progress={progress}
        height={24}
        color={applyOpacity(colors.text, progress ? 0.2 : 0.42)}
        style={styles.waveform}
      />
      <Text variant="mono">{formatTimer(status === 'playing' ? positionS : durationS)}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  clip: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: space.md },
  icon: { width: 22, alignItems: 'center' },
  waveform: { flex: 1 },
});
