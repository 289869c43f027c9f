import { act, screen } from '@testing-library/react-native';

import { buildObjectInput, buildServerObject } from '../../../../tests/support/apiBuilders';
import { createDeferred } from '../../../../tests/support/createDeferred';
import {
  buildLayersWithFields,
  openFilledForm,
  renderEditForm,
  saveAndListPendingObjects,
} from '../../../../tests/support/renderForm';
import { createTestApp } from '../../../../tests/support/renderScreen';
import { buildField } from '../../../../tests/support/server/testLayers';
import { acceptWrites, createAppWithConflict } from '../../../../tests/support/syncScenarios';
import { pressButton, typeText } from '../../../../tests/support/userActions';

async function openConflictedForm() {
  const app = await createAppWithConflict({ mine: { pressure: 5 }, server: { attributes: { couplings: 3 } } });
  await renderEditForm(app, app.objectId);
}

test('warns of a deletion for the whole team once a sync has sent the new object', async () => {
  const app = await createTestApp();
  const input = buildObjectInput();
  await app.services.objects.save(input);
  await renderEditForm(app, input.localId);
  acceptWrites(app);
  await act(() => app.services.sync.run());

  await pressButton('Delete object');

  expect(await screen.findByText(/deleted for the whole team/)).toBeOnTheScreen();
});

test('keeps the stored value of a field that a sync restores', async () => {
  const [code, owner] = [buildField('code', 'Code', 'text'), buildField('owner', 'Owner', 'text')];
  const object = buildServerObject({ attributes: { code: 'H-1', owner: 'Comune' } });
  const layers = buildLayersWithFields([code, { ...owner, archived: true }]);
  const app = await createTestApp({ layers, objects: [object] });
  await renderEditForm(app, object.serverId);
  acceptWrites(app);
  app.services.api.getSchema.mockResolvedValue({ epoch: 'epoch-1', layers: buildLayersWithFields([code, owner]) });
  await act(() => app.services.sync.run());
  await screen.findByLabelText('Owner');

  await typeText('Code', 'H-2');

  expect(await saveAndListPendingObjects(app)).toMatchObject([{ attributes: { code: 'H-2', owner: 'Comune' } }]);
});

test('opens no other screen while a save waits for the database', async () => {
  const app = await openFilledForm();
  jest.spyOn(app.services.objects, 'save').mockReturnValueOnce(createDeferred().promise);
  await pressButton('Save');

  await pressButton('Move');

  expect(app.navigation.getCurrentRoute().name).toBe('ObjectForm');
});

test('says that an object in conflict does not sync', async () => {
  await openConflictedForm();

  expect(await screen.findByText(/once you resolve the conflict/)).toBeOnTheScreen();
});

test('does not delete an object in conflict', async () => {
  await openConflictedForm();
  await screen.findByText(/once you resolve the conflict/);

  await pressButton('Delete object');

  expect(await screen.findByText('Resolve the conflict first.')).toBeOnTheScreen();
});
