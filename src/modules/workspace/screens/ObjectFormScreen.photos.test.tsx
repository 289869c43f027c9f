import { screen, waitFor } from '@testing-library/react-native';

import { buildServerObject, JPEG_BYTES } from '../../../../tests/support/apiBuilders';
import { createDeferred } from '../../../../tests/support/createDeferred';
import {
  openFilledForm,
  prepareCameraPhoto,
  renderEditForm,
  saveAndListPendingObjects,
  takePhoto,
} from '../../../../tests/support/renderForm';
import { createTestApp } from '../../../../tests/support/renderScreen';
import { pressButton } from '../../../../tests/support/userActions';
import { MAX_PHOTO_BYTES } from '../../../config/limits';

async function openFormWithPhotos(photoCount) {
  const object = buildServerObject({
    attachmentIds: Array.from({ length: photoCount }, (_, index) => `photo-${index}`),
  });
  const app = await createTestApp({ objects: [object] });
  await renderEditForm(app, object.serverId);
  return app;
}

function listPhotoFiles({ platform, services }) {
  return platform.fileStorage.listDirectory(`${services.directory}/photos`);
}

test('saves a camera photo with the object', async () => {
  const app = await openFilledForm();
  await takePhoto(app);

  const [object] = await saveAndListPendingObjects(app);

  expect(await app.services.attachments.getLocalUri(object.attachmentIds[0])).not.toBeNull();
});

describe('a selection with an unreadable photo', () => {
  beforeEach(async () => {
    const { platform } = await openFilledForm();
    const uris = [null, await platform.createTemporaryFile(JPEG_BYTES)];
    platform.photoSource.pickPhotos.mockResolvedValueOnce({ status: 'picked', uris });
    await pressButton('Gallery');
  });

  test('adds the readable one', async () => {
    expect(await screen.findByTestId('photo-thumbnail')).toBeOnTheScreen();
  });

  test('reports the unreadable one', async () => {
    expect(await screen.findByText(/A photo was not added: it cannot be read/)).toBeOnTheScreen();
  });
});

test('asks before closing while a photo is being added', async () => {
  const { platform } = await openFormWithPhotos(0);
  platform.photoSource.takePhoto.mockReturnValueOnce(createDeferred().promise);
  await pressButton('Camera');

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('deletes the file of a photo when the form is discarded', async () => {
  const app = await openFilledForm();
  await takePhoto(app);

  await pressButton('Close');
  await pressButton('Discard');

  await waitFor(async () => expect(await listPhotoFiles(app)).toEqual([]));
});

test('deletes the file of a photo that was removed before saving', async () => {
  const app = await openFilledForm();
  await takePhoto(app);

  await pressButton('Remove photo 1');
  await pressButton('Save');

  await waitFor(async () => expect(await listPhotoFiles(app)).toEqual([]));
});

test('lets the gallery pick only as many photos as still fit', async () => {
  const app = await openFormWithPhotos(7);

  await pressButton('Gallery');

  await waitFor(() => expect(app.platform.photoSource.pickPhotos).toHaveBeenCalledWith(3));
});

test('does not open the camera at ten photos', async () => {
  const app = await openFormWithPhotos(10);

  await pressButton('Camera');

  expect(app.platform.photoSource.takePhoto).not.toHaveBeenCalled();
});

test('refuses a photo over the size limit', async () => {
  const app = await openFilledForm();
  await prepareCameraPhoto(app, new Uint8Array(MAX_PHOTO_BYTES + 1));

  await pressButton('Camera');

  expect(await screen.findByText('A photo was not added: it is larger than 15 MB.')).toBeOnTheScreen();
});

test('offers the settings when the camera is denied', async () => {
  const app = await openFilledForm();
  app.platform.photoSource.takePhoto.mockResolvedValueOnce({ status: 'denied' });

  await pressButton('Camera');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
