import type { Position } from 'geojson';

import type { Database } from '../../../services/database';
import { splitSearchTerms } from '../../../utils/searchTerms';
import type { ObjectFilter } from '../types';
import { findNearestArea } from './nearestArea';
import {
  buildCellSource,
  buildFilterCondition,
  buildLayerIdTable,
  buildSquaredDistance,
  buildUnsyncedSource,
  selectsOnlyUnsynced,
  SUMMARY_COLUMNS,
  type SummaryRow,
} from './objectSql';
import { buildSql, joinConditions, selectRows, type SqlFragment } from './sqlFragment';

/** A term with more matches is found sooner by reading outward from the origin. */
const MAX_RARE_TERM_MATCHES = 2000;
const AREA_GROWTH_FACTOR = 6;

export interface ObjectSearch {
  /** Each word must start a word of the object's attributes. Empty text matches every object. */
  text: string;
  origin: Position;
  limit: number;
}

function buildTermQuery(term: SqlFragment): SqlFragment {
  return buildSql`SELECT row_id FROM object_terms WHERE term >= ${term} AND term < ${term} || char(1114111)`;
}

/** Returns the source of the objects that have the rarest of `terms`, or null if every term is frequent. */
async function findRareTermSource(
  database: Database,
  filter: ObjectFilter,
  terms: string[],
): Promise<SqlFragment | null> {
  const [rarest] = await selectRows<{ term: string; matchCount: number }>(
    database,
    buildSql`
      SELECT typed.value AS term,
        (SELECT count(*) FROM (${buildTermQuery(buildSql`typed.value`)} LIMIT ${MAX_RARE_TERM_MATCHES + 1})) AS matchCount
      FROM json_each(${JSON.stringify(terms)}) AS typed ORDER BY matchCount LIMIT 1`,
  );
  if (!rarest || rarest.matchCount > MAX_RARE_TERM_MATCHES) return null;
  return buildSql`
    (SELECT DISTINCT row_id FROM (${buildTermQuery(buildSql`${rarest.term}`)})) AS found CROSS JOIN objects AS o
    ON o.row_id = found.row_id AND o.layer_id IN (SELECT value FROM ${buildLayerIdTable(filter.layers)})`;
}

/** Returns the first `limit` matches, ordered by the distance of their centre from `origin`. */
export async function searchObjectRows(
  database: Database,
  filter: ObjectFilter,
  { text, origin, limit }: ObjectSearch,
): Promise<SummaryRow[]> {
  const terms = splitSearchTerms(text);
  // `search_terms` is a JSON array, so a quotation mark precedes the start of each term.
  const termConditions = terms.map((term) => buildSql`instr(o.search_terms, ${`"${term}`})`);
  const condition = joinConditions([buildFilterCondition(filter), ...termConditions]);
  const selectNearest = (source: SqlFragment) =>
    selectRows<SummaryRow & { squaredDistance: number }>(
      database,
      buildSql`
        SELECT ${SUMMARY_COLUMNS}, ${buildSquaredDistance(origin)} AS squaredDistance FROM ${source}
        WHERE ${condition} ORDER BY squaredDistance, o.row_id LIMIT ${limit}`,
    );

  if (selectsOnlyUnsynced(filter)) return selectNearest(buildUnsyncedSource(filter.layers));

  const rareTermSource = await findRareTermSource(database, filter, terms);
  if (rareTermSource) return selectNearest(rareTermSource);

  for (let objectCount = limit; ; objectCount *= AREA_GROWTH_FACTOR) {
    const { ranges, radius } = await findNearestArea(database, filter.layers, origin, objectCount);
    const rows = await selectNearest(buildCellSource(filter, ranges));
    const isPageComplete = rows.length === limit && rows[limit - 1].squaredDistance <= radius ** 2;
    if (isPageComplete || radius === Infinity) return rows;
  }
}
