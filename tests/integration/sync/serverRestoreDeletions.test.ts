import { updateServerObject } from '../../support/server/TestProject';
import { backUpProject, getServerObject, listServerRelations } from '../support/serverState';
import { prepareProject, prepareTeam } from '../support/testTeam';

async function prepareLostDeletion() {
  const { device, project, firstId } = await prepareProject();
  const restoreBackup = await backUpProject(project.id);
  await device.services.objects.delete(firstId);
  await device.sync();
  await restoreBackup();
  return { device, firstId };
}

test('a deletion synced after the backup is sent again', async () => {
  const { device, firstId } = await prepareLostDeletion();

  expect(await device.sync()).toMatchObject({ status: 'ok', sent: 1 });
  expect(await getServerObject(firstId)).toMatchObject({ deleted: true });
});

test('a deletion synced after the backup conflicts with an edit of the restored object', async () => {
  const { device, firstId } = await prepareLostDeletion();
  await updateServerObject(firstId, { attributes: { notes: 'Leaking' } });

  await device.sync();

  expect(await device.services.conflicts.getDetails(firstId)).toMatchObject({ kind: 'deletedOnDevice' });
});

test('a deletion that the backup holds does not delete the object again once it was recovered', async () => {
  const { device, project, firstId } = await prepareProject();
  await device.services.objects.delete(firstId);
  await device.sync();
  await updateServerObject(firstId, { deleted: false });
  const restoreBackup = await backUpProject(project.id);
  await restoreBackup();

  await device.sync();

  expect(await device.getObject(firstId)).toMatchObject({ syncState: 'synced', serverVersion: 3 });
});

test('an unlink synced after the backup is sent again', async () => {
  const { device, project, firstId, secondId } = await prepareProject();
  await device.link(firstId, secondId);
  await device.sync();
  const restoreBackup = await backUpProject(project.id);
  await device.unlinkAll(firstId);
  await device.sync();
  await restoreBackup();

  expect(await device.sync()).toMatchObject({ status: 'ok', sent: 1 });
  expect(await listServerRelations(project.id)).toEqual([]);
});

test("a link made and removed after the backup does not come back from a colleague's device", async () => {
  const { device, colleague, project, firstId, secondId } = await prepareTeam();
  const restoreBackup = await backUpProject(project.id);
  await colleague.link(firstId, secondId);
  await colleague.sync();
  await device.sync();
  await device.unlinkAll(firstId);
  await device.sync();
  await restoreBackup();

  await device.sync();
  await colleague.sync();

  expect(await colleague.listLinkedIds(firstId)).toEqual([]);
});
