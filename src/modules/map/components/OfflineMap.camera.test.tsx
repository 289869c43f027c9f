import { fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Dimensions, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createTestApp } from '../../../../tests/support/renderScreen';
import { TEST_CENTER, TEST_EXTENT } from '../../../../tests/support/server/testLayers';
import { convertViewportToRegion, createViewport } from '../utils/viewport';
import OfflineMap from './OfflineMap';

const NOTCH_INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

async function renderMap(props) {
  const { renderElement, platform } = await createTestApp({ isDownloaded: false });
  await renderElement(
    <SafeAreaInsetsContext value={NOTCH_INSETS}>
      <OfflineMap tiles={{ path: 'tiles', zoomMax: 14 }} initialBounds={TEST_EXTENT} {...props} />
    </SafeAreaInsetsContext>,
  );
  await screen.findByTestId('map-view');
  return platform;
}

function settleCamera(zoom) {
  const region = convertViewportToRegion(createViewport(TEST_CENTER, zoom, Dimensions.get('window')));
  fireEvent(screen.getByTestId('map-view'), 'regionChangeComplete', region);
}

test('keeps a full-screen map centred and inside the safe area on iOS', async () => {
  await renderMap({ isFullScreen: true });

  expect(screen.getByTestId('map-frame')).toHaveStyle({ marginVertical: { ios: 59, android: 0 }[Platform.OS] });
});

test('reports the zoom above maxZoomLevel at which iOS can rest', async () => {
  const onViewportSettle = jest.fn();
  await renderMap({ onViewportSettle });

  settleCamera(19.5);

  expect(onViewportSettle.mock.lastCall[0].zoom).toBeCloseTo({ ios: 19.5, android: 19 }[Platform.OS]);
});

test('does not animate to where the camera already is', async () => {
  const ref = createRef();
  const { mapHandle } = await renderMap({ ref });
  settleCamera(17);

  ref.current.centerOn(TEST_CENTER);

  expect(mapHandle.animateToRegion).not.toHaveBeenCalled();
});
