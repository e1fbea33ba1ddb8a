export * from './colors';
export * from './ThemeProvider';
export * from './timing';
export * from './tokens';
