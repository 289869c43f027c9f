import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildObjectInput } from '../../../../tests/support/apiBuilders';
import { createTestApp } from '../../../../tests/support/renderScreen';
import { syncWithRejection } from '../../../../tests/support/syncScenarios';
import { ApiError } from '../../../services/api';

async function renderWithFailure(body) {
  const app = await createTestApp();
  await app.services.objects.save(buildObjectInput());
  await syncWithRejection(app, 422, body);
  await app.renderRoute('SyncCenter');
  return app;
}

test('counts pending creations', async () => {
  const app = await createTestApp();
  await app.services.objects.save(buildObjectInput());

  await app.renderRoute('SyncCenter');

  expect(await screen.findByLabelText('New: 1')).toBeOnTheScreen();
});

test('translates the reason of a failure', async () => {
  await renderWithFailure({ code: 'tooLong', reason: 'length 30 exceeds maxLength 20' });

  expect(await screen.findByText('A text is too long.')).toBeOnTheScreen();
});

test('shows the technical reason of an unknown failure under Details', async () => {
  await renderWithFailure({ code: 'futureRule', reason: 'field code breaks a future rule' });

  fireEvent.press(await screen.findByRole('button', { name: 'Details' }));

  expect(screen.getByText('field code breaks a future rule')).toBeOnTheScreen();
});

test('opens the form of a failed object', async () => {
  const app = await renderWithFailure({ code: 'tooLong', reason: 'length 30 exceeds maxLength 20' });

  fireEvent.press(await screen.findByText('H-1'));

  await screen.findByDisplayValue('H-1');
  expect(app.navigation.getCurrentRoute().name).toBe('ObjectForm');
});

test('offers to skip photos while they upload', async () => {
  const app = await createTestApp();
  const skipPhotos = jest.spyOn(app.services.sync, 'skipPhotos');
  await app.renderRoute('SyncCenter');
  act(() => app.store.setState({ syncProgress: { step: 'attachments', completedCount: 1, totalCount: 5 } }));

  fireEvent.press(await screen.findByRole('button', { name: 'Skip photos for now' }));

  expect(skipPhotos).toHaveBeenCalled();
});

test.each([
  ['lead', 1],
  ['operator', 0],
])('gives the role %s %d team entries', async (role, expectedCount) => {
  const app = await createTestApp({ user: { role } });

  await app.renderRoute('SyncCenter');

  await screen.findByText('Everything is synced');
  expect(screen.queryAllByText('Team')).toHaveLength(expectedCount);
});

test('suggests the Wi-Fi sign-in after a page in place of the schema', async () => {
  const app = await createTestApp();
  app.services.api.getSchema.mockRejectedValue(new ApiError('unexpected', 'not JSON', 200));
  await app.services.sync.run();

  await app.renderRoute('SyncCenter');

  expect(await screen.findByText(/If you are on public Wi-Fi/)).toBeOnTheScreen();
});

test('is up to date once the changes of a revoked project are discarded', async () => {
  const app = await createTestApp();
  const input = buildObjectInput();
  await app.services.objects.save(input);
  const body = { code: 'notFound', reason: 'project not found', params: {} };
  app.services.api.getSchema.mockRejectedValue(new ApiError('unexpected', body.reason, 404, body));
  await app.services.sync.run();
  await app.services.pendingChanges.discard({ id: input.localId, kind: 'create' });

  await app.renderRoute('SyncCenter');

  await screen.findByText(/Last sync/);
  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
});
