import type { Position } from 'geojson';

import type { Database } from '../../../services/database';
import { splitSearchTerms } from '../../../utils/searchTerms';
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
import { buildSql, joinConditions, selectRows, type SqlFragment } from './sqlFragment';

/** With more candidates, a page is found sooner by reading outward from the origin. */
const MAX_CANDIDATES = 2000;
/** A term with more matches costs more to intersect than it narrows the search. */
const MAX_TERM_MATCHES = 20_000;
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

/** Returns the row ids of a superset of the objects that have `terms`, or null if the terms are too frequent. */
async function findCandidateIds(database: Database, terms: string[]): Promise<number[] | null> {
  const termCounts = await selectRows<{ term: string; matchCount: number }>(
    database,
    buildSql`
      SELECT typed.value AS term,
        (SELECT count(*) FROM (${buildTermQuery(buildSql`typed.value`)} LIMIT ${MAX_TERM_MATCHES + 1})) AS matchCount
      FROM json_each(${JSON.stringify(terms)}) AS typed`,
  );
  const rareTerms = termCounts.filter(({ matchCount }) => matchCount <= MAX_CANDIDATES);
  const usefulTerms =
    rareTerms.length > 0 ? rareTerms : termCounts.filter(({ matchCount }) => matchCount <= MAX_TERM_MATCHES);
  if (rareTerms.length === 0 && usefulTerms.length < 2) return null;

  const intersection = usefulTerms
    .map(({ term }) => buildTermQuery(buildSql`${term}`))
    .reduce((first, second) => buildSql`${first} INTERSECT ${second}`);
  const rows = await selectRows<{ rowId: number }>(
    database,
    buildSql`SELECT DISTINCT row_id AS rowId FROM (${intersection}) LIMIT ${MAX_CANDIDATES + 1}`,
  );
  return rows.length > MAX_CANDIDATES ? null : rows.map((row) => row.rowId);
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
