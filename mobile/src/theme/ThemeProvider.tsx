import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { palettes, type Colors, type ColorScheme } from './tokens';

const SchemeContext = createContext<ColorScheme>('light');

export function ThemeProvider(props: { scheme: ColorScheme; children: ReactNode }): ReactElement {
  return <SchemeContext value={props.scheme}>{props.children}</SchemeContext>;
}

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = use(SchemeContext);
  return { scheme, colors: palettes[scheme] };
}

/** Builds a style sheet for each colour scheme and returns the hook that selects the active one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return styleSheets[use(SchemeContext)];
  };
}
