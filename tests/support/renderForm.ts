import { screen, waitFor } from '@testing-library/react-native';

import { buildServerLayers, HYDRANTS, JPEG_BYTES } from './apiBuilders';
import { createTestApp } from './renderScreen';
import { TEST_CENTER } from './server/testLayers';
import { pressButton, typeText } from './userActions';

/** Returns the test layers, with `fields` as the only fields of the hydrants. */
export function buildLayersWithFields(fields) {
  const [hydrants, ...otherLayers] = buildServerLayers();
  return [{ ...hydrants, fields: fields.map((field) => ({ required: false, ...field })) }, ...otherLayers];
}

export async function renderNewForm(app) {
  const geometry = { type: 'Point', coordinates: TEST_CENTER };
  await app.renderRoute('ObjectForm', { mode: 'create', layerId: HYDRANTS.id, geometry, gpsAccuracyMeters: 3 });
  await screen.findByRole('button', { name: 'Camera' });
}

/** Returns an app that shows the form of a new hydrant with its required code. */
export async function openFilledForm() {
  const app = await createTestApp();
  await renderNewForm(app);
  await typeText('Code, required', 'H-9');
  return app;
}

export async function renderEditForm(app, objectId) {
  await app.renderRoute('ObjectForm', { mode: 'edit', objectId });
  await screen.findByRole('button', { name: 'Delete object' });
}

export function waitForFormToClose(app) {
  return waitFor(() => expect(app.navigation.getCurrentRoute().name).not.toBe('ObjectForm'));
}

/** Presses Save and returns the objects that then wait for a sync. */
export async function saveAndListPendingObjects(app) {
  await pressButton('Save');
  await waitForFormToClose(app);
  return listPendingObjects(app);
}

export async function listPendingObjects({ services }) {
  const items = await services.pendingChanges.list();
  const writes = items.filter(({ kind }) => kind === 'create' || kind === 'update');
  return Promise.all(writes.map(({ id }) => services.objects.get(id)));
}

/** Makes the next use of the camera return a photo that holds `bytes`. */
export async function prepareCameraPhoto({ platform }, bytes = JPEG_BYTES) {
  const uri = await platform.createTemporaryFile(bytes);
  platform.photoSource.takePhoto.mockResolvedValueOnce({ status: 'picked', uris: [uri] });
}

export async function takePhoto(app) {
  await prepareCameraPhoto(app);
  await pressButton('Camera');
  await screen.findByTestId('photo-thumbnail');
}
