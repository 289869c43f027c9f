// Geometries for tests, given as `[east, north]` offsets in metres from the centre of the test project.
import { computeDestination } from '../../src/utils/geodesy';
import { roundPosition } from '../../src/utils/planarGeometry';
import type { CoordinatePair } from '../../src/utils/positions';
import { TEST_CENTER } from './server/testLayers';

export function buildPosition(eastMeters, northMeters) {
  const [longitude] = computeDestination(TEST_CENTER, 90, eastMeters);
  const [, latitude] = computeDestination(TEST_CENTER, 0, northMeters);
  return roundPosition([longitude, latitude]) as CoordinatePair;
}

export function buildPoint(offset: number[]) {
  return { type: 'Point', coordinates: buildPosition(...offset) };
}

export function buildLine(...offsets: number[][]) {
  return { type: 'LineString', coordinates: offsets.map((offset) => buildPosition(...offset)) };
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
  const coordinates = halfSides.map((half) => corners.map(([east, north]) => buildPosition(east * half, north * half)));
  return { type: 'Polygon', coordinates };
}

/** Returns the offsets of a square grid around the centre, with `sideCount` positions on each side. */
export function listGridOffsets(sideCount: number, spacingMeters: number) {
  const steps = Array.from({ length: sideCount }, (_, index) => (index - (sideCount - 1) / 2) * spacingMeters);
  return steps.flatMap((east) => steps.map((north) => [east, north]));
}
