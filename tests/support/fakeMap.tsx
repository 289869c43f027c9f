import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { MapPrimitives } from '../../src/platform/types';

function createPrimitive(testID: string) {
  return function FakePrimitive(props) {
    return <View {...props} testID={testID} />;
  };
}

/** Returns primitives that render plain views with the props they received, and spies on the camera methods. */
export function createFakeMap() {
  const mapHandle = { animateToRegion: jest.fn() };

  function FakeMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mapHandle);
    return <View {...props} testID="map-view" />;
  }

  const map: MapPrimitives = {
    MapView: FakeMapView,
    UrlTile: createPrimitive('map-tile'),
    Marker: createPrimitive('map-marker'),
    Polyline: createPrimitive('map-polyline'),
    Polygon: createPrimitive('map-polygon'),
    Circle: createPrimitive('map-circle'),
  };
  return { map, mapHandle };
}

/** Returns the argument for `fireEvent(screen.getByTestId('map-view'), 'press', event)`. */
export function buildMapPressEvent([longitude, latitude]: number[], action = 'press') {
  return { nativeEvent: { action, coordinate: { longitude, latitude }, position: { x: 0, y: 0 } } };
}
