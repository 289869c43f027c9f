import { IN_JSON_ARRAY, type SqlReader, type Transaction } from '../../../services/database';
import type { ObjectRecord, OutboxRequest } from '../../objects/services/objectRecord';

/** Keeps `request` as the object's last acknowledged one, for replay after a server restore. */
export async function writeAcknowledgedRequest(
  transaction: Transaction,
  { localId, projectId }: ObjectRecord,
  request: OutboxRequest,
): Promise<void> {
  await transaction.run('REPLACE INTO acknowledged_requests (local_id, project_id, request) VALUES (?, ?, ?)', [
    localId,
    projectId,
    JSON.stringify(request),
  ]);
}

/** Returns the last acknowledged request of each of `objectIds` that this device has written, by object id. */
export async function readAcknowledgedRequests(
  reader: SqlReader,
  objectIds: string[],
): Promise<Map<string, OutboxRequest>> {
  if (objectIds.length === 0) return new Map();
  const rows = await reader.getAll<{ id: string; request: string }>(
    `SELECT local_id AS id, request FROM acknowledged_requests WHERE local_id ${IN_JSON_ARRAY}`,
    [JSON.stringify(objectIds)],
  );
  return new Map(rows.map((row) => [row.id, JSON.parse(row.request) as OutboxRequest]));
}
