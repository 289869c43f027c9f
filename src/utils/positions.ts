import type { Position } from 'geojson';

export type CoordinatePair = [longitude: number, latitude: number];

/** GeoJSON types a position as an array of any length, although it always starts with these two numbers. */
export function getCoordinatePair(position: Position): CoordinatePair {
  return position as CoordinatePair;
}
