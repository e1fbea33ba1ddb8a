import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Touchable } from '@/components/Touchable';
import { defineStyles, MIN_TOUCH_SIZE, radii, space } from '@/theme';

interface Props {
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

/** Resizes the panel by a swipe or a tap. */
export function PanelHandle({ isExpanded, onChange }: Props): ReactNode {
  const styles = useStyles();
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-space.md, space.md])
    .onStart(({ translationY, velocityY }) => onChange((velocityY || translationY) < 0));
  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.target}>
        <Touchable
          aria-label={isExpanded ? 'Show more of the map' : 'Show more of the timeline'}
          onPress={() => onChange(!isExpanded)}
          style={styles.button}
        >
          <View style={styles.grip} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const useStyles = defineStyles((colors) => ({
  // The touch target extends over the captions below it.
  target: { zIndex: 1, marginBottom: space.xl - MIN_TOUCH_SIZE },
  button: { height: MIN_TOUCH_SIZE, alignItems: 'center', paddingTop: space.sm + 2 },
  grip: { width: 36, height: 4, borderRadius: radii.round, backgroundColor: colors.border },
}));
