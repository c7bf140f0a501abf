import { createSelector, createSlice } from '@reduxjs/toolkit';
import { selectIsPlusActive } from '../subscription/subscriptionSlice';

export const TEXT_SIZE_RANGE = { min: 12, max: 32 };
export const READING_WIDTH_RANGE = { min: 45, max: 100 };
export const FREE_FAMILY_IDS = ['system', 'serif', 'mono'];

const PREMIUM_DEFAULTS = { theme: 'default', vibe: null, homeUrl: null, newTabUrl: null };

export const DEFAULT_SETTINGS = {
  textSize: 17,
  readingWidth: 70,
  family: 'serif',
  appearance: 'auto',
  searchEngineId: 'duckduckgo',
  suggestionsOn: false,
  ...PREMIUM_DEFAULTS,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
});

export const { updateSettings } = settingsSlice.actions;

/** Selects the settings in effect. Without Plus, premium values read as their defaults and stay stored. */
export const selectSettings = createSelector(
  [settingsSlice.selectSlice, selectIsPlusActive],
  (storedSettings, isPlusActive) => {
    if (isPlusActive) return storedSettings;
    const family = FREE_FAMILY_IDS.includes(storedSettings.family)
      ? storedSettings.family
      : DEFAULT_SETTINGS.family;
    return { ...storedSettings, ...PREMIUM_DEFAULTS, family };
  },
);
