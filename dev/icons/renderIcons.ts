// Writes the app icon, the adaptive icon and the splash image. Run `npm run generate:icons` after changing the logo.
import { chromium } from '@playwright/test';
import which from 'which';

import { colors } from '../../src/config/theme';

const OUTPUT_DIRECTORY = 'assets/icons';
const IMAGE_SIZE = 1024;
const LOGO = `
  <path d="M50 21 L80 74 H20 Z" fill="none" stroke="${colors.onAccent}" stroke-width="6" stroke-linejoin="round" />
  <circle cx="50" cy="56" r="6.5" fill="${colors.onAccent}" />`;

// Android crops the adaptive icon and the splash image to a circle, so their view box is centred on the dot.
const ICONS = [
  { name: 'icon', viewBox: '0 0 100 100', background: colors.accent },
  { name: 'adaptive-icon', viewBox: '-22 -18 144 144', background: colors.transparent },
  { name: 'splash', viewBox: '0 5 100 100', background: colors.transparent },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: await which('chromium') });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { name, viewBox, background } of ICONS) {
    await page.setContent(
      `<svg viewBox="${viewBox}" style="position: fixed; inset: 0; background: ${background}">${LOGO}</svg>`,
    );
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
