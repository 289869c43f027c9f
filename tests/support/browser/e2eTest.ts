import { test as baseTest, expect } from '@playwright/test';
import { createInstance } from 'i18next';

import en from '../../../src/i18n/locales/en';
import it from '../../../src/i18n/locales/it';
import { createTestProject, type TestProject } from '../server/TestProject';
import { Phone } from './Phone';

export { expect };

export const test = baseTest.extend<{ phone: Phone; project: TestProject }>({
  baseURL: async ({}, use) => use(process.env.TEST_API_URL),

  /** The app at its sign-in screen, on a phone with no data. An uncaught error in the app fails the test. */
  phone: async ({ page, locale }, use) => {
    const t = await createInstance().init({
      lng: locale,
      fallbackLng: 'en',
      resources: { en: { translation: en }, it: { translation: it } },
      interpolation: { escapeValue: false },
    });
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    const phone = new Phone(page, t);
    await phone.launch();

    await use(phone);

    expect(uncaughtErrors).toEqual([]);
  },

  project: async ({}, use) => use(await createTestProject()),
});
