import type { Position } from 'geojson';

import type { Database } from '../../../services/database';
import type { ObjectFilter } from '../types';
import { findNearestArea } from './nearestArea';
import {
  buildCellSource,
  buildFilterCondition,
  buildSquaredDistance,
  buildUnsyncedSource,
  selectsOnlyUnsynced,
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
