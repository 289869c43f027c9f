import type { Position } from 'geojson';
import { Geodesic } from 'geographiclib-geodesic';

import { getCoordinatePair } from './positions';

const FULL_CIRCLE_DEGREES = 360;

function solveInverse(start: Position, end: Position) {
  const [startLongitude, startLatitude] = getCoordinatePair(start);
  const [endLongitude, endLatitude] = getCoordinatePair(end);
  // The default output mask always includes both values, although the library types them as optional.
  const { s12 = 0, azi1 = 0 } = Geodesic.WGS84.Inverse(startLatitude, startLongitude, endLatitude, endLongitude);
  return { distanceMeters: s12, azimuthDegrees: azi1 };
}

function measurePositions(positions: Position[], isPolyline: boolean) {
  const polygon = Geodesic.WGS84.Polygon(isPolyline);
  for (const [longitude, latitude] of positions.map(getCoordinatePair)) polygon.AddPoint(latitude, longitude);
  const { perimeter, area = 0 } = polygon.Compute(false, true);
  return { lengthMeters: perimeter, areaSquareMeters: Math.abs(area) };
}

/** Returns the distance in metres on the WGS84 ellipsoid. */
export function computeDistance(start: Position, end: Position): number {
  return solveInverse(start, end).distanceMeters;
}

/** Returns the initial bearing from `start` to `end`, in degrees clockwise from north, from 0 to 360. */
export function computeBearing(start: Position, end: Position): number {
  return (solveInverse(start, end).azimuthDegrees + FULL_CIRCLE_DEGREES) % FULL_CIRCLE_DEGREES;
}

/** Returns the position that lies `distanceMeters` from the origin along `bearingDegrees`. */
export function computeDestination(origin: Position, bearingDegrees: number, distanceMeters: number): Position {
  const [longitude, latitude] = getCoordinatePair(origin);
  const { lon2 = longitude, lat2 = latitude } = Geodesic.WGS84.Direct(
    latitude,
    longitude,
    bearingDegrees,
    distanceMeters,
  );
  return [lon2, lat2];
}

/** Returns the length in metres of the line through `positions`. */
export function computeLength(positions: Position[]): number {
  return measurePositions(positions, true).lengthMeters;
}

/** Returns the perimeter in metres of `ring`, which may be open or closed. */
export function computePerimeter(ring: Position[]): number {
  return measurePositions(ring, false).lengthMeters;
}

/** Returns the area in square metres of the first ring less the other rings, in either winding order. */
export function computeArea(rings: Position[][]): number {
  const [exteriorArea = 0, ...holeAreas] = rings.map((ring) => measurePositions(ring, false).areaSquareMeters);
  return holeAreas.reduce((area, holeArea) => area - holeArea, exteriorArea);
}
