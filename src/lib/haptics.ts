import * as Haptics from 'expo-haptics';

const FEEDBACK = {
  select: () => Haptics.selectionAsync(),
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  succeed: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warn: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  fail: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticMeaning = keyof typeof FEEDBACK;

export function triggerHaptic(meaning: HapticMeaning): void {
  // A phone without a vibration motor rejects the call, and nothing depends on it.
  FEEDBACK[meaning]().catch(() => undefined);
}
