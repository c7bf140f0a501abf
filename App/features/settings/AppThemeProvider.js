import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import { PALETTES } from '../../theme/palettes';
import { ThemeContext } from '../../theme/ThemeContext';
import { selectSettings } from './settingsSlice';

/** Selects the palette that the user chose, or null when it follows the system. */
function selectChosenPalette(state) {
  const { vibe, theme, appearance } = selectSettings(state);
  if (vibe !== null) return PALETTES[vibe];
  if (theme === 'space') return PALETTES.space;
  return appearance === 'auto' ? null : PALETTES[appearance];
}

/** Provides the palette, and makes the status bar, keyboard and system sheets follow it. */
export function AppThemeProvider({ children }) {
  const { setColorScheme } = useServices();
  const chosenPalette = useSelector(selectChosenPalette);
  const systemPalette = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
  const palette = chosenPalette ?? systemPalette;

  useEffect(() => {
    if (chosenPalette === null) setColorScheme('unspecified');
    else setColorScheme(chosenPalette.isDark ? 'dark' : 'light');
  }, [chosenPalette, setColorScheme]);

  // The root view shows during rotation.
  useEffect(() => {
    setBackgroundColorAsync(palette.colors.background);
  }, [palette]);

  return (
    <ThemeContext value={palette}>
      <StatusBar barStyle={palette.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
