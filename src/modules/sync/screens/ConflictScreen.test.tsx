import { fireEvent, screen } from '@testing-library/react-native';

import { createAppWithConflict } from '../../../../tests/support/syncScenarios';

const SEPARATE_EDITS = { mine: { pressure: 5 }, server: { attributes: { couplings: 3 } } };

async function renderConflict(changes) {
  const app = await createAppWithConflict(changes);
  await app.renderRoute('Conflict', { objectId: app.objectId });
  await screen.findByText(/Marco Colleague/);
  return app;
}

async function resolveWith(app, buttonName) {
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

  const object = await resolveWith(app, 'Keep selected values');

  expect(object.attributes).toMatchObject({ pressure: 5, couplings: 3 });
});

test('applies a changed selection', async () => {
  const app = await renderConflict(SEPARATE_EDITS);
  fireEvent.press(screen.getByRole('radio', { name: 'Mine: 2' }));

  const object = await resolveWith(app, 'Keep selected values');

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

  const object = await resolveWith(app, 'Keep mine: restore it');

  expect(object.syncState).toBe('modified');
});

test('offers to restore an object that a colleague edited after the local deletion', async () => {
  const app = await renderConflict({ mine: null, server: { attributes: { couplings: 3 } } });

  const object = await resolveWith(app, 'Keep server: restore it');

  expect(object).toMatchObject({ syncState: 'synced', attributes: { couplings: 3 } });
});
