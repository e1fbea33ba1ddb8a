import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { getErrorText } from '@/api/errors';
import { useIsOnline } from '@/stores/connectivity';
import { defineStyles, radii, space, type ColorName } from '@/theme';

import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

const PULSE_DURATION_MS = 900;

/** One pulsing block per entry of `heights`. */
export function Skeleton({ heights = [68, 68, 68] }: { heights?: number[] }): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.skeleton, pulse]}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
}

/** `children` holds the next action. */
export function EmptyState({ icon, color, title, message, children }: PropsWithChildren<EmptyStateProps>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.emptyState}>
      <IconTile name={icon} color={color} size={72} />
      <Text role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" isCentered style={styles.message}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  errorUpdateCount: number;
  refetch: () => unknown;
}

/** What stands in for a query without data: its error with a retry, or `skeleton`. */
export function QueryFallback({ query, skeleton }: { query: QueryState<unknown>; skeleton?: ReactNode }): ReactNode {
  const isOnline = useIsOnline();
  // A poll resets `error` while it runs, so the count keeps the message from flickering.
  if (query.errorUpdateCount === 0) return skeleton ?? <Skeleton />;
  return (
    <EmptyState
      icon={isOnline ? 'alert-circle' : 'cloud-offline'}
      color={isOnline ? 'danger' : 'warning'}
      title={isOnline ? "This didn't load" : "You're offline"}
      message={
        isOnline ? getErrorText(query.error) : "This isn't saved on your phone. It loads when you're back online."
      }
    >
      <Button label="Try again" variant="secondary" icon="refresh" onPress={() => void query.refetch()} />
    </EmptyState>
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows the data whenever there is any, also after a failed refresh. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  return query.data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : children(query.data);
}

const useStyles = defineStyles((colors) => ({
  skeleton: { gap: space.md },
  block: { borderRadius: radii.card, backgroundColor: colors.surfaceRaised },
  emptyState: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xxl,
  },
  title: { marginTop: space.md },
  message: { maxWidth: 300 },
  actions: { minWidth: 200, gap: space.sm, marginTop: space.lg },
}));
