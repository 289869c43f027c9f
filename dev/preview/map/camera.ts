import L from 'leaflet';
import type { EdgePadding, LatLng, Region } from 'react-native-maps';

import { toLeafletLatLng } from './leafletContext';

export const NO_PADDING: EdgePadding = { top: 0, right: 0, bottom: 0, left: 0 };

/** Leaflet's own conversions round to whole pixels, which would move a vertex by up to a metre. */
export function getLatLngAt(map: L.Map, point: L.PointExpression): L.LatLng {
  return map.unproject(map.project(map.getCenter()).add(point).subtract(map.getSize().divideBy(2)));
}

export function getPointAt(map: L.Map, latLng: L.LatLngExpression): L.Point {
  return map.project(latLng).subtract(map.project(map.getCenter())).add(map.getSize().divideBy(2));
}

/** As on a phone, the region covers the view without its padding. */
export function getRegion(map: L.Map, padding: EdgePadding): Region {
  const size = map.getSize();
  const northWest = getLatLngAt(map, [padding.left, padding.top]);
  const southEast = getLatLngAt(map, [size.x - padding.right, size.y - padding.bottom]);
  return {
    latitude: (northWest.lat + southEast.lat) / 2,
    longitude: (northWest.lng + southEast.lng) / 2,
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lng - northWest.lng,
  };
}

export function getRegionCorners({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): LatLng[] {
  return [-0.5, 0.5].map((factor) => ({
    latitude: latitude + factor * latitudeDelta,
    longitude: longitude + factor * longitudeDelta,
  }));
}

/** Moves the camera to the highest zoom that shows every coordinate inside `padding`. */
export function fitCoordinates(map: L.Map, coordinates: LatLng[], padding: EdgePadding, durationMs?: number): void {
  const bounds = L.latLngBounds(coordinates.map(toLeafletLatLng));
  const options: L.FitBoundsOptions = {
    paddingTopLeft: [padding.left, padding.top],
    paddingBottomRight: [padding.right, padding.bottom],
  };
  if (durationMs === undefined) {
    map.fitBounds(bounds, options);
    return;
  }
  // Leaflet reads a duration of 0 as "choose one".
  const isInstant = durationMs === 0 || matchMedia('(prefers-reduced-motion: reduce)').matches;
  map.flyToBounds(bounds, { ...options, duration: isInstant ? 0.001 : durationMs / 1000 });
}
