import { AppError } from '../../../services/AppError';
import { RECOVERY_IDS_QUERY } from '../../../services/database';
import { unindexProject } from '../../../services/database/objectIndex/unindexProject';
import type { ServiceContext } from '../../../services/ServiceContext';
import { deleteAttachments } from '../../attachments/services/attachmentRows';
import { readPendingCounts } from './pendingCounts';
import type { PullOptions, PullService } from './PullService';
import { refreshSchema } from './refreshSchema';

const PROJECT_DATA_TABLES = [
  'objects',
  'relations',
  'layers',
  'unconfirmed_ids',
  'acknowledged_requests',
  'acknowledged_unlinks',
];

/** Downloads and removes a project's layers, objects, relations and photos. Its tiles are not handled here. */
export class ProjectDataService {
  constructor(
    private readonly context: ServiceContext,
    private readonly pull: PullService,
  ) {}

  /** Stores the schema and every object of a project that is not yet downloaded. A failure keeps nothing. */
  download(projectId: string, options: PullOptions = {}): Promise<void> {
    return this.context.changes.runThrottled(async () => {
      try {
        await refreshSchema(this.context, projectId, options.signal);
        options.onProgress?.(0);
        await this.pull.pullProject(projectId, options);
      } catch (error) {
        await this.removeIncompleteDownloads(projectId).catch(console.warn);
        throw error;
      }
    });
  }

  /** Deletes a project's data and marks it as not downloaded. Throws if that would lose work. */
  remove(projectId: string): Promise<void> {
    const { database, fileStorage } = this.context;
    return database.transact(async (transaction) => {
      const { total } = await readPendingCounts(transaction, projectId);
      if (total > 0) throw new AppError('pendingChanges', `projectId ${projectId} has ${total} pending changes`);
      const recoveredLayer = await transaction.getFirst(
        `SELECT 1 FROM layers WHERE project_id = ? AND id IN (${RECOVERY_IDS_QUERY})`,
        [projectId],
      );
      if (recoveredLayer) throw new AppError('unsavedWork', `projectId ${projectId} has a recovery record`);

      await deleteAttachments(transaction, fileStorage, 'project_id = ?', [projectId]);
      await unindexProject(transaction, projectId);
      for (const table of PROJECT_DATA_TABLES) {
        await transaction.run(`DELETE FROM ${table} WHERE project_id = ?`, [projectId]);
      }
      await transaction.run(
        'UPDATE projects SET downloaded = 0, last_sync_at = NULL, epoch = NULL, pull_cursor = NULL WHERE id = ?',
        [projectId],
      );
    });
  }

  /** Removes the data of a first download that did not complete, for one project or for all. */
  async removeIncompleteDownloads(projectId: string | null = null): Promise<void> {
    const rows = await this.context.database.getAll<{ id: string }>(
      'SELECT id FROM projects WHERE NOT downloaded AND epoch IS NOT NULL AND id = coalesce(?, id)',
      [projectId],
    );
    for (const { id } of rows) await this.remove(id);
  }
}
