import { createTestProject, updateServerObject } from '../../support/server/TestProject';
import type { TestDevice } from '../support/TestDevice';
import { dropRequest, respondWithHtml } from '../support/TestNetwork';
import { prepareProject, prepareTeam, signInDevice } from '../support/testTeam';

const TWO_PAGES_OF_POINTS = Array.from({ length: 1200 }, (_, index) => ({
  geometry: { type: 'Point', coordinates: [11.1, 46.05] },
  attributes: { code: `P${index}` },
}));

async function countObjects(device: TestDevice) {
  return (await device.services.database.getAll('SELECT 1 FROM objects')).length;
}

function dropSecondPage(device: TestDevice) {
  const route = `GET /projects/${device.project.id}/objects`;
  device.network.intercept(route, (request) => request.deliver(), 1);
  device.network.intercept(route, dropRequest);
}

test("a sync brings a colleague's creation, edit, link and deletion", async () => {
  const { device, colleague, firstId, secondId } = await prepareTeam();
  const objectId = await colleague.addPoint('H3');
  await colleague.link(objectId, firstId);
  await colleague.edit(firstId, { pressure: 4 });
  await colleague.services.objects.delete(secondId);
  await colleague.sync();

  await device.sync();

  expect(await device.getObject(firstId)).toMatchObject({ syncState: 'synced', attributes: { pressure: 4 } });
  expect(await device.listLinkedIds(firstId)).toEqual([objectId]);
  expect(await device.getObject(secondId)).toBeNull();
});

test('a sync notifies the screens before it resolves', async () => {
  const { device } = await prepareProject();
  const listener = jest.fn();
  device.services.changes.subscribe(listener);

  await device.sync();

  expect(listener).toHaveBeenCalled();
});

test('a pull leaves the content and base version of a pending object', async () => {
  const { device, firstId } = await prepareProject();
  await device.edit(firstId, { pressure: 4 });
  await updateServerObject(firstId, { attributes: { pressure: 5 } });
  device.network.intercept('POST /sync/objects', respondWithHtml(502));

  await device.sync();

  expect(await device.getObject(firstId)).toMatchObject({ serverVersion: 1, attributes: { pressure: 4 } });
});

test('discarding a change adopts the copy pulled in the meantime', async () => {
  const { device, firstId } = await prepareProject();
  await device.edit(firstId, { pressure: 4 });
  await updateServerObject(firstId, { attributes: { pressure: 5 } });
  await device.sync({ onlyFailed: true });

  await device.services.pendingChanges.discard({ id: firstId, kind: 'update' });

  expect(await device.getObject(firstId)).toMatchObject({ syncState: 'synced', attributes: { pressure: 5 } });
});

describe('when a pull changes an object whose form is open', () => {
  async function prepareOpenForm() {
    const { device, firstId } = await prepareProject();
    const formValues = await device.services.objects.openForEditing(firstId);
    await updateServerObject(firstId, { attributes: { notes: 'Leaking' } });
    await device.sync();
    return { device, firstId, formValues };
  }

  test('saving the form gives a conflict', async () => {
    const { device, formValues } = await prepareOpenForm();

    await device.services.objects.save({ ...formValues, attributes: { pressure: 4, notes: null } });

    expect(await device.sync()).toMatchObject({ conflicts: 1 });
  });

  test('closing the form unchanged adopts the copy', async () => {
    const { device, firstId } = await prepareOpenForm();

    await device.services.objects.closeForEditing(firstId);

    expect(await device.getObject(firstId)).toMatchObject({ serverVersion: 2, attributes: { notes: 'Leaking' } });
  });

  test('a launch adopts the copy', async () => {
    const { device, firstId } = await prepareOpenForm();

    await device.launch();

    expect(await device.getObject(firstId)).toMatchObject({ serverVersion: 2 });
  });

  test('a launch keeps the base version of a form in a recovery record', async () => {
    const { device, firstId, formValues } = await prepareOpenForm();
    await device.services.recovery.set('form', formValues);

    await device.launch();

    expect(await device.getObject(firstId)).toMatchObject({ serverVersion: 1 });
  });
});

test('an interrupted pull resumes after its last stored page', async () => {
  const { device, project } = await prepareProject();
  await project.addObjects('hydrants', TWO_PAGES_OF_POINTS);
  dropSecondPage(device);
  await device.sync();
  device.network.reset();

  await device.sync();

  expect(device.network.listRequests(`GET /projects/${project.id}/objects`)).toHaveLength(1);
  expect(await countObjects(device)).toBe(1202);
});

test('a failed first download keeps no object, and the next one is complete', async () => {
  const project = await createTestProject({ hasBasemap: false });
  await project.addObjects('hydrants', TWO_PAGES_OF_POINTS);
  const device = await signInDevice(project, project.operator);
  dropSecondPage(device);

  await expect(device.download()).rejects.toMatchObject({ kind: 'network' });
  expect(await countObjects(device)).toBe(0);

  device.network.reset();
  await device.download();
  expect(await countObjects(device)).toBe(1200);
});

test('a launch removes a first download that the end of the process interrupted', async () => {
  const project = await createTestProject({ hasBasemap: false });
  await project.addPoint('H1', [11.1, 46.05]);
  const device = await signInDevice(project, project.operator);
  await device.services.projectData.download(project.id);

  await device.launch();

  expect(await countObjects(device)).toBe(0);
});

test("a page that arrives after the project's data was removed is dropped", async () => {
  const { device, project } = await prepareProject();
  await project.addPoint('H3', [11.1, 46.05]);
  device.network.intercept(`GET /projects/${project.id}/objects`, async (request) => {
    await device.services.projectDownloads.remove(project.id);
    return request.deliver();
  });

  await device.sync();

  expect(await countObjects(device)).toBe(0);
});

test('a full disk during a second download leaves the earlier map and the pending edits', async () => {
  const { device, project, firstId } = await prepareProject({ hasBasemap: true });
  await device.download(project.id, 12);
  const tilePackage = await device.services.tilePackages.get(project.id);
  await device.edit(firstId, { pressure: 4 });
  const { fileStorage } = device.platform;
  const tileDirectory = `${device.services.directory}/tiles`;
  const packageNames = await fileStorage.listDirectory(tileDirectory);
  device.network.intercept('GET /tiles', (request) => request.deliver(), 8);
  device.network.intercept('GET /tiles', (request) => {
    fileStorage.availableBytes = 0;
    return request.deliver();
  });

  await expect(device.download(project.id, 18)).rejects.toMatchObject({ code: 'storageFull' });

  expect(await device.services.tilePackages.get(project.id)).toEqual(tilePackage);
  expect(await fileStorage.listDirectory(tileDirectory)).toEqual(packageNames);
  expect(await device.getObject(firstId)).toMatchObject({ syncState: 'modified', attributes: { pressure: 4 } });
});
