// Writes the map's marker images at 1x, 2x and 3x. Run `npm run generate:markers` after changing a drawing or a colour.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';
import which from 'which';

import { MARKER_DRAWINGS } from './markerDrawings';

const OUTPUT_DIRECTORY = 'assets/markers';
const FONT_PATH = 'node_modules/@fontsource/roboto/files/roboto-latin-700-normal.woff2';

function buildDocument(): string {
  const font = readFileSync(FONT_PATH).toString('base64');
  const images = MARKER_DRAWINGS.map(
    ({ name, size, content }) =>
      `<svg id="${name}" width="${size}" height="${size}" viewBox="${-size / 2} ${-size / 2} ${size} ${size}">${content}</svg>`,
  );
  return `
    <style>
      @font-face { font-family: Roboto; src: url(data:font/woff2;base64,${font}); }
      svg { display: block; font-family: Roboto; }
    </style>
    ${images.join('')}`;
}

async function renderMarkers(): Promise<void> {
  const browser = await chromium.launch({ executablePath: await which('chromium') });
  for (const scale of [1, 2, 3]) {
    const page = await browser.newPage({ deviceScaleFactor: scale });
    await page.setContent(buildDocument());
    const suffix = scale === 1 ? '' : `@${scale}x`;
    for (const { name } of MARKER_DRAWINGS) {
      await page
        .locator(`#${name}`)
        .screenshot({ path: `${OUTPUT_DIRECTORY}/${name}${suffix}.png`, omitBackground: true });
    }
  }
  await browser.close();
}

void renderMarkers();
