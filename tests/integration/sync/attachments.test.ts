import { readFileSync } from 'node:fs';

import { queryDatabase } from '../../support/server/testServer';
import { getServerObject } from '../support/serverState';
import { dropRequest, respondWithHtml } from '../support/TestNetwork';
import { createPhotoBytes } from '../support/testPhoto';
import { prepareProject, prepareTeam } from '../support/testTeam';

function readUri(uri: string) {
  return new Uint8Array(readFileSync(new URL(uri)));
}

test('a failed upload makes the run partial and does not hold its object back', async () => {
  const { device, firstId } = await prepareProject();
  const attachmentIds = [await device.addPhoto(firstId), await device.addPhoto(firstId)];
  device.network.intercept('POST /attachments', respondWithHtml(502), 1);

  expect(await device.sync()).toMatchObject({ status: 'partial', sent: 2, failed: 1 });
  expect(await getServerObject(firstId)).toMatchObject({ attachmentIds });
});

test('retrying a failed upload attaches the photo byte for byte', async () => {
  const { device, firstId } = await prepareProject();
  const bytes = createPhotoBytes();
  const attachmentId = await device.addPhoto(firstId, bytes);
  device.network.intercept('POST /attachments', respondWithHtml(502), 1);
  await device.sync();

  expect(await device.sync({ onlyFailed: true })).toMatchObject({ status: 'ok', sent: 1 });
  expect(await device.services.api.getAttachment(attachmentId)).toEqual(bytes);
});

test('a photo that the server reports as missing is uploaded again in the same run', async () => {
  const { device, firstId } = await prepareProject();
  const bytes = createPhotoBytes();
  const attachmentId = await device.addPhoto(firstId, bytes);
  await device.sync();
  await queryDatabase('DELETE FROM attachment WHERE id = $1', [attachmentId]);
  await device.edit(firstId, { pressure: 4 });

  expect(await device.sync()).toMatchObject({ status: 'ok' });
  expect(await device.services.api.getAttachment(attachmentId)).toEqual(bytes);
});

test('an unsent photo is still uploaded after a colleague deletes its object', async () => {
  const { device, colleague, firstId } = await prepareTeam();
  const bytes = createPhotoBytes();
  const attachmentId = await device.addPhoto(firstId, bytes);
  device.network.intercept('POST /attachments', respondWithHtml(502), 2);
  await device.sync();
  await colleague.sync();
  await colleague.services.objects.delete(firstId);
  await colleague.sync();
  await device.sync();
  await device.launch();

  await device.sync();

  expect(await device.services.api.getAttachment(attachmentId)).toEqual(bytes);
});

test('freeing uploaded copies keeps the photos that are not uploaded', async () => {
  const { device, project, firstId, secondId } = await prepareProject();
  await device.addPhoto(firstId);
  await device.sync();
  const unsentId = await device.addPhoto(secondId);

  await device.services.attachments.freeUploadedCopies(project.id);

  expect(await device.listPhotoFiles()).toEqual([`${unsentId}.jpg`]);
});

describe("a colleague's photo", () => {
  async function prepareSyncedPhoto() {
    const { device, colleague, firstId } = await prepareTeam();
    const bytes = createPhotoBytes();
    const attachmentId = await colleague.addPhoto(firstId, bytes);
    await colleague.sync();
    await device.sync();
    return { device, bytes, loadUri: () => device.services.attachments.loadUri(attachmentId, firstId) };
  }

  test('downloads when it is opened, and is then available offline', async () => {
    const { device, bytes, loadUri } = await prepareSyncedPhoto();
    await loadUri();
    device.network.intercept('', dropRequest);
    await device.launch();

    expect(readUri(await loadUri())).toEqual(bytes);
  });

  test('gives a network error if it is first opened offline', async () => {
    const { device, loadUri } = await prepareSyncedPhoto();
    device.network.intercept('', dropRequest);

    await expect(loadUri()).rejects.toMatchObject({ code: 'network' });
  });

  test("is not replaced by a captive portal's page", async () => {
    const { device, loadUri } = await prepareSyncedPhoto();
    device.network.intercept('', async () => ({ status: 200, headers: {}, data: Buffer.from('<html></html>') }));

    await expect(loadUri()).rejects.toMatchObject({ code: 'photoFormat' });
    expect(await device.listPhotoFiles()).toEqual([]);
  });
});
