import { drawObject } from '../support/browser/drawingFlows';
import { expect, test } from '../support/browser/e2eTest';
import { getTextField, saveForm, takePhoto } from '../support/browser/formFlows';
import { downloadProject, openProject } from '../support/browser/projectFlows';
import { syncNow } from '../support/browser/syncFlows';
import { buildPosition } from '../support/geometryBuilders';
import { queryDatabase } from '../support/server/testServer';

test('a point with a photo, a line and a polygon surveyed offline reach the database', async ({ phone, project }) => {
  test.slow();
  await project.addPoint('H-1', buildPosition(-90, 110));
  await phone.signIn(project.operator.email);
  await downloadProject(phone, project.name, 16);

  await phone.goOffline();
  await phone.launch();
  await openProject(phone, project.name);
  await expect(phone.page.getByTestId('stored-tile').first()).toBeVisible();
  await expect(phone.page.getByTestId('object-marker')).toHaveCount(1);

  await drawObject(phone, 'Hydrants', buildPosition(0, 0));
  await getTextField(phone, 'Code').fill('H-2');
  await takePhoto(phone);
  await saveForm(phone);
  await drawObject(phone, 'Pipes', buildPosition(-80, 40), buildPosition(80, 40));
  await getTextField(phone, 'Code').fill('P-1');
  await saveForm(phone);
  await drawObject(phone, 'Zones', buildPosition(0, 80), buildPosition(80, 80), buildPosition(40, 130));
  await getTextField(phone, 'Code').fill('Z-1');
  await saveForm(phone);

  await phone.goOnline();
  await phone.tapButton(/^Sync/);
  await syncNow(phone);

  const objects = await project.listObjects();
  expect(Object.fromEntries(objects.map(({ attributes, geometry }) => [attributes.code, geometry.type]))).toEqual({
    'H-1': 'Point',
    'H-2': 'Point',
    'P-1': 'LineString',
    'Z-1': 'Polygon',
  });
  const hydrant = objects.find(({ attributes }) => attributes.code === 'H-2');
  const photos = await queryDatabase('SELECT id, mime_type FROM attachment WHERE object_id = $1', [hydrant.id]);
  expect(photos).toEqual([{ id: hydrant.attachmentIds[0], mime_type: 'image/jpeg' }]);
});
