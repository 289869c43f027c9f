import { SYNC_STEPS } from '../../../src/modules/sync/services/syncSteps';
import { Transaction } from '../../../src/services/database/Database';
import { createTestProject } from '../../support/server/TestProject';
import type { TestDevice } from '../support/TestDevice';
import { dropRequest, respondWithHtml } from '../support/TestNetwork';
import { prepareProject, prepareTeam } from '../support/testTeam';

async function addPoints(device: TestDevice, count: number) {
  for (let index = 0; index < count; index += 1) await device.addPoint(`N${index}`);
}

/** Resolves when the device sends a request to `route`, which is never answered. */
function stallRequest(device: TestDevice, route: string): Promise<void> {
  return new Promise((resolve) => device.network.intercept(route, () => new Promise(() => resolve())));
}

afterEach(() => jest.restoreAllMocks());

test('a run sends photos, creations, edits, links and deletions in order, then pulls and reports', async () => {
  const { device, project, firstId, secondId } = await prepareProject();
  await device.services.objects.delete(secondId);
  await device.edit(firstId, { pressure: 4 });
  const objectId = await device.addPoint('H3');
  await device.link(objectId, firstId);
  await device.addPhoto(objectId);

  expect(await device.sync()).toMatchObject({ status: 'ok', sent: 5, failed: 0, conflicts: 0 });
  expect(device.network.requests.map((request) => request.route)).toEqual([
    `GET /projects/${project.id}/schema`,
    'POST /attachments',
    'POST /sync/objects',
    'POST /sync/objects',
    'POST /sync/relations',
    `DELETE /sync/objects/${secondId}`,
    `GET /projects/${project.id}/objects`,
    'POST /sync/runs',
  ]);
});

test('a run reports the progress of every step', async () => {
  const { device } = await prepareProject();
  await addPoints(device, 2);
  const onProgress = jest.fn();

  await device.sync({ onProgress });

  expect([...new Set(onProgress.mock.calls.map(([progress]) => progress.step))]).toEqual(SYNC_STEPS);
  expect(onProgress).toHaveBeenCalledWith({ step: 'creations', completedCount: 2, totalCount: 2 });
});

test('one rejected object makes the run partial, and the others are sent', async () => {
  const { device, project } = await prepareProject();
  await device.addPoint('H3', { pressure: 99 });
  await addPoints(device, 2);

  expect(await device.sync()).toMatchObject({ status: 'partial', sent: 2, failed: 1 });
  expect(await project.listObjects()).toHaveLength(4);
});

test('four requests are in flight at a time', async () => {
  const { device } = await prepareProject();
  await addPoints(device, 10);
  let inFlightCount = 0;
  let peakCount = 0;
  device.network.intercept('POST /sync/objects', (request) => {
    inFlightCount += 1;
    peakCount = Math.max(peakCount, inFlightCount);
    return request.deliver().finally(() => (inFlightCount -= 1));
  });

  await device.sync();

  expect(peakCount).toBe(4);
});

test('a second call joins the active run', async () => {
  const { device } = await prepareProject();

  const [first, second] = await Promise.all([device.sync(), device.sync()]);

  expect(second.id).toBe(first.id);
});

test('a run that the end of the process interrupts is failed at launch, and a new one starts at once', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { device } = await prepareProject();
  await device.addPoint('H3');
  const stall = stallRequest(device, 'POST /sync/objects');
  const killedServices = device.services;
  const killedRun = Promise.allSettled([device.sync()]);
  await stall;

  await device.launch();
  device.network.reset();

  expect(await device.services.sync.getLastRun()).toMatchObject({ status: 'failed', interruption: 'appClosed' });
  expect(await device.sync()).toMatchObject({ status: 'ok', sent: 1 });
  await Promise.all([killedServices.sync.stop(), killedRun]);
});

