import { drawObject, finishDrawing, getReadout, tapVertices } from '../support/browser/drawingFlows';
import { expect, test } from '../support/browser/e2eTest';
import {
  chooseOption,
  getObjectSheet,
  getSelectField,
  getTextField,
  openEditForm,
  openObjectSheet,
  saveForm,
} from '../support/browser/formFlows';
import { signInAndOpenProject } from '../support/browser/projectFlows';
import { addHydrant, openSyncTab, syncNow } from '../support/browser/syncFlows';
import { buildPosition } from '../support/geometryBuilders';
import { buildField, TEST_CENTER } from '../support/server/testLayers';

test('acceptance 3: a point is saved only with its required field, then shows as pending', async ({
  phone,
  project,
  page,
}) => {
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await phone.goOffline();
  await drawObject(phone, 'Hydrants', TEST_CENTER);

  await phone.tapButton('Save');
  await expect(phone.getText('Fill in this field.')).toBeVisible();
  await getTextField(phone, 'Code').fill('H-1');
  await saveForm(phone);

  await expect(page.getByTestId('object-marker')).toHaveCount(1);
  await expect(page.getByTestId('pending-badge')).toHaveCount(1);
});

/** Appends enough fields to the hydrants that the last one, which is required, is off screen. */
async function addOffscreenRequiredField(project) {
  for (let index = 1; index <= 12; index++) {
    await project.setField(
      'hydrants',
      buildField(`check${index}`, `Check ${index}`, 'text', { required: index === 12 }),
    );
  }
}

test('the form of a failed change opens at the first invalid field', async ({ phone, project }) => {
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await addHydrant(phone, 'H-1', TEST_CENTER);
  await addOffscreenRequiredField(project);
  await openSyncTab(phone);
  await syncNow(phone, 'partial');

  await phone.tapButton(/H-1/);

  await expect(phone.getText('Fill in this field.')).toBeInViewport();
});

test('Save scrolls to the first invalid field', async ({ phone, project }) => {
  await addOffscreenRequiredField(project);
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await drawObject(phone, 'Hydrants', TEST_CENTER);
  await getTextField(phone, 'Code').fill('H-1');

  await phone.tapButton('Save');

  await expect(phone.getText('Fill in this field.')).toBeInViewport();
});

test('a double tap on Save creates one object', async ({ phone, project }) => {
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await drawObject(phone, 'Hydrants', TEST_CENTER);
  await getTextField(phone, 'Code').fill('H-1');

  await phone.getButton('Save').dblclick();
  await expect(phone.getButton('Save')).toBeHidden();
  await openSyncTab(phone);
  await syncNow(phone);

  expect(await project.listObjects()).toHaveLength(1);
});

test('discarding a new form returns to its drawing', async ({ phone, project }) => {
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await drawObject(phone, 'Pipes', TEST_CENTER, buildPosition(40, 0));
  await getTextField(phone, 'Code').fill('P-1');

  await phone.tapButton('Close');
  await phone.tapButton('Discard');

  await expect(getReadout(phone)).toContainText('2 vertices');
});

test('a new form starts with the defaults of the project file', async ({ phone, project, page }) => {
  await project.setField('hydrants', { key: 'couplings', default: '2' });
  await project.setField('hydrants', { key: 'inspected', default: 'today' });
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await page.clock.setSystemTime('2030-05-14T10:00:00Z');

  await drawObject(phone, 'Hydrants', TEST_CENTER);

  await expect(getTextField(phone, 'Couplings')).toHaveValue('2');
  await expect(getSelectField(phone, 'Inspected')).toContainText('14 May 2030');
});

test('Save and add another leads to a form with the last values and the code in focus', async ({ phone, project }) => {
  await project.setField('hydrants', { key: 'kind', defaultToLastValue: true });
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await drawObject(phone, 'Hydrants', TEST_CENTER);
  await getTextField(phone, 'Code').fill('H-1');
  await chooseOption(phone, 'Kind', 'wall');

  await phone.tapButton('Save and add another');
  await expect(getReadout(phone)).toContainText('Place the point');
  await tapVertices(phone, buildPosition(40, 0));
  await finishDrawing(phone);

  await expect(getSelectField(phone, 'Kind')).toContainText('wall');
  await expect(getTextField(phone, 'Code')).toHaveValue('');
  await expect(getTextField(phone, 'Code')).toBeFocused();
});

test('deleting a synced object from its form deletes it on the server', async ({ phone, project, page }) => {
  await project.addPoint('H-1', TEST_CENTER);
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await openEditForm(phone, TEST_CENTER);

  await phone.tapButton('Delete object');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(phone.getButton('Save')).toBeHidden();
  await openSyncTab(phone);
  await syncNow(phone);

  expect(await project.listObjects()).toEqual([]);
});

test('a date picked at 00:30 in Rome reaches the server as that calendar date', async ({ phone, project, page }) => {
  await project.addPoint('H-1', TEST_CENTER);
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await page.clock.setSystemTime('2026-03-29T00:30:00+01:00');
  await openEditForm(phone, TEST_CENTER);

  await getSelectField(phone, 'Inspected').click();
  await phone.tapButton('OK');
  await saveForm(phone);
  await openSyncTab(phone);
  await syncNow(phone);

  expect(await project.listObjects()).toMatchObject([{ attributes: { inspected: '2026-03-29' } }]);
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a date reads as the calendar date that was stored', async ({ phone, project }) => {
    await project.addPoint('H-1', TEST_CENTER, { inspected: '2026-03-29' });
    await signInAndOpenProject(phone, project.operator.email, project.name);

    await openObjectSheet(phone, TEST_CENTER);

    await expect(getObjectSheet(phone)).toContainText('29 Mar 2026');
  });
});
