import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildObjectInput, buildServerObject, HYDRANTS } from '../../../../tests/support/apiBuilders';
import {
  listPendingObjects,
  openFilledForm,
  renderEditForm,
  saveAndListPendingObjects,
  waitForFormToClose,
} from '../../../../tests/support/renderForm';
import { createTestApp } from '../../../../tests/support/renderScreen';
import { pressButton } from '../../../../tests/support/userActions';

async function openSyncedObject() {
  const object = buildServerObject();
  const app = await createTestApp({ objects: [object] });
  await renderEditForm(app, object.serverId);
  return { app, object };
}

describe('saving', () => {
  test('stores a new object with its geometry and GPS accuracy', async () => {
    const app = await openFilledForm();

    expect(await saveAndListPendingObjects(app)).toMatchObject([
      { syncState: 'new', attributes: { code: 'H-9' }, geometry: { coordinates: [11.1, 46.05] }, gpsAccuracyMeters: 3 },
    ]);
  });

  test('saves once when Save is tapped twice', async () => {
    const app = await openFilledForm();
    const save = jest.spyOn(app.services.objects, 'save');
    const button = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await waitForFormToClose(app);

    expect(save).toHaveBeenCalledTimes(1);
  });

  test('shows a failed save', async () => {
    const app = await openFilledForm();
    jest.spyOn(app.services.objects, 'save').mockRejectedValueOnce(new Error('disk I/O error'));

    await pressButton('Save');

    expect(await screen.findByText('Not saved. What you entered is still here.')).toBeVisible();
  });

  test('saves the same values on the attempt after a failed save', async () => {
    const app = await openFilledForm();
    jest.spyOn(app.services.objects, 'save').mockRejectedValueOnce(new Error('disk I/O error'));
    await pressButton('Save');
    await screen.findByText(/^Not saved/);

    expect(await saveAndListPendingObjects(app)).toMatchObject([{ attributes: { code: 'H-9' } }]);
  });

  test('starts a drawing on the same layer after Save and add another', async () => {
    const app = await openFilledForm();

    await pressButton('Save and add another');
    await waitForFormToClose(app);

    expect(app.store.getState().drawingSession).toMatchObject({ layer: { id: HYDRANTS.id } });
  });

  test('leaves a synced object synced when nothing was changed', async () => {
    const { app } = await openSyncedObject();

    expect(await saveAndListPendingObjects(app)).toEqual([]);
  });

  test('keeps typed values when the geometry editor returns', async () => {
    const app = await openFilledForm();
    const editedGeometry = { geometry: { type: 'Point', coordinates: [11.101, 46.05] }, gpsAccuracyMeters: null };

    await act(async () => app.navigation.setParams({ editedGeometry }));

    expect(await saveAndListPendingObjects(app)).toMatchObject([{ attributes: { code: 'H-9' }, ...editedGeometry }]);
  });

  test('saves nothing once the licence has expired', async () => {
    const app = await openFilledForm();
    act(() => app.store.setState({ isReadOnly: true }));

    await pressButton('Save');

    expect(await listPendingObjects(app)).toEqual([]);
  });
});

describe('leaving', () => {
  test('closes an unchanged form without a question', async () => {
    const { app } = await openSyncedObject();

    await pressButton('Cancel');

    expect(app.navigation.getCurrentRoute().name).toBe('Projects');
  });

  test('asks before the system back action leaves a changed form', async () => {
    const app = await openFilledForm();

    await act(async () => app.navigation.goBack());

    expect(screen.getByText('Discard changes?')).toBeVisible();
  });

  test('keeps the values after Keep editing', async () => {
    await openFilledForm();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Code, required')).toHaveDisplayValue('H-9');
  });

  test('stores nothing after Discard', async () => {
    const app = await openFilledForm();

    await pressButton('Close');
    await pressButton('Discard');
    await waitForFormToClose(app);

    expect(await listPendingObjects(app)).toEqual([]);
  });
});

describe('an existing object', () => {
  test('is deleted after a confirmation', async () => {
    const { app, object } = await openSyncedObject();

    await pressButton('Delete object');
    await pressButton('Delete');
    await waitForFormToClose(app);

    expect(await app.services.objects.get(object.serverId)).toBeNull();
  });

  test('takes a pulled change only after its form closes', async () => {
    const { app, object } = await openSyncedObject();
    const objects = [{ ...object, serverVersion: 2, attributes: { code: 'H-2' } }];
    app.services.api.getObjectPage.mockResolvedValue({ objects, relations: [], nextCursor: '2', hasMore: false });
    const readVersion = async () => (await app.services.objects.get(object.serverId)).serverVersion;

    await act(() => app.services.sync.run());
    expect(await readVersion()).toBe(1);
    await pressButton('Cancel');

    await waitFor(async () => expect(await readVersion()).toBe(2));
  });

  test('shows why its last sync failed', async () => {
    const app = await createTestApp();
    const input = buildObjectInput();
    await app.services.objects.save(input);
    await app.services.sync.run();

    await renderEditForm(app, input.localId);

    expect(screen.getByText('The server could not be reached. Check your connection.')).toBeVisible();
  });

  test('is reported as gone when it no longer exists', async () => {
    const app = await createTestApp();

    await app.renderRoute('ObjectForm', { mode: 'edit', objectId: 'deleted-object' });

    expect(await screen.findByText('This object is gone')).toBeVisible();
  });
});
