// Fragments of the queries on `objects`, which is always aliased `o`. A source is a FROM clause that reads one index.
// CROSS JOIN fixes SQLite's loop order, so that each range is one index seek.
import type { Position } from 'geojson';

import { formatChoice } from '../../../services/database/objectIndex/choiceSchema';
import { ANY_CHOICE } from '../../../services/database/objectIndex/clusterSchema';
import { MAX_SIZE_LEVEL } from '../../../services/database/objectIndex/indexColumns';
import type { Attributes, Geometry, Layer, SyncState } from '../../../types/domain';
import type { Bounds } from '../../../utils/bounds';
import { getCoordinatePair } from '../../../utils/positions';
import {
  getDescendantRanges,
  getFittingLevel,
  listCellCodes,
  MAX_CELL_LEVEL,
  projectBounds,
  type CodeRange,
} from '../../../utils/quadtree';
import type { ObjectFilter, ObjectSummary } from '../types';
import { buildSql, joinConditions, type SqlFragment } from './sqlFragment';

export interface SummaryRow {
  localId: string;
  layerId: string;
  syncState: SyncState;
  geometry: string;
  attributes: string;
}

export const SUMMARY_COLUMNS = buildSql`
  o.local_id AS localId, o.layer_id AS layerId, o.sync_state AS syncState, o.geometry, o.attributes`;
export const CENTER_LONGITUDE = buildSql`(o.min_longitude + o.max_longitude) / 2`;
export const CENTER_LATITUDE = buildSql`(o.min_latitude + o.max_latitude) / 2`;

/** Ends a source: restricts `entry` to the range in `cells`, and joins its object. */
const JOIN_ENTRIES_IN_CELLS = buildSql`
  entry.cell_code BETWEEN cells.value ->> 0 AND cells.value ->> 1 CROSS JOIN objects AS o ON o.row_id = entry.row_id`;

const SYNC_STATE_CONDITIONS = {
  synced: buildSql`o.sync_state = 'synced'`,
  pending: buildSql`o.sync_state IN ('new', 'modified')`,
  conflict: buildSql`o.sync_state = 'conflict'`,
  error: buildSql`o.sync_state = 'error'`,
};

export function toObjectSummary(row: SummaryRow): ObjectSummary {
  return {
    localId: row.localId,
    layerId: row.layerId,
    syncState: row.syncState,
    geometry: JSON.parse(row.geometry) as Geometry,
    attributes: JSON.parse(row.attributes) as Attributes,
  };
}

export function buildLayerIdTable(layers: Layer[]): SqlFragment {
  return buildSql`json_each(${JSON.stringify(layers.map((layer) => layer.id))})`;
}

/** Splits `filter` into one for its point layers and one for its line and polygon layers. */
export function splitFilter(filter: ObjectFilter): { pointFilter: ObjectFilter; shapeFilter: ObjectFilter } {
  return {
    pointFilter: { ...filter, layers: filter.layers.filter((layer) => layer.geometryType === 'point') },
    shapeFilter: { ...filter, layers: filter.layers.filter((layer) => layer.geometryType !== 'point') },
  };
}

export function selectsOnlyUnsynced({ syncState }: ObjectFilter): boolean {
  return syncState !== undefined && syncState !== 'synced';
}

/** Returns the part of `filter` that the indexes answer: its layers and its first choice. */
export function getIndexedFilter({ layers, choices = {} }: ObjectFilter): ObjectFilter {
  return { layers, choices: Object.fromEntries(Object.entries(choices).slice(0, 1)) };
}

/** Returns the `choice` of the index entries and totals that cover `filter`. */
export function getIndexedChoice({ choices = {} }: ObjectFilter): string {
  const [firstChoice] = Object.entries(choices);
  return firstChoice ? formatChoice(...firstChoice) : ANY_CHOICE;
}

export function buildChoiceCondition(fieldKey: string, options: string[]): SqlFragment {
  return buildSql`o.attributes ->> ${`$."${fieldKey}"`} IN (SELECT value FROM json_each(${JSON.stringify(options)}))`;
}

/** Returns the conditions of `filter` other than its layers, which the source selects. */
export function buildFilterCondition({ syncState, choices = {} }: ObjectFilter): SqlFragment {
  const conditions = [buildSql`o.sync_state <> 'deleted'`];
  if (syncState) conditions.push(SYNC_STATE_CONDITIONS[syncState]);
  for (const [fieldKey, option] of Object.entries(choices)) {
    conditions.push(buildChoiceCondition(fieldKey, [option]));
  }
  return joinConditions(conditions);
}

