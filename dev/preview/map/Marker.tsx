import L from 'leaflet';
import { useEffect } from 'react';
import type { ImageURISource } from 'react-native';
import type { MapMarkerProps } from 'react-native-maps';

import { createMapEvent, fromLeafletLatLng, toLeafletLatLng, useLeafletLayer, useLeaflet } from './leafletContext';

const DEFAULT_ANCHOR = { x: 0.5, y: 1 };
/** Leaflet adds a marker's vertical pixel position to its offset, so one step has to exceed any screen height. */
const Z_INDEX_STEP = 10_000;

/** Draws `image` only, with no child views. A tap goes to the handlers of the map. */
export default function Marker(props: MapMarkerProps) {
  const { coordinate, anchor = DEFAULT_ANCHOR, opacity = 1, zIndex = 0 } = props;
  // Metro resolves an image to its URI and size in the browser.
  const { uri = '', width = 0, height = 0 } = props.image as ImageURISource;
  const { emitMarkerPress } = useLeaflet();
  const marker = useLeafletLayer(() =>
    L.marker(toLeafletLatLng(coordinate), { icon: L.divIcon(), keyboard: false, bubblingMouseEvents: true }),
  );

  useEffect(() => {
    marker.setIcon(
      L.icon({
        iconUrl: uri,
        iconRetinaUrl: uri.replace(/\.png$/, '@3x.png'),
        iconSize: [width, height],
        iconAnchor: [anchor.x * width, anchor.y * height],
      }),
    );
    marker.getElement()?.setAttribute('data-testid', props.testID ?? 'map-marker');
  }, [marker, uri, width, height, anchor.x, anchor.y, props.testID]);

  useEffect(() => {
    marker.setLatLng([coordinate.latitude, coordinate.longitude]);
  }, [marker, coordinate.latitude, coordinate.longitude]);

  useEffect(() => {
    marker.setOpacity(opacity).setZIndexOffset(zIndex * Z_INDEX_STEP);
  }, [marker, opacity, zIndex]);

  useEffect(() => {
    const handleClick = () =>
      emitMarkerPress(createMapEvent({ action: 'marker-press', coordinate: fromLeafletLatLng(marker.getLatLng()) }));
    marker.on('click', handleClick);
    return () => void marker.off('click', handleClick);
  }, [marker, emitMarkerPress]);

  return null;
}
