import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildServerLayers, PROJECT_ID } from './apiBuilders';
import { TEST_CENTER } from './server/testLayers';

export const HYDRANT_LAYER_ID = `${PROJECT_ID}.hydrants`;
export const JPEG_BYTES = Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10]);

/** Returns the test layers, with `fields` as the only fields of the hydrants. */
export function buildLayersWithFields(fields) {
  const [hydrants, ...otherLayers] = buildServerLayers();
  return [{ ...hydrants, fields: fields.map((field) => ({ required: false, ...field })) }, ...otherLayers];
}

export async function renderNewForm(app) {
  const geometry = { type: 'Point', coordinates: TEST_CENTER };
  await app.renderRoute('ObjectForm', { mode: 'create', layerId: HYDRANT_LAYER_ID, geometry, gpsAccuracyMeters: 3 });
  await screen.findByRole('button', { name: 'Camera' });
}

export async function renderEditForm(app, objectId) {
  await app.renderRoute('ObjectForm', { mode: 'edit', objectId });
  await screen.findByRole('button', { name: 'Delete object' });
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function pressRadio(name) {
  const radio = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(radio));
}

export async function typeText(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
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
