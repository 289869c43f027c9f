import { createTestProject } from '../support/server/TestProject';
import { respondWithHtml } from './support/TestNetwork';
import { signInDevice } from './support/testTeam';

async function prepareDownload() {
  const project = await createTestProject();
  const objectId = await project.addPoint('H1', [11.1, 46.05]);
  const device = await signInDevice(project, project.operator);
  const listTileDirectories = () => device.platform.fileStorage.listDirectory(`${device.services.directory}/tiles`);
  return { project, objectId, device, listTileDirectories };
}

async function expectNothingKept({ project, objectId, device, listTileDirectories }) {
  expect(await device.services.projects.get(project.id)).toMatchObject({ downloaded: false });
  expect(await device.getObject(objectId)).toBeNull();
  expect(await listTileDirectories()).toEqual([]);
}

test('stores as many tiles and bytes as the server estimated', async () => {
  const { project, device } = await prepareDownload();
  const { zoomLevels } = await device.services.api.getBasemap(project.id);
  const sumOf = (name) => zoomLevels.reduce((sum, level) => sum + level[name], 0);

  await device.download(project.id, 18);

  const tilePackage = await device.services.tilePackages.get(project.id);
  expect(tilePackage).toMatchObject({ tileCount: sumOf('tileCount'), sizeBytes: sumOf('sizeBytes') });
});

test('a cancelled download keeps nothing', async () => {
  const setup = await prepareDownload();
  const abortController = new AbortController();
  setup.device.network.intercept('GET /tiles', (request) => request.deliver(), 8);
  setup.device.network.intercept('GET /tiles', (request) => {
    abortController.abort();
    return request.deliver();
  });

  await expect(setup.device.download(setup.project.id, 18, abortController.signal)).rejects.toThrow();

  await expectNothingKept(setup);
});

test('a page served in place of a tile fails the download and keeps nothing', async () => {
  const setup = await prepareDownload();
  setup.device.network.intercept('GET /tiles', respondWithHtml(200), 1);

  await expect(setup.device.download(setup.project.id, 18)).rejects.toMatchObject({ code: 'unexpectedResponse' });

  await expectNothingKept(setup);
});

test('a download stops before it fills the disk', async () => {
  const setup = await prepareDownload();
  setup.device.platform.fileStorage.availableBytes = 5_000_000;

  await expect(setup.device.download(setup.project.id, 18)).rejects.toMatchObject({ code: 'storageFull' });

  await expectNothingKept(setup);
});

test('a second download replaces the tiles and keeps pending work', async () => {
  const { project, objectId, device, listTileDirectories } = await prepareDownload();
  await device.download(project.id, 12);
  await device.edit(objectId, { pressure: 4 });

  await device.download(project.id, 17);

  expect(await device.services.projects.get(project.id)).toMatchObject({ downloadedZoomMax: 17 });
  expect(await listTileDirectories()).toHaveLength(1);
  expect(await device.getObject(objectId)).toMatchObject({ syncState: 'modified' });
});

test('a second download that loses access to the project keeps the earlier map', async () => {
  const { project, device } = await prepareDownload();
  await device.download(project.id, 12);
  device.network.intercept(`GET /projects/${project.id}/basemap`, async (request) => {
    const response = await request.deliver();
    await project.apply({ members: [project.lead.email] });
    return response;
  });

  await expect(device.download(project.id, 17)).rejects.toMatchObject({ code: 'notFound' });

  expect(await device.services.projects.get(project.id)).toMatchObject({ downloadedZoomMax: 12 });
});

test('a launch deletes the tiles of an interrupted download', async () => {
  const { device, listTileDirectories } = await prepareDownload();
  await device.platform.fileStorage.writeBytes(
    `${device.services.directory}/tiles/interrupted/10/0/0`,
    new Uint8Array(1),
  );

  await device.launch();

  expect(await listTileDirectories()).toEqual([]);
});

test('removing offline data deletes objects and tiles', async () => {
  const setup = await prepareDownload();
  await setup.device.download(setup.project.id, 12);

  await setup.device.services.projectDownloads.remove(setup.project.id);

  await expectNothingKept(setup);
});

test('removing offline data is refused while a change is pending', async () => {
  const { project, objectId, device, listTileDirectories } = await prepareDownload();
  await device.download(project.id, 12);
  await device.edit(objectId, { pressure: 4 });

  await expect(device.services.projectDownloads.remove(project.id)).rejects.toMatchObject({ code: 'pendingChanges' });

  expect(await listTileDirectories()).toHaveLength(1);
});
