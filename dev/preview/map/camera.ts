import L from 'leaflet';
import type { Region } from 'react-native-maps';

/** Leaflet's own conversions round to whole pixels, which would move a vertex by up to a metre. */
export function getLatLngAt(map: L.Map, point: L.PointExpression): L.LatLng {
  return map.unproject(map.project(map.getCenter()).add(point).subtract(map.getSize().divideBy(2)));
}

export function getPointAt(map: L.Map, latLng: L.LatLngExpression): L.Point {
  return map.project(latLng).subtract(map.project(map.getCenter())).add(map.getSize().divideBy(2));
}

export function getRegion(map: L.Map): Region {
  const northWest = getLatLngAt(map, [0, 0]);
  const southEast = getLatLngAt(map, map.getSize());
  return {
    latitude: (northWest.lat + southEast.lat) / 2,
    longitude: (northWest.lng + southEast.lng) / 2,
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lng - northWest.lng,
  };
}

/** Moves the camera to the highest zoom that shows the whole `region`. */
export function fitRegion(map: L.Map, region: Region, durationMs?: number): void {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const bounds = L.latLngBounds(
    [latitude - latitudeDelta / 2, longitude - longitudeDelta / 2],
    [latitude + latitudeDelta / 2, longitude + longitudeDelta / 2],
  );
  if (durationMs === undefined) {
    map.fitBounds(bounds);
    return;
  }
  // Leaflet reads a duration of 0 as "choose one".
  const isInstant = durationMs === 0 || matchMedia('(prefers-reduced-motion: reduce)').matches;
  map.flyToBounds(bounds, { duration: isInstant ? 0.001 : durationMs / 1000 });
}

/** Adopts the container's new size. A phone keeps the exact centre, which Leaflet alone would round to a pixel. */
export function resizeMap(map: L.Map): void {
  const center = map.getCenter();
  map.invalidateSize().setView(center, map.getZoom(), { reset: true } as L.ZoomPanOptions);
}
