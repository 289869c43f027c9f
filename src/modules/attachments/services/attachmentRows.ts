import type { FileStorage, SqlValue } from '../../../platform/types';
import { IN_JSON_ARRAY, type SqlReader, type Transaction } from '../../../services/database';
import type { Attachment } from '../../../types/domain';

/** The condition for a photo that a saved object lists and the server has not acknowledged. */
export const IS_UNSENT_ATTACHMENT = "upload_state IN ('pending', 'failed')";

export function readAttachment(reader: SqlReader, attachmentId: string): Promise<Attachment | null> {
  return reader.getFirst<Attachment>(
    `SELECT local_id AS localId, project_id AS projectId, object_id AS objectLocalId, file_path AS filePath,
       mime_type AS mimeType, size_bytes AS sizeBytes, sha256, remote_key AS remoteKey, upload_state AS uploadState
     FROM attachments WHERE local_id = ?`,
    [attachmentId],
  );
}

export async function insertAttachment(transaction: Transaction, attachment: Attachment): Promise<void> {
  const { localId, projectId, objectLocalId, filePath, mimeType, sizeBytes, sha256, uploadState } = attachment;
  await transaction.run(
    `INSERT INTO attachments (local_id, project_id, object_id, file_path, mime_type, size_bytes, sha256, upload_state)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
    [localId, projectId, objectLocalId, filePath, mimeType, sizeBytes, sha256, uploadState],
  );
}

/** Queues for upload those of `attachmentIds` that are unsaved. */
export async function queueUnsavedUploads(transaction: Transaction, attachmentIds: string[]): Promise<void> {
  if (attachmentIds.length === 0) return;
  await transaction.run(
    `UPDATE attachments SET upload_state = 'pending' WHERE local_id ${IN_JSON_ARRAY} AND upload_state = 'unsaved'`,
    [JSON.stringify(attachmentIds)],
  );
}

/** Records that the server lists `attachmentIds` without having their files, and queues the uploaded ones again. */
export async function queueMissingUploads(transaction: Transaction, attachmentIds: string[]): Promise<void> {
  if (attachmentIds.length === 0) return;
  await transaction.run(
    `UPDATE attachments
     SET was_reported_missing = 1, upload_state = iif(upload_state = 'uploaded', 'pending', upload_state)
     WHERE local_id ${IN_JSON_ARRAY}`,
    [JSON.stringify(attachmentIds)],
  );
}

/** Deletes the rows that match the SQL `condition`, and their files once the transaction has committed. */
export async function deleteAttachments(
  transaction: Transaction,
  fileStorage: FileStorage,
  condition: string,
  params: SqlValue[],
): Promise<void> {
  const rows = await transaction.getAll<{ path: string }>(
    `SELECT file_path AS path FROM attachments WHERE ${condition}`,
    params,
  );
  await transaction.run(`DELETE FROM attachments WHERE ${condition}`, params);
  rows.forEach(({ path }) => transaction.runAfterCommit(() => fileStorage.deletePath(path)));
}
