import type L from 'leaflet';
import { createContext, useContext, useEffect, useState } from 'react';
import type { LatLng } from 'react-native-maps';

export interface LeafletContextValue {
  map: L.Map;
  /** Reports a tap on a marker to the map's own handlers. */
  emitMarkerPress(event: never): void;
  /** Reports a tap on a shape to the map's `onPress`. */
  emitShapePress(action: string): void;
}

export const LeafletContext = createContext<LeafletContextValue | null>(null);

export function useLeaflet(): LeafletContextValue {
  const context = useContext(LeafletContext);
  if (!context) throw new Error('A map primitive must be a descendant of MapView');
  return context;
}

/** Creates a layer once and keeps it on the map while the component is mounted. */
export function useLeafletLayer<Layer extends L.Layer>(createLayer: (map: L.Map) => Layer): Layer {
  const { map } = useLeaflet();
  const [layer] = useState(() => createLayer(map));
  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [layer, map]);
  return layer;
}

/** Returns the name of the pane for tiles and shapes of one `zIndex`. All of them lie below the markers. */
export function getPaneName(map: L.Map, zIndex = 0): string {
  const name = `overlay${zIndex}`;
  if (!map.getPane(name)) map.createPane(name).style.zIndex = String(400 + zIndex);
  return name;
}

export function toLeafletLatLng({ latitude, longitude }: LatLng): L.LatLngTuple {
  return [latitude, longitude];
}

export function fromLeafletLatLng({ lat, lng }: L.LatLng): LatLng {
  return { latitude: lat, longitude: lng };
}

/** Wraps `nativeEvent` like a synthetic event. It is typed `never` to fit every handler of react-native-maps. */
export function createMapEvent(nativeEvent: object): never {
  return { nativeEvent, stopPropagation() {}, persist() {} } as never;
}
