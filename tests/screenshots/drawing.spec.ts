import {
  finishDrawing,
  getReadout,
  selectDrawingTool,
  startDrawing,
  startMeasuring,
  tapVertices,
  toggleDrawingOption,
  walkTrack,
} from '../support/browser/drawingFlows';
import { waitForGpsStatus } from '../support/browser/mapFlows';
import { signInAndOpenProject } from '../support/browser/projectFlows';
import { DEMO_EMAILS, expect, test } from '../support/browser/screenshotTest';
import { buildPosition } from '../support/geometryBuilders';
import { queryDatabase } from '../support/server/testServer';

const ZOOM = 17;
const CENTER = buildPosition(0, 0);
const OUTLINE = [buildPosition(-75, 120), buildPosition(70, 135), buildPosition(85, 30), buildPosition(45, -20)];

test.beforeEach(async ({ phone }) => {
  await signInAndOpenProject(phone, DEMO_EMAILS.operator, 'Rete idrica', ZOOM);
  await phone.setCamera(CENTER, ZOOM);
});

test('drawing a polygon', async ({ phone, capture }) => {
  await phone.setGpsFix(buildPosition(-60, -10));
  await startDrawing(phone, 'Aree di rispetto');
  await capture('drawing-empty');

  await tapVertices(phone, OUTLINE[0], OUTLINE[1]);
  await phone.tapButton(phone.t('drawing.finish'));
  await capture('drawing-too-few-vertices');

  await tapVertices(phone, OUTLINE[2], OUTLINE[3]);
  await phone.setCamera(buildPosition(-25, 25));
  await capture('drawing-polygon');

  await tapVertices(phone, buildPosition(105, 95));
  await capture('drawing-self-crossing');

  await phone.tapButton(phone.t('drawing.undo'));
  await phone.tapButton(phone.t('drawing.tools.title'));
  await capture('drawing-tools');

  await phone.tapButton(phone.t('common.close'));
  await phone.tapButton(phone.t('drawing.close.create'));
  await capture('drawing-discard');

  await phone.tapButton(phone.t('drawing.discard.cancel'));
  await phone.setDevice({ fontScale: 1.3 });
  await capture('drawing-large-text');

  await phone.setDevice({ fontScale: 1 });
  await finishDrawing(phone);
  await phone.tapButton(phone.t('form.editGeometry.polygon'));
  await expect(phone.getText(phone.t('drawing.notices.selectVertex'))).toBeVisible();
  await capture('geometry-editing');

  await tapVertices(phone, OUTLINE[2]);
  await capture('geometry-editing-vertex');
});

test('placing a point', async ({ phone, capture }) => {
  await startDrawing(phone, 'Idranti');
  await phone.setGpsFix(buildPosition(-30, 40), 18);
  await waitForGpsStatus(phone, 'poor', '18 m');
  await phone.tapButton(phone.t('drawing.actions.placeGpsPoint'));
  await capture('drawing-fix-refused');
  await phone.setDevice({ fontScale: 1.3 });
  await capture('drawing-notice-large-text');
  await phone.setDevice({ fontScale: 1 });

  await phone.setGpsFix(buildPosition(-30, 40));
  await waitForGpsStatus(phone, 'good');
  await toggleDrawingOption(phone, 'averaging');
  await phone.tapButton(phone.t('drawing.actions.placeGpsPoint'));
  await expect(getReadout(phone)).toContainText(/[4-9] \w+ 10/, { timeout: 15_000 });
  await capture('drawing-averaging');

  await phone.tapButton(phone.t('drawing.averaging.useNow'));
  await capture('drawing-point');

  await phone.setDevice({ gpsState: 'denied' });
  await waitForGpsStatus(phone, 'denied');
  await tapVertices(phone, buildPosition(2200, 0));
  await capture('drawing-outside-extent');
});

test('drawing a line', async ({ phone, capture }) => {
  const [{ geometry }] = await queryDatabase(
    `SELECT ST_AsGeoJSON(geometry)::json AS geometry FROM feature_object WHERE attributes->>'codice' = 'VAL-0031'`,
  );
  const [longitude, latitude] = geometry.coordinates;
  await startDrawing(phone, 'Condotte');
  await phone.setCamera([longitude + 0.00003, latitude + 0.00002], ZOOM + 1);
  await tapVertices(phone, [longitude - 0.0007, latitude + 0.0005], [longitude - 0.0002, latitude + 0.0004]);
  await expect(phone.getText(phone.t('drawing.snap.vertex'))).toBeVisible();
  await capture('drawing-line-snapping');
});

test('recording a track', async ({ phone, capture }) => {
  await phone.setGpsFix(buildPosition(-90, 90));
  await startDrawing(phone, 'Condotte');
  await selectDrawingTool(phone, 'record');
  await walkTrack(phone, buildPosition(-60, 85), buildPosition(-35, 60), buildPosition(-25, 25), CENTER);
  await capture('drawing-recording');

  await phone.launch();
  await expect(phone.getButton(phone.t('drawing.recording.resume'))).toBeVisible();
  await capture('drawing-track-recovered');
});

test('measuring', async ({ phone, capture }) => {
  await startMeasuring(phone);
  await tapVertices(phone, ...OUTLINE);
  await capture('measure-length');

  await phone.page.getByRole('radio', { name: phone.t('drawing.measure.polygon') }).click();
  await capture('measure-area');
});
