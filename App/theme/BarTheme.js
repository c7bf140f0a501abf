import { INCOGNITO_PALETTE } from './palettes';
import { ThemeContext, useTheme } from './ThemeContext';

/** Gives a tab's bars the incognito palette when `isIncognito`. */
export function BarTheme({ isIncognito, children }) {
  const theme = useTheme();
  return <ThemeContext value={isIncognito ? INCOGNITO_PALETTE : theme}>{children}</ThemeContext>;
}
