import type { Database } from '../../../services/database';
import type { FieldDef, Layer } from '../../../types/domain';
import { splitSearchTerms } from '../../../utils/searchTerms';
import { buildChoiceCondition } from './objectSql';
import { buildSql, selectRows, type SqlFragment } from './sqlFragment';

/** With more candidates, a page is found sooner by reading outward from the origin. */
const MAX_CANDIDATES = 2000;
/** A term with more matches costs more to intersect than it narrows the search. */
const MAX_TERM_MATCHES = 20_000;

/** A typed word. Objects store an option's value while users read its label, so it also stands for those options. */
export interface SearchTerm {
  prefix: string;
  choices: { fieldKey: string; options: string[] }[];
}

function listOptionsByLabel(field: FieldDef, prefix: string): string[] {
  return Object.entries(field.optionLabels ?? {})
    .filter(([, labels]) => splitSearchTerms(Object.values(labels).join(' ')).some((term) => term.startsWith(prefix)))
    .map(([option]) => option);
}

export function parseSearchTerms(text: string, layers: Layer[]): SearchTerm[] {
  const fields = layers.flatMap((layer) => layer.fields);
  return splitSearchTerms(text).map((prefix) => ({
    prefix,
    choices: fields
      .map((field) => ({ fieldKey: field.key, options: listOptionsByLabel(field, prefix) }))
      .filter(({ options }) => options.length > 0),
  }));
}

export function buildTermCondition({ prefix, choices }: SearchTerm): SqlFragment {
  // `search_terms` is a JSON array, so a quotation mark precedes the start of each term.
  const textCondition = buildSql`instr(o.search_terms, ${`"${prefix}`})`;
  const condition = choices.reduce(
    (joined, { fieldKey, options }) => buildSql`${joined} OR ${buildChoiceCondition(fieldKey, options)}`,
    textCondition,
  );
  return buildSql`(${condition})`;
}

/** Returns a query on the term index for the row ids of the objects that may match `term`. */
function buildTermQuery({ prefix, choices }: SearchTerm): SqlFragment {
  const options = choices.flatMap((choice) => choice.options);
  const prefixes = new Set([prefix, ...options.flatMap((option) => splitSearchTerms(option).slice(0, 1))]);
  return buildSql`
    SELECT row_id FROM json_each(${JSON.stringify([...prefixes])}) AS prefix CROSS JOIN object_terms
    ON term >= prefix.value AND term < prefix.value || char(1114111)`;
}

async function countMatches(database: Database, term: SearchTerm): Promise<number> {
  const [row] = await selectRows<{ matchCount: number }>(
    database,
    buildSql`SELECT count(*) AS matchCount FROM (${buildTermQuery(term)} LIMIT ${MAX_TERM_MATCHES + 1})`,
  );
  return row?.matchCount ?? 0;
}

/** Returns the row ids of a superset of the objects that match `terms`, or null if the terms are too frequent. */
export async function findCandidateIds(database: Database, terms: SearchTerm[]): Promise<number[] | null> {
  const countedTerms = await Promise.all(
    terms.map(async (term) => ({ term, matchCount: await countMatches(database, term) })),
  );
  const rareTerms = countedTerms.filter(({ matchCount }) => matchCount <= MAX_CANDIDATES);
  const usefulTerms =
    rareTerms.length > 0 ? rareTerms : countedTerms.filter(({ matchCount }) => matchCount <= MAX_TERM_MATCHES);
  if (rareTerms.length === 0 && usefulTerms.length < 2) return null;

  const intersection = usefulTerms
    .map(({ term }) => buildTermQuery(term))
    .reduce((first, second) => buildSql`${first} INTERSECT ${second}`);
  const rows = await selectRows<{ rowId: number }>(
    database,
    buildSql`SELECT DISTINCT row_id AS rowId FROM (${intersection}) LIMIT ${MAX_CANDIDATES + 1}`,
  );
  return rows.length > MAX_CANDIDATES ? null : rows.map((row) => row.rowId);
}
