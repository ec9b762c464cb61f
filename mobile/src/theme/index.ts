export { playSelectionHaptic, playSuccessHaptic } from './haptics';
export { createStyles, ThemeProvider, useTheme } from './ThemeProvider';
export * from './tokens';
export * from './typography';
