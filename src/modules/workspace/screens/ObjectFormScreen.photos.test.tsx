import { act, screen, waitFor } from '@testing-library/react-native';

import { buildServerObject, JPEG_BYTES } from '../../../../tests/support/apiBuilders';
import {
  openFilledForm,
  prepareCameraPhoto,
  renderEditForm,
  saveAndListPendingObjects,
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

async function takePhoto(app) {
  await prepareCameraPhoto(app);
  await pressButton('Camera');
  await screen.findByTestId('photo-thumbnail');
}

function listPhotoFiles({ platform, services }) {
  return platform.fileStorage.listDirectory(`${services.directory}/photos`);
}

/** Opens a camera that never returns, then removes the app's views as the system does. */
async function interruptCamera(app) {
  app.platform.photoSource.takePhoto.mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Camera');
  await waitFor(() => expect(app.platform.photoSource.takePhoto).toHaveBeenCalled());
  screen.unmount();
}

test('saves a camera photo with the object', async () => {
  const app = await openFilledForm();
  await takePhoto(app);

  const [object] = await saveAndListPendingObjects(app);

  expect(await app.services.attachments.getLocalUri(object.attachmentIds[0])).not.toBeNull();
});

test('adds the readable photos of a selection and reports the other', async () => {
  const { platform } = await openFilledForm();
  const uris = [null, await platform.createTemporaryFile(JPEG_BYTES)];
  platform.photoSource.pickPhotos.mockResolvedValueOnce({ status: 'picked', uris });

  await pressButton('Gallery');

  expect(await screen.findByTestId('photo-thumbnail')).toBeOnTheScreen();
  expect(screen.getByText(/A photo was not added: it cannot be read/)).toBeOnTheScreen();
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

test('keeps no recovery record after the camera returns', async () => {
  const app = await openFilledForm();

  await takePhoto(app);

  await waitFor(async () => expect(await app.services.recovery.get('form')).toBeNull());
});

test('reopens the form with its values after the app ended behind the camera', async () => {
  const app = await openFilledForm();
  await interruptCamera(app);

  await app.renderRoute('Tabs');

  expect(await screen.findByLabelText('Code, required')).toHaveDisplayValue('H-9');
});

test('adds the photo that the system kept for a recovered form', async () => {
  const app = await openFilledForm();
  await interruptCamera(app);
  app.platform.photoSource.getPendingPhotoUris.mockResolvedValue([await app.platform.createTemporaryFile(JPEG_BYTES)]);

  await app.renderRoute('Tabs');

  expect(await screen.findByText('1 / 10')).toBeOnTheScreen();
});

test('reopens the form with its photo after the session ended under it', async () => {
  const app = await openFilledForm();
  await takePhoto(app);
  act(() => app.store.setState({ session: { status: 'expired' } }));
  screen.unmount();

  app.store.setState({ session: { status: 'signedIn' } });
  await app.renderRoute('Tabs');

  expect(await screen.findByTestId('photo-thumbnail')).toBeOnTheScreen();
});
