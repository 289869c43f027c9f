import { IN_JSON_ARRAY, type SqlReader, type Transaction } from '../../../services/database';
import type { Relation } from '../../../types/domain';

export interface LinkEnd {
  relationId: string;
  objectId: string;
  pendingOperation: 'create' | null;
}

/** Returns the other end of each relation of `objectId` that is not being unlinked, in both directions. */
export function readLinkEnds(reader: SqlReader, objectId: string): Promise<LinkEnd[]> {
  return reader.getAll<LinkEnd>(
    `SELECT local_id AS relationId, pending_operation AS pendingOperation,
       iif(from_object_id = ?1, to_object_id, from_object_id) AS objectId
     FROM relations
     WHERE (from_object_id = ?1 OR to_object_id = ?1) AND pending_operation IS NOT 'delete'
     ORDER BY rowid`,
    [objectId],
  );
}

export async function insertPendingRelation(
  transaction: Transaction,
  { localId, projectId, fromObjectId, toObjectId }: Omit<Relation, 'pendingOperation'>,
): Promise<void> {
  await transaction.run(
    `INSERT INTO relations (local_id, project_id, from_object_id, to_object_id, pending_operation)
     VALUES (?, ?, ?, ?, 'create')`,
    [localId, projectId, fromObjectId, toObjectId],
  );
}

/** Purges the relations that the server cannot have, and queues the deletion of the others. */
export async function unlinkRelations(transaction: Transaction, relationIds: string[]): Promise<void> {
  if (relationIds.length === 0) return;
  const params = [JSON.stringify(relationIds)];
  await transaction.run(
    `DELETE FROM relations
     WHERE local_id ${IN_JSON_ARRAY} AND pending_operation = 'create' AND NOT is_outstanding`,
    params,
  );
  await transaction.run(
    `UPDATE relations SET pending_operation = 'delete', failure = NULL WHERE local_id ${IN_JSON_ARRAY}`,
    params,
  );
}

/** Purges the relations of an object that never reached the server. */
export async function purgeRelationsOfObject(transaction: Transaction, objectId: string): Promise<void> {
  await transaction.run('DELETE FROM relations WHERE from_object_id = ?1 OR to_object_id = ?1', [objectId]);
}
