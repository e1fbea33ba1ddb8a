import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/lib/navigation';
import { defineStyles, GUTTER, space } from '@/theme';

import { IconButton } from './Button';
import { KeyboardFrame } from './KeyboardFrame';

export const HEADER_HEIGHT = 60;

/** Fills the screen, and keeps `children` and `footer` clear of the status bar, the home bar and the keyboard. */
export function ScreenFrame({ children, footer }: PropsWithChildren<{ footer?: ReactNode }>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <KeyboardFrame style={styles.fill}>
        {children}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardFrame>
    </View>
  );
}

export function HeaderBar({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().header}>{children}</View>;
}

export function BackButton({ onPress = goBack }: { onPress?: () => void }): ReactNode {
  return <IconButton icon="chevron-back" label="Back" onPress={onPress} />;
}

const useStyles = defineStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  footer: { gap: space.sm, paddingHorizontal: GUTTER, paddingTop: space.md, paddingBottom: space.lg },
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
}));
