import { useRef, useState, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { defineStyles, fontFamilies, MIN_TOUCH_SIZE, radii } from '@/theme';

import { projectToScreen, unprojectFromScreen, type Point, type Viewport } from './camera';
import type { MapDragHandle } from './types';

const DRAG_THRESHOLD = 4;

export function DragHandle({ handle, viewport }: { handle: MapDragHandle; viewport: Viewport }): ReactNode {
  const styles = useStyles();
  const point = projectToScreen(handle.coordinate, viewport);
  /** From the finger's window position to the handle's map position. */
  const grabOffset = useRef<Point>({ x: 0, y: 0 });
  const [isPressed, setIsPressed] = useState(false);
  const isActive = handle.isSelected || isPressed;

  /* eslint-disable react-hooks/refs -- The builder stores these callbacks and does not call them during render. */
  const drag = Gesture.Pan()
    .withTestId(`drag-${handle.id}`)
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD)
    .onBegin((event) => {
      grabOffset.current = { x: point.x - event.absoluteX, y: point.y - event.absoluteY };
      setIsPressed(true);
    })
    .onStart(() => handle.onDragStart?.())
    .onUpdate((event) => {
      const target = { x: event.absoluteX + grabOffset.current.x, y: event.absoluteY + grabOffset.current.y };
      handle.onDrag(unprojectFromScreen(target, viewport));
    })
    .onFinalize(() => setIsPressed(false));
  /* eslint-enable react-hooks/refs */
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => handle.onPress?.());

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        role="button"
        aria-label={handle.accessibilityLabel}
        aria-selected={handle.isSelected}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={handle.onPress}
        testID={`map-handle-${handle.id}`}
        style={[styles.target, { left: point.x - MIN_TOUCH_SIZE / 2, top: point.y - MIN_TOUCH_SIZE / 2 }]}
      >
        <View style={[styles.ring, isActive && styles.activeRing]}>
          <Text allowFontScaling={false} style={[styles.label, isActive && styles.activeLabel]}>
            {handle.label}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = defineStyles((colors) => ({
  target: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.onAccent,
  },
  activeRing: { backgroundColor: colors.accent },
  label: { fontFamily: fontFamilies.bold, fontSize: 12, color: colors.accent },
  activeLabel: { color: colors.onAccent },
}));
