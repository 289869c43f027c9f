import { expect, test } from '../support/browser/e2eTest';
import { getObjectSheet } from '../support/browser/formFlows';
import {
  chooseFilter,
  closeSearch,
  findObject,
  getObjectRows,
  openObjectList,
  waitForGpsStatus,
} from '../support/browser/mapFlows';
import { signInAndOpenProject } from '../support/browser/projectFlows';
import { buildPosition } from '../support/geometryBuilders';

test.beforeEach(async ({ phone, project }) => {
  await project.addPoint('IDR-0412', buildPosition(0, 120), { kind: 'wall' });
  await project.addPoint('IDR-0413', buildPosition(-30, 0), { kind: 'pillar' });
  await project.addPoint('IDR-0414', buildPosition(70, 0), { kind: 'pillar' });
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await phone.goOffline();
  await waitForGpsStatus(phone, 'good');
});

test('finds an object offline by its code with two taps', async ({ phone, page }) => {
  await findObject(phone, 'IDR-0412');

  await expect(page.getByTestId('selected-marker')).toBeInViewport();
});

test('lists the nearest objects first', async ({ phone }) => {
  await openObjectList(phone);

  await expect(getObjectRows(phone)).toContainText([/IDR-0413.*30\sm/, /IDR-0414.*70\sm/, /IDR-0412.*120\sm/]);
});

test('applies the filters of the list to the map', async ({ phone, page }) => {
  await openObjectList(phone);
  await chooseFilter(phone, 'Layer', 'Hydrants');
  await chooseFilter(phone, 'Kind', 'wall');
  await expect(getObjectRows(phone)).toHaveCount(1);

  await closeSearch(phone);
  await expect(page.getByTestId('object-marker')).toHaveCount(1);

  await phone.tapButton(/Clear filters/);
  await expect(page.getByTestId('object-marker')).toHaveCount(3);
});

test('guides to an object until arrival', async ({ phone, page }) => {
  await findObject(phone, 'IDR-0412');
  await phone.tapButton('Guide me');
  await expect(page.getByTestId('guidance-card')).toContainText('120 m north');
  await expect(page.locator('.map-polyline')).toHaveCount(1);

  await phone.setGpsFix(buildPosition(40, 120));
  await expect(page.getByTestId('guidance-card')).toContainText('40 m west');

  await phone.setGpsFix(buildPosition(1, 120));
  await phone.tapButton('Open');
  await expect(getObjectSheet(phone)).toContainText('IDR-0412');
});
