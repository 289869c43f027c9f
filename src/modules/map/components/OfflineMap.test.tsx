import { fireEvent, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';

import { buildMapPressEvent } from '../../../../tests/support/fakeMap';
import { buildLine, buildPoint, buildPolygon, buildPosition } from '../../../../tests/support/geometryBuilders';
import { createTestApp } from '../../../../tests/support/renderScreen';
import { TEST_EXTENT } from '../../../../tests/support/server/testLayers';
import GeometryShape from './GeometryShape';
import OfflineMap from './OfflineMap';

const TILES = { path: 'tiles/rete idrica', zoomMax: 14 };
const POSITION = buildPosition(0, 0);

async function renderMap(props = {}) {
  const { renderElement, platform } = await createTestApp({ isDownloaded: false });
  await renderElement(<OfflineMap tiles={TILES} initialBounds={TEST_EXTENT} {...props} />);
  return { platform, mapView: await screen.findByTestId('map-view') };
}

test('hides the base map, keeps north up and limits the overzoom', async () => {
  const { mapView } = await renderMap();

  expect(mapView.props).toMatchObject({
    mapType: 'none',
    userInterfaceStyle: 'light',
    rotateEnabled: false,
    pitchEnabled: false,
    moveOnMarkerPress: false,
    maxZoomLevel: 19,
  });
});

test('draws the grid lowest, in place of the content of Apple Maps', async () => {
  await renderMap();

  const [grid] = screen.getAllByTestId('map-tile');

  expect(grid.props).toEqual({
    testID: 'map-tile',
    urlTemplate: expect.stringMatching(/^file:\/\/.*grid\.png$/),
    shouldReplaceMapContent: true,
    maximumNativeZ: 22,
    tileSize: 256,
    zIndex: -2,
  });
});

test('reads the downloaded tiles offline from a plain path, under the shapes', async () => {
  const { platform } = await renderMap();

  const [, tiles] = screen.getAllByTestId('map-tile');

  expect(tiles.props).toEqual({
    testID: 'map-tile',
    urlTemplate: expect.stringMatching(/^file:\/\/.*rete%20idrica\/\{z\}\/\{x\}\/\{y\}$/),
    tileCachePath: platform.fileStorage.getAbsolutePath(TILES.path),
    offlineMode: true,
    maximumNativeZ: 14,
    tileSize: 256,
    zIndex: -1,
  });
});

test('draws only the grid without tiles', async () => {
  await renderMap({ tiles: null });

  expect(screen.getAllByTestId('map-tile')).toHaveLength(1);
});

test.each([
  ['a plain tap', [['press', 'press']]],
  [
    'a tap inside two polygons on iOS',
    [
      ['press', 'polygon-press'],
      ['press', 'polygon-press'],
      ['press', 'press'],
    ],
  ],
  [
    'a tap on a marker on iOS',
    [
      ['press', 'marker-press'],
      ['markerPress', 'marker-press'],
      ['press', 'press'],
    ],
  ],
  ['a tap on a marker on Android', [['markerPress', 'marker-press']]],
])('reports %s once', async (_, events) => {
  const onPress = jest.fn();
  const { mapView } = await renderMap({ onPress });

  for (const [eventName, action] of events) fireEvent(mapView, eventName, buildMapPressEvent(POSITION, action));

  expect(onPress.mock.calls).toEqual([[POSITION, expect.anything()]]);
});

test('reports a quick second tap elsewhere', async () => {
  const onPress = jest.fn();
  const { mapView } = await renderMap({ onPress });

  fireEvent(mapView, 'markerPress', buildMapPressEvent(POSITION, 'marker-press'));
  fireEvent(mapView, 'press', buildMapPressEvent(buildPosition(80, 0)));

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('draws a point as a centred image that is never redrawn', async () => {
  await renderMap({ children: <GeometryShape geometry={buildPoint([0, 0])} color="red" /> });

  expect(screen.getByTestId('map-marker').props).toMatchObject({
    image: expect.anything(),
    anchor: { x: 0.5, y: 0.5 },
    tracksViewChanges: false,
  });
});

test('gives the dash pattern in the unit of the platform', async () => {
  await renderMap({ children: <GeometryShape isDashed geometry={buildLine([0, 0], [9, 0])} color="teal" /> });

  const scale = { android: PixelRatio.get(), ios: 1 }[Platform.OS];
  expect(screen.getByTestId('map-polyline').props).toMatchObject({
    lineCap: 'butt',
    lineDashPattern: [10 * scale, 6 * scale],
  });
});

test('draws the dashed outline of a polygon as a line, and keeps its hole', async () => {
  await renderMap({ children: <GeometryShape isDashed geometry={buildPolygon(50, 10)} color="green" /> });

  const polygon = screen.getByTestId('map-polygon');

  expect(polygon.props.holes).toHaveLength(1);
  expect(screen.getByTestId('map-polyline').props.coordinates).toEqual(polygon.props.coordinates);
});
