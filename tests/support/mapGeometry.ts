// Geometries for tests, given as `[east, north]` offsets in metres from the centre of the test project.
import { buildPosition } from './drawingBuilders';

export function getPosition([east, north]: number[]) {
  return buildPosition(east, north) as [number, number];
}

export function buildPoint(offset: number[]) {
  return { type: 'Point', coordinates: getPosition(offset) };
}

export function buildLine(...offsets: number[][]) {
  return { type: 'LineString', coordinates: offsets.map(getPosition) };
}

/** Each ring is a square around the centre, given by half its side. */
export function buildPolygon(...halfSides: number[]) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  const coordinates = halfSides.map((half) => corners.map(([east, north]) => getPosition([east * half, north * half])));
  return { type: 'Polygon', coordinates };
}

/** Returns the offsets of a square grid around the centre, with `sideCount` positions on each side. */
export function listGridOffsets(sideCount: number, spacingMeters: number) {
  const steps = Array.from({ length: sideCount }, (_, index) => (index - (sideCount - 1) / 2) * spacingMeters);
  return steps.flatMap((east) => steps.map((north) => [east, north]));
}
