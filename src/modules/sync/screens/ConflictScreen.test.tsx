import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDeferred } from '../../../../tests/support/createDeferred';
import { acceptWrites, createAppWithConflict } from '../../../../tests/support/syncScenarios';

const SEPARATE_EDITS = { mine: { pressure: 5 }, server: { attributes: { couplings: 3 } } };

async function renderConflict(changes) {
  const app = await createAppWithConflict(changes);
  await app.renderRoute('Conflict', { objectId: app.objectId });
  await screen.findByText(/Marco Colleague/);
  return app;
}

async function resolveConflict(app, buttonName) {
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await screen.findAllByText('Conflict resolved');
  return app.services.objects.get(app.objectId);
}

test('preselects the side that changed each field', async () => {
  await renderConflict(SEPARATE_EDITS);

  const labels = screen.getAllByRole('radio', { checked: true }).map((radio) => radio.props.accessibilityLabel);

  expect(labels).toEqual(['Mine: 5', 'Server: 3']);
});

test('keeps the selected values', async () => {
  const app = await renderConflict(SEPARATE_EDITS);

  const object = await resolveConflict(app, 'Keep selected values');

  expect(object.attributes).toMatchObject({ pressure: 5, couplings: 3 });
});

test('applies a changed selection', async () => {
  const app = await renderConflict(SEPARATE_EDITS);
  fireEvent.press(screen.getByRole('radio', { name: 'Mine: 2' }));

  const object = await resolveConflict(app, 'Keep selected values');

  expect(object.attributes).toMatchObject({ pressure: 5, couplings: 2 });
});

test('says how far the server moved a point', async () => {
  await renderConflict({
    mine: { pressure: 5 },
    server: { geometry: { type: 'Point', coordinates: [11.1, 46.050018] } },
  });

  expect(screen.getByRole('radio', { name: 'Server: Moved 2 m' })).toBeChecked();
});

test('offers to restore an object that a colleague deleted', async () => {
  const app = await renderConflict({ mine: { pressure: 5 }, server: { deleted: true } });

  const object = await resolveConflict(app, 'Keep mine: restore it');

  expect(object.syncState).toBe('modified');
});

test('offers to restore an object that a colleague edited after the local deletion', async () => {
  const app = await renderConflict({ mine: null, server: { attributes: { couplings: 3 } } });

  const object = await resolveConflict(app, 'Keep server: restore it');

  expect(object).toMatchObject({ syncState: 'synced', attributes: { couplings: 3 } });
});

/** Chooses Keep mine while a sync waits for its page of changes. `endSync` delivers it and waits for every run. */
async function resolveDuringSync() {
  const app = await renderConflict(SEPARATE_EDITS);
  acceptWrites(app);
  const page = createDeferred();
  const getObjectPage = app.services.api.getObjectPage.mockClear().mockReturnValueOnce(page.promise);
  act(() => app.store.setState({ isOnline: true }));
  let sync;
  act(() => void (sync = app.store.getState().startSync()));
  await waitFor(() => expect(getObjectPage).toHaveBeenCalled());
  await resolveConflict(app, 'Keep mine');
  const endSync = () => {
    page.resolve({ objects: [], relations: [], nextCursor: '2', hasMore: false });
    return act(() => sync);
  };
  return { ...app, endSync };
}

test('sends a choice made during a sync as soon as that sync ends', async () => {
  const { services, objectId, endSync } = await resolveDuringSync();

  await endSync();

  expect(await services.objects.get(objectId)).toMatchObject({ syncState: 'synced' });
});

test('leaves a choice made during a sync pending if that sync is stopped', async () => {
  const { services, objectId, endSync } = await resolveDuringSync();

  void services.sync.stop();
  await endSync();

  expect(await services.objects.get(objectId)).toMatchObject({ syncState: 'modified' });
});

test('a double tap closes only the conflict', async () => {
  const app = await createAppWithConflict(SEPARATE_EDITS);
  await app.renderRoute('Conflict', { objectId: app.objectId }, [{ name: 'Tabs' }, { name: 'SyncCenter' }]);
  const button = await screen.findByRole('button', { name: 'Keep server' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('No changes waiting');
  expect(app.navigation.getCurrentRoute().name).toBe('SyncCenter');
});
