export type { Database, SqlReader, Transaction } from './Database';
export { KeyValueStore, RECOVERY_IDS_QUERY, type RecoveryKind } from './KeyValueStore';
export { prepareDatabase } from './prepareDatabase';
export { IN_JSON_ARRAY, parseJsonColumn } from './sql';
