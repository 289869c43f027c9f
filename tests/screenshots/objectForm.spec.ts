import { drawObject } from '../support/browser/drawingFlows';
import {
  getSelectField,
  getTextField,
  pickGalleryPhoto,
  suspendInCamera,
  takePhoto,
} from '../support/browser/formFlows';
import { createRotatedJpeg } from '../support/browser/orientedPhoto';
import { signInAndOpenProject } from '../support/browser/projectFlows';
import { DEMO_EMAILS, expect, test } from '../support/browser/screenshotTest';
import { buildPosition } from '../support/geometryBuilders';
import { TEST_CENTER } from '../support/server/testLayers';

const KEYBOARD_HEIGHT = 280;
const DEMO_LABELS = {
  en: { code: 'Code', type: 'Type', pressure: 'Pressure (bar)', inspected: 'Last inspection', species: 'Species' },
  it: { code: 'Codice', type: 'Tipo', pressure: 'Pressione (bar)', inspected: 'Ultima ispezione', species: 'Specie' },
};

function scrollToEnd(phone) {
  return phone.getButton(phone.t('relations.link')).scrollIntoViewIfNeeded();
}

test('fields and errors', async ({ phone, page, locale, capture }) => {
  const labels = DEMO_LABELS[locale.slice(0, 2)];
  await signInAndOpenProject(phone, DEMO_EMAILS.operator, 'Rete idrica', 12);
  await drawObject(phone, 'Idranti', TEST_CENTER);
  await capture('form-new');

  await getTextField(phone, labels.pressure).fill('45');
  await scrollToEnd(phone);
  await phone.tapButton(phone.t('form.save'));
  await capture('form-errors');
  await phone.setDevice({ fontScale: 1.3 });
  await capture('form-large-text');
  await phone.setDevice({ fontScale: 1 });

  await getTextField(phone, labels.code).fill('IDR-0650');
  await getSelectField(phone, labels.type).click();
  await capture('form-choice-list');
  await page.getByRole('radio').last().click();
  await getSelectField(phone, labels.inspected).click();
  await capture('form-date-picker');
  await phone.tapButton(phone.t('form.confirmDate'));
  await page.getByRole('radio', { name: phone.t('objects.yes') }).click();
  await capture('form-date-and-boolean');

  // A browser has no keyboard, so this shows the space that one leaves.
  const viewport = page.viewportSize();
  await page.setViewportSize({ ...viewport, height: viewport.height - KEYBOARD_HEIGHT });
  await getTextField(phone, labels.pressure).fill('4,5');
  await getTextField(phone, labels.pressure).evaluate((input) => input.scrollIntoView({ block: 'center' }));
  await capture('form-keyboard-open');
  await page.setViewportSize(viewport);

  await phone.tapButton(phone.t('common.close'));
  await capture('form-discard-dialog');
  await phone.tapButton(phone.t('form.discard.cancel'));

  await suspendInCamera(phone);
  await phone.launch();
  await expect(phone.getText(phone.t('form.recovered.title'))).toBeVisible();
  await capture('form-recovered');
});

test('Save and add another', async ({ phone, locale, capture }) => {
  const labels = DEMO_LABELS[locale.slice(0, 2)];
  await signInAndOpenProject(phone, DEMO_EMAILS.operator, 'Rete idrica', 17);
  await phone.setCamera(TEST_CENTER, 17);
  await drawObject(phone, 'Idranti', buildPosition(60, 45));
  await getTextField(phone, labels.code).fill('IDR-0650');
  await getTextField(phone, labels.pressure).fill('4');
  await capture('form-filled');

  await phone.tapButton(phone.t('form.saveAndAddAnother'));
  await expect(phone.getText(phone.t('form.savedAddNext'))).toBeVisible();
  await capture('drawing-next-object');
});

test('photos', async ({ phone, page, capture }) => {
  await signInAndOpenProject(phone, DEMO_EMAILS.operator, 'Rete idrica', 12);
  await drawObject(phone, 'Idranti', TEST_CENTER);
  await phone.setDevice({ cameraState: 'denied' });
  await phone.tapButton(phone.t('photos.origin.camera'));
  await expect(phone.getButton(phone.t('photos.openSettings'))).toBeVisible();
  await scrollToEnd(phone);
  await capture('form-permission-denied');

  await phone.setDevice({ cameraState: 'available' });
  for (let count = 0; count < 10; count++) await takePhoto(phone);
  await scrollToEnd(phone);
  await capture('form-photo-limit');

  for (let number = 10; number > 2; number--) await phone.tapButton(phone.t('photos.remove', { number }));
  // No real photo exceeds the limit once it is re-encoded, so the encoder's output is enlarged.
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.toBlob = (callback) =>
      callback(new Blob([new Uint8Array(16_000_000)], { type: 'image/jpeg' }));
  });
  await pickGalleryPhoto(phone, await createRotatedJpeg(page));
  await expect(phone.getText(phone.t('photos.problem.tooLarge', { size: '15 MB' }))).toBeVisible();
  await scrollToEnd(phone);
  await capture('form-photo-too-large');
});

test('a long choice list', async ({ phone, page, locale, capture }) => {
  await signInAndOpenProject(phone, DEMO_EMAILS.operator, 'Parchi e alberi', 12);
  await drawObject(phone, 'Alberi', TEST_CENTER);

  await getSelectField(phone, DEMO_LABELS[locale.slice(0, 2)].species).click();
  await capture('form-long-choice-list');
  await page.getByRole('searchbox').fill('ce');
  await capture('form-choice-search');
  await page.getByRole('searchbox').fill('baobab');
  await capture('form-choice-no-match');
});
