import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { buildServerObject, JPEG_BYTES } from '../../../../tests/support/apiBuilders';
import { createTestApp } from '../../../../tests/support/renderScreen';
import { pressButton } from '../../../../tests/support/userActions';

beforeEach(() => {
  // The preset's mock of the native image loader has an outdated signature.
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(400, 300));
});

async function createAppWithPhotos(attachmentIds) {
  const object = buildServerObject({ attachmentIds });
  const app = await createTestApp({ objects: [object] });
  const params = { objectId: object.serverId, attachmentIds, title: 'H-1' };
  return {
    store: app.store,
    getAttachment: jest.spyOn(app.services.api, 'getAttachment').mockResolvedValue(JPEG_BYTES),
    renderViewer: (initialIndex = 0) => app.renderRoute('PhotoViewer', { ...params, initialIndex }),
  };
}

test('opens at the tapped photo', async () => {
  const { renderViewer } = await createAppWithPhotos(['photo-1', 'photo-2', 'photo-3']);

  await renderViewer(1);

  expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
});

test('moves to the next photo', async () => {
  const { renderViewer } = await createAppWithPhotos(['photo-1', 'photo-2']);
  await renderViewer();

  await pressButton('Next photo');

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('says how to get a photo that is not downloaded while offline', async () => {
  const { renderViewer, store } = await createAppWithPhotos(['photo-1']);
  store.setState({ isOnline: false });

  await renderViewer();

  expect(await screen.findByText(/^Open this photo once with a connection/)).toBeOnTheScreen();
});

test('downloads a photo again after a failure', async () => {
  const { renderViewer, getAttachment } = await createAppWithPhotos(['photo-1']);
  getAttachment.mockRejectedValueOnce(new Error('Network Error'));
  await renderViewer();

  await pressButton('Try again');

  expect(await screen.findByTestId('photo-page')).toBeOnTheScreen();
});
