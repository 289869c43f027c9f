import { updateServerObject } from '../../support/server/TestProject';
import { backUpProject, getServerObject, listServerRelations } from '../support/serverState';
import { dropRequest } from '../support/TestNetwork';
import { createPhotoBytes } from '../support/testPhoto';
import { prepareTeam } from '../support/testTeam';

async function prepareBackup() {
  const team = await prepareTeam();
  return { ...team, restoreBackup: await backUpProject(team.project.id) };
}

test('an object synced after the backup is sent again with its photo and its link', async () => {
  const { device, project, firstId, restoreBackup } = await prepareBackup();
  const objectId = await device.addPoint('H3');
  const bytes = createPhotoBytes();
  const attachmentId = await device.addPhoto(objectId, bytes);
  await device.link(objectId, firstId);
  await device.sync();
  await restoreBackup();

  expect(await device.sync()).toMatchObject({ status: 'ok', sent: 3 });
  expect(await getServerObject(objectId)).toMatchObject({ attachmentIds: [attachmentId] });
  expect(await device.services.api.getAttachment(attachmentId)).toEqual(bytes);
  expect(await listServerRelations(project.id)).toHaveLength(1);
});

test('an edit synced after the backup becomes a conflict, and Keep mine sends it again', async () => {
  const { device, firstId, restoreBackup } = await prepareBackup();
  await device.edit(firstId, { pressure: 4 });
  await device.sync();
  await restoreBackup();
  expect(await device.sync()).toMatchObject({ conflicts: 1 });

  await device.services.conflicts.keepMine(await device.services.conflicts.getDetails(firstId));
  await device.sync();

  expect(await getServerObject(firstId)).toMatchObject({ attributes: { pressure: 4 } });
});

test('a version number that the restored server reuses for other content gives a conflict', async () => {
  const { device, firstId, restoreBackup } = await prepareBackup();
  await device.edit(firstId, { pressure: 4 });
  await device.sync();
  await restoreBackup();
  await updateServerObject(firstId, { attributes: { notes: 'Leaking' } });

  await device.sync();

  expect(await device.getObject(firstId)).toMatchObject({ syncState: 'conflict', attributes: { pressure: 4 } });
});

test('a pending edit of an object that the backup holds is sent without a conflict', async () => {
  const { device, firstId, restoreBackup } = await prepareBackup();
  await device.edit(firstId, { pressure: 4 });
  await restoreBackup();

  expect(await device.sync()).toMatchObject({ status: 'ok', sent: 1 });
});

test('an object that two devices hold is sent again by the first only', async () => {
  const { device, colleague, restoreBackup } = await prepareBackup();
  const objectId = await device.addPoint('H3');
  await device.sync();
  await device.edit(objectId, { pressure: 4 });
  await device.sync();
  await colleague.sync();
  await restoreBackup();
  await device.sync();

  expect(await colleague.sync()).toMatchObject({ status: 'ok', sent: 0 });
  expect(await colleague.getObject(objectId)).toMatchObject({ syncState: 'synced', serverVersion: 1 });
});

test('nothing is sent until the pull from the start completes, even across a restart', async () => {
  const { device, project, restoreBackup } = await prepareBackup();
  await device.addPoint('H3');
  await device.sync();
  await restoreBackup();
  await device.addPoint('H4');
  device.network.intercept(`GET /projects/${project.id}/objects`, dropRequest, 2);
  expect(await device.sync()).toMatchObject({ status: 'failed', sent: 0 });

  await device.launch();

  expect(await device.sync()).toMatchObject({ status: 'ok', sent: 2 });
});

test('an edit synced after the backup becomes a conflict even if the restored object has passed its version', async () => {
  const { device, firstId, restoreBackup } = await prepareBackup();
  await device.edit(firstId, { pressure: 4 });
  await device.sync();
  await restoreBackup();
  await updateServerObject(firstId, { attributes: { notes: 'Leaking' } });
  await updateServerObject(firstId, { attributes: { notes: 'Repaired' } });

  await device.sync();

  expect(await device.getObject(firstId)).toMatchObject({ syncState: 'conflict', attributes: { pressure: 4 } });
});

test('an edit that the backup holds takes later versions without a conflict', async () => {
  const { device, project, firstId } = await prepareTeam();
  await device.edit(firstId, { pressure: 4 });
  await device.sync();
  const restoreBackup = await backUpProject(project.id);
  await restoreBackup();
  await updateServerObject(firstId, { attributes: { pressure: 5 } });

  await device.sync();

  expect(await device.getObject(firstId)).toMatchObject({ syncState: 'synced', attributes: { pressure: 5 } });
});

test("a conflict over a reused version number preselects a colleague's new photo", async () => {
  const { device, colleague, firstId, restoreBackup } = await prepareBackup();
  await device.edit(firstId, { pressure: 4 });
  await device.sync();
  await restoreBackup();
  const attachmentId = await colleague.addPhoto(firstId);
  await colleague.sync();

  await device.sync();

  expect((await device.services.conflicts.getDetails(firstId)).preselection.attachmentIds).toEqual([attachmentId]);
});

test('a conflict caused by a restore in mid-run shows the restored copy', async () => {
  const { device, firstId, restoreBackup } = await prepareBackup();
  await device.edit(firstId, { pressure: 4 });
  await device.sync();
  await device.edit(firstId, { pressure: 5 });
  device.network.intercept('POST /sync/objects', (request) => restoreBackup().then(request.deliver), 1);

  await device.sync();

  expect(await device.services.conflicts.getDetails(firstId)).toMatchObject({ server: { serverVersion: 1 } });
});

test('a photo uploaded after the backup is sent again for an object synced before it', async () => {
  const { device, project, firstId } = await prepareTeam();
  const bytes = createPhotoBytes();
  const attachmentId = await device.addPhoto(firstId, bytes);
  device.network.intercept('POST /attachments', dropRequest, 2);
  await device.sync();
  const restoreBackup = await backUpProject(project.id);
  await device.sync();
  await restoreBackup();

  await device.sync();

  expect(await device.services.api.getAttachment(attachmentId)).toEqual(bytes);
});

test('a photo uploaded before its object is not sent again', async () => {
  const { device, project, firstId } = await prepareTeam();
  await device.addPhoto(firstId);
  await device.sync();
  const restoreBackup = await backUpProject(project.id);
  await restoreBackup();

  expect(await device.sync()).toMatchObject({ status: 'ok', sent: 0 });
});
