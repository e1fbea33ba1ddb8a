import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { defineStyles, GUTTER, radii, space } from '@/theme';

import { HeaderBar, ScreenFrame } from './ScreenFrame';
import { Text } from './Text';

interface Props {
  /** Counts from 1. */
  stepNumber: number;
  stepCount: number;
  caption: string;
  title: string;
  description: string;
  /** The back button, or a mark on a first step. */
  leading: ReactNode;
  footer: ReactNode;
}

/** One step of a guided flow. */
export function StepScreen(props: PropsWithChildren<Props>): ReactNode {
  const { stepNumber, stepCount, caption, title, description, leading, footer, children } = props;
  const styles = useStyles();
  return (
    <ScreenFrame footer={footer}>
      <HeaderBar>
        {leading}
        <View accessible role="img" aria-label={`Step ${stepNumber} of ${stepCount}`} style={styles.progress}>
          {Array.from({ length: stepCount }, (_, index) => (
            <View key={index} style={[styles.segment, index < stepNumber && styles.reachedSegment]} />
          ))}
        </View>
      </HeaderBar>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.titles}>
          <Text variant="overline" color="accent">
            {caption}
          </Text>
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
          <Text color="textMuted">{description}</Text>
        </View>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = defineStyles((colors) => ({
  progress: { flex: 1, flexDirection: 'row', gap: space.xs },
  segment: { flex: 1, height: 4, borderRadius: radii.round, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.accent },
  content: { flexGrow: 1, gap: space.md, padding: GUTTER },
  titles: { gap: space.sm, marginBottom: space.md },
}));
