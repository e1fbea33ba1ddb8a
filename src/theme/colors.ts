export type ColorScheme = 'dark' | 'light';
export type AccentName = 'vehicle' | 'watch' | 'pet';

const DARK_COLORS = {
  background: '#090B11',
  surface: '#10141F',
  surfaceRaised: '#182036',
  border: '#242C42',
  text: '#E6EBF5',
  textMuted: '#97A4C2',
  vehicle: '#6B96FF',
  watch: '#C792FF',
  pet: '#FFB45C',
  success: '#3DD6A0',
  warning: '#F2CE6B',
  danger: '#FF7373',
  onAccent: '#090B11',
};

const LIGHT_COLORS: typeof DARK_COLORS = {
  background: '#F5F7FC',
  surface: '#FFFFFF',
  surfaceRaised: '#E6EBF7',
  border: '#D9E0F0',
  text: '#151B2C',
  textMuted: '#505D7C',
  vehicle: '#2856D6',
  watch: '#7A35C9',
  pet: '#9A5200',
  success: '#08704E',
  warning: '#7A5D00',
  danger: '#BE2331',
  onAccent: '#FFFFFF',
};

export const SCHEME_COLORS = { dark: DARK_COLORS, light: LIGHT_COLORS };
export const BACKDROP_COLOR = '#04060B99';

export type Colors = typeof DARK_COLORS & { accent: string };
export type ColorName = keyof Colors;

/** Returns the `#RRGGBB` value `color` with `opacity` (0 to 1). */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${color}${alpha.padStart(2, '0')}`;
}

/** Returns the translucent fill that goes behind an icon or a selected control of `color`. */
export function getTint(color: string): string {
  return applyOpacity(color, 0.16);
}
