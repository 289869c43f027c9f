import type { Database } from '../../../services/database';
import type { Bounds } from '../../../utils/bounds';
import type { MapScene, ObjectFilter } from '../types';
import {
  buildBoundsCondition,
  buildFilterCondition,
  buildRowIdSource,
  buildShapeSource,
  buildUnsyncedSource,
  selectsOnlyUnsynced,
} from './objectSql';
import { selectSceneObjects } from './sceneObjects';
import { buildSql, selectRows } from './sqlFragment';

/** Leaves room, within 500 native shapes, for the drawing, the selection and the accuracy circle. */
const MAX_NATIVE_SHAPES = 480;
/** Each of these takes a marker for its badge, and a polygon takes a second shape for its dashed outline. */
const MAX_UNSYNCED_SHAPES = 100;

interface ShapeRow {
  rowId: number;
  sizeLevel: number;
}

/** Drops whole size classes, smallest first, so that an omission is even across the map. `rows` are largest first. */
function dropSmallestShapes(rows: ShapeRow[], maxCount: number): ShapeRow[] {
  const firstExcessRow = rows[maxCount];
  return firstExcessRow ? rows.filter((row) => row.sizeLevel < firstExcessRow.sizeLevel) : rows;
}

/** Reads the lines and polygons to draw in `bounds`. Those with unsent changes take precedence. */
export async function readSceneShapes(
  database: Database,
  filter: ObjectFilter,
  bounds: Bounds,
): Promise<Pick<MapScene, 'shapes' | 'hasOmittedShapes'>> {
  const { layers } = filter;
  const condition = buildSql`${buildFilterCondition(filter)} AND ${buildBoundsCondition(bounds)}`;
  const unsyncedShapes = await selectSceneObjects(
    database,
    layers,
    buildSql`${buildUnsyncedSource(layers)} WHERE ${condition} ORDER BY o.row_id DESC LIMIT ${MAX_UNSYNCED_SHAPES + 1}`,
  );
  const drawnUnsyncedShapes = unsyncedShapes.slice(0, MAX_UNSYNCED_SHAPES);
  const maxSyncedCount = MAX_NATIVE_SHAPES - 2 * drawnUnsyncedShapes.length;

  const syncedRows = selectsOnlyUnsynced(filter)
    ? []
    : await selectRows<ShapeRow>(
        database,
        buildSql`
          SELECT o.row_id AS rowId, o.size_level AS sizeLevel FROM ${buildShapeSource(filter, bounds)}
          WHERE o.sync_state = 'synced' AND ${condition} LIMIT ${maxSyncedCount + 1}`,
      );
  const rowIds = dropSmallestShapes(syncedRows, maxSyncedCount).map((row) => row.rowId);
  const syncedShapes = await selectSceneObjects(database, layers, buildRowIdSource(rowIds));

  const shapes = [...syncedShapes, ...drawnUnsyncedShapes];
  return { shapes, hasOmittedShapes: shapes.length < syncedRows.length + unsyncedShapes.length };
}
