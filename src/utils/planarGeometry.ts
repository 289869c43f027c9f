import type { Position } from 'geojson';

import { getCoordinatePair } from './positions';

const METERS_PER_DEGREE = 111_320;
/** The server stores nine decimals, about 0.1 mm. */
const COORDINATE_SCALE = 1e9;

export type Segment = [start: Position, end: Position];

export function arePositionsEqual(first: Position, second: Position): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

/** Rounds as the server does, so that the device validates the coordinates that the server will store. */
export function roundPosition(position: Position): Position {
  return position.map((coordinate) => Math.round(coordinate * COORDINATE_SCALE) / COORDINATE_SCALE);
}

/** Returns the offset of `end` from `start` in the units of the coordinates. */
export function subtractPositions(end: Position, start: Position): { x: number; y: number } {
  const [startX, startY] = getCoordinatePair(start);
  const [endX, endY] = getCoordinatePair(end);
  return { x: endX - startX, y: endY - startY };
}

/** Returns the offset of `target` from `origin` in metres, on a plane that is accurate at street scale. */
function computePlanarOffset(origin: Position, target: Position): { east: number; north: number } {
  const [, latitude] = getCoordinatePair(origin);
  const { x, y } = subtractPositions(target, origin);
  return { east: x * METERS_PER_DEGREE * Math.cos((latitude * Math.PI) / 180), north: y * METERS_PER_DEGREE };
}

/** A fast approximation for hit tests. Displayed measurements use the ellipsoid instead. */
export function computePlanarDistance(origin: Position, target: Position): number {
  const { east, north } = computePlanarOffset(origin, target);
  return Math.hypot(east, north);
}

export function interpolatePosition([start, end]: Segment, fraction: number): Position {
  const [longitude, latitude] = getCoordinatePair(start);
  const { x, y } = subtractPositions(end, start);
  return [longitude + x * fraction, latitude + y * fraction];
}

/** Returns the position on `segment` that is nearest to `position`. */
export function projectOntoSegment(position: Position, segment: Segment): Position {
  const edge = computePlanarOffset(...segment);
  const offset = computePlanarOffset(segment[0], position);
  const squaredLength = edge.east ** 2 + edge.north ** 2;
  if (squaredLength === 0) return segment[0];
  const fraction = (offset.east * edge.east + offset.north * edge.north) / squaredLength;
  return interpolatePosition(segment, Math.min(1, Math.max(0, fraction)));
}

/** Returns each pair of consecutive positions. */
export function listSegments(positions: Position[]): Segment[] {
  return positions.flatMap((start, index): Segment[] => {
    const end = positions[index + 1];
    return end ? [[start, end]] : [];
  });
}

export function removeConsecutiveDuplicates(positions: Position[]): Position[] {
  return positions.filter((position, index) => {
    const previousPosition = positions[index - 1];
    return !previousPosition || !arePositionsEqual(previousPosition, position);
  });
}

/** Returns the ring without consecutive duplicates, ending on its first position. */
export function closeRing(positions: Position[]): Position[] {
  return removeConsecutiveDuplicates([...positions, ...positions.slice(0, 1)]);
}

export function countDistinctPositions(positions: Position[]): number {
  return new Set(positions.map(String)).size;
}

/** Returns the item nearest to `origin` within `maxDistanceMeters`, or null if there is none. */
export function findNearestItem<Item extends { position: Position }>(
  items: Item[],
  origin: Position,
  maxDistanceMeters: number,
): Item | null {
  let nearestItem: Item | null = null;
  let nearestDistance = maxDistanceMeters;
  for (const item of items) {
    const distance = computePlanarDistance(origin, item.position);
    if (distance < nearestDistance) {
      nearestItem = item;
      nearestDistance = distance;
    }
  }
  return nearestItem;
}
