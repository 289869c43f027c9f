import { expect, type Locator } from '@playwright/test';

import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '../../../src/config/limits';
import type { Phone } from './Phone';

const DOWNLOAD_TIMEOUT_MS = 120_000;

export function getProjectCard(phone: Phone, projectName: string): Locator {
  return phone.page.getByTestId(/^project-/).filter({ hasText: projectName, visible: true });
}

/** Steps the download screen's map detail to `zoomMax`. */
export async function selectMaxZoom(phone: Phone, zoomMax: number): Promise<void> {
  const getZoomRange = (zoom: number) => phone.t('download.zoomRange', { zoomMin: MIN_TILE_ZOOM, zoomMax: zoom });
  const zoomRange = phone.getText(getZoomRange(MAX_TILE_ZOOM).replace(/\d+$/, ''));
  const initialZoom = Number((await zoomRange.innerText()).match(/\d+$/));
  const stepLabel = phone.t(zoomMax > initialZoom ? 'download.moreDetail' : 'download.lessDetail');
  for (let step = 0; step < Math.abs(zoomMax - initialZoom); step++) await phone.tapButton(stepLabel);
  await expect(zoomRange).toHaveText(getZoomRange(zoomMax));
}

/** Goes from the project list to the finished download screen. */
export async function downloadProject(phone: Phone, projectName: string, zoomMax?: number): Promise<void> {
  await getProjectCard(phone, projectName)
    .getByRole('button', { name: phone.t('projects.download'), exact: true })
    .click();
  await expect(phone.getText(phone.t('download.estimatedSize'))).toBeVisible();
  if (zoomMax) await selectMaxZoom(phone, zoomMax);
  await phone.tapButton(phone.t('download.start'));
  await expect(phone.getButton(phone.t('download.open'))).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
}

/** Goes from the project list to the map of a downloaded project. */
export async function openProject(phone: Phone, projectName: string): Promise<void> {
  await getProjectCard(phone, projectName).click();
  await phone.waitForMap();
}

/** Goes from the sign-in screen to the map of a freshly downloaded project. */
export async function signInAndOpenProject(phone: Phone, email: string, projectName: string, zoomMax?: number) {
  await phone.signIn(email);
  await downloadProject(phone, projectName, zoomMax);
  await phone.tapButton(phone.t('download.open'));
  await expect(phone.getText(phone.t('download.estimatedSize'))).toBeHidden();
  await phone.waitForMap();
}
