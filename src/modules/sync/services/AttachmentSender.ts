import { AppError } from '../../../services/AppError';
import { IN_JSON_ARRAY } from '../../../services/database';
import type { ServiceContext } from '../../../services/ServiceContext';
import type { SyncFailure } from '../../../types/domain';
import { IS_UNSENT_ATTACHMENT, readAttachment } from '../../attachments/services/attachmentRows';
import type { Sender, SendOutcome, SendScope } from './sender';

/** Uploads photos. An upload is idempotent by id, so it needs no outbox. */
export class AttachmentSender implements Sender {
  constructor(private readonly context: ServiceContext) {}

  /** Returns the photos to upload before the objects are sent. */
  listIds({ projectIds, onlyFailed }: SendScope): Promise<string[]> {
    return this.listMatchingIds(projectIds, onlyFailed ? "upload_state = 'failed'" : 'true');
  }

  /** Returns the untried photos of acknowledged objects: those that the server has reported as missing. */
  listMissingIds({ projectIds }: SendScope): Promise<string[]> {
    return this.listMatchingIds(
      projectIds,
      `upload_state = 'pending' AND EXISTS (
         SELECT 1 FROM objects WHERE objects.local_id = attachments.object_id AND pending_operation IS NULL)`,
    );
  }

  async send(attachmentId: string, signal: AbortSignal): Promise<SendOutcome> {
    const { api, database, fileStorage } = this.context;
    const attachment = await readAttachment(database, attachmentId);
    if (attachment === null) return 'skipped';
    if ((await fileStorage.getSize(attachment.filePath)) === null) {
      throw new AppError('photoMissing', `the file of attachment ${attachmentId} does not exist`);
    }

    const { remoteKey } = await api.uploadAttachment(attachment, signal);
    await database.transact((transaction) =>
      transaction.run(
        `UPDATE attachments SET upload_state = 'uploaded', remote_key = ?, failure = NULL WHERE local_id = ?`,
        [remoteKey, attachmentId],
      ),
    );
    return 'sent';
  }

  async markFailed(attachmentId: string, failure: SyncFailure): Promise<void> {
    await this.context.database.transact((transaction) =>
      transaction.run(`UPDATE attachments SET upload_state = 'failed', failure = ? WHERE local_id = ?`, [
        JSON.stringify(failure),
        attachmentId,
      ]),
    );
  }

  private async listMatchingIds(projectIds: string[], condition: string): Promise<string[]> {
    const rows = await this.context.database.getAll<{ id: string }>(
      `SELECT local_id AS id FROM attachments
       WHERE ${IS_UNSENT_ATTACHMENT} AND project_id ${IN_JSON_ARRAY} AND ${condition}`,
      [JSON.stringify(projectIds)],
    );
    return rows.map((row) => row.id);
  }
}
