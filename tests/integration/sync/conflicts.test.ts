import { updateServerObject } from '../../support/server/TestProject';
import { getServerObject } from '../support/serverState';
import { prepareProject, prepareTeam } from '../support/testTeam';

/** The device changes the pressure, or deletes the object; the server has `serverChanges`. */
async function prepareConflict(serverChanges: object, { isDeletedOnDevice = false } = {}) {
  const { device, firstId: objectId, secondId } = await prepareProject();
  await device.link(objectId, secondId);
  await device.sync();
  await (isDeletedOnDevice ? device.services.objects.delete(objectId) : device.edit(objectId, { pressure: 4 }));
  await updateServerObject(objectId, serverChanges);
  const run = await device.sync();
  const { conflicts } = device.services;
  return { device, objectId, secondId, run, conflicts, details: await conflicts.getDetails(objectId) };
}

describe('when both sides edited the object', () => {
  const serverEdit = { attributes: { notes: 'Leaking' } };

  test('neither side is overwritten', async () => {
    const { device, objectId, run } = await prepareConflict(serverEdit);

    expect(run).toMatchObject({ status: 'partial', conflicts: 1, failed: 0 });
    expect((await device.getObject(objectId)).attributes).toEqual({ code: 'H1', pressure: 4 });
    expect((await getServerObject(objectId)).attributes).toEqual({ code: 'H1', notes: 'Leaking' });
  });

  test('Keep server replaces the local copy', async () => {
    const { device, objectId, conflicts, details } = await prepareConflict(serverEdit);

    await conflicts.keepServer(details);

    const object = await device.getObject(objectId);
    expect(object).toMatchObject({ syncState: 'synced', serverVersion: 2 });
    expect(object.attributes).toEqual({ code: 'H1', notes: 'Leaking' });
  });

  test("Keep mine replaces the server's copy", async () => {
    const { device, objectId, conflicts, details } = await prepareConflict(serverEdit);

    await conflicts.keepMine(details);

    expect(await device.sync()).toMatchObject({ status: 'ok' });
    expect((await getServerObject(objectId)).attributes).toEqual({ code: 'H1', pressure: 4 });
  });

  test('Keep mine conflicts again with a version that the user was not shown', async () => {
    const { device, objectId, conflicts, details } = await prepareConflict(serverEdit);
    await updateServerObject(objectId, { attributes: { notes: 'Repaired' } });
    await device.sync();

    await conflicts.keepMine(details);
    await device.sync();

    expect((await conflicts.getDetails(objectId)).server.attributes.notes).toBe('Repaired');
  });

  test('the preselected values keep the changes of both sides', async () => {
    const { device, objectId, conflicts, details } = await prepareConflict(serverEdit);

    await conflicts.keepSelected(details, details.preselection);
    await device.sync();

    expect((await getServerObject(objectId)).attributes).toEqual({ code: 'H1', pressure: 4, notes: 'Leaking' });
  });

  test("the preselected values keep both sides' photos", async () => {
    const { device, colleague, firstId } = await prepareTeam();
    const attachmentIds = [await device.addPhoto(firstId), await colleague.addPhoto(firstId)];
    await colleague.sync();
    await device.sync();
    const details = await device.services.conflicts.getDetails(firstId);

    await device.services.conflicts.keepSelected(details, details.preselection);
    await device.sync();

    expect(await getServerObject(firstId)).toMatchObject({ attachmentIds });
  });

  test('the pending list names who changed the object', async () => {
    const { device, colleague, project, firstId } = await prepareTeam();
    await colleague.edit(firstId, { pressure: 5 });
    await colleague.sync();
    await device.edit(firstId, { pressure: 4 });
    await device.sync();

    expect(await device.services.pendingChanges.list()).toMatchObject([
      { kind: 'update', object: { attributes: { code: 'H1' } }, conflict: { updatedByName: project.lead.name } },
    ]);
  });
});

describe('when the server deleted an edited object', () => {
  test('Keep mine restores it with its links', async () => {
    const { device, objectId, secondId, conflicts, details } = await prepareConflict({ deleted: true });

    await conflicts.keepMine(details);
    await device.sync();

    expect(details.kind).toBe('deletedOnServer');
    expect(await getServerObject(objectId)).toMatchObject({ deleted: false, attributes: { pressure: 4 } });
    expect(await device.listLinkedIds(secondId)).toEqual([objectId]);
  });

  test('Keep server removes it from the device', async () => {
    const { device, objectId, conflicts, details } = await prepareConflict({ deleted: true });

    await conflicts.keepServer(details);

    expect(await device.getObject(objectId)).toBeNull();
    expect(await device.getPendingCount()).toBe(0);
  });
});

describe('when the server edited a deleted object', () => {
  const serverEdit = { attributes: { notes: 'Leaking' } };

  test('Keep mine deletes it', async () => {
    const { device, objectId, conflicts, details } = await prepareConflict(serverEdit, { isDeletedOnDevice: true });

    await conflicts.keepMine(details);
    await device.sync();

    expect(details.kind).toBe('deletedOnDevice');
    expect(await getServerObject(objectId)).toMatchObject({ deleted: true });
  });

  test('Keep server brings it back with its links', async () => {
    const { device, objectId, secondId, conflicts, details } = await prepareConflict(serverEdit, {
      isDeletedOnDevice: true,
    });

    await conflicts.keepServer(details);

    expect(await device.getObject(objectId)).toMatchObject({ syncState: 'synced', attributes: { notes: 'Leaking' } });
    expect(await device.listLinkedIds(secondId)).toEqual([objectId]);
  });
});

test('deleting an object that the server has deleted is no conflict', async () => {
  const { run } = await prepareConflict({ deleted: true }, { isDeletedOnDevice: true });

  expect(run).toMatchObject({ status: 'ok' });
});
