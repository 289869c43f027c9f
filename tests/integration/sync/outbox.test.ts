import { updateServerObject } from '../../support/server/TestProject';
import { getServerObject, listServerRelations } from '../support/serverState';
import type { TestDevice } from '../support/TestDevice';
import { dropRequest, dropResponse, respondWithHtml } from '../support/TestNetwork';
import { prepareProject } from '../support/testTeam';

async function syncWithLostResponse(device: TestDevice, route: string) {
  device.network.intercept(route, dropResponse);
  await device.sync();
  device.network.reset();
}

describe('when the server commits and the response is lost', () => {
  test('a creation is stored once', async () => {
    const { device } = await prepareProject();
    const objectId = await device.addPoint('H3');
    await syncWithLostResponse(device, 'POST /sync/objects');

    expect(await device.sync()).toMatchObject({ status: 'ok', conflicts: 0 });
    expect(await getServerObject(objectId)).toMatchObject({ version: 1 });
  });

  test('an edit does not conflict with itself, even after a restart', async () => {
    const { device, firstId } = await prepareProject();
    await device.edit(firstId, { pressure: 4 });
    await syncWithLostResponse(device, 'POST /sync/objects');
    await device.launch();

    expect(await device.sync()).toMatchObject({ status: 'ok', conflicts: 0 });
    expect(await getServerObject(firstId)).toMatchObject({ version: 2, attributes: { pressure: 4 } });
  });

  test('a later edit follows the replayed one in the same run', async () => {
    const { device, firstId } = await prepareProject();
    await device.edit(firstId, { pressure: 4 });
    await syncWithLostResponse(device, 'POST /sync/objects');
    await device.edit(firstId, { pressure: 5 });

    expect(await device.sync()).toMatchObject({ status: 'ok' });
    expect(await getServerObject(firstId)).toMatchObject({ version: 3, attributes: { pressure: 5 } });
  });

  test('a photo is stored once', async () => {
    const { device, firstId } = await prepareProject();
    const attachmentId = await device.addPhoto(firstId);
    await syncWithLostResponse(device, 'POST /attachments');

    expect(await device.sync()).toMatchObject({ status: 'ok' });
    expect(await getServerObject(firstId)).toMatchObject({ version: 2, attachmentIds: [attachmentId] });
  });

  test('a link is stored once', async () => {
    const { device, project, firstId, secondId } = await prepareProject();
    await device.link(firstId, secondId);
    device.network.intercept(`GET /projects/${project.id}/objects`, dropRequest);
    await syncWithLostResponse(device, 'POST /sync/relations');

    expect(await device.sync()).toMatchObject({ status: 'ok', sent: 1 });
    expect(await listServerRelations(project.id)).toHaveLength(1);
  });

  test('a deletion completes', async () => {
    const { device, firstId } = await prepareProject();
    await device.services.objects.delete(firstId);
    await syncWithLostResponse(device, 'DELETE /sync/objects');

    expect(await device.sync()).toMatchObject({ status: 'ok', sent: 1 });
    expect(await getServerObject(firstId)).toMatchObject({ version: 2, deleted: true });
  });

  test('deleting the new object deletes it on the server too', async () => {
    const { device } = await prepareProject();
    const objectId = await device.addPoint('H3');
    await syncWithLostResponse(device, 'POST /sync/objects');
    await device.services.objects.delete(objectId);

    expect(await device.sync()).toMatchObject({ status: 'ok' });
    expect(await getServerObject(objectId)).toMatchObject({ deleted: true });
  });

  test('the change cannot be discarded', async () => {
    const { device, firstId } = await prepareProject();
    await device.edit(firstId, { pressure: 4 });
    await syncWithLostResponse(device, 'POST /sync/objects');
    const [item] = await device.services.pendingChanges.list();

    expect(item.canDiscard).toBe(false);
    await expect(device.services.pendingChanges.discard(item)).rejects.toMatchObject({ code: 'requestOutstanding' });
  });

  test("the replay leaves the device with a colleague's later version", async () => {
    const { device, firstId } = await prepareProject();
    await device.edit(firstId, { pressure: 4 });
    await syncWithLostResponse(device, 'POST /sync/objects');
    await updateServerObject(firstId, { attributes: { notes: 'Checked' } });
    await syncWithLostResponse(device, 'POST /sync/objects');

    await device.sync();

    expect(await device.getObject(firstId)).toMatchObject({ syncState: 'synced', attributes: { notes: 'Checked' } });
  });
});

test('an object edited while its request is in flight stays pending with the newer value', async () => {
  const { device } = await prepareProject();
  const objectId = await device.addPoint('H3', { pressure: 4 });
  device.network.intercept('POST /sync/objects', async (request) => {
    await device.edit(objectId, { pressure: 5 });
    return request.deliver();
  });

  await device.sync();

  expect(await device.getObject(objectId)).toMatchObject({ syncState: 'modified', attributes: { pressure: 5 } });
  expect(await getServerObject(objectId)).toMatchObject({ version: 1, attributes: { pressure: 4 } });
});

test.each([200, 204, 404, 409, 422, 429, 502])(
  'a request answered with HTML and status %i is resent unchanged',
  async (status) => {
    const { device } = await prepareProject();
    await device.addPoint('H3');
    device.network.intercept('POST /sync/objects', respondWithHtml(status), 1);

    const statuses = [(await device.sync()).status, (await device.sync()).status];

    const [first, second] = device.network.listRequests('POST /sync/objects');
    expect(statuses).toEqual(['partial', 'ok']);
    expect(second.config.data).toBe(first.config.data);
  },
);

test('a network error is retried once, and then the object shows an error', async () => {
  const { device } = await prepareProject();
  const objectId = await device.addPoint('H3');
  device.network.intercept('POST /sync/objects', dropRequest);

  await device.sync();

  expect(device.network.listRequests('POST /sync/objects')).toHaveLength(2);
  expect(await device.getObject(objectId)).toMatchObject({
    syncState: 'error',
    pendingOperation: 'create',
    failure: { code: 'network' },
  });
});

test('a rejected object keeps its photos and its reason over further runs', async () => {
  const { device } = await prepareProject();
  const objectId = await device.addPoint('H3', { pressure: 99 });
  const attachmentId = await device.addPhoto(objectId);

  for (let runCount = 0; runCount < 3; runCount += 1) await device.sync();
  await device.services.attachments.freeUploadedCopies(device.project.id);
  await device.launch();

  expect(await device.getObject(objectId)).toMatchObject({
    syncState: 'error',
    attachmentIds: [attachmentId],
    failure: { code: 'aboveMaximum', message: expect.stringContaining('pressure') },
  });
  expect(await device.listPhotoFiles()).toHaveLength(1);
});

test('a rejected object is sent once it is corrected', async () => {
  const { device } = await prepareProject();
  const objectId = await device.addPoint('H3', { pressure: 99 });
  await device.sync();

  await device.edit(objectId, { pressure: 9 });

  expect(await device.sync()).toMatchObject({ status: 'ok', sent: 1 });
});
