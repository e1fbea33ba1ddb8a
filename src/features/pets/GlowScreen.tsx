import { useId, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { BackButton, HeaderBar, ScreenFrame } from '@/components/ScreenFrame';
import { Text } from '@/components/Text';
import { GUTTER, SCHEME_COLORS, space, useTheme } from '@/theme';

const GLOW_HEIGHT = 520;
const GLOW_OPACITIES = { dark: 0.24, light: 0.4 };

interface Props {
  title: string;
  subtitle: string;
  action?: ReactNode;
  footer?: ReactNode;
}

function AccentGlow(): ReactNode {
  const { scheme, accentName } = useTheme();
  const gradientId = useId();
  // The light scheme's accent is a dark text color, which looks gray as a tint.
  const color = SCHEME_COLORS.dark[accentName];
  return (
    <View aria-hidden style={[styles.glow, { top: -useSafeAreaInsets().top }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="34%" r="66%">
            <Stop offset={0} stopColor={color} stopOpacity={GLOW_OPACITIES[scheme]} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** A scrolling screen with a compact header, on an accent gradient that is centered on a HeroDisc. */
export function GlowScreen({ title, subtitle, action, footer, children }: PropsWithChildren<Props>): ReactNode {
  return (
    <ScreenFrame footer={footer}>
      <AccentGlow />
      <HeaderBar>
        <BackButton />
        <View style={styles.texts}>
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
        {action}
      </HeaderBar>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', left: 0, right: 0, height: GLOW_HEIGHT, pointerEvents: 'none' },
  texts: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: GUTTER, paddingTop: space.sm, paddingBottom: space.xl },
});
