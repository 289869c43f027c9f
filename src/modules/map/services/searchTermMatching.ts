import type { Database } from '../../../services/database';
import type { FieldDef, Layer } from '../../../types/domain';
import { splitSearchTerms } from '../../../utils/searchTerms';
import { buildChoiceCondition, buildLayerIdTable } from './objectSql';
import { buildSql, selectRows, type SqlFragment } from './sqlFragment';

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

/** An option such as "++" has no entry in the term index. */
function isIndexed({ choices }: SearchTerm): boolean {
  return choices.every(({ options }) => options.every((option) => splitSearchTerms(option).length > 0));
}

/** Returns those of `terms` that have at most `maxMatchCount` entries in the term index. */
export async function selectRareTerms(
  database: Database,
  terms: SearchTerm[],
  maxMatchCount: number,
): Promise<SearchTerm[]> {
  const rareTerms: SearchTerm[] = [];
  for (const term of terms.filter(isIndexed)) {
    const query = buildSql`${buildTermQuery(term)} LIMIT 1 OFFSET ${maxMatchCount}`;
    if ((await selectRows(database, query)).length === 0) rareTerms.push(term);
  }
  return rareTerms;
}

/** Reads the objects of `layers` that may match all `terms`, of which there is at least one. */
export function buildTermSource(terms: SearchTerm[], layers: Layer[]): SqlFragment {
  const intersection = terms.map(buildTermQuery).reduce((first, second) => buildSql`${first} INTERSECT ${second}`);
  return buildSql`
    (SELECT DISTINCT row_id FROM (${intersection})) AS candidate CROSS JOIN objects AS o
    ON o.row_id = candidate.row_id AND o.layer_id IN (SELECT value FROM ${buildLayerIdTable(layers)})`;
}
