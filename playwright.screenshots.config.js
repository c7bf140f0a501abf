import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

const VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  small: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20 } },
  tablet: { viewport: { width: 820, height: 1180 }, safeAreaInsets: { top: 24, bottom: 20 } },
  landscape: { viewport: { width: 844, height: 390 }, safeAreaInsets: { left: 47, right: 47, bottom: 21 } },
  german: { locale: 'de' },
  japanese: { locale: 'ja' },
  'large-text': { fontScale: 2 },
};

export default defineConfig(baseConfig, {
  testMatch: 'screenshots/*.screenshots.js',
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
  projects: Object.entries(VARIANTS).map(([name, use]) => ({ name, use })),
});
