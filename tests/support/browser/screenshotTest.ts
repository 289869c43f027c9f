import path from 'node:path';

import demoAccounts from '../../../dev/server/demo_accounts.json';
import { ROOT_DIRECTORY } from '../../../dev/scripts/environment';
import { callOfficeRoute } from '../server/testServer';
import { test as e2eTest } from './e2eTest';

export { expect } from '@playwright/test';

/** Covers the transitions that JavaScript drives, which Playwright cannot fast-forward. */
const SETTLE_DELAY_MS = 450;
const DEMO_SEED_TIMEOUT_MS = 180_000;

/** The demo accounts by kind: `operator`, `lead`, `expiredLicence` and `noProjects`. */
export const DEMO_EMAILS = Object.fromEntries(demoAccounts.map(({ kind, email }) => [kind, email]));

export const test = e2eTest.extend<{ capture: (name: string) => Promise<void> }, { demoTown: void }>({
  demoTown: [
    async ({}, use) => use(await callOfficeRoute('seed-demo-town')),
    { scope: 'worker', auto: true, timeout: DEMO_SEED_TIMEOUT_MS },
  ],

  /** Writes the screen to `screenshots/<variant>/<name>.png`. */
  capture: async ({ page, phone }, use, { project }) => {
    await use(async (name) => {
      await phone.waitUntilSettled(SETTLE_DELAY_MS);
      const variant = project.name.replace('screenshots-', '');
      await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', variant, `${name}.png`) });
    });
  },
});
