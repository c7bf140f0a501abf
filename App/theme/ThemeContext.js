import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES } from './palettes';

/** Provides one entry of `PALETTES`: `{ colors, isDark, hasStarField }`. */
export const ThemeContext = createContext(PALETTES.light);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of `getStyles(theme)`, built once per theme. */
export function createStylesHook(getStyles) {
  const stylesByTheme = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(getStyles(theme)));
    return stylesByTheme.get(theme);
  };
}
