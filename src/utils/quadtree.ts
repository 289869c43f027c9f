import type { Position } from 'geojson';

import type { Bounds } from './bounds';
import { getCoordinatePair, type CoordinatePair } from './positions';

/**
 * A quadtree over Web Mercator. A cell of level n is the map tile of zoom n. A cell's code interleaves the bits of
 * its column and row (Morton order), so all descendants of a cell have consecutive codes and one B-tree range finds
 * them. Cells of the deepest level are at most 2.4 m wide, and their 48-bit codes are exact in a double.
 */
export const MAX_CELL_LEVEL = 24;

const MAX_MERCATOR_LATITUDE = 85.05112878;
const HALF_CODE_BITS = 12;
const HALF_CODE_MASK = 2 ** HALF_CODE_BITS - 1;

/** Web Mercator coordinates from 0 to 1, with the origin in the north-west. */
export interface WorldPoint {
  x: number;
  y: number;
}

export interface WorldBox {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** First and last code, both included. */
export type CodeRange = [number, number];

export function projectToWorld(position: Position): WorldPoint {
  const pair = getCoordinatePair(position);
  const latitude = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, pair[1]));
  return { x: pair[0] / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin((latitude * Math.PI) / 180)) / (2 * Math.PI) };
}

export function unprojectFromWorld({ x, y }: WorldPoint): CoordinatePair {
  return [(x - 0.5) * 360, (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI];
}

export function projectBounds(bounds: Bounds): WorldBox {
  const northWest = projectToWorld([bounds[0], bounds[3]]);
  const southEast = projectToWorld([bounds[2], bounds[1]]);
  return { minX: northWest.x, minY: northWest.y, maxX: southEast.x, maxY: southEast.y };
}

/** Inserts a zero bit before each of the 12 bits of `value`. */
function spreadBits(value: number): number {
  let bits = (value | (value << 8)) & 0x00ff00ff;
  bits = (bits | (bits << 4)) & 0x0f0f0f0f;
  bits = (bits | (bits << 2)) & 0x33333333;
  return (bits | (bits << 1)) & 0x55555555;
}

// Bitwise operators work on 32 bits, so the code is built from two halves.
function encodeCell(column: number, row: number): number {
  const high = spreadBits(column >> HALF_CODE_BITS) | (spreadBits(row >> HALF_CODE_BITS) << 1);
  const low = spreadBits(column & HALF_CODE_MASK) | (spreadBits(row & HALF_CODE_MASK) << 1);
  return high * 4 ** HALF_CODE_BITS + low;
}

function getCellIndex(coordinate: number, level: number): number {
  return Math.max(0, Math.min(2 ** level - 1, Math.floor(coordinate * 2 ** level)));
}

export function getCellCode({ x, y }: WorldPoint, level: number): number {
  return encodeCell(getCellIndex(x, level), getCellIndex(y, level));
}

/** Returns the deepest level whose cells are at least as large as `box`. */
export function getFittingLevel(box: WorldBox): number {
  const size = Math.max(box.maxX - box.minX, box.maxY - box.minY);
  return Math.max(0, Math.min(MAX_CELL_LEVEL, Math.floor(-Math.log2(size))));
}

/** Returns the codes of the cells of `level` that intersect `box`. */
export function listCellCodes(box: WorldBox, level: number): number[] {
  const codes: number[] = [];
  const lastColumn = getCellIndex(box.maxX, level);
  const lastRow = getCellIndex(box.maxY, level);
  for (let column = getCellIndex(box.minX, level); column <= lastColumn; column += 1) {
    for (let row = getCellIndex(box.minY, level); row <= lastRow; row += 1) codes.push(encodeCell(column, row));
  }
  return codes;
}

/** Returns the merged ranges of the descendants, at `descendantLevel`, of the cells `codes` of `level`. */
export function getDescendantRanges(codes: number[], level: number, descendantLevel: number): CodeRange[] {
  const descendantCount = 4 ** (descendantLevel - level);
  const ranges: CodeRange[] = [];
  for (const code of [...codes].sort((first, second) => first - second)) {
    const start = code * descendantCount;
    const previous = ranges[ranges.length - 1];
    if (previous?.[1] === start - 1) previous[1] += descendantCount;
    else ranges.push([start, start + descendantCount - 1]);
  }
  return ranges;
}
