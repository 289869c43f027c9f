import { expect, test } from '../support/browser/e2eTest';
import { getObjectSheet, linkNearbyObject, openEditForm, saveForm } from '../support/browser/formFlows';
import { signInAndOpenProject } from '../support/browser/projectFlows';
import { buildPosition } from '../support/geometryBuilders';
import { TEST_CENTER } from '../support/server/testLayers';

const OTHER_POSITION = buildPosition(30, 0);

test.beforeEach(async ({ phone, project }) => {
  await project.addPoint('H-1', TEST_CENTER);
  await project.addPoint('H-2', OTHER_POSITION);
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await openEditForm(phone, TEST_CENTER);
});

test('acceptance 10: a link shows on both objects and a duplicate is rejected', async ({ phone, page }) => {
  const sheet = getObjectSheet(phone);
  await phone.tapButton('Link object');
  await expect(page.getByRole('radio', { name: 'H-2' })).toBeVisible();
  await phone.tapCoordinate(OTHER_POSITION);
  await expect(page.getByRole('radio', { name: 'H-2' })).toBeChecked();
  await phone.tapButton('Link');
  await saveForm(phone);

  await sheet.getByRole('button', { name: 'H-2' }).click();
  await expect(sheet.getByRole('heading')).toHaveText('H-2');
  await expect(sheet.getByRole('button', { name: 'H-1' })).toBeVisible();

  await phone.tapButton('Edit');
  await phone.tapButton('Link object');
  await page.getByRole('radio', { name: 'H-1' }).click();
  await expect(phone.getText('These objects are already linked.')).toBeVisible();
});

test('unlinking removes the link from the object sheet', async ({ phone }) => {
  await linkNearbyObject(phone, 'H-2');
  await saveForm(phone);
  await expect(getObjectSheet(phone)).toContainText('Linked objects');

  await phone.tapButton('Edit');
  await phone.tapButton('Unlink H-2');
  await saveForm(phone);

  await expect(getObjectSheet(phone)).not.toContainText('Linked objects');
});
