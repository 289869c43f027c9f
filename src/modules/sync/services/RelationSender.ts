import type { SqlValue } from '../../../platform/types';
import { ApiError, type RelationWrite } from '../../../services/api';
import { IN_JSON_ARRAY } from '../../../services/database';
import type { ServiceContext } from '../../../services/ServiceContext';
import type { SyncFailure } from '../../../types/domain';
import { toSyncFailure, type Sender, type SendOutcome, type SendScope } from './sender';

interface RelationRequest extends RelationWrite {
  operation: 'create' | 'delete';
}

/** Sends links and unlinks. `outstanding_operation` is a relation's outbox. */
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
    const request = await this.storeRequest(relationId);
    if (request === null) return 'skipped';

    const { operation, ...write } = request;
    try {
      if (operation === 'create') await this.context.api.createRelation(write, signal);
      else await this.context.api.deleteRelation(relationId, signal);
    } catch (error) {
      if (!(error instanceof ApiError && error.kind === 'rejected')) throw error;
      await this.update('outstanding_operation = NULL, failure = ?', [
        JSON.stringify(toSyncFailure(error)),
        relationId,
      ]);
      return 'failed';
    }

    if (operation === 'delete') {
      await this.context.database.transact((transaction) =>
        transaction.run('DELETE FROM relations WHERE local_id = ?', [relationId]),
      );
      return 'sent';
    }
    // If the user has unlinked the relation since its creation was first sent, the unlink follows.
    await this.update(
      "outstanding_operation = NULL, failure = NULL, pending_operation = nullif(pending_operation, 'create')",
      [relationId],
    );
    return (await this.send(relationId, signal)) === 'failed' ? 'failed' : 'sent';
  }

  markFailed(relationId: string, failure: SyncFailure): Promise<void> {
    return this.update('failure = ?', [JSON.stringify(failure), relationId]);
  }

  private storeRequest(relationId: string): Promise<RelationRequest | null> {
    return this.context.database.transact((transaction) =>
      transaction.getFirst<RelationRequest>(
        `UPDATE relations SET outstanding_operation = coalesce(outstanding_operation, pending_operation)
         WHERE local_id = ? AND pending_operation IS NOT NULL
         RETURNING local_id AS localId, from_object_id AS fromObjectId, to_object_id AS toObjectId,
           outstanding_operation AS operation`,
        [relationId],
      ),
    );
  }

  /** The last of `params` is the relation's id. */
  private async update(assignments: string, params: SqlValue[]): Promise<void> {
    await this.context.database.transact((transaction) =>
      transaction.run(`UPDATE relations SET ${assignments} WHERE local_id = ?`, params),
    );
  }
}
