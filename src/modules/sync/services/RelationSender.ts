import type { SqlValue } from '../../../platform/types';
import { ApiError, type RelationWrite } from '../../../services/api';
import { IN_JSON_ARRAY } from '../../../services/database';
import type { ServiceContext } from '../../../services/ServiceContext';
import type { SyncFailure } from '../../../types/domain';
import { toSyncFailure, type Sender, type SendOutcome, type SendScope } from './sender';

interface RelationRequest extends RelationWrite {
  operation: 'create' | 'delete';
}

// An unlink made while the creation was in flight stays pending.
const ACKNOWLEDGEMENT_SQL = {
  create: `
    UPDATE relations SET is_outstanding = 0, failure = NULL, pending_operation = nullif(pending_operation, 'create')
    WHERE local_id = ?`,
  delete: 'DELETE FROM relations WHERE local_id = ?',
};

const STORE_REJECTION_SQL =
  'UPDATE relations SET is_outstanding = 0, failure = ? WHERE local_id = ? AND pending_operation = ?';

/** Sends links and unlinks. Both are idempotent by id, and the server never revives a deleted id. */
export class RelationSender implements Sender {
  constructor(private readonly context: ServiceContext) {}

  /** Returns the pending relations whose two ends the server has acknowledged. */
  async listIds({ projectIds }: SendScope): Promise<string[]> {
    const rows = await this.context.database.getAll<{ id: string }>(
      `SELECT local_id AS id FROM relations
       WHERE pending_operation IS NOT NULL AND project_id ${IN_JSON_ARRAY} AND NOT EXISTS (
         SELECT 1 FROM objects WHERE objects.local_id IN (from_object_id, to_object_id) AND server_version IS NULL)`,
      [JSON.stringify(projectIds)],
    );
    return rows.map((row) => row.id);
  }

  async send(relationId: string, signal: AbortSignal): Promise<SendOutcome> {
    const request = await this.markOutstanding(relationId);
    if (request === null) return 'skipped';

    const { operation, ...write } = request;
    try {
      if (operation === 'create') await this.context.api.createRelation(write, signal);
      else await this.context.api.deleteRelation(relationId, signal);
    } catch (error) {
      if (!(error instanceof ApiError && error.kind === 'rejected')) throw error;
      await this.write(STORE_REJECTION_SQL, [JSON.stringify(toSyncFailure(error)), relationId, operation]);
      return 'failed';
    }
    await this.write(ACKNOWLEDGEMENT_SQL[operation], [relationId]);
    return 'sent';
  }

  markFailed(relationId: string, failure: SyncFailure): Promise<void> {
    return this.write('UPDATE relations SET failure = ? WHERE local_id = ?', [JSON.stringify(failure), relationId]);
  }

  /** Records that the server may receive the pending operation, and returns its request. */
  private markOutstanding(relationId: string): Promise<RelationRequest | null> {
    return this.context.database.transact((transaction) =>
      transaction.getFirst<RelationRequest>(
        `UPDATE relations SET is_outstanding = 1 WHERE local_id = ? AND pending_operation IS NOT NULL
         RETURNING local_id AS localId, from_object_id AS fromObjectId, to_object_id AS toObjectId,
           pending_operation AS operation`,
        [relationId],
      ),
    );
  }

  private async write(sql: string, params: SqlValue[]): Promise<void> {
    await this.context.database.transact((transaction) => transaction.run(sql, params));
  }
}
