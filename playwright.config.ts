import { defineConfig } from '@playwright/test';
import which from 'which';

const LOCALES = { en: 'en-GB', it: 'it-IT' };
const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };

const screenshotProjects = Object.entries(LOCALES).flatMap(([language, locale]) =>
  [LARGE_PHONE, SMALL_PHONE].map((viewport) => ({
    name: `screenshots-${language}-${viewport.width}`,
    testDir: 'tests/screenshots',
    timeout: 180_000,
    use: { locale, viewport, deviceScaleFactor: 2 },
  })),
);

// Workers inherit the value, and simultaneous runs keep their results apart.
process.env.TEST_RUN_ID ??= String(process.pid);

export default defineConfig({
  globalSetup: './tests/support/browser/globalSetup.ts',
  outputDir: `test-results/${process.env.TEST_RUN_ID}`,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: which.sync('chromium'), args: ['--disable-gpu'] },
    viewport: LARGE_PHONE,
    isMobile: true,
    locale: LOCALES.en,
    timezoneId: 'Europe/Rome',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [{ name: 'e2e', testDir: 'tests/e2e' }, ...screenshotProjects],
});
