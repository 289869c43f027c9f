import { expect, type Locator } from '@playwright/test';

import type { Phone } from './Phone';

/** Matches the accessible name of the field labelled `label`, which says whether it is required. */
function buildFieldName(phone: Phone, label: string): RegExp {
  const names = [label, phone.t('form.requiredLabel', { label })];
  return new RegExp(`^(${names.map((name) => name.replace(/[()]/g, '\\$&')).join('|')})$`);
}

export function getTextField(phone: Phone, label: string): Locator {
  return phone.page.getByRole('textbox', { name: buildFieldName(phone, label) });
}

/** Returns the box of a choice or date field. */
export function getSelectField(phone: Phone, label: string): Locator {
  return phone.getButton(buildFieldName(phone, label));
}

export async function chooseOption(phone: Phone, label: string, optionLabel: string): Promise<void> {
  await getSelectField(phone, label).click();
  await phone.page.getByRole('radio', { name: optionLabel, exact: true }).click();
}

export function getObjectSheet(phone: Phone): Locator {
  return phone.page.getByTestId('object-sheet');
}

export async function openObjectSheet(phone: Phone, position: [number, number]): Promise<void> {
  await phone.tapCoordinate(position);
  // The sheet of the previous object stays open until the tapped one has been read.
  await phone.waitUntilSettled();
  await expect(getObjectSheet(phone).getByRole('heading')).toBeVisible();
}

export async function openEditForm(phone: Phone, position: [number, number]): Promise<void> {
  await openObjectSheet(phone, position);
  await phone.tapButton(phone.t('objects.edit'));
  await expect(phone.getButton(phone.t('form.save'))).toBeVisible();
}

export async function saveForm(phone: Phone): Promise<void> {
  await phone.tapButton(phone.t('form.save'));
  await expect(phone.getButton(phone.t('form.save'))).toBeHidden();
}

export async function takePhoto(phone: Phone): Promise<void> {
  const removeButtons = phone.getButton(new RegExp(`^${phone.t('photos.remove', { number: '\\d+' })}$`));
  const photoCount = await removeButtons.count();
  await phone.tapButton(phone.t('photos.origin.camera'));
  await expect(removeButtons).toHaveCount(photoCount + 1);
}

export async function pickGalleryPhoto(phone: Phone, buffer: Buffer): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton(phone.t('photos.origin.gallery'));
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** From a form, links the object titled `title`, which has to be among the nearby ones. */
export async function linkNearbyObject(phone: Phone, title: string): Promise<void> {
  await phone.tapButton(phone.t('relations.link'));
  await phone.page.getByRole('radio', { name: title }).click();
  await phone.tapButton(phone.t('relations.picker.confirm'));
  await expect(phone.getButton(phone.t('relations.unlink', { title }))).toBeVisible();
}

/** Opens a camera that never returns, as when the system is about to end the app behind it. */
export async function suspendInCamera(phone: Phone): Promise<void> {
  await phone.setDevice({ cameraState: 'suspended' });
  await phone.tapButton(phone.t('photos.origin.camera'));
  await expect(phone.getButton(phone.t('photos.origin.gallery'))).toBeDisabled();
  await phone.waitUntilSettled();
}
