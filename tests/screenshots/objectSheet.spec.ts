import { getObjectSheet, getTextField, openObjectSheet, saveForm, takePhoto } from '../support/browser/formFlows';
import { findObject } from '../support/browser/mapFlows';
import { openProject, signInAndOpenProject } from '../support/browser/projectFlows';
import { DEMO_EMAILS, expect, test } from '../support/browser/screenshotTest';
import { addHydrant, editPressure, openSyncTab, openTab, syncNow } from '../support/browser/syncFlows';
import { buildPosition } from '../support/geometryBuilders';
import { copyDemoTiles } from '../support/server/demoTown';
import { TEST_CENTER } from '../support/server/testLayers';
import { updateServerObject } from '../support/server/TestProject';
import { queryDatabase } from '../support/server/testServer';

/** Drags the sheet to its full height by its heading. */
async function expandSheet(phone) {
  const { x, y } = await getObjectSheet(phone).getByRole('heading').boundingBox();
  await phone.page.mouse.move(x + 10, y + 10);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 10, 40, { steps: 12 });
  await phone.page.mouse.up();
}

test('a demo hydrant, synced and then modified', async ({ phone, page, capture }) => {
  await signInAndOpenProject(phone, DEMO_EMAILS.operator, 'Rete idrica', 17);
  await findObject(phone, 'IDR-0412');
  await capture('object-sheet-synced');

  await phone.tapButton(phone.t('objects.edit'));
  await takePhoto(phone);
  await takePhoto(phone);
  await saveForm(phone);
  await capture('object-sheet-modified');
  await expandSheet(phone);
  await capture('object-sheet-expanded');
  await phone.setDevice({ fontScale: 1.3 });
  await capture('object-sheet-large-text');
  await phone.setDevice({ fontScale: 1 });

  await phone.tapButton(phone.t('objects.delete'));
  await capture('object-sheet-delete-dialog');
  await phone.tapButton(phone.t('common.cancel'));

  await phone.tapButton(phone.t('photos.photoLabel', { number: 1 }));
  await capture('photo-viewer');
  await page.mouse.dblclick(page.viewportSize().width / 2, page.viewportSize().height / 2, { delay: 40 });
  await capture('photo-viewer-zoomed');
});

test('new, conflict and error', async ({ phone, project, capture }) => {
  const newPosition = buildPosition(40, 60);
  await copyDemoTiles(project);
  const objectId = await project.addPoint('IDR-0031', TEST_CENTER, { pressure: 4, couplings: 2 });
  await signInAndOpenProject(phone, project.operator.email, project.name, 18);
  await addHydrant(phone, 'IDR-0397-BIS', newPosition);
  await openObjectSheet(phone, newPosition);
  await capture('object-sheet-new-empty-values');
  await editPressure(phone, TEST_CENTER, '5');
  await updateServerObject(objectId, { attributes: { pressure: 4.5 } });
  await project.setField('hydrants', { key: 'code', maxLength: 8 });
  await openSyncTab(phone);
  await syncNow(phone, 'partial');
  await openTab(phone, 'projects');
  await openProject(phone, project.name);

  await openObjectSheet(phone, TEST_CENTER);
  await expect(phone.getButton(phone.t('objects.conflict.resolve'))).toBeVisible();
  await capture('object-sheet-conflict');
  await openObjectSheet(phone, newPosition);
  await expect(getObjectSheet(phone)).toContainText(phone.t('objects.syncFailure.title'));
  await capture('object-sheet-error');
  await phone.tapButton(phone.t('objects.edit'));
  await expect(getTextField(phone, 'Code')).toBeVisible();
  await capture('form-sync-failure');
});

test('a photo that is not downloaded', async ({ phone, project, capture }) => {
  await copyDemoTiles(project);
  const geometry = { type: 'LineString', coordinates: [buildPosition(-40, 0), TEST_CENTER, buildPosition(50, 20)] };
  const [objectId] = await project.addObjects('pipes', [{ geometry, attributes: { code: 'CON-0088' } }]);
  await queryDatabase('UPDATE feature_object SET attachment_ids = ARRAY[gen_random_uuid()] WHERE id = $1', [objectId]);
  await signInAndOpenProject(phone, project.operator.email, project.name, 18);
  await phone.goOffline();

  await openObjectSheet(phone, TEST_CENTER);
  await expect(phone.getText(phone.t('photos.notDownloaded'))).toBeVisible();
  await capture('object-sheet-photo-not-downloaded');
  await phone.tapButton(new RegExp(phone.t('photos.notDownloaded')));
  await capture('photo-viewer-not-downloaded');
});
