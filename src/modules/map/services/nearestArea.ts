import type { Position } from 'geojson';

import type { Database } from '../../../services/database';
import { CLUSTER_LEVELS } from '../../../services/database/objectIndex/clusterSchema';
import { getDescendantRanges, MAX_CELL_LEVEL, type CodeRange } from '../../../utils/quadtree';
import type { ObjectFilter } from '../types';
import { buildCellQuery, type CellRow, type CellSet } from './cellQueries';
import { buildSquaredDistance, getLongitudeScale, getIndexedFilter } from './objectSql';
import { buildSql, selectRows } from './sqlFragment';

/** Sorting this many times the required objects costs less than another query to narrow the area. */
const ACCEPTED_SURPLUS_RATIO = 8;

export interface NearestArea {
  ranges: CodeRange[];
  /** In degrees of latitude. `ranges` hold every object within it; infinity means that they hold all objects. */
  radius: number;
}

type CellDistance = Pick<CellRow, 'code' | 'objectCount'> & { squaredDistance: number };

/** Returns the distance of the cell that completes `objectCount`, or infinity. `cells` are nearest first. */
function getCoveringDistance(cells: CellDistance[], objectCount: number): number {
  let remainingCount = objectCount;
  for (const cell of cells) {
    remainingCount -= cell.objectCount;
    if (remainingCount <= 0) return Math.sqrt(cell.squaredDistance);
  }
  return Infinity;
}

/**
 * Returns a small area that holds the `objectCount` objects nearest to `origin`, among those of the indexed part of
 * `filter`. It descends the stored cell totals, so its cost depends neither on the project's size nor on how far away
 * the objects are.
 */
export async function findNearestArea(
  database: Database,
  filter: ObjectFilter,
  origin: Position,
  objectCount: number,
): Promise<NearestArea> {
  let area: CellSet = { level: 0, codes: [0] };
  let radius = Infinity;
  for (const level of CLUSTER_LEVELS) {
    const cells = await selectRows<CellDistance>(
      database,
      buildSql`
        SELECT code, objectCount,
          ${buildSquaredDistance(origin, buildSql`longitude`, buildSql`latitude`)} AS squaredDistance
        FROM (${buildCellQuery(getIndexedFilter(filter), area, level)}) ORDER BY squaredDistance`,
    );
    // No object is further from its cell's mean position than the cell's diagonal.
    const diagonal = Math.SQRT2 * (360 / 2 ** level) * getLongitudeScale(origin);
    radius = Math.min(radius, getCoveringDistance(cells, objectCount) + diagonal);
    const nearCells = cells.filter((cell) => cell.squaredDistance <= (radius + diagonal) ** 2);
    area = { level, codes: nearCells.map((cell) => cell.code) };
    if (nearCells.reduce((sum, cell) => sum + cell.objectCount, 0) <= ACCEPTED_SURPLUS_RATIO * objectCount) break;
  }
  return { ranges: getDescendantRanges(area.codes, area.level, MAX_CELL_LEVEL), radius };
}
