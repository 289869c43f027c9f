import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildObjectInput } from '../../../../tests/support/apiBuilders';
import { createTestApp } from '../../../../tests/support/renderScreen';
import { readSettings } from '../services/settingsStorage';

async function renderSettings({ hasPendingChange = false, gpsThresholdMeters = 10 } = {}) {
  const app = await createTestApp();
  await app.store.getState().updateSettings({ gpsThresholdMeters });
  if (hasPendingChange) await app.services.objects.save(buildObjectInput());
  await app.renderRoute('Tabs', { screen: 'Settings' });
  await screen.findByRole('button', { name: 'Remove offline data' });
  return app;
}

test('stores a changed GPS threshold', async () => {
  await renderSettings();

  fireEvent.press(screen.getByRole('button', { name: 'Lower the threshold' }));

  await waitFor(async () => expect(await readSettings()).toMatchObject({ gpsThresholdMeters: 9 }));
});

test.each([
  [1, 'Lower the threshold'],
  [50, 'Raise the threshold'],
])('stops the GPS threshold at %d m', async (gpsThresholdMeters, name) => {
  await renderSettings({ gpsThresholdMeters });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('removes offline data after confirmation', async () => {
  await renderSettings();
  fireEvent.press(screen.getByRole('button', { name: 'Remove offline data' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Remove' }));

  expect(await screen.findByText('No offline data')).toBeOnTheScreen();
});

test('blocks the removal while a change is pending', async () => {
  await renderSettings({ hasPendingChange: true });

  fireEvent.press(screen.getByRole('button', { name: 'Remove offline data' }));

  expect(await screen.findByText('Sync your changes first.')).toBeOnTheScreen();
  expect(screen.queryByText('Remove offline data?')).not.toBeOnTheScreen();
});

test('does not ask to sync a project that is no longer granted', async () => {
  const { services } = await renderSettings({ hasPendingChange: true });
  services.api.listProjects.mockResolvedValue([]);

  await act(() => services.projects.refresh());

  expect(await screen.findByText(/Ask your administrator for access, or discard it/)).toBeOnTheScreen();
});

test('names the pending work before signing out', async () => {
  await renderSettings({ hasPendingChange: true });

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText(/1 change is not synced yet/)).toBeOnTheScreen();
});

test('refuses to remove offline data during a sync', async () => {
  const { store } = await renderSettings();
  await act(async () => store.setState({ syncProgress: { step: 'pull', completedCount: 0, totalCount: null } }));

  fireEvent.press(screen.getByRole('button', { name: 'Remove offline data' }));

  expect(await screen.findByText('Wait for the sync to finish.')).toBeOnTheScreen();
  expect(screen.queryByText('Remove offline data?')).not.toBeOnTheScreen();
});
