import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatClockTime } from '@/lib/time';
import { defineStyles, radii, space } from '@/theme';

import type { SchoolGuard } from './queries';

const STEPS = [
  { field: 'leftHomeAt', label: 'Left home', icon: 'walk' },
  { field: 'arrivedAt', label: 'Arrived', icon: 'school' },
  { field: 'leftSchoolAt', label: 'Left school', icon: 'exit' },
  { field: 'returnedHomeAt', label: 'Back home', icon: 'home' },
] as const;
const NODE_SIZE = 32;

export function TripProgress({ today, timeZone }: { today: SchoolGuard['today']; timeZone: string }): ReactNode {
  const styles = useStyles();
  const lastReachedIndex = STEPS.map(({ field }) => today[field] !== null).lastIndexOf(true);
  return (
    <View style={styles.steps}>
      {STEPS.map(({ field, label, icon }, index) => {
        const time = today[field] && formatClockTime(today[field], { timeZone });
        const missingText = index < lastReachedIndex ? 'not seen' : 'not yet';
        return (
          <View key={field} accessible role="group" aria-label={`${label}: ${time ?? missingText}`} style={styles.step}>
            <View style={styles.track}>
              <View style={[styles.line, index <= lastReachedIndex && styles.reached, index === 0 && styles.hidden]} />
              <View style={[styles.node, time !== null && styles.reached]}>
                <Icon name={icon} size={16} color={time ? 'onAccent' : 'textMuted'} />
              </View>
              <View
                style={[
                  styles.line,
                  index < lastReachedIndex && styles.reached,
                  index === STEPS.length - 1 && styles.hidden,
                ]}
              />
            </View>
            <Text variant="mono" color={time ? 'text' : 'textMuted'} isCentered>
              {time ?? '–'}
            </Text>
            <Text variant="caption" color="textMuted" isCentered>
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  steps: { flexDirection: 'row', marginTop: space.xs, marginHorizontal: -space.sm },
  step: { flex: 1 },
  track: { flexDirection: 'row', alignItems: 'center', marginBottom: space.sm },
  line: { flex: 1, height: 2, backgroundColor: colors.border },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surfaceRaised,
  },
  reached: { backgroundColor: colors.accent },
  hidden: { opacity: 0 },
}));
