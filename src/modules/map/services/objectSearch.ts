import type { Position } from 'geojson';

import type { Database } from '../../../services/database';
import type { ObjectFilter } from '../types';
import { findNearestArea } from './nearestArea';
import {
  buildCellSource,
  buildFilterCondition,
  buildLayerIdTable,
  buildRowIdSource,
  buildSquaredDistance,
  buildUnsyncedSource,
  selectsOnlyUnsynced,
  SUMMARY_COLUMNS,
  type SummaryRow,
} from './objectSql';
import { buildTermCondition, findCandidateIds, parseSearchTerms } from './searchTermMatching';
import { buildSql, joinConditions, selectRows, type SqlFragment } from './sqlFragment';

const AREA_GROWTH_FACTOR = 6;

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

  const candidateIds = await findCandidateIds(database, terms);
  if (candidateIds) {
    return selectNearest(
      buildSql`${buildRowIdSource(candidateIds)} AND o.layer_id IN (SELECT value FROM ${buildLayerIdTable(filter.layers)})`,
    );
  }

  for (let objectCount = limit; ; objectCount *= AREA_GROWTH_FACTOR) {
    const { ranges, radius } = await findNearestArea(database, filter.layers, origin, objectCount);
    const rows = await selectNearest(buildCellSource(filter, ranges));
    const isPageComplete = rows.length === limit && rows.every((row) => row.squaredDistance <= radius ** 2);
    if (isPageComplete || radius === Infinity) return rows;
  }
}
