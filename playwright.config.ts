import { defineConfig } from '@playwright/test';
import { ports } from './dev/ports';
import { emulatorEnvironment } from './dev/server/emulatorEnvironment';
import { getChromiumLaunchOptions } from './scripts/chromium';

Object.assign(process.env, emulatorEnvironment);

const SCREENSHOT_VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  italian: { locale: 'it-IT' },
  narrow: { locale: 'it-IT', viewport: { width: 320, height: 640 } },
} as const;

export default defineConfig({
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${ports.expo}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-GB',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'browser', testDir: 'tests/browser' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, use]) => ({
      name: `screenshots-${variant}`,
      testDir: 'tests/screenshots',
      use,
    })),
  ],
  webServer: { command: 'tsx dev/scripts/servePreview.ts', port: ports.expo, timeout: 600_000 },
});
