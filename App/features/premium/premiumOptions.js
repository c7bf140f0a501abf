import { DEFAULT_SETTINGS } from '../settings/settingsSlice';

export const PREMIUM_FAMILY_IDS = ['literata', 'garamond', 'atkinson', 'lexend'];

/** The default font of each vibe. A vibe's id is also the key of its palette. */
export const VIBE_FAMILY_IDS = {
  sepia: 'literata',
  newsprint: 'serif',
  forest: 'garamond',
  terminal: 'mono',
  midnight: 'atkinson',
};

/** A vibe takes its font with it, unless the user has since chosen another. */
function getChangesWithoutVibe({ vibe, family }) {
  return { vibe: null, family: family === VIBE_FAMILY_IDS[vibe] ? DEFAULT_SETTINGS.family : family };
}

/** Returns the changes to `settings` that select `vibe`, or no vibe for null. A vibe turns the Space theme off. */
export function getVibeChanges(settings, vibe) {
  return vibe === null
    ? getChangesWithoutVibe(settings)
    : { vibe, family: VIBE_FAMILY_IDS[vibe], theme: 'default' };
}

/** Returns the changes to `settings` that switch the Space theme, which turns a vibe off. */
export function getSpaceThemeChanges(settings, isOn) {
  return isOn ? { ...getChangesWithoutVibe(settings), theme: 'space' } : { theme: 'default' };
}
