import { fireEvent, screen } from '@testing-library/react-native';

import { buildBasemap, PROJECT_ID } from '../../../../tests/support/apiBuilders';
import { createTestApp } from '../../../../tests/support/renderScreen';

async function renderDownloadScreen({ availableBytes = 5e9, basemap = buildBasemap() } = {}) {
  const app = await createTestApp({ isDownloaded: false, project: { objectBytes: 1_030_000 } });
  app.platform.fileStorage.availableBytes = availableBytes;
  app.services.api.getBasemap.mockResolvedValue(basemap);
  await app.renderRoute('Download', { projectId: PROJECT_ID }, []);
  await screen.findByRole('button', { name: 'Download' });
  return app;
}

test('estimates the size from the objects and the tiles', async () => {
  await renderDownloadScreen();

  expect(screen.getByLabelText('Estimated size: 1.1 MB')).toBeOnTheScreen();
});

test('adds a chosen zoom level to the estimate', async () => {
  await renderDownloadScreen();

  fireEvent.press(screen.getByRole('button', { name: 'More detail' }));

  expect(screen.getByLabelText('Estimated size: 1.2 MB')).toBeOnTheScreen();
});

test('offers no zoom beyond the basemap', async () => {
  await renderDownloadScreen({ basemap: buildBasemap(14) });

  expect(screen.getByText('Zoom 10–14')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'More detail' })).toBeDisabled();
});

test('downloads the chosen zoom levels', async () => {
  const app = await renderDownloadScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Less detail' }));

  fireEvent.press(screen.getByRole('button', { name: 'Download' }));

  await screen.findByText('Ready to use offline.');
  expect(await app.services.tilePackages.get(PROJECT_ID)).toMatchObject({ zoomMin: 10, zoomMax: 15, tileCount: 6 });
});

test('asks before a download that leaves less than 100 MB free', async () => {
  await renderDownloadScreen({ availableBytes: 101_000_000 });

  fireEvent.press(screen.getByRole('button', { name: 'Download' }));

  expect(await screen.findByText('Storage is almost full')).toBeOnTheScreen();
});

test('says when the project has no basemap', async () => {
  await renderDownloadScreen({ basemap: { attribution: '', zoomLevels: [] } });

  expect(screen.getByText(/has no map yet/)).toBeOnTheScreen();
});
