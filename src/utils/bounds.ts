import type { LineString, Point, Polygon, Position } from 'geojson';

import type { CoordinatePair } from './positions';

export type Bounds = [minLongitude: number, minLatitude: number, maxLongitude: number, maxLatitude: number];

/** Returns the vertices of a point, a line or a polygon's outer ring. */
export function getOutline(geometry: Point | LineString | Polygon): Position[] {
  if (geometry.type === 'Point') return [geometry.coordinates];
  return geometry.type === 'LineString' ? geometry.coordinates : (geometry.coordinates[0] ?? []);
}

export function computeBounds(positions: Position[]): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const position of positions as CoordinatePair[]) {
    if (position[0] < bounds[0]) bounds[0] = position[0];
    if (position[1] < bounds[1]) bounds[1] = position[1];
    if (position[0] > bounds[2]) bounds[2] = position[0];
    if (position[1] > bounds[3]) bounds[3] = position[1];
  }
  return bounds;
}

export function getBoundsCenter(bounds: Bounds): CoordinatePair {
  return [(bounds[0] + bounds[2]) / 2, (bounds[1] + bounds[3]) / 2];
}

export function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  return first[0] <= second[2] && first[2] >= second[0] && first[1] <= second[3] && first[3] >= second[1];
}

/** Grows `bounds` on each side by `ratio` times its width, and by `latitudeRatio` times its height. */
export function expandBounds([west, south, east, north]: Bounds, ratio: number, latitudeRatio = ratio): Bounds {
  const longitudeMargin = (east - west) * ratio;
  const latitudeMargin = (north - south) * latitudeRatio;
  return [west - longitudeMargin, south - latitudeMargin, east + longitudeMargin, north + latitudeMargin];
}
