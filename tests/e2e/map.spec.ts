import { drawObject } from '../support/browser/drawingFlows';
import { expect, test } from '../support/browser/e2eTest';
import { getObjectSheet, getTextField, saveForm } from '../support/browser/formFlows';
import { searchAddress, toggleLayer, waitForGpsStatus } from '../support/browser/mapFlows';
import { downloadProject, openProject, signInAndOpenProject } from '../support/browser/projectFlows';
import { closeProject } from '../support/browser/syncFlows';
import { buildLine, buildPoint, buildPolygon, buildPosition, listGridOffsets } from '../support/geometryBuilders';

const HYDRANT_POSITION = buildPosition(40, 60);

function openMap(phone, project, zoomMax = undefined) {
  return signInAndOpenProject(phone, project.operator.email, project.name, zoomMax);
}

/** Returns the test id of the topmost tile in the middle of the screen that has loaded. */
function getCenterTileId(page) {
  return page.evaluate(() => {
    const isAtCenter = (tile: Element) => {
      const { left, right, top, bottom } = tile.getBoundingClientRect();
      return left <= innerWidth / 2 && right >= innerWidth / 2 && top <= innerHeight / 2 && bottom >= innerHeight / 2;
    };
    const hasTile = (testId: string) => [...document.querySelectorAll(`[data-testid=${testId}]`)].some(isAtCenter);
    return ['stored-tile', 'grid-tile'].find(hasTile);
  });
}

test('acceptance 2: a downloaded project shows its tiles and layers offline', async ({ phone, page, project }) => {
  await project.addPoint('H-1', HYDRANT_POSITION);
  await project.addObjects('pipes', [{ geometry: buildLine([-80, 0], [80, 0]), attributes: { code: 'P-1' } }]);
  await project.addObjects('zones', [{ geometry: buildPolygon(30), attributes: { code: 'Z-1' } }]);
  await phone.signIn(project.operator.email);
  await downloadProject(phone, project.name, 16);

  await phone.goOffline();
  await phone.launch();
  await openProject(phone, project.name);

  await expect(phone.getText('Offline · work is saved')).toBeVisible();
  await expect.poll(() => getCenterTileId(page)).toBe('stored-tile');
  await expect(page.getByTestId('object-marker')).toHaveCount(1);
  await expect(page.locator('.map-polyline')).toHaveCount(1);
  await expect(page.locator('.map-polygon')).toHaveCount(1);
});

test('enlarges tiles past the downloaded zoom, and shows the grid only outside them', async ({
  phone,
  page,
  project,
}) => {
  await openMap(phone, project, 16);

  await phone.setCamera(buildPosition(0, 0), 19);
  await expect.poll(() => getCenterTileId(page)).toBe('stored-tile');

  await phone.setCamera(buildPosition(30_000, 0), 19);
  await expect.poll(() => getCenterTileId(page)).toBe('grid-tile');
});

test('adds by tap while location is off, and finds the position once it is on', async ({ phone, page, project }) => {
  await phone.setDevice({ gpsState: 'off' });
  await openMap(phone, project);
  await waitForGpsStatus(phone, 'off');

  await drawObject(phone, 'Hydrants', HYDRANT_POSITION);
  await getTextField(phone, 'Code').fill('H-1');
  await saveForm(phone);
  await expect(page.getByTestId('pending-badge')).toBeVisible();

  await phone.setGpsFix(buildPosition(0, 0));
  await waitForGpsStatus(phone, 'good');
  await expect(page.getByTestId('position-marker')).toBeVisible();
});

test('hides a layer', async ({ phone, page, project }) => {
  await project.addPoint('H-1', HYDRANT_POSITION);
  await openMap(phone, project);
  await expect(page.getByTestId('object-marker')).toHaveCount(1);

  await toggleLayer(phone, 'Hydrants');

  await expect(page.getByTestId('object-marker')).toHaveCount(0);
});

test('opens a cluster into its points', async ({ phone, page, project }) => {
  const hydrants = listGridOffsets(3, 4).map((offset) => ({ geometry: buildPoint(offset), attributes: { code: 'H' } }));
  await project.addObjects('hydrants', hydrants);
  await openMap(phone, project);
  await phone.setCamera(buildPosition(0, 0), 16);
  await expect(page.getByTestId('cluster-marker')).toHaveCount(1);

  await phone.tapCoordinate(buildPosition(0, 0));

  await expect(page.getByTestId('object-marker')).toHaveCount(9);
});

test('asks which of several objects under a tap to open', async ({ phone, page, project }) => {
  await project.addPoint('H-1', HYDRANT_POSITION);
  await project.addObjects('pipes', [{ geometry: buildLine([40, 0], [40, 100]), attributes: { code: 'P-1' } }]);
  await openMap(phone, project);
  await expect(page.getByTestId('object-marker')).toBeVisible();

  await phone.tapCoordinate(HYDRANT_POSITION);
  await phone.tapButton(/P-1/);

  await expect(getObjectSheet(phone)).toContainText('P-1');
});

test('shows a found address on the map', async ({ phone, page, project }) => {
  const [longitude, latitude] = buildPosition(-70, 90);
  await project.addAddresses([{ street: 'Piazza dell’Unità', number: '4', city: 'Borgo', longitude, latitude }]);
  await openMap(phone, project);

  await searchAddress(phone, 'piazza unita');
  await page.getByTestId('address-row').click();

  await expect(page.getByTestId('address-marker')).toBeVisible();
  await expect
    .poll(() => phone.getCamera())
    .toMatchObject({ center: [expect.closeTo(longitude, 4), expect.closeTo(latitude, 4)] });
});

test('reopens with the same view and layers after a restart', async ({ phone, page, project }) => {
  await project.addPoint('H-1', HYDRANT_POSITION);
  await openMap(phone, project);
  await phone.setCamera(HYDRANT_POSITION, 18.5);
  await toggleLayer(phone, 'Pipes');
  await closeProject(phone);
  await openProject(phone, project.name);

  await phone.launch();
  await openProject(phone, project.name);

  expect(await phone.getCamera()).toEqual({
    center: HYDRANT_POSITION.map((coordinate) => expect.closeTo(coordinate, 5)),
    zoom: expect.closeTo(18.5, 1),
  });
  await phone.tapButton('Layers and tools');
  await expect(page.getByRole('switch', { checked: false })).toHaveAccessibleName('Pipes');
});
