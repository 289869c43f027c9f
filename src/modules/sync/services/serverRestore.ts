import { IN_JSON_ARRAY, type SqlReader, type Transaction } from '../../../services/database';
import type { ObjectRepository } from '../../objects/services/ObjectRepository';
import { reconcileMissingObject } from './restoreTransitions';

const BATCH_SIZE = 1000;

/** Restarts the pull, and lists everything that the device holds as unconfirmed by the restored server. */
export async function startReconciliation(transaction: Transaction, projectId: string): Promise<void> {
  await transaction.run('UPDATE projects SET pull_cursor = NULL WHERE id = ?', [projectId]);
  await queueAcknowledgedUnlinks(transaction, projectId);
  await queueLateUploads(transaction, projectId);
  for (const table of ['objects', 'relations', 'acknowledged_requests']) {
    await transaction.run(
      `INSERT OR IGNORE INTO unconfirmed_ids SELECT project_id, local_id FROM ${table} WHERE project_id = ?`,
      [projectId],
    );
  }
}

/** Returns whether a pull has to complete before the project's changes may be sent. */
export async function isReconciling(reader: SqlReader, projectId: string): Promise<boolean> {
  return (await reader.getFirst('SELECT 1 FROM unconfirmed_ids WHERE project_id = ? LIMIT 1', [projectId])) !== null;
}

/** Records that the server holds `localIds`, and returns those that were unconfirmed. */
export async function confirmIds(
  transaction: Transaction,
  projectId: string,
  localIds: string[],
): Promise<Set<string>> {
  const rows = await transaction.getAll<{ id: string }>(
    `DELETE FROM unconfirmed_ids WHERE project_id = ? AND local_id ${IN_JSON_ARRAY} RETURNING local_id AS id`,
    [projectId, JSON.stringify(localIds)],
  );
  return new Set(rows.map((row) => row.id));
}

/** Queues the creation of every object and relation that a complete pull has left unconfirmed. */
export async function finishReconciliation(
  transaction: Transaction,
  repository: ObjectRepository,
  projectId: string,
): Promise<void> {
  const rows = await transaction.getAll<{ id: string }>(
    'DELETE FROM unconfirmed_ids WHERE project_id = ? RETURNING local_id AS id',
    [projectId],
  );
  const missingIds = rows.map((row) => row.id);
  for (let start = 0; start < missingIds.length; start += BATCH_SIZE) {
    const batchIds = missingIds.slice(start, start + BATCH_SIZE);
    await repository.updateAll(transaction, batchIds, 'server', (record) => record && reconcileMissingObject(record));
  }
  await queueMissingRelations(transaction, missingIds);
}

/** Deleting a relation id is idempotent and permanent, so every unlink is queued until the pull lists it as deleted. */
async function queueAcknowledgedUnlinks(transaction: Transaction, projectId: string): Promise<void> {
  await transaction.run(
    `REPLACE INTO relations (local_id, project_id, from_object_id, to_object_id, pending_operation)
     SELECT local_id, project_id, from_object_id, to_object_id, 'delete' FROM acknowledged_unlinks WHERE project_id = ?`,
    [projectId],
  );
  await transaction.run('DELETE FROM acknowledged_unlinks WHERE project_id = ?', [projectId]);
}

/** A backup can hold an object without its photo only if the photo was uploaded after the object. */
async function queueLateUploads(transaction: Transaction, projectId: string): Promise<void> {
  await transaction.run(
    `UPDATE attachments SET upload_state = 'pending'
     WHERE project_id = ? AND was_reported_missing AND upload_state = 'uploaded'`,
    [projectId],
  );
}

/**
 * Queues the links whose two ends the device holds, and drops the others. An unlink is still sent, so that another
 * device cannot create the relation again; it is marked as outstanding because discarding it would restore no link.
 */
async function queueMissingRelations(transaction: Transaction, relationIds: string[]): Promise<void> {
  const params = [JSON.stringify(relationIds)];
  const isMissingLink = `local_id ${IN_JSON_ARRAY} AND pending_operation IS NOT 'delete'`;
  await transaction.run(
    `DELETE FROM relations WHERE ${isMissingLink}
       AND (SELECT count(*) FROM objects WHERE objects.local_id IN (from_object_id, to_object_id)) < 2`,
    params,
  );
  await transaction.run(`UPDATE relations SET pending_operation = 'create' WHERE ${isMissingLink}`, params);
  await transaction.run(
    `UPDATE relations SET is_outstanding = 1 WHERE local_id ${IN_JSON_ARRAY} AND pending_operation = 'delete'`,
    params,
  );
}
