import { CLUSTER_LEVELS } from '../../../services/database/objectIndex/clusterSchema';
import { getDescendantRanges, MAX_CELL_LEVEL } from '../../../utils/quadtree';
import type { ObjectFilter } from '../types';
import {
  buildCellSource,
  buildFilterCondition,
  buildLayerIdTable,
  buildUnsyncedSource,
  CENTER_LATITUDE,
  CENTER_LONGITUDE,
  getIndexedChoice,
  selectsOnlyUnsynced,
} from './objectSql';
import { buildSql, type SqlFragment } from './sqlFragment';

/** The objects of one quadtree cell, with their mean position. */
export interface CellRow {
  code: number;
  objectCount: number;
  longitude: number;
  latitude: number;
}

export interface CellSet {
  level: number;
  codes: number[];
}

/** Returns the SQL of the code of the cell at `level` that contains the object. */
export function buildCellCode(level: number): SqlFragment {
  return buildSql`o.cell_code >> ${2 * (MAX_CELL_LEVEL - level)}`;
}

/**
 * Returns a query for a `CellRow` of each non-empty cell of `level` inside `area`. It reads the stored totals unless
 * the filter has a condition that they cannot answer, or the cells are smaller than the stored ones.
 */
export function buildCellQuery(filter: ObjectFilter, area: CellSet, level: number): SqlFragment {
  const storedLevel = CLUSTER_LEVELS.find((clusterLevel) => clusterLevel >= level);
  if (storedLevel === undefined || selectsOnlyUnsynced(filter) || Object.keys(filter.choices ?? {}).length > 1) {
    return buildSql`
      SELECT ${buildCellCode(level)} AS code, count(*) AS objectCount,
        avg(${CENTER_LONGITUDE}) AS longitude, avg(${CENTER_LATITUDE}) AS latitude
      FROM ${buildCellSource(filter, getDescendantRanges(area.codes, area.level, MAX_CELL_LEVEL))}
      WHERE ${buildFilterCondition(filter)} GROUP BY 1`;
  }
  const ranges = getDescendantRanges(area.codes, area.level, storedLevel);
  const totals = buildSql`
    SELECT cell_code >> ${2 * (storedLevel - level)} AS code, object_count, longitude_sum, latitude_sum
    FROM ${buildLayerIdTable(filter.layers)} AS layer CROSS JOIN json_each(${JSON.stringify(ranges)}) AS cells
    CROSS JOIN object_clusters ON layer_id = layer.value AND choice = ${getIndexedChoice(filter)}
      AND level = ${storedLevel} AND cell_code BETWEEN cells.value ->> 0 AND cells.value ->> 1`;
  // The totals include the unsynced objects. Subtracting one that is outside `area` leaves a negative count.
  const unsyncedCorrection = buildSql`
    SELECT ${buildCellCode(level)}, -1, -${CENTER_LONGITUDE}, -${CENTER_LATITUDE}
    FROM ${buildUnsyncedSource(filter.layers)} WHERE ${buildFilterCondition({ ...filter, syncState: undefined })}`;
  return buildSql`
    SELECT code, sum(object_count) AS objectCount,
      sum(longitude_sum) / sum(object_count) AS longitude, sum(latitude_sum) / sum(object_count) AS latitude
    FROM (${filter.syncState === 'synced' ? buildSql`${totals} UNION ALL ${unsyncedCorrection}` : totals})
    GROUP BY code HAVING objectCount > 0`;
}
