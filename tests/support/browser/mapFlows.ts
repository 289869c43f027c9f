import { expect, type Locator } from '@playwright/test';

import type { Phone } from './Phone';

export function getObjectRows(phone: Phone): Locator {
  return phone.page.getByTestId('object-row');
}

export async function openObjectList(phone: Phone): Promise<void> {
  await phone.tapButton(phone.t('search.objects.open'));
  await expect(phone.page.getByRole('searchbox')).toBeFocused();
}

/** Goes from the map to the sheet of the object titled `title`, with two taps and typing. */
export async function findObject(phone: Phone, title: string): Promise<void> {
  await openObjectList(phone);
  await phone.page.keyboard.type(title);
  await expect(getObjectRows(phone)).toHaveCount(1);
  await getObjectRows(phone).filter({ hasText: title }).click();
  await expect(phone.page.getByTestId('object-sheet')).toContainText(title);
}

export async function chooseFilter(phone: Phone, menuTitle: string, optionLabel: string): Promise<void> {
  await phone.page.getByRole('checkbox', { name: menuTitle }).click();
  await phone.page.getByRole('radio', { name: optionLabel }).click();
}

export async function closeSearch(phone: Phone): Promise<void> {
  await phone.page
    .getByTestId('search-overlay')
    .getByRole('button', { name: phone.t('common.back') })
    .click();
}

export async function toggleLayer(phone: Phone, layerName: string): Promise<void> {
  await phone.tapButton(phone.t('map.layers.open'));
  await phone.page.getByRole('switch', { name: layerName }).click();
  await phone.tapButton(phone.t('common.close'));
}

export async function searchAddress(phone: Phone, text: string): Promise<void> {
  await phone.tapButton(phone.t('map.toolbar.address'));
  await phone.page.getByRole('searchbox').fill(text);
}

export async function waitForGpsStatus(phone: Phone, status: string, accuracy = '3 m'): Promise<void> {
  const label = phone.t(`map.gps.labels.${status}`, { accuracy });
  await expect(phone.getButton(phone.t('map.gps.title', { status: label }))).toBeVisible();
}
