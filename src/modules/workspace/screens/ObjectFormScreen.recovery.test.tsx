import { act, screen, waitFor } from '@testing-library/react-native';

import { buildServerObject, JPEG_BYTES, PROJECT_ID } from '../../../../tests/support/apiBuilders';
import { createDeferred } from '../../../../tests/support/createDeferred';
import { listPendingObjects, openFilledForm, renderEditForm, takePhoto } from '../../../../tests/support/renderForm';
import { createTestApp } from '../../../../tests/support/renderScreen';
import { acceptWrites } from '../../../../tests/support/syncScenarios';
import { emitAppState, pressButton, typeText } from '../../../../tests/support/userActions';

/** Opens a camera and removes the app's views behind it, as the system does. Returns the camera's deferred result. */
async function interruptCamera(app) {
  const camera = createDeferred();
  app.platform.photoSource.takePhoto.mockReturnValueOnce(camera.promise);
  await pressButton('Camera');
  await waitFor(() => expect(app.platform.photoSource.takePhoto).toHaveBeenCalled());
  screen.unmount();
  return camera;
}

function readFormRecord({ services }) {
  return services.recovery.get('form');
}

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

test('stores the photo of a camera that returns after the views were removed', async () => {
  const app = await openFilledForm();
  const camera = await interruptCamera(app);

  camera.resolve({ status: 'picked', uris: [await app.platform.createTemporaryFile(JPEG_BYTES)] });

  await waitFor(async () => expect((await readFormRecord(app)).values.attachmentIds).toHaveLength(1));
});

test('stores the photo that the system kept, in case the app ends again', async () => {
  const app = await openFilledForm();
  await interruptCamera(app);
  app.platform.photoSource.getPendingPhotoUris.mockResolvedValue([await app.platform.createTemporaryFile(JPEG_BYTES)]);

  await app.renderRoute('Tabs');

  await waitFor(async () => expect((await readFormRecord(app)).values.attachmentIds).toHaveLength(1));
});

test('reopens the form with its photo after the views were removed', async () => {
  const app = await openFilledForm();
  await takePhoto(app);
  screen.unmount();

  await app.renderRoute('Tabs');

  expect(await screen.findByTestId('photo-thumbnail')).toBeOnTheScreen();
});

test('stores the form while the app is in the background', async () => {
  const app = await openFilledForm();

  await emitAppState('background');

  expect((await readFormRecord(app)).values.inputs).toMatchObject({ field_code: 'H-9' });
});

test('keeps no recovery record after a return to the foreground', async () => {
  const app = await openFilledForm();
  await emitAppState('background');

  await emitAppState('active');

  expect(await readFormRecord(app)).toBeNull();
});

test('stores no discarded form when the app goes to the background during its closing animation', async () => {
  const app = await openFilledForm();
  await pressButton('Close');
  await pressButton('Discard');

  await emitAppState('background');

  expect(await readFormRecord(app)).toBeNull();
});

test('stores a photo that is added to an unchanged form in the background', async () => {
  const object = buildServerObject();
  const app = await createTestApp({ objects: [object] });
  await renderEditForm(app, object.serverId);
  const camera = createDeferred();
  app.platform.photoSource.takePhoto.mockReturnValueOnce(camera.promise);
  await pressButton('Camera');
  await emitAppState('background');

  camera.resolve({ status: 'picked', uris: [await app.platform.createTemporaryFile(JPEG_BYTES)] });

  await waitFor(async () => expect((await readFormRecord(app)).values.attachmentIds).toHaveLength(1));
});

test('does not reopen a form after a second crash', async () => {
  const app = await openFilledForm();
  screen.unmount();
  app.store.getState().recordCrash();
  app.store.getState().recordCrash();

  await app.renderRoute('Tabs');

  await act(() => readFormRecord(app));
  expect(app.navigation.getCurrentRoute().name).toBe('Projects');
});

test('discarding a recovered form applies the version that a sync pulled under it', async () => {
  const object = buildServerObject();
  const app = await createTestApp({ objects: [object] });
  await renderEditForm(app, object.serverId);
  await typeText('Notes', 'Leaking');
  acceptWrites(app);
  const page = { objects: [{ ...object, serverVersion: 2 }], relations: [], nextCursor: '2', hasMore: false };
  app.services.api.getObjectPage.mockResolvedValue(page);
  await act(() => app.services.sync.run());
  screen.unmount();
  await app.renderRoute('Tabs');
  await screen.findByText('Your work is back');

  await pressButton('Close');
  await pressButton('Discard');

  await waitFor(async () =>
    expect(await app.services.objects.get(object.serverId)).toMatchObject({ serverVersion: 2 }),
  );
});

test('a save that outlives the session starts no drawing for the next user', async () => {
  const app = await openFilledForm();
  const save = createDeferred();
  const saveObject = jest.spyOn(app.services.objects, 'save').mockReturnValueOnce(save.promise);
  jest.spyOn(app.services, 'close').mockResolvedValueOnce(undefined);
  await pressButton('Save and add another');
  await waitFor(() => expect(saveObject).toHaveBeenCalled());
  await act(() => app.store.getState().signOut());

  await act(async () => save.resolve());

  expect(app.store.getState().drawingSession).toBeNull();
});

describe('a form that is closed after the licence expired', () => {
  let app;

  beforeEach(async () => {
    app = await openFilledForm();
    act(() => app.store.setState({ isReadOnly: true }));
    await pressButton('Close');
    await screen.findByText(/Your form is kept/);
  });

  test('stays closed at a read-only launch', async () => {
    screen.unmount();

    await app.renderRoute('Tabs');

    await act(() => readFormRecord(app));
    expect(app.navigation.getCurrentRoute().name).toBe('Projects');
  });

  test('blocks the removal of its project', async () => {
    await expect(app.services.projectDownloads.remove(PROJECT_ID)).rejects.toMatchObject({ code: 'unsavedWork' });
  });

  test('can be saved after the renewal', async () => {
    act(() => app.store.setState({ isReadOnly: false }));

    await pressButton('Save');

    await waitFor(async () => expect(await listPendingObjects(app)).toMatchObject([{ attributes: { code: 'H-9' } }]));
  });
});
