import { IN_JSON_ARRAY, parseJsonColumn, type SqlReader, type Transaction } from '../../../services/database';
import { computeIndexValues, INDEX_COLUMNS } from '../../../services/database/objectIndex/indexColumns';
import type { FeatureObject, PendingOperation, SyncState } from '../../../types/domain';
import type { ObjectRecord } from './objectRecord';

interface ObjectRow {
  local_id: string;
  project_id: string;
  layer_id: string;
  geometry: string;
  attributes: string;
  attachment_ids: string;
  gps_accuracy_meters: number | null;
  created_by: string | null;
  updated_by_name: string | null;
  updated_at: string;
  server_version: number | null;
  pending_operation: PendingOperation | null;
  local_revision: number;
  layer_version: number | null;
  base_content: string | null;
  server_copy: string | null;
  request: string | null;
  is_forced: number;
  has_conflict: number;
  failure: string | null;
}

/** SQLite's `->>` turns a nested value into JSON text, and a boolean into 0 or 1. */
const COLUMN_GETTERS: Record<keyof ObjectRow, (record: ObjectRecord) => unknown> = {
  local_id: (record) => record.localId,
  project_id: (record) => record.projectId,
  layer_id: (record) => record.layerId,
  geometry: (record) => record.content.geometry,
  attributes: (record) => record.content.attributes,
  attachment_ids: (record) => record.content.attachmentIds,
  gps_accuracy_meters: (record) => record.content.gpsAccuracyMeters,
  created_by: (record) => record.createdBy,
  updated_by_name: (record) => record.updatedByName,
  updated_at: (record) => record.updatedAt,
  server_version: (record) => record.serverVersion,
  pending_operation: (record) => record.pendingOperation,
  local_revision: (record) => record.localRevision,
  layer_version: (record) => record.layerVersion,
  base_content: (record) => record.baseContent,
  server_copy: (record) => record.serverCopy,
  request: (record) => record.request,
  is_forced: (record) => record.isForced,
  has_conflict: (record) => record.hasConflict,
  failure: (record) => record.failure,
};

const RECORD_COLUMNS = Object.keys(COLUMN_GETTERS);
const RECORD_GETTERS = Object.values(COLUMN_GETTERS);
const WRITTEN_COLUMNS = [...RECORD_COLUMNS, ...INDEX_COLUMNS];

// `WHERE true` keeps the parser from reading ON CONFLICT as a join constraint.
const UPSERT_SQL = `
  INSERT INTO objects (${WRITTEN_COLUMNS.join()})
  SELECT ${WRITTEN_COLUMNS.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?) WHERE true
  ON CONFLICT (local_id) DO UPDATE SET ${WRITTEN_COLUMNS.map((column) => `${column} = excluded.${column}`).join()}`;

function toObjectRecord(row: ObjectRow): ObjectRecord {
  return {
    localId: row.local_id,
    projectId: row.project_id,
    layerId: row.layer_id,
    content: {
      geometry: JSON.parse(row.geometry),
      attributes: JSON.parse(row.attributes),
      attachmentIds: JSON.parse(row.attachment_ids),
      gpsAccuracyMeters: row.gps_accuracy_meters,
    },
    createdBy: row.created_by,
    updatedByName: row.updated_by_name,
    updatedAt: row.updated_at,
    serverVersion: row.server_version,
    pendingOperation: row.pending_operation,
    localRevision: row.local_revision,
    layerVersion: row.layer_version,
    baseContent: parseJsonColumn(row.base_content),
    serverCopy: parseJsonColumn(row.server_copy),
    request: parseJsonColumn(row.request),
    isForced: row.is_forced === 1,
    hasConflict: row.has_conflict === 1,
    failure: parseJsonColumn(row.failure),
  };
}

/** Returns the records of those of `objectIds` that the device holds. */
export async function readObjectRecords(reader: SqlReader, objectIds: string[]): Promise<ObjectRecord[]> {
  const rows = await reader.getAll<ObjectRow>(
    `SELECT ${RECORD_COLUMNS.join()} FROM objects WHERE local_id ${IN_JSON_ARRAY}`,
    [JSON.stringify(objectIds)],
  );
  return rows.map(toObjectRecord);
}

export async function readObjectRecord(reader: SqlReader, objectId: string): Promise<ObjectRecord | null> {
  return (await readObjectRecords(reader, [objectId]))[0] ?? null;
}

/** Returns an object as screens show it, or null if it does not exist or awaits deletion. */
export async function readVisibleObject(reader: SqlReader, objectId: string): Promise<FeatureObject | null> {
  const row = await reader.getFirst<ObjectRow & { sync_state: SyncState }>(
    `SELECT ${RECORD_COLUMNS.join()}, sync_state FROM objects WHERE local_id = ? AND sync_state <> 'deleted'`,
    [objectId],
  );
  if (row === null) return null;

  const record = toObjectRecord(row);
  const { localId, projectId, layerId, serverVersion, pendingOperation, failure } = record;
  const { createdBy, updatedByName, updatedAt } = record;
  return {
    ...record.content,
    localId,
    projectId,
    layerId,
    serverVersion,
    syncState: row.sync_state,
    pendingOperation,
    failure,
    createdBy,
    updatedByName,
    updatedAt,
  };
}

/** Inserts or updates `records` in one statement. Every write of an object goes through here. */
export async function writeObjectRecords(transaction: Transaction, records: ObjectRecord[]): Promise<void> {
  if (records.length === 0) return;
  const rows = records.map((record) =>
    RECORD_GETTERS.map((getValue) => getValue(record)).concat(
      computeIndexValues(record.content.geometry, record.content.attributes),
    ),
  );
  await transaction.run(UPSERT_SQL, [JSON.stringify(rows)]);
}

export async function deleteObjectRecords(transaction: Transaction, objectIds: string[]): Promise<void> {
  if (objectIds.length === 0) return;
  await transaction.run(`DELETE FROM objects WHERE local_id ${IN_JSON_ARRAY}`, [JSON.stringify(objectIds)]);
}
