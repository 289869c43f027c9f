import { fireEvent, screen } from '@testing-library/react-native';

import { buildObjectInput } from '../../../../tests/support/apiBuilders';
import { createTestApp } from '../../../../tests/support/renderScreen';

async function openDiscardDialog({ isReadOnly = false } = {}) {
  const app = await createTestApp();
  app.store.setState({ isReadOnly });
  await app.services.objects.save(buildObjectInput());
  await app.renderRoute('PendingList');
  fireEvent.press(await screen.findByRole('button', { name: 'Discard my change' }));
  return app;
}

test('discards a change after confirmation', async () => {
  await openDiscardDialog();

  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

  expect(await screen.findByText('No changes waiting')).toBeOnTheScreen();
});

test('keeps a change when the confirmation is declined', async () => {
  const app = await openDiscardDialog();

  fireEvent.press(await screen.findByRole('button', { name: 'Keep it' }));

  expect(await app.services.pendingChanges.getCounts()).toMatchObject({ creations: 1 });
});

test('refuses to discard a change while the licence is read-only', async () => {
  await openDiscardDialog({ isReadOnly: true });

  expect(await screen.findByText('Read-only: your licence has expired.')).toBeOnTheScreen();
  expect(screen.queryByText('Discard this change?')).not.toBeOnTheScreen();
});

test('opens no form while the licence is read-only', async () => {
  const app = await createTestApp();
  app.store.setState({ isReadOnly: true });
  await app.services.objects.save(buildObjectInput());
  await app.renderRoute('PendingList');

  fireEvent.press(await screen.findByRole('button', { name: /Hydrants/ }));

  await screen.findByText('Read-only: your licence has expired.');
  expect(app.navigation.getCurrentRoute().name).toBe('PendingList');
});
