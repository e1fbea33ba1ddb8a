import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { PermissionBanner } from '@/components/permissions';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Waveform } from '@/components/Waveform';
import { formatTimer } from '@/lib/time';
import { defineStyles, MIN_TOUCH_SIZE, radii, space, useTheme } from '@/theme';

import { MAX_CLIP_DURATION_MS, type ClipRecorderState } from './clipRecorder';

const VISIBLE_LEVEL_COUNT = 32;
const COUNTDOWN_S = 10;

const PROBLEM_TEXTS = {
  tooShort: 'Too short. Speak for at least a second.',
  failed: "The microphone didn't record. Try again.",
};

/** The timer and the input level of a recording. Show it while `recorder.status` is not `idle`. */
export function RecordingBar({ recorder }: { recorder: ClipRecorderState }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isInterrupted = recorder.status === 'interrupted';
  const recentLevels = [...Array<number>(VISIBLE_LEVEL_COUNT).fill(0), ...recorder.levels].slice(-VISIBLE_LEVEL_COUNT);
  return (
    <View style={styles.bar}>
      {recorder.mode === 'tap' && (
        <Touchable aria-label="Discard recording" onPress={recorder.cancel} style={styles.discardButton}>
          <Icon name="trash" color="danger" />
        </Touchable>
      )}
      {!isInterrupted && <Icon name="ellipse" size={10} color="danger" />}
      <Text role="timer" variant="mono" style={styles.timer}>
        {formatTimer(Math.floor(recorder.elapsedMs / 1000))}
      </Text>
      <Waveform levels={isInterrupted ? recorder.levels : recentLevels} color={colors.accent} style={styles.waveform} />
      {recorder.mode === 'hold' && (
        <View style={styles.cancelHint}>
          <Icon name="chevron-back" size={14} color="textMuted" />
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
            Slide to cancel
          </Text>
        </View>
      )}
    </View>
  );
}

function describeRecording({ status, mode, elapsedMs }: ClipRecorderState): string {
  if (status === 'interrupted') return 'Recording stopped. Send it or discard it.';
  const remainingS = Math.ceil((MAX_CLIP_DURATION_MS - elapsedMs) / 1000);
  if (remainingS <= COUNTDOWN_S) return `${Math.max(0, remainingS)} s left`;
  return mode === 'hold' ? "Let go when you're done" : "Recording. Tap the button when you're done.";
}

/** One line that says what to do next, or why the last recording was discarded. */
export function RecordingHint({ recorder, idleText }: { recorder: ClipRecorderState; idleText: string }): ReactNode {
  const { problem, status } = recorder;
  return (
    <Text role={problem ? 'alert' : undefined} variant="caption" color={problem ? 'warning' : 'textMuted'} isCentered>
      {problem ? PROBLEM_TEXTS[problem] : status === 'idle' ? idleText : describeRecording(recorder)}
    </Text>
  );
}

/** Shows only after the user has refused the microphone. */
export function MicrophoneBanner(): ReactNode {
  return (
    <PermissionBanner
      name="microphone"
      icon="mic-off"
      title="Microphone is off"
      message="Allow it to record your voice."
    />
  );
}

const useStyles = defineStyles((colors) => ({
  bar: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  discardButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -space.md,
  },
  timer: { fontSize: 14, lineHeight: 20 },
  waveform: { flex: 1 },
  cancelHint: { flexDirection: 'row', alignItems: 'center' },
}));
