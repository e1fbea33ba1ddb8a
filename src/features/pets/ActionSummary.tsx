import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { ColorName } from '@/theme';

export interface ActionStatus {
  text: string;
  color: ColorName;
}

interface Props {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  subtitle: string;
  /** Replaces `subtitle`, and is announced by screen readers. */
  status?: ActionStatus | null;
}

/** The icon, title and state of an action. `children` go at the end of the row. */
export function ActionSummary(props: PropsWithChildren<Props>): ReactNode {
  const { icon, iconColor, title, subtitle, status, children } = props;
  return (
    <View style={styles.row}>
      <IconTile name={icon} color={iconColor} size={36} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text aria-live="polite" variant="caption" color={status?.color ?? 'textMuted'}>
          {status?.text ?? subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
});
