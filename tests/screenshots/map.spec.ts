import { drawObject } from '../support/browser/drawingFlows';
import { saveForm } from '../support/browser/formFlows';
import {
  chooseFilter,
  closeSearch,
  findObject,
  getObjectRows,
  openObjectList,
  searchAddress,
  waitForGpsStatus,
} from '../support/browser/mapFlows';
import { signInAndOpenProject } from '../support/browser/projectFlows';
import { DEMO_EMAILS, expect, test } from '../support/browser/screenshotTest';
import { buildLine, buildPosition, listGridOffsets } from '../support/geometryBuilders';
import { createTestProject, listServerObjects } from '../support/server/TestProject';

const ZOOM = 17;
const CENTER = buildPosition(0, 0);

async function getDemoPosition(code: string) {
  const objects = await listServerObjects('rete-idrica');
  return objects.find((object) => object.attributes.codice === code).geometry.coordinates;
}

test.describe('on the water network', () => {
  test.beforeEach(({ phone }) => signInAndOpenProject(phone, DEMO_EMAILS.operator, 'Rete idrica', ZOOM));

  test('map states', async ({ phone, page, capture }) => {
    await waitForGpsStatus(phone, 'good');
    await capture('map-clusters');

    await phone.setCamera(CENTER, ZOOM);
    await capture('map-online');

    await phone.tapButton(phone.t('map.layers.open'));
    await capture('map-layers');
    await phone.tapButton(phone.t('common.close'));

    await phone.tapButton(phone.t('map.toolbar.add'));
    await capture('map-layer-chooser');
    await phone.tapButton(phone.t('common.close'));

    await phone.tapCoordinate(await getDemoPosition('VAL-0031'));
    await capture('map-several-objects');
    await phone.tapButton(phone.t('common.close'));

    await phone.goOffline();
    await phone.setCamera(CENTER, ZOOM);
    for (const [layerName, code, ...offsets] of [
      ['Condotte', 'CON-0900', [-60, 60], [-20, 95], [40, 100]],
      ['Idranti', 'IDR-0900', [60, 45]],
    ]) {
      await drawObject(phone, layerName, ...offsets.map((offset) => buildPosition(...offset)));
      await page.getByRole('textbox').first().fill(code);
      await saveForm(phone);
    }
    await phone.setCamera(CENTER, ZOOM);
    await capture('map-offline');

    await phone.setDevice({ fontScale: 1.3 });
    await capture('map-large-text');
    await phone.setDevice({ fontScale: 1 });

    await phone.setCamera(buildPosition(1050, 0), ZOOM);
    await capture('map-outside-project');

    await phone.setCamera(CENTER, ZOOM);
    await phone.tapButton(phone.t('map.toolbar.address'));
    await capture('address-offline-tooltip');
  });

  test('GPS states', async ({ phone, capture }) => {
    await phone.setCamera(CENTER, ZOOM);
    await phone.setGpsFix(CENTER, 35);
    await waitForGpsStatus(phone, 'poor', '35 m');
    await capture('map-gps-poor');

    for (const gpsState of ['off', 'searching', 'approximate', 'denied'] as const) {
      await phone.setDevice({ gpsState });
      await waitForGpsStatus(phone, gpsState);
      await capture(`map-gps-${gpsState}`);
    }
    await phone.tapButton(/^GPS/);
    await capture('map-gps-permission');
  });

  test('address search', async ({ phone, page, capture }) => {
    await searchAddress(phone, '');
    await capture('address-idle');

    const field = page.getByRole('searchbox');
    await page.route('**/search?q=Corso', () => undefined);
    await field.fill('Corso');
    await capture('address-searching');

    await page.route('**/search?q=Piazza', (route) => route.abort());
    await field.fill('Piazza');
    await expect(phone.getButton(phone.t('common.retry'))).toBeVisible();
    await capture('address-failed');

    await field.fill('Xyzzy');
    await expect(phone.getText(phone.t('search.address.noneTitle'))).toBeVisible();
    await capture('address-none');

    await field.fill('via roma 1');
    await expect(page.getByTestId('address-row').first()).toBeVisible();
    await capture('address-results');

    await page.getByTestId('address-row').first().click();
    await capture('address-on-map');
  });

  test('object list', async ({ phone, page, capture }) => {
    await waitForGpsStatus(phone, 'good');
    await phone.setCamera(CENTER, 16);
    await openObjectList(phone);
    await expect(getObjectRows(phone).first()).toBeVisible();
    await capture('list-nearest');

    await page.getByRole('searchbox').fill('idr-9999');
    await capture('list-none');
    await page.getByRole('searchbox').fill('');

    await chooseFilter(phone, phone.t('search.filters.layer'), 'Idranti');
    await page.getByRole('checkbox').nth(1).click();
    await capture('list-filter-choices');
    await page.getByRole('radio').nth(2).click();
    await capture('list-filtered');

    await closeSearch(phone);
    await capture('map-filtered');
  });

  test('Guide me', async ({ phone, capture }) => {
    await waitForGpsStatus(phone, 'good');
    await findObject(phone, 'IDR-0416');
    await capture('map-selected');

    await phone.tapButton(phone.t('objects.guideMe'));
    await capture('guide-walking');

    await phone.setGpsFix(await getDemoPosition('IDR-0416'));
    await expect(phone.getText(phone.t('tools.guidance.arrived'))).toBeVisible();
    await capture('guide-arrived');

    await phone.setDevice({ gpsState: 'off' });
    await waitForGpsStatus(phone, 'off');
    await capture('guide-no-gps');
  });
});

test('no layer of a type', async ({ phone, capture }) => {
  await signInAndOpenProject(phone, DEMO_EMAILS.operator, 'Illuminazione pubblica', 16);
  await phone.setCamera(CENTER, 16);
  await capture('map-dense-points');

  await phone.tapButton(phone.t('map.toolbar.add'));
  await capture('map-no-layer-of-type');
});

test('missing tiles and omitted shapes', async ({ phone, capture }) => {
  const project = await createTestProject({ hasBasemap: false });
  const branches = listGridOffsets(23, 12).map(([east, north]) => buildLine([east, north], [east + 5, north]));
  const mains = [-120, -40, 40, 120].map((east) => buildLine([east, -150], [east + 10, 150]));
  await project.addObjects(
    'pipes',
    [...branches, ...mains].map((geometry, index) => ({ geometry, attributes: { code: `P-${index}` } })),
  );
  await signInAndOpenProject(phone, project.operator.email, project.name);

  await expect(phone.getText(phone.t('map.omittedShapes'))).toBeVisible();
  await capture('map-missing-tiles-and-omitted-shapes');
});
