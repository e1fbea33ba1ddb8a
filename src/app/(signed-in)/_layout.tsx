export { SignedInLayout as default } from '@/features/shell/SignedInLayout';

/** Puts the tabs below a screen that a link opens, so that Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };
