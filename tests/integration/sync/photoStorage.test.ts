import { MAX_PHOTO_BYTES } from '../../../src/config/limits';
import { prepareProject } from '../support/testTeam';

test.each([
  ['photoTooLarge', new Uint8Array(MAX_PHOTO_BYTES + 1)],
  ['photoFormat', new TextEncoder().encode('not an image')],
])('an import that fails with %s leaves no file', async (code, bytes) => {
  const { device, firstId } = await prepareProject();

  await expect(device.importPhoto(firstId, bytes)).rejects.toMatchObject({ code });
  expect(await device.listPhotoFiles()).toEqual([]);
});

test("removing a form's unsaved photos keeps the saved ones", async () => {
  const { device, firstId } = await prepareProject();
  const savedId = await device.addPhoto(firstId);
  await device.importPhoto(firstId);

  await device.services.attachments.removeUnsaved(firstId);

  expect(await device.listPhotoFiles()).toEqual([`${savedId}.jpg`]);
});

test('a photo removed before it was sent is deleted and never uploaded', async () => {
  const { device, firstId } = await prepareProject();
  await device.addPhoto(firstId);

  await device.save(firstId, { attachmentIds: [] });

  expect(await device.listPhotoFiles()).toEqual([]);
  expect(await device.services.pendingChanges.getCounts()).toMatchObject({ attachments: 0 });
});

test('discarding an unsent photo takes it off its object', async () => {
  const { device, firstId } = await prepareProject();
  const attachmentId = await device.addPhoto(firstId);

  await device.services.pendingChanges.discard({ id: attachmentId, kind: 'photo' });

  expect(await device.getObject(firstId)).toMatchObject({ attachmentIds: [] });
  expect(await device.listPhotoFiles()).toEqual([]);
});

describe('a launch', () => {
  test('deletes an unsaved photo', async () => {
    const { device, firstId } = await prepareProject();
    await device.importPhoto(firstId);

    await device.launch();

    expect(await device.listPhotoFiles()).toEqual([]);
  });

  test('deletes a file that has no row', async () => {
    const { device } = await prepareProject();
    await device.platform.fileStorage.writeBytes(`${device.services.directory}/photos/unknown.jpg`, new Uint8Array(1));

    await device.launch();

    expect(await device.listPhotoFiles()).toEqual([]);
  });

  test('keeps saved photos, whether uploaded or pending', async () => {
    const { device, firstId } = await prepareProject();
    await device.addPhoto(firstId);
    await device.sync();
    await device.addPhoto(firstId);

    await device.launch();

    expect(await device.listPhotoFiles()).toHaveLength(2);
  });

  test('keeps the photo of a recovery record', async () => {
    const { device, firstId } = await prepareProject();
    const attachmentId = await device.importPhoto(firstId);
    await device.services.recovery.set('form', { values: { attachmentIds: [attachmentId] } });

    await device.launch();

    expect(await device.listPhotoFiles()).toEqual([`${attachmentId}.jpg`]);
  });
});

test('a photo whose file is gone fails by itself', async () => {
  const { device, firstId } = await prepareProject();
  await device.addPhoto(firstId);
  await device.platform.fileStorage.deletePath(`${device.services.directory}/photos`);

  expect(await device.sync()).toMatchObject({ status: 'partial', sent: 1, failed: 1 });
  expect(await device.services.pendingChanges.list()).toMatchObject([
    { kind: 'photo', failure: { code: 'photoMissing' } },
  ]);
});
