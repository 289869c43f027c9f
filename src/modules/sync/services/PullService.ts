import type { ObjectPage, ServerRelation } from '../../../services/api';
import { IN_JSON_ARRAY, type SqlReader, type Transaction } from '../../../services/database';
import type { ServiceContext } from '../../../services/ServiceContext';
import type { ServerObject } from '../../../types/domain';
import { createRecordFromCopy } from '../../objects/services/objectRecord';
import type { ObjectRepository } from '../../objects/services/ObjectRepository';
import { readAcknowledgedRequests } from './acknowledgedRequestRows';
import { reconcileDeletedObject, reconcileRestoredCopy } from './restoreTransitions';
import { confirmIds, finishReconciliation, isReconciling } from './serverRestore';
import { receiveServerCopy } from './serverTransitions';

const PAGE_SIZE = 1000;

export interface PullOptions {
  signal?: AbortSignal;
  /** Receives the number of objects stored so far, after each page. */
  onProgress?: (objectCount: number) => void;
}

/** Brings the server's changes to the device. */
export class PullService {
  constructor(
    private readonly context: ServiceContext,
    private readonly repository: ObjectRepository,
  ) {}

  /** Stores a project's changes since its cursor. Each page is committed together with the cursor that follows it. */
  async pullProject(projectId: string, { signal, onProgress }: PullOptions): Promise<void> {
    const { api, database } = this.context;
    let pullState = await readPullState(database, projectId);
    let objectCount = 0;

    while (pullState !== null) {
      const { cursor } = pullState;
      const page = await api.getObjectPage(projectId, cursor, PAGE_SIZE, signal);
      pullState = await database.transact(async (transaction) => {
        // The user can remove the project's data while the request is in flight.
        if ((await readPullState(transaction, projectId))?.cursor !== cursor) return null;
        await this.storePage(transaction, projectId, page);
        return page.hasMore ? { cursor: page.nextCursor } : null;
      });
      objectCount += page.objects.length;
      onProgress?.(objectCount);
    }
  }

  private async storePage(transaction: Transaction, projectId: string, page: ObjectPage): Promise<void> {
    const isAfterRestore = await isReconciling(transaction, projectId);
    const pageIds = [...page.objects, ...page.relations].map((item) => item.serverId);
    const unconfirmedIds = isAfterRestore ? await confirmIds(transaction, projectId, pageIds) : new Set<string>();

    await this.storeObjects(transaction, projectId, page.objects, unconfirmedIds);
    await storeRelations(transaction, projectId, page.relations);
    await transaction.run('UPDATE projects SET pull_cursor = ? WHERE id = ?', [page.nextCursor, projectId]);
    if (page.hasMore) return;

    if (isAfterRestore) await finishReconciliation(transaction, this.repository, projectId);
    await this.repository.adoptDeferredCopies(transaction);
    await transaction.run('UPDATE projects SET last_sync_at = ? WHERE id = ?', [new Date().toISOString(), projectId]);
  }

  private async storeObjects(
    transaction: Transaction,
    projectId: string,
    copies: ServerObject[],
    unconfirmedIds: Set<string>,
  ): Promise<void> {
    const copiesById = new Map(copies.map((copy) => [copy.serverId, copy]));
    const acknowledgedRequests = await readAcknowledgedRequests(transaction, [...unconfirmedIds]);

    await this.repository.updateAll(transaction, [...copiesById.keys()], 'server', (record, objectId) => {
      const copy = copiesById.get(objectId) as ServerObject;
      const request = acknowledgedRequests.get(objectId);
      if (record === null && request?.operation === 'delete') return reconcileDeletedObject(projectId, copy, request);
      if (record === null) return createRecordFromCopy(projectId, copy);
      if (unconfirmedIds.has(objectId)) return reconcileRestoredCopy(record, copy, request);
      return receiveServerCopy(record, copy);
    });
  }
}

/** Returns null if the device holds no schema of the project. */
function readPullState(reader: SqlReader, projectId: string): Promise<{ cursor: string | null } | null> {
  return reader.getFirst('SELECT pull_cursor AS cursor FROM projects WHERE id = ? AND epoch IS NOT NULL', [projectId]);
}

/** A pulled relation acknowledges its own pending creation, and leaves a pending unlink alone. */
async function storeRelations(transaction: Transaction, projectId: string, relations: ServerRelation[]): Promise<void> {
  if (relations.length === 0) return;
  const deletedIds = relations.filter((relation) => relation.deleted).map((relation) => relation.serverId);
  await transaction.run(`DELETE FROM relations WHERE local_id ${IN_JSON_ARRAY}`, [JSON.stringify(deletedIds)]);
  await transaction.run(
    `INSERT INTO relations (local_id, project_id, from_object_id, to_object_id)
     SELECT value ->> 'serverId', ?, value ->> 'fromObjectId', value ->> 'toObjectId' FROM json_each(?)
     WHERE NOT value ->> 'deleted'
     ON CONFLICT (local_id) DO UPDATE SET pending_operation = NULL, is_outstanding = 0, failure = NULL
     WHERE pending_operation = 'create'`,
    [projectId, JSON.stringify(relations)],
  );
}
