import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildObjectInput } from '../../../../tests/support/apiBuilders';
import { createTestApp } from '../../../../tests/support/renderScreen';
import { ApiError } from '../../../services/api';

test('shows the count of unsynced changes of a downloaded project', async () => {
  const app = await createTestApp();
  await app.services.objects.save(buildObjectInput());

  await app.renderRoute('Tabs');

  expect(await screen.findByText('1 to sync')).toBeOnTheScreen();
});

test('opens the download screen for a project that is not downloaded', async () => {
  const app = await createTestApp({ isDownloaded: false });
  await app.renderRoute('Tabs');

  fireEvent.press(await screen.findByRole('button', { name: 'Download' }));

  expect(await screen.findByText('Map detail')).toBeOnTheScreen();
});

test('explains that Download needs a connection', async () => {
  const app = await createTestApp({ isDownloaded: false });
  await app.renderRoute('Tabs');
  act(() => app.store.setState({ isOnline: false }));

  fireEvent.press(await screen.findByRole('button', { name: 'Download' }));

  expect(await screen.findByText('Needs a connection.')).toBeOnTheScreen();
});

test('shows the empty state when no project is granted', async () => {
  const app = await createTestApp({ isDownloaded: false });
  app.services.api.listProjects.mockResolvedValue([]);

  await app.renderRoute('Tabs');

  expect(await screen.findByText('No projects assigned yet.')).toBeOnTheScreen();
});

test('keeps a downloaded project whose access was removed', async () => {
  const app = await createTestApp();
  app.services.api.listProjects.mockResolvedValue([]);

  await app.renderRoute('Tabs');

  expect(await screen.findByText('Access removed')).toBeOnTheScreen();
});

test('keeps the stored list when a refresh fails', async () => {
  const app = await createTestApp();
  app.services.api.listProjects.mockRejectedValue(new ApiError('network', 'no response'));

  await app.renderRoute('Tabs');

  expect(await screen.findByText('Could not refresh the list')).toBeOnTheScreen();
  expect(screen.getByText('Water network')).toBeOnTheScreen();
});
