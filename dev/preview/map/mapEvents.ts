import L from 'leaflet';
import type { MapViewProps } from 'react-native-maps';

import { getLatLngAt, getRegion } from './camera';
import { createMapEvent, fromLeafletLatLng, type LeafletContextValue } from './leafletContext';

/**
 * Forwards Leaflet's events to the props of react-native-maps. One tap emits every event that either
 * Android or iOS emits for it: first those of the marker or shape under it, then the plain press.
 */
export function bindMapEvents(map: L.Map, getProps: () => MapViewProps): LeafletContextValue {
  let pointerPosition = L.point(0, 0);

  const createPointerEvent = (action: string) =>
    createMapEvent({
      action,
      position: pointerPosition,
      coordinate: fromLeafletLatLng(getLatLngAt(map, pointerPosition)),
    });

  const container = map.getContainer();
  // Unlike a click, a pointer event has fractional coordinates.
  container.addEventListener('pointerdown', ({ clientX, clientY }) => {
    const { left, top } = container.getBoundingClientRect();
    pointerPosition = L.point(clientX - left, clientY - top);
  });

  map.on({
    click: () => getProps().onPress?.(createPointerEvent('press')),
    move: () => getProps().onRegionChange?.(getRegion(map), {}),
    moveend: () => getProps().onRegionChangeComplete?.(getRegion(map), {}),
  });

  return {
    map,
    emitMarkerPress(event) {
      getProps().onMarkerPress?.(event);
      getProps().onPress?.(event);
    },
    emitShapePress: (action) => getProps().onPress?.(createPointerEvent(action)),
  };
}
