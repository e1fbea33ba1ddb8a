import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { defineStyles, radii, space } from '@/theme';

import { Text } from './Text';

/** The surface of a card, for a control that is one. */
export function useCardStyle(): ViewStyle {
  return useStyles().surface;
}

export function Card({ children, style }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactNode {
  const styles = useStyles();
  return <View style={[styles.surface, styles.padded, style]}>{children}</View>;
}

/** A card of rows with a line between them, an optional caption above and an optional note below. */
export function RowGroup({ title, note, children }: PropsWithChildren<{ title?: string; note?: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <View style={styles.surface}>
        {Children.map(Children.toArray(children), (row, index) => (
          <Fragment>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
      {note ? (
        <Text variant="caption" color="textMuted" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text role="heading" variant="overline" color="textMuted" style={styles.title}>
      {children}
    </Text>
  );
}

const useStyles = defineStyles((colors) => ({
  surface: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.md },
  group: { gap: space.sm },
  divider: { height: 1, marginHorizontal: space.lg, backgroundColor: colors.border },
  title: { marginTop: space.sm, paddingHorizontal: space.xs },
  note: { paddingHorizontal: space.xs },
}));
