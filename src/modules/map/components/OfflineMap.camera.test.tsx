import { fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Dimensions, Platform } from 'react-native';

import { createTestApp } from '../../../../tests/support/renderScreen';
import { TEST_CENTER, TEST_EXTENT } from '../../../../tests/support/server/testLayers';
import { convertViewportToRegion, createViewport } from '../utils/viewport';
import OfflineMap from './OfflineMap';

async function renderMap(props) {
  const { renderElement, platform } = await createTestApp({ isDownloaded: false });
  await renderElement(<OfflineMap tiles={{ path: 'tiles', zoomMax: 14 }} initialBounds={TEST_EXTENT} {...props} />);
  await screen.findByTestId('map-view');
  return platform;
}

function settleCamera(zoom) {
  const region = convertViewportToRegion(createViewport(TEST_CENTER, zoom, Dimensions.get('window')));
  fireEvent(screen.getByTestId('map-view'), 'regionChangeComplete', region);
}

function resizeMap(height) {
  const layout = { width: Dimensions.get('window').width, height };
  fireEvent(screen.getByTestId('map-frame'), 'layout', { nativeEvent: { layout } });
}

test('a resize keeps the zoom', async () => {
  const onViewportSettle = jest.fn();
  await renderMap({ onViewportSettle });
  settleCamera(17);

  resizeMap(300);

  expect(onViewportSettle.mock.lastCall[0]).toMatchObject({ zoom: 17, height: 300 });
});

test('a resize keeps the zoom of a first region that the map never reported', async () => {
  const onViewportSettle = jest.fn();
  await renderMap({ onViewportSettle });
  fireEvent(screen.getByTestId('map-view'), 'mapReady');
  const { zoom } = onViewportSettle.mock.lastCall[0];

  resizeMap(300);

  expect(onViewportSettle.mock.lastCall[0]).toMatchObject({ zoom, height: 300 });
});

test('a region that arrives before the layout of its height gives the right zoom', async () => {
  const onViewportSettle = jest.fn();
  await renderMap({ onViewportSettle });
  resizeMap(300);

  settleCamera(17);

  expect(onViewportSettle.mock.lastCall[0].zoom).toBe(17);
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
