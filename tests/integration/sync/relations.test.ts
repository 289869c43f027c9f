import { listServerRelations } from '../support/serverState';
import { dropResponse } from '../support/TestNetwork';
import { prepareProject, prepareTeam } from '../support/testTeam';

test('a link waits until both ends are acknowledged', async () => {
  const { device, project, firstId } = await prepareProject();
  const objectId = await device.addPoint('H3', { pressure: 99 });
  await device.link(objectId, firstId);
  await device.sync();
  expect(device.network.listRequests('POST /sync/relations')).toHaveLength(0);

  await device.edit(objectId, { pressure: 9 });
  await device.sync();

  expect(await listServerRelations(project.id)).toMatchObject([{ fromObjectId: objectId, toObjectId: firstId }]);
});

test('a pair that two devices linked shows once, and unlinking it deletes both relations', async () => {
  const { device, colleague, project, firstId, secondId } = await prepareTeam();
  await device.link(firstId, secondId);
  await colleague.link(secondId, firstId);
  await colleague.sync();
  await device.sync();
  expect(await device.listLinkedIds(firstId)).toEqual([secondId]);

  await device.unlinkAll(firstId);
  await device.sync();

  expect(await listServerRelations(project.id)).toEqual([]);
});

test("a creation's response does not clear an unlink made while it was in flight", async () => {
  const { device, project, firstId, secondId } = await prepareProject();
  await device.link(firstId, secondId);
  device.network.intercept('POST /sync/relations', (request) => device.unlinkAll(firstId).then(request.deliver));
  await device.sync();
  expect(await device.listLinkedIds(firstId)).toEqual([]);

  await device.sync();

  expect(await listServerRelations(project.id)).toEqual([]);
});

test('a delayed creation does not revive a link that was unlinked since', async () => {
  const { device, project, firstId, secondId } = await prepareProject();
  await device.link(firstId, secondId);
  device.network.intercept('POST /sync/relations', () => Promise.reject(new Error('timeout')));
  await device.sync();
  const [delayedRequest] = device.network.listRequests('POST /sync/relations');
  await device.unlinkAll(firstId);
  await device.sync();

  await delayedRequest.deliver();

  expect(await listServerRelations(project.id)).toEqual([]);
});

test('a pull acknowledges a link whose response was lost', async () => {
  const { device, firstId, secondId } = await prepareProject();
  await device.link(firstId, secondId);
  device.network.intercept('POST /sync/relations', dropResponse);

  await device.sync();

  expect(await device.getPendingCount()).toBe(0);
});

test("deleting an object removes its links on a colleague's device, with no further request", async () => {
  const { device, colleague, firstId, secondId } = await prepareTeam();
  await device.link(firstId, secondId);
  await device.sync();
  await device.services.objects.delete(firstId);

  await device.sync();
  await colleague.sync();

  expect(await colleague.listLinkedIds(secondId)).toEqual([]);
  expect(device.network.listRequests('DELETE /sync/relations')).toHaveLength(0);
});

test('a link to an object that a colleague deleted does not stay pending', async () => {
  const { device, colleague, firstId, secondId } = await prepareTeam();
  await colleague.services.objects.delete(secondId);
  await colleague.sync();
  await device.link(firstId, secondId);

  expect(await device.sync()).toMatchObject({ status: 'ok' });
  expect(await device.listLinkedIds(firstId)).toEqual([]);
});
