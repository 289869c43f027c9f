import { expect } from '@playwright/test';

import type { CoordinatePair } from '../../../src/utils/positions';
import { drawObject } from './drawingFlows';
import { getObjectSheet, getTextField, openEditForm, saveForm, takePhoto } from './formFlows';
import type { Phone } from './Phone';

/** Goes from the map to the project list. */
export async function closeProject(phone: Phone): Promise<void> {
  await phone.waitUntilSettled();
  // With an object sheet open, the first tap on Back only closes the sheet.
  if (await getObjectSheet(phone).isVisible()) await phone.tapButton(phone.t('common.back'));
  await phone.tapButton(phone.t('common.back'));
  await expect(phone.page.getByRole('heading', { name: phone.t('common.tabs.projects') })).toBeVisible();
}

export async function openTab(phone: Phone, tab: 'projects' | 'sync' | 'settings'): Promise<void> {
  await phone.page.getByRole('tab', { name: phone.t(`common.tabs.${tab}`) }).click();
}

/** Goes from the map to the Sync tab. */
export async function openSyncTab(phone: Phone): Promise<void> {
  await closeProject(phone);
  await openTab(phone, 'sync');
}

/** Taps Sync now and waits for the run to end with `headline`. */
export async function syncNow(phone: Phone, headline: 'upToDate' | 'partial' | 'failed' = 'upToDate'): Promise<void> {
  await phone.tapButton(phone.t('sync.syncNow'));
  await expect(phone.page.getByTestId('sync-status').filter({ visible: true })).toContainText(
    phone.t(`sync.headline.${headline}`),
  );
}

/** From the map of a test project, saves a hydrant. */
export async function addHydrant(phone: Phone, code: string, position: CoordinatePair, { hasPhoto = false } = {}) {
  await drawObject(phone, 'Hydrants', position);
  await getTextField(phone, 'Code').fill(code);
  if (hasPhoto) await takePhoto(phone);
  await saveForm(phone);
}

/** From the map of a test project, changes the pressure of the hydrant at `position`. */
export async function editPressure(
  phone: Phone,
  position: CoordinatePair,
  pressure: string,
  { hasPhoto = false } = {},
) {
  await openEditForm(phone, position);
  await getTextField(phone, 'Pressure').fill(pressure);
  if (hasPhoto) await takePhoto(phone);
  await saveForm(phone);
}
