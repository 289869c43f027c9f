import { finishDrawing, getReadout, startDrawing, tapVertices } from '../support/browser/drawingFlows';
import { expect, test } from '../support/browser/e2eTest';
import { downloadProject, openProject, signInAndOpenProject } from '../support/browser/projectFlows';
import { openTab } from '../support/browser/syncFlows';
import { buildPosition } from '../support/geometryBuilders';

const ZOOM = 17;

test('acceptance 4: finishing a polygon after 2 vertices asks for at least 3', async ({ phone, project }) => {
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await startDrawing(phone, 'Zones');
  await tapVertices(phone, buildPosition(-40, 60), buildPosition(40, 60));

  await phone.tapButton('Finish');

  await expect(phone.getText('at least 3 vertices')).toBeVisible();
  await expect(getReadout(phone)).toContainText('2 vertices');
});

test('acceptance 5: a square of 100 m by 100 m reads 1.00 ha', async ({ phone, project }) => {
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await startDrawing(phone, 'Zones');
  const corners = [buildPosition(-50, -50), buildPosition(50, -50), buildPosition(50, 50), buildPosition(-50, 50)];

  for (const [index, corner] of corners.entries()) {
    await phone.setCamera(corner, ZOOM);
    await phone.tapButton('Add vertex');
    await expect(getReadout(phone)).toContainText(`${index + 1} vert`);
  }

  await expect(getReadout(phone)).toContainText('1.00 ha');
});

test('acceptance 6: a 12 m fix is refused at a threshold of 5 m', async ({ phone, project }) => {
  await phone.signIn(project.operator.email);
  await openTab(phone, 'settings');
  for (let step = 0; step < 5; step++) await phone.tapButton('Lower the threshold');
  await openTab(phone, 'projects');
  await downloadProject(phone, project.name);
  await phone.launch();
  await openProject(phone, project.name);
  await startDrawing(phone, 'Pipes');
  await phone.setGpsFix(buildPosition(0, 0), 12);
  await expect(phone.getText('± 12 m')).toBeVisible();

  await phone.tapButton('Add GPS vertex');

  await expect(phone.getText('GPS accuracy is 12 m, worse than your 5 m threshold')).toBeVisible();
  await expect(getReadout(phone)).toContainText('Add the first vertex');
});

test('the drawing is still there after leaving its form', async ({ phone, project }) => {
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await startDrawing(phone, 'Pipes');
  await tapVertices(phone, buildPosition(-40, 60), buildPosition(40, 60));
  await finishDrawing(phone);

  await phone.tapButton('Close');

  await expect(getReadout(phone)).toContainText('2 vertices');
});

test('the crosshair marks the centre of the map', async ({ phone, project, page }) => {
  await signInAndOpenProject(phone, project.operator.email, project.name);

  await startDrawing(phone, 'Zones');

  await phone.waitUntilSettled();
  expect(await page.getByTestId('crosshair').boundingBox()).toEqual(await page.getByTestId('map-frame').boundingBox());
});