export function buildBoundsCondition([west, south, east, north]: Bounds): SqlFragment {
  return buildSql`
    o.max_longitude >= ${west} AND o.min_longitude <= ${east}
    AND o.max_latitude >= ${south} AND o.min_latitude <= ${north}`;
}

/** Returns the length of a degree of longitude at `position`, in degrees of latitude. */
export function getLongitudeScale(position: Position): number {
  return Math.cos((getCoordinatePair(position)[1] * Math.PI) / 180);
}

/** Returns the squared distance of a position from `origin`, in degrees of latitude. */
export function buildSquaredDistance(
  origin: Position,
  longitude: SqlFragment = CENTER_LONGITUDE,
  latitude: SqlFragment = CENTER_LATITUDE,
): SqlFragment {
  const [originLongitude, originLatitude] = getCoordinatePair(origin);
  const east = buildSql`((${longitude} - ${originLongitude}) * ${getLongitudeScale(origin)})`;
  const north = buildSql`(${latitude} - ${originLatitude})`;
  return buildSql`(${east} * ${east} + ${north} * ${north})`;
}

export function buildRowIdSource(rowIds: number[]): SqlFragment {
  return buildSql`json_each(${JSON.stringify(rowIds)}) AS listed CROSS JOIN objects AS o ON o.row_id = listed.value`;
}

/** Opens the join of the index entries for `filter`: those of its choice, or else those of `objectIndex`. */
function buildEntryJoin(filter: ObjectFilter, objectIndex: SqlFragment): SqlFragment {
  const choice = getIndexedChoice(filter);
  return choice === ANY_CHOICE
    ? buildSql`CROSS JOIN objects AS entry INDEXED BY ${objectIndex} ON entry.layer_id = layer.value`
    : buildSql`CROSS JOIN object_choices AS entry ON entry.layer_id = layer.value AND entry.choice = ${choice}`;
}

/** Reads the objects whose centre lies in `ranges` of the deepest cells. */
export function buildCellSource(filter: ObjectFilter, ranges: CodeRange[]): SqlFragment {
  const entryJoin = selectsOnlyUnsynced(filter)
    ? buildSql`
        CROSS JOIN objects AS entry INDEXED BY unsynced_objects_by_cell
        ON entry.layer_id = layer.value AND entry.sync_state <> 'synced'`
    : buildEntryJoin(filter, buildSql`objects_by_cell`);
  return buildSql`
    ${buildLayerIdTable(filter.layers)} AS layer CROSS JOIN json_each(${JSON.stringify(ranges)}) AS cells
    ${entryJoin} AND ${JOIN_ENTRIES_IN_CELLS}`;
}

/** Reads the objects of `layers` that have an unsent change, wherever they are. */
export function buildUnsyncedSource(layers: Layer[]): SqlFragment {
  return buildSql`
    ${buildLayerIdTable(layers)} AS layer CROSS JOIN objects AS o INDEXED BY unsynced_objects_by_cell
    ON o.layer_id = layer.value AND o.sync_state <> 'synced'`;
}

/** Reads the points that may lie in `bounds`. */
export function buildPointSource(filter: ObjectFilter, bounds: Bounds): SqlFragment {
  const box = projectBounds(bounds);
  const level = Math.min(MAX_CELL_LEVEL, getFittingLevel(box) + 1);
  return buildCellSource(filter, getDescendantRanges(listCellCodes(box, level), level, MAX_CELL_LEVEL));
}

/**
 * Reads the lines and polygons that may intersect `bounds`, largest first. A shape is no larger than a cell of its
 * size level, so its centre lies within one such cell of `bounds`.
 */
export function buildShapeSource(filter: ObjectFilter, bounds: Bounds): SqlFragment {
  const box = projectBounds(bounds);
  const boundsLevel = getFittingLevel(box) + 1;
  const ranges = Array.from({ length: MAX_SIZE_LEVEL + 1 }, (_, sizeLevel) => {
    const margin = 2 ** -sizeLevel;
    const area = { minX: box.minX - margin, minY: box.minY - margin, maxX: box.maxX + margin, maxY: box.maxY + margin };
    const level = Math.min(sizeLevel, boundsLevel);
    return getDescendantRanges(listCellCodes(area, level), level, MAX_CELL_LEVEL).map((range) => [...range, sizeLevel]);
  }).flat();
  return buildSql`
    json_each(${JSON.stringify(ranges)}) AS cells CROSS JOIN ${buildLayerIdTable(filter.layers)} AS layer
    ${buildEntryJoin(filter, buildSql`shapes_by_cell`)} AND entry.size_level = cells.value ->> 2
    AND ${JOIN_ENTRIES_IN_CELLS}`;
}
