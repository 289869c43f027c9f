/** Tests membership in a list that is bound as one JSON array: `local_id ${IN_JSON_ARRAY}`. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

/** Parses a nullable JSON column. */
export function parseJsonColumn<Value>(text: string | null): Value | null {
  return text === null ? null : (JSON.parse(text) as Value);
}
