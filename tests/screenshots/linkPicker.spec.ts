import { openEditForm } from '../support/browser/formFlows';
import { findObject } from '../support/browser/mapFlows';
import { signInAndOpenProject } from '../support/browser/projectFlows';
import { DEMO_EMAILS, expect, test } from '../support/browser/screenshotTest';
import { buildPosition } from '../support/geometryBuilders';
import { copyDemoTiles } from '../support/server/demoTown';
import { TEST_CENTER } from '../support/server/testLayers';

test('targets and a duplicate', async ({ phone, page, capture }) => {
  await signInAndOpenProject(phone, DEMO_EMAILS.operator, 'Rete idrica', 17);
  await findObject(phone, 'IDR-0412');
  await phone.tapButton(phone.t('objects.edit'));
  await capture('form-edit');
  await phone.tapButton(phone.t('relations.link'));
  await expect(page.getByRole('radio', { name: 'VAL-' }).first()).toBeVisible();
  await capture('link-picker');

  await page.getByRole('radio', { name: phone.t('relations.linked') }).click();
  await capture('link-picker-duplicate');
  await page.getByRole('radio', { name: 'VAL-' }).first().click();
  await capture('link-picker-selected');

  await phone.tapButton(phone.t('relations.picker.confirm'));
  await phone.getButton(new RegExp(phone.t('relations.unlink', { title: 'VAL-' }))).waitFor();
  await phone.getButton(phone.t('form.deleteObject')).scrollIntoViewIfNeeded();
  await capture('form-links');
});

test('none nearby and a self-link', async ({ phone, project, capture }) => {
  await copyDemoTiles(project);
  await project.addPoint('IDR-0412', TEST_CENTER);
  await phone.setGpsFix(buildPosition(20, 15));
  await signInAndOpenProject(phone, project.operator.email, project.name, 18);
  await openEditForm(phone, TEST_CENTER);
  await phone.tapButton(phone.t('relations.link'));
  await expect(phone.getText(phone.t('relations.picker.noneNearby', { distance: '200 m' }))).toBeVisible();
  await capture('link-picker-none-nearby');

  await phone.tapCoordinate(TEST_CENTER);
  await expect(phone.getText(phone.t('relations.rejection.selfLink'))).toBeVisible();
  await capture('link-picker-self-link');
});
