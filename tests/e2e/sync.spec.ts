import { expect, test } from '../support/browser/e2eTest';
import { getObjectSheet, openObjectSheet } from '../support/browser/formFlows';
import { openProject, signInAndOpenProject } from '../support/browser/projectFlows';
import { addHydrant, editPressure, openSyncTab, openTab, syncNow } from '../support/browser/syncFlows';
import { TEST_CENTER } from '../support/server/testLayers';
import { updateServerObject } from '../support/server/TestProject';
import { queryDatabase } from '../support/server/testServer';

const POSITIONS = [
  [11.0995, 46.05],
  [11.1, 46.0503],
  [11.1005, 46.05],
];

async function reopenProject(phone, project) {
  await openTab(phone, 'projects');
  await openProject(phone, project.name);
}

async function expectSyncState(phone, position, label) {
  await openObjectSheet(phone, position);
  await expect(getObjectSheet(phone).getByText(label, { exact: true })).toBeVisible();
}

async function listServerCodes(project) {
  return (await project.listObjects()).map(({ attributes }) => attributes.code).sort();
}

/** Leaves the app on the conflict screen of a hydrant whose pressure the phone changed, and `attributes` the office. */
async function openConflict(phone, project, attributes) {
  const objectId = await project.addPoint('H-1', TEST_CENTER, { pressure: 4, couplings: 2 });
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await updateServerObject(objectId, { attributes });
  await editPressure(phone, TEST_CENTER, '5');
  await openSyncTab(phone);
  await syncNow(phone, 'partial');
  await expect(phone.page.getByTestId('pending-item')).toContainText('Conflict');
  await phone.tapButton(/^H-1/);
}

test('acceptance 7: three new objects and two photos reach the server', async ({ phone, project }) => {
  await signInAndOpenProject(phone, project.operator.email, project.name);
  for (const [index, position] of POSITIONS.entries())
    await addHydrant(phone, `H-${index}`, position, { hasPhoto: index < 2 });
  await openSyncTab(phone);

  await syncNow(phone, 'upToDate');

  expect(await listServerCodes(project)).toEqual(['H-0', 'H-1', 'H-2']);
  expect(await queryDatabase('SELECT id FROM attachment WHERE project_id = $1', [project.id])).toHaveLength(2);
  await reopenProject(phone, project);
  for (const position of POSITIONS) await expectSyncState(phone, position, 'Synced');
});

test('acceptance 8: one rejected object shows its reason and the others sync', async ({ phone, project, page }) => {
  await signInAndOpenProject(phone, project.operator.email, project.name);
  for (const [index, code] of ['H-0', 'H-TOO-LONG', 'H-2'].entries()) await addHydrant(phone, code, POSITIONS[index]);
  await openSyncTab(phone);
  // The office tightens the rule after the phone has read the schema, so the server is the one that rejects.
  let schemaChange;
  await page.route('**/sync/objects*', async (route) => {
    await (schemaChange ??= project.setField('hydrants', { key: 'code', maxLength: 5 }));
    await route.continue();
  });

  await syncNow(phone, 'partial');

  await expect(page.getByTestId('pending-item')).toHaveText(/H-TOO-LONG.*Error.*A text is too long\./);
  expect(await listServerCodes(project)).toEqual(['H-0', 'H-2']);
  await expect(phone.getText('1 change waiting')).toBeVisible();
});

test('acceptance 9: an edit on both sides is a conflict, and Keep server replaces the local copy', async ({
  phone,
  project,
}) => {
  await openConflict(phone, project, { pressure: 7.5 });

  await phone.tapButton('Keep server');

  await reopenProject(phone, project);
  await expectSyncState(phone, TEST_CENTER, 'Synced');
  await expect(getObjectSheet(phone)).toContainText('7.5');
});

test('Keep mine overwrites the server', async ({ phone, project }) => {
  await openConflict(phone, project, { pressure: 7.5 });

  await phone.tapButton('Keep mine');

  await expect.poll(() => project.listObjects()).toMatchObject([{ attributes: { pressure: 5 } }]);
});

test('Keep selected values joins the changes of both sides', async ({ phone, project }) => {
  await openConflict(phone, project, { couplings: 3 });

  await phone.tapButton('Keep selected values');

  await expect.poll(() => project.listObjects()).toMatchObject([{ attributes: { pressure: 5, couplings: 3 } }]);
});

test('a sync from the map shows a colleague’s new object', async ({ phone, project }) => {
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await project.addPoint('H-9', TEST_CENTER);
  await phone.tapButton(/^Sync/);

  await phone.tapButton('Sync now');
  await expect(phone.getText('Last sync')).toBeVisible();
  await phone.tapButton('Back');

  await openObjectSheet(phone, TEST_CENTER);
  await expect(getObjectSheet(phone)).toContainText('H-9');
});

test('Sync now works after an offline launch, once the phone reconnects', async ({ phone, project }) => {
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await addHydrant(phone, 'H-1', TEST_CENTER);
  await phone.goOffline();
  await phone.launch();
  await openTab(phone, 'sync');
  await phone.tapButton('Sync now');
  await expect(phone.getText('Needs a connection.')).toBeVisible();

  await phone.goOnline();

  await syncNow(phone);
  expect(await listServerCodes(project)).toEqual(['H-1']);
});