test('a run whose connection drops stops after the health probe and leaves the rest pending', async () => {
  const { device } = await prepareProject();
  await addPoints(device, 30);
  device.network.intercept('POST /sync/objects', dropRequest);
  device.network.intercept('GET /health', dropRequest);

  const run = await device.sync();

  expect(run).toMatchObject({ status: 'failed', interruption: 'network' });
  expect(run.failed).toBeLessThan(10);
  expect(await device.getPendingCount()).toBe(30);
});

test('a run continues after network failures if the health probe succeeds', async () => {
  const { device } = await prepareProject();
  await addPoints(device, 10);
  device.network.intercept('POST /sync/objects', dropRequest);

  expect(await device.sync()).toMatchObject({ status: 'partial', failed: 10, interruption: null });
});

test('a run ends if the server asks for a long pause', async () => {
  const { device } = await prepareProject();
  await addPoints(device, 10);
  device.network.intercept('POST /sync/objects', respondWithHtml(429, { 'retry-after': '3600' }));

  expect(await device.sync()).toMatchObject({ status: 'failed', interruption: 'server', failed: 0 });
  expect(device.network.listRequests('POST /sync/objects').length).toBeLessThanOrEqual(4);
});

test('stopping a run leaves its objects pending without an error', async () => {
  const { device } = await prepareProject();
  const objectId = await device.addPoint('H3');
  void stallRequest(device, 'POST /sync/objects').then(() => device.services.sync.stop());

  expect(await device.sync()).toMatchObject({ status: 'partial', interruption: 'stopped' });
  expect(await device.getObject(objectId)).toMatchObject({ syncState: 'new' });
});

test('skipping photos sends the objects and leaves the photos pending', async () => {
  const { device, firstId } = await prepareProject();
  await device.addPhoto(firstId);
  void stallRequest(device, 'POST /attachments').then(() => device.services.sync.skipPhotos());

  expect(await device.sync()).toMatchObject({ status: 'partial', interruption: 'photosSkipped', sent: 1 });
  expect(await device.services.pendingChanges.getCounts()).toMatchObject({ total: 1, attachments: 1, failed: 0 });
});

test('retrying the failed items leaves the untried ones', async () => {
  const { device } = await prepareProject();
  const failedId = await device.addPoint('H3');
  device.network.intercept('POST /sync/objects', respondWithHtml(502), 1);
  await device.sync();
  const untriedId = await device.addPoint('H4');

  await device.sync({ onlyFailed: true });

  expect(await device.getObject(failedId)).toMatchObject({ syncState: 'synced' });
  expect(await device.getObject(untriedId)).toMatchObject({ syncState: 'new' });
});

test("a run for one project leaves another project's changes", async () => {
  const { device, project } = await prepareProject();
  const members = [project.operator.email];
  const otherProject = await createTestProject({ hasBasemap: false, organization: project.id, members });
  await device.services.projects.refresh();
  await device.download(otherProject.id);
  await device.addPoint('H3');

  await device.sync({ projectId: otherProject.id });

  expect(await device.services.pendingChanges.getCountsByProject()).toEqual({
    [project.id]: expect.objectContaining({ creations: 1, total: 1 }),
  });
});

test("a lead reads a member's last report, also offline", async () => {
  const { device, colleague: lead, project } = await prepareTeam();
  await device.addPoint('H3', { pressure: 99 });
  await device.sync();
  await lead.services.teamStatus.refresh(project.id);
  lead.network.intercept('', dropRequest);
  await lead.launch();

  const { members } = await lead.services.teamStatus.getCached(project.id);

  expect(members).toContainEqual(
    expect.objectContaining({ displayName: project.operator.name, pendingCount: 1, failedCount: 1 }),
  );
});

test('a full disk while an acknowledgement is stored ends the run', async () => {
  const { device } = await prepareProject();
  await device.addPoint('H3');
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  device.network.intercept('POST /sync/objects', (request) => {
    jest.spyOn(Transaction.prototype, 'run').mockRejectedValueOnce(new Error('database or disk is full'));
    return request.deliver();
  });

  const result = await device.sync();

  logError.mockRestore();
  expect(result).toMatchObject({ interruption: 'device' });
});
