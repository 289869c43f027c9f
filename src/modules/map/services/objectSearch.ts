import type { Position } from 'geojson';

import type { Database } from '../../../services/database';
import type { Bounds } from '../../../utils/bounds';
import { getCoordinatePair } from '../../../utils/positions';
import type { ObjectFilter } from '../types';
import { findNearestArea } from './nearestArea';
import {
  buildBoundsCondition,
  buildCellSource,
  buildFilterCondition,
  buildShapeSource,
  buildSquaredDistance,
  buildUnsyncedSource,
  selectsOnlyUnsynced,
  splitFilter,
  SUMMARY_COLUMNS,
  type SummaryRow,
} from './objectSql';
import { buildTermCondition, buildTermSource, parseSearchTerms, selectRareTerms } from './searchTermMatching';
import { buildSql, joinConditions, selectRows, type SqlFragment } from './sqlFragment';

const AREA_GROWTH_FACTOR = 12;
/** The first area of a text search holds this many objects per result, since few words match every object. */
const OBJECTS_PER_TEXT_MATCH = 6;

export interface ObjectSearch {
  /** Each word must start a word of the object's attributes. Empty text matches every object. */
  text: string;
  origin: Position;
  limit: number;
}

/** Returns the first `limit` matches, ordered by the distance of their centre from `origin`. */
export async function searchObjectRows(
  database: Database,
  filter: ObjectFilter,
  { text, origin, limit }: ObjectSearch,
): Promise<SummaryRow[]> {
  const terms = parseSearchTerms(text, filter.layers);
  const condition = joinConditions([buildFilterCondition(filter), ...terms.map(buildTermCondition)]);
  const selectNearest = (source: SqlFragment) =>
    selectRows<SummaryRow & { squaredDistance: number }>(
      database,
      buildSql`
        SELECT ${SUMMARY_COLUMNS}, ${buildSquaredDistance(origin)} AS squaredDistance FROM ${source}
        WHERE ${condition} ORDER BY squaredDistance, o.row_id LIMIT ${limit}`,
    );

  if (selectsOnlyUnsynced(filter)) return selectNearest(buildUnsyncedSource(filter.layers));

  // A frequent word fills the page near the origin, and a rare one is cheap to read whole. The area and the limit for
  // "rare" grow together, so the cheaper way ends the search.
  const firstObjectCount = terms.length > 0 ? limit * OBJECTS_PER_TEXT_MATCH : limit;
  for (let objectCount = firstObjectCount; ; objectCount *= AREA_GROWTH_FACTOR) {
    const rareTerms = await selectRareTerms(database, terms, objectCount * AREA_GROWTH_FACTOR);
    if (rareTerms.length > 0) return selectNearest(buildTermSource(rareTerms, filter.layers));

    const { ranges, radius } = await findNearestArea(database, filter, origin, objectCount);
    const rows = await selectNearest(buildCellSource(filter, ranges));
    const isPageComplete = rows.length === limit && rows.every((row) => row.squaredDistance <= radius ** 2);
    if (isPageComplete || radius === Infinity) return rows;
  }
}

/** Returns up to `limit` matching lines and polygons whose bounding box meets `bounds`, nearest box first. */
export async function searchShapeRows(
  database: Database,
  filter: ObjectFilter,
  { text, origin, limit }: ObjectSearch,
  bounds: Bounds,
): Promise<SummaryRow[]> {
  const { shapeFilter } = splitFilter(filter);
  if (shapeFilter.layers.length === 0) return [];

  const termConditions = parseSearchTerms(text, filter.layers).map(buildTermCondition);
  const condition = joinConditions([buildFilterCondition(filter), buildBoundsCondition(bounds), ...termConditions]);
  const [longitude, latitude] = getCoordinatePair(origin);
  const boxDistance = buildSquaredDistance(
    origin,
    buildSql`max(o.min_longitude, min(o.max_longitude, ${longitude}))`,
    buildSql`max(o.min_latitude, min(o.max_latitude, ${latitude}))`,
  );
  return selectRows<SummaryRow>(
    database,
    buildSql`
      SELECT ${SUMMARY_COLUMNS} FROM ${buildShapeSource(shapeFilter, bounds)}
      WHERE ${condition} ORDER BY ${boxDistance}, o.row_id LIMIT ${limit}`,
  );
}
