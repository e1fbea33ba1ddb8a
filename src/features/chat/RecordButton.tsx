import { type PropsWithChildren, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Touchable } from '@/components/Touchable';
import { triggerHaptic } from '@/lib/haptics';

import type { ClipRecorderState } from './clipRecorder';

const HOLD_DELAY_MS = 250;
const CANCEL_DISTANCE = 90;

interface Props {
  recorder: ClipRecorderState;
  /** The accessibility label while idle. */
  label?: string;
  /** The accessibility label while recording. */
  finishLabel?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * Hold to record, lift to finish, slide left to cancel. Without a hold, one tap starts and the next one finishes.
 * `children` and `style` give it its look.
 */
export function RecordButton(props: PropsWithChildren<Props>): ReactNode {
  const { recorder, label = 'Record a voice message', finishLabel = 'Send voice message', style, children } = props;
  const isIdle = recorder.status === 'idle';
  const isDisabled = isIdle && props.isDisabled;
  const isHolding = !isIdle && recorder.mode === 'hold';

  function handlePress(): void {
    void (isIdle ? recorder.start('tap') : recorder.finish());
  }

  const hold = Gesture.Pan()
    .withTestId('record-hold')
    .runOnJS(true)
    .enabled(!isDisabled && (isIdle || isHolding))
    .activateAfterLongPress(HOLD_DELAY_MS)
    .onStart(() => {
      triggerHaptic('press');
      void recorder.start('hold');
    })
    .onUpdate(({ translationX }) => {
      if (translationX < -CANCEL_DISTANCE && recorder.cancel()) triggerHaptic('warn');
    })
    .onEnd((_, isLifted) => void (isLifted ? recorder.release() : recorder.interrupt()));

  return (
    <GestureDetector gesture={hold}>
      <View collapsable={false}>
        <Touchable
          aria-label={isIdle ? label : finishLabel}
          disabled={isDisabled}
          haptic="press"
          onPress={handlePress}
          // A long press belongs to the gesture, and a handler for it keeps `onPress` from firing as well.
          onLongPress={isIdle || isHolding ? () => undefined : undefined}
          delayLongPress={HOLD_DELAY_MS}
          style={style}
        >
          {children}
        </Touchable>
      </View>
    </GestureDetector>
  );
}
