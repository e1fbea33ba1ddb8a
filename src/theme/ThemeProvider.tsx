import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SCHEME_COLORS, type AccentName, type Colors, type ColorScheme } from './colors';

interface Theme {
  scheme: ColorScheme;
  accentName: AccentName;
  colors: Colors;
}

function createTheme(scheme: ColorScheme, accentName: AccentName): Theme {
  return { scheme, accentName, colors: { ...SCHEME_COLORS[scheme], accent: SCHEME_COLORS[scheme][accentName] } };
}

const ThemeContext = createContext(createTheme('dark', 'vehicle'));

/** Overrides the scheme, the accent or both for its subtree. */
export function ThemeProvider(props: PropsWithChildren<{ scheme?: ColorScheme; accent?: AccentName }>): ReactNode {
  const parent = useTheme();
  const { scheme = parent.scheme, accent = parent.accentName } = props;
  const theme = useMemo(() => createTheme(scheme, accent), [scheme, accent]);
  return <ThemeContext value={theme}>{props.children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the styles for the current theme. Each theme's styles are built once. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByTheme: Record<string, Styles> = {};
  const getStyles = ({ scheme, accentName, colors }: Theme): Styles =>
    (stylesByTheme[`${scheme}:${accentName}`] ??= StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
