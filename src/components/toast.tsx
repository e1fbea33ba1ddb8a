import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { getErrorText, type ErrorTexts } from '@/api/errors';
import { triggerHaptic } from '@/lib/haptics';
import { defineStyles, GUTTER, radii, space } from '@/theme';

import { Icon } from './Icon';
import { HEADER_HEIGHT } from './ScreenFrame';
import { Text } from './Text';

const VISIBLE_DURATION_MS = 4000;
const ICONS = { success: 'checkmark-circle', warning: 'information-circle', danger: 'alert-circle' } as const;
const HAPTICS = { success: 'succeed', warning: 'warn', danger: 'fail' } as const;

type Tone = keyof typeof ICONS;

const useToastStore = create<{ toast: { text: string; tone: Tone } | null }>(() => ({ toast: null }));

export function showToast(text: string, tone: Tone = 'success'): void {
  triggerHaptic(HAPTICS[tone]);
  AccessibilityInfo.announceForAccessibility(text);
  useToastStore.setState({ toast: { text, tone } });
}

/** For a failed action outside a form. A form shows its error inline. */
export function showErrorToast(error: unknown, featureTexts?: ErrorTexts): void {
  showToast(getErrorText(error, featureTexts), 'danger');
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View role="alert" style={[styles.toast, { top: insets.top + HEADER_HEIGHT }]}>
      <Icon name={ICONS[toast.tone]} color={toast.tone} />
      <Text variant="label" style={styles.text}>
        {toast.text}
      </Text>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
}));
