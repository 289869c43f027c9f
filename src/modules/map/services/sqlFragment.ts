import type { SqlValue } from '../../../platform/types';
import type { Database } from '../../../services/database';

export interface SqlFragment {
  text: string;
  params: SqlValue[];
}

/** Builds a statement from a template. Values become bound parameters, and nested fragments are spliced in. */
export function buildSql(strings: TemplateStringsArray, ...values: (SqlValue | SqlFragment)[]): SqlFragment {
  const fragments = values.map((value) => (value instanceof Object ? value : { text: '?', params: [value] }));
  return {
    text: strings.map((text, index) => text + (fragments[index]?.text ?? '')).join(''),
    params: fragments.flatMap((fragment) => fragment.params),
  };
}

export function joinConditions(conditions: SqlFragment[]): SqlFragment {
  return conditions.reduce((joined, condition) => buildSql`${joined} AND ${condition}`);
}

export function selectRows<Row>(database: Database, statement: SqlFragment): Promise<Row[]> {
  return database.getAll<Row>(statement.text, statement.params);
}
