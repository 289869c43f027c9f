import { computeDistance } from '../../src/utils/geodesy';
import {
  drawObject,
  finishDrawing,
  getReadout,
  selectDrawingTool,
  startDrawing,
  startMeasuring,
  tapVertices,
  toggleDrawingOption,
  walkTrack,
} from '../support/browser/drawingFlows';
import { expect, test } from '../support/browser/e2eTest';
import { getTextField, openEditForm, saveForm, takePhoto } from '../support/browser/formFlows';
import { signInAndOpenProject } from '../support/browser/projectFlows';
import { DEMO_EMAILS } from '../support/browser/screenshotTest';
import { openSyncTab, syncNow } from '../support/browser/syncFlows';
import { buildPosition } from '../support/geometryBuilders';
import { callOfficeRoute, queryDatabase } from '../support/server/testServer';

const ZOOM = 18;

async function saveAndSync(phone, code) {
  await getTextField(phone, 'Code').fill(code);
  await saveForm(phone);
  await phone.tapButton(/^Sync/);
  await syncNow(phone);
}

async function findServerObject(project, code) {
  const [object] = await queryDatabase(
    `SELECT id, ST_AsGeoJSON(geometry)::json AS geometry, gps_accuracy_meters, attachment_ids FROM feature_object
     WHERE project_id = $1 AND attributes->>'code' = $2`,
    [project.id, code],
  );
  return object;
}

function buildRing(...offsets) {
  return [...offsets, offsets[0]].map(([eastMeters, northMeters]) => buildPosition(eastMeters, northMeters));
}

test('a pipe snapped to a valve has exactly the valve’s coordinates on the server', async ({ phone, project }) => {
  const valveId = await project.addPoint('V-1', [11.100312345, 46.050267891]);
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await phone.setCamera(buildPosition(0, 0), ZOOM);
  await startDrawing(phone, 'Pipes');
  await tapVertices(phone, buildPosition(-40, 40));

  await phone.setCamera([11.10034, 46.05029]);
  await expect(phone.getText('On vertex')).toBeVisible();
  await phone.tapButton('Add vertex');
  await expect(getReadout(phone)).toContainText('2 vertices');
  await finishDrawing(phone);
  await saveAndSync(phone, 'P-1');

  const pipe = await findServerObject(project, 'P-1');
  const comparison = await queryDatabase(
    `SELECT ST_AsBinary(ST_EndPoint(pipe.geometry)) = ST_AsBinary(valve.geometry) AS is_identical
     FROM feature_object pipe, feature_object valve WHERE pipe.id = $1 AND valve.id = $2`,
    [pipe.id, valveId],
  );
  expect(comparison).toEqual([{ is_identical: true }]);
});

test('moving a vertex keeps the id, the hole, the photo and the typed values', async ({ phone, project }) => {
  const exterior = buildRing([-40, -40], [40, -40], [40, 40], [-40, 40]);
  const hole = buildRing([-10, -10], [-10, 10], [10, 10]);
  const zone = { geometry: { type: 'Polygon', coordinates: [exterior, hole] }, attributes: { code: 'Z-1' } };
  const [zoneId] = await project.addObjects('zones', [zone]);
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await openEditForm(phone, buildPosition(25, -25));
  await getTextField(phone, 'Code').fill('Z-2');
  await takePhoto(phone);

  await phone.tapButton('Edit shape');
  await expect(getReadout(phone)).toContainText('7 vertices');
  await tapVertices(phone, exterior[2], buildPosition(70, 70));
  await finishDrawing(phone);
  await saveForm(phone);
  await openSyncTab(phone);
  await syncNow(phone);

  const { id, geometry, attachment_ids: attachmentIds } = await findServerObject(project, 'Z-2');
  expect(id).toBe(zoneId);
  expect(computeDistance(geometry.coordinates[0][2], buildPosition(70, 70))).toBeLessThan(2);
  expect(geometry.coordinates[1]).toEqual(hole);
  expect(attachmentIds).toHaveLength(1);
});

test('an averaged point lies between its fixes and carries their accuracy', async ({ phone, project }) => {
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await startDrawing(phone, 'Hydrants');
  await toggleDrawingOption(phone, 'averaging');
  await phone.tapButton('Use GPS');
  await expect(getReadout(phone)).toContainText('of 10 positions');

  await phone.setGpsFix(buildPosition(10, 0));
  await expect(phone.getButton('Finish')).toBeVisible({ timeout: 30_000 });
  await finishDrawing(phone);
  await saveAndSync(phone, 'H-1');

  const hydrant = await findServerObject(project, 'H-1');
  expect(hydrant.geometry.coordinates[0]).toBeGreaterThan(buildPosition(0, 0)[0]);
  expect(hydrant.geometry.coordinates[0]).toBeLessThan(buildPosition(10, 0)[0]);
  expect(hydrant.gps_accuracy_meters).toBe(3);
});

test('a walked track survives a restart and reaches the server whole', async ({ phone, project }) => {
  const track = [buildPosition(0, 0), buildPosition(20, 0), buildPosition(20, 20), buildPosition(40, 20)];
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await startDrawing(phone, 'Pipes');
  await selectDrawingTool(phone, 'record');
  await expect(getReadout(phone)).toContainText('1 vertex');
  await walkTrack(phone, track[1], track[2]);

  await phone.launch();
  await phone.tapButton('Resume track');
  await walkTrack(phone, track[3]);
  await finishDrawing(phone);
  await saveAndSync(phone, 'P-1');

  expect(await findServerObject(project, 'P-1')).toMatchObject({
    geometry: { coordinates: track },
    gps_accuracy_meters: 3,
  });
});

test('measuring gives a length and an area and creates no object', async ({ phone, project }) => {
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await phone.setCamera(buildPosition(0, 0), ZOOM);
  await startMeasuring(phone);

  await tapVertices(phone, buildPosition(-30, 0), buildPosition(30, 0), buildPosition(30, 60));
  await expect(getReadout(phone)).toContainText(/^1(19|20|21)\sm/);
  await phone.page.getByRole('radio', { name: 'Area' }).click();
  await expect(getReadout(phone)).toContainText(/^1,[78]\d\d\sm²/);
  await phone.tapButton('Close measuring');

  await expect(phone.getButton('Sync')).toBeVisible();
});

test('on the demo data, the next point by GPS takes three taps and its code', async ({ phone }) => {
  test.slow();
  await callOfficeRoute('seed-demo-town');
  await signInAndOpenProject(phone, DEMO_EMAILS.operator, 'Rete idrica', 14);
  await drawObject(phone, 'Idranti', buildPosition(0, 0));
  await getTextField(phone, 'Code').fill('IDR-9001');
  await phone.tapButton('Save and add another');
  await expect(getReadout(phone)).toContainText('Place the point');

  await phone.tapButton('Use GPS');
  await phone.tapButton('Finish');
  await expect(getTextField(phone, 'Code')).toBeFocused();
  await phone.page.keyboard.type('IDR-9002');
  await phone.tapButton('Save and add another');

  await expect(getReadout(phone)).toContainText('Place the point');
  await phone.tapButton('Close drawing');
  await expect(phone.getButton('Sync, 2 changes to sync')).toBeVisible();
});
