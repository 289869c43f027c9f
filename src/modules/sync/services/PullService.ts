import type { ObjectPage, ServerRelation } from '../../../services/api';
import { IN_JSON_ARRAY, type SqlReader, type Transaction } from '../../../services/database';
import type { ServiceContext } from '../../../services/ServiceContext';
import type { ServerObject } from '../../../types/domain';
import { createRecordFromCopy } from '../../objects/services/objectRecord';
import type { ObjectRepository } from '../../objects/services/ObjectRepository';
import { confirmIds, finishReconciliation, isReconciling } from './serverRestore';
import { receiveServerCopy, reconcileRestoredCopy } from './serverTransitions';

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
    let position = await readPosition(database, projectId);
    let objectCount = 0;

    while (position !== null) {
      const { cursor } = position;
      const page = await api.getObjectPage(projectId, cursor, PAGE_SIZE, signal);
      position = await database.transact(async (transaction) => {
        // The user can remove the project's data while the request is in flight.
        if ((await readPosition(transaction, projectId))?.cursor !== cursor) return null;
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

  private storeObjects(
    transaction: Transaction,
    projectId: string,
    copies: ServerObject[],
    unconfirmedIds: Set<string>,
  ): Promise<void> {
    const copiesById = new Map(copies.map((copy) => [copy.serverId, copy]));
    return this.repository.updateAll(transaction, [...copiesById.keys()], 'server', (record, objectId) => {
      const copy = copiesById.get(objectId) as ServerObject;
      if (record === null) return createRecordFromCopy(projectId, copy);
      return unconfirmedIds.has(objectId) ? reconcileRestoredCopy(record, copy) : receiveServerCopy(record, copy);
    });
  }
}

/** Returns null if the device holds no schema of the project. */
function readPosition(reader: SqlReader, projectId: string): Promise<{ cursor: string | null } | null> {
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
