import type { Database } from '../../../services/database';
import type { SyncState } from '../../../types/domain';
import type { Bounds } from '../../../utils/bounds';
import { getDescendantRanges, listCellCodes, MAX_CELL_LEVEL, projectBounds } from '../../../utils/quadtree';
import type { MapScene, ObjectFilter } from '../types';
import { buildCellCode, buildCellQuery, type CellRow, type CellSet } from './cellQueries';
import { buildCellSource, buildFilterCondition, buildUnsyncedSource } from './objectSql';
import { getBadgeState, selectSceneObjects } from './sceneObjects';
import { buildSql, selectRows } from './sqlFragment';

/** A cell two levels below the zoom is 64 to 128 density-independent pixels wide. */
const CELL_LEVEL_OFFSET = 2;
const DISTRICT_ZOOM = 15.5;
/** From here, points cluster only if they would exceed the marker budget. */
const UNCLUSTERED_ZOOM = 17.5;
const MAX_SPARSE_CELL_POINTS = 4;
const MAX_DENSE_CELL_RATIO = 0.3;

interface UnsyncedRow {
  code: number;
  unsyncedCount: number;
  syncState: SyncState;
}

type Cell = CellRow & Partial<UnsyncedRow>;

/** Returns, in order of preference, how many points a cell may hold and still show them one by one. */
function listClusterThresholds(cells: Cell[], zoom: number): number[] {
  const denseCellCount = cells.filter((cell) => cell.objectCount > MAX_SPARSE_CELL_POINTS).length;
  // Loose points between many clusters read as noise.
  const isSparse = zoom >= DISTRICT_ZOOM && denseCellCount <= cells.length * MAX_DENSE_CELL_RATIO;
  const thresholds = isSparse ? [MAX_SPARSE_CELL_POINTS, 1] : [1];
  return zoom >= UNCLUSTERED_ZOOM ? [Infinity, ...thresholds] : thresholds;
}

/** Counts the markers, badges included, if each cell with more than `threshold` points becomes a cluster. */
function countMarkers(cells: Cell[], threshold: number): number {
  return cells.reduce(
    (markerCount, { objectCount, unsyncedCount = 0 }) =>
      markerCount + (objectCount > threshold ? 1 + Math.min(1, unsyncedCount) : objectCount + unsyncedCount),
    0,
  );
}

async function readCells(database: Database, filter: ObjectFilter, area: CellSet): Promise<Cell[]> {
  const cells = await selectRows<CellRow>(database, buildCellQuery(filter, area, area.level));
  // With max(), SQLite takes the bare column from the row that has the maximum: the most urgent state.
  const unsyncedRows = await selectRows<UnsyncedRow>(
    database,
    buildSql`
      SELECT ${buildCellCode(area.level)} AS code, count(*) AS unsyncedCount, o.sync_state AS syncState,
        max(CASE o.sync_state WHEN 'error' THEN 2 WHEN 'conflict' THEN 1 ELSE 0 END) AS urgency
      FROM ${buildUnsyncedSource(filter.layers)} WHERE ${buildFilterCondition(filter)} GROUP BY 1`,
  );
  const unsyncedRowsByCode = new Map(unsyncedRows.map((row) => [row.code, row]));
  return cells.map((cell) => ({ ...unsyncedRowsByCode.get(cell.code), ...cell }));
}

/** Reads the points and clusters to draw in `bounds`, with cells large enough to stay within `maxMarkerCount`. */
export async function readScenePoints(
  database: Database,
  filter: ObjectFilter,
  { bounds, zoom }: { bounds: Bounds; zoom: number },
  maxMarkerCount: number,
): Promise<Pick<MapScene, 'points' | 'clusters'>> {
  for (let level = Math.floor(zoom) + CELL_LEVEL_OFFSET; ; level -= 1) {
    const cells = await readCells(database, filter, { level, codes: listCellCodes(projectBounds(bounds), level) });
    const threshold = listClusterThresholds(cells, zoom).find((count) => countMarkers(cells, count) <= maxMarkerCount);
    if (threshold === undefined) continue;

    const openCodes = cells.filter((cell) => cell.objectCount <= threshold).map((cell) => cell.code);
    const source = buildCellSource(filter, getDescendantRanges(openCodes, level, MAX_CELL_LEVEL));
    return {
      points: await selectSceneObjects(
        database,
        filter.layers,
        buildSql`${source} WHERE ${buildFilterCondition(filter)}`,
      ),
      clusters: cells
        .filter((cell) => cell.objectCount > threshold)
        .map((cell) => ({
          key: `${level}/${cell.code}`,
          position: [cell.longitude, cell.latitude],
          objectCount: cell.objectCount,
          badge: getBadgeState(cell.syncState ?? 'synced'),
        })),
    };
  }
}
