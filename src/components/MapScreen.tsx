import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View, type DimensionValue } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapPadding } from '@/services/map/types';
import { defineStyles, GUTTER, MIN_TOUCH_SIZE, radii, space } from '@/theme';

import { KeyboardFrame } from './KeyboardFrame';
import { BackButton, HEADER_HEIGHT, HeaderBar } from './ScreenFrame';

/** The `padding` of a MapView in a MapScreen. It keeps fitted content clear of the header and the panel. */
export function useMapPadding(): MapPadding {
  const top = useSafeAreaInsets().top + HEADER_HEIGHT + space.lg;
  return { top, right: space.xxl, bottom: radii.sheet + space.xl, left: space.xxl };
}

interface Props {
  /** A MapView that fills its parent. */
  map: ReactNode;
  /** Replaces the back button. */
  leading?: ReactNode;
  /** Usually a Pill. */
  center?: ReactNode;
  action?: ReactNode;
  /** Buttons in the lower corner of the map. */
  mapButtons?: ReactNode;
  /** Stays below the scrolling part of the panel. */
  footer?: ReactNode;
  /** Fixes the height of the panel, whose children then do their own padding and scrolling. */
  panelHeight?: DimensionValue;
}

/** A map with a floating header, above a panel that holds `children`. */
export function MapScreen(props: PropsWithChildren<Props>): ReactNode {
  const { map, leading = <BackButton />, center, action, mapButtons, footer, panelHeight, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardFrame style={styles.screen}>
      <View style={styles.map}>
        {map}
        <View style={[styles.header, { top: insets.top }]}>
          <HeaderBar>
            {leading}
            <View style={styles.center}>{center}</View>
            <View style={styles.action}>{action}</View>
          </HeaderBar>
        </View>
        <View style={styles.mapButtons}>{mapButtons}</View>
      </View>
      <View
        style={[
          styles.panel,
          { paddingBottom: insets.bottom },
          panelHeight ? { height: panelHeight } : styles.fittedPanel,
        ]}
      >
        {panelHeight ? (
          children
        ) : (
          <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.panelContent}>
            {children}
          </ScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardFrame>
  );
}

const useStyles = defineStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  map: { flex: 1, marginBottom: -radii.sheet },
  header: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  center: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  action: { minWidth: MIN_TOUCH_SIZE, pointerEvents: 'box-none' },
  mapButtons: { position: 'absolute', right: GUTTER, bottom: radii.sheet + space.lg, gap: space.sm },
  panel: {
    marginHorizontal: -1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  fittedPanel: { maxHeight: '62%' },
  panelContent: { gap: space.md, padding: GUTTER, paddingBottom: space.md },
  footer: { gap: space.sm, paddingHorizontal: GUTTER, paddingTop: space.sm, paddingBottom: space.lg },
}));
