import { MAX_PHOTO_BYTES } from '../../../config/limits';
import type { SqlValue } from '../../../platform/types';
import { AppError } from '../../../services/AppError';
import { RECOVERY_IDS_QUERY } from '../../../services/database';
import type { ServiceContext } from '../../../services/ServiceContext';
import type { Attachment } from '../../../types/domain';
import { detectImageMimeType } from '../utils/imageFormat';
import { deleteAttachments, insertAttachment, readAttachment } from './attachmentRows';

export interface PhotoOwner {
  projectId: string;
  objectId: string;
}

export interface PhotoStorageUsage {
  totalBytes: number;
  /** The part of `totalBytes` that `freeUploadedCopies` would free. */
  freeableBytes: number;
}

/** A file can be deleted once the server has acknowledged both the photo and its object. */
const IS_FREEABLE = `upload_state = 'uploaded' AND NOT EXISTS (
  SELECT 1 FROM objects WHERE objects.local_id = attachments.object_id AND pending_operation IS NOT NULL)`;

const IS_UNLISTED = `NOT EXISTS (
  SELECT 1 FROM objects WHERE objects.local_id = attachments.object_id AND instr(attachment_ids, attachments.local_id))`;

const IS_ORPHAN = `(upload_state = 'unsaved' OR (${IS_FREEABLE} AND ${IS_UNLISTED}))
  AND local_id NOT IN (${RECOVERY_IDS_QUERY})`;

/** The photo files of one account. */
export class AttachmentService {
  private readonly photoDirectory: string;
  private readonly activeDownloads = new Map<string, Promise<string>>();

  constructor(private readonly context: ServiceContext) {
    this.photoDirectory = `${context.directory}/photos`;
  }

  /** Moves a picked photo to durable storage and returns its id. It is unsaved until a saved object lists it. */
  async importPhoto(sourceUri: string, owner: PhotoOwner): Promise<string> {
    const { crypto, database, fileStorage } = this.context;
    const attachmentId = crypto.createUuid();
    const filePath = this.buildFilePath(attachmentId);
    try {
      await fileStorage.importFile(sourceUri, filePath);
      const sizeBytes = (await fileStorage.getSize(filePath)) ?? 0;
      if (sizeBytes > MAX_PHOTO_BYTES) {
        throw new AppError('photoTooLarge', `sizeBytes ${sizeBytes} exceeds MAX_PHOTO_BYTES ${MAX_PHOTO_BYTES}`);
      }
      const attachment = await this.describePhoto(attachmentId, owner, await fileStorage.readBytes(filePath));
      await database.transact((transaction) => insertAttachment(transaction, attachment), { isSilent: true });
      return attachmentId;
    } catch (error) {
      await fileStorage.deletePath(filePath);
      throw error;
    }
  }

  /** Deletes the photos that were imported for `objectId` and never saved with it. */
  removeUnsaved(objectId: string): Promise<void> {
    return this.deleteMatching("object_id = ? AND upload_state = 'unsaved'", [objectId]);
  }

  /** Returns the URI of a photo, or null if its file is not on the device. */
  async getLocalUri(attachmentId: string): Promise<string | null> {
    const { database, fileStorage } = this.context;
    const attachment = await readAttachment(database, attachmentId);
    if (attachment === null || (await fileStorage.getSize(attachment.filePath)) === null) return null;
    return fileStorage.getUri(attachment.filePath);
  }

  /** Returns the URI of a photo of `objectId`, first downloading and keeping it if it is not on the device. */
  async loadUri(attachmentId: string, objectId: string): Promise<string> {
    const localUri = await this.getLocalUri(attachmentId);
    if (localUri !== null) return localUri;

    const download =
      this.activeDownloads.get(attachmentId) ??
      this.downloadPhoto(attachmentId, objectId).finally(() => this.activeDownloads.delete(attachmentId));
    this.activeDownloads.set(attachmentId, download);
    return download;
  }

  /** Returns the size of a project's photos on the device. */
  async getStorageUsage(projectId: string): Promise<PhotoStorageUsage> {
    const usage = await this.context.database.getFirst<PhotoStorageUsage>(
      `SELECT total(size_bytes) AS totalBytes, total(size_bytes) FILTER (WHERE ${IS_FREEABLE}) AS freeableBytes
       FROM attachments WHERE project_id = ?`,
      [projectId],
    );
    return usage ?? { totalBytes: 0, freeableBytes: 0 };
  }

  /** Deletes the device's copies of the photos that the server holds. They download again when opened. */
  freeUploadedCopies(projectId: string): Promise<void> {
    return this.deleteMatching(`project_id = ? AND ${IS_FREEABLE}`, [projectId]);
  }

  /** Deletes the photos that no object or recovery record needs. Call it only at launch, when no form is open. */
  async removeOrphans(): Promise<void> {
    const { database, fileStorage } = this.context;
    await this.deleteMatching(IS_ORPHAN, []);

    const rows = await database.getAll<{ path: string }>('SELECT file_path AS path FROM attachments');
    const knownPaths = new Set(rows.map((row) => row.path));
    for (const fileName of await fileStorage.listDirectory(this.photoDirectory)) {
      const filePath = `${this.photoDirectory}/${fileName}`;
      if (!knownPaths.has(filePath)) await fileStorage.deletePath(filePath);
    }
  }

  private async downloadPhoto(attachmentId: string, objectId: string): Promise<string> {
    const { api, database, fileStorage } = this.context;
    const owner = await database.getFirst<PhotoOwner>(
      'SELECT project_id AS projectId, local_id AS objectId FROM objects WHERE local_id = ?',
      [objectId],
    );
    if (owner === null) throw new AppError('photoMissing', `objectId ${objectId} is not on the device`);

    const bytes = await api.getAttachment(attachmentId);
    const attachment = await this.describePhoto(attachmentId, owner, bytes);
    await fileStorage.writeBytes(attachment.filePath, bytes);
    await database.transact((transaction) => insertAttachment(transaction, { ...attachment, uploadState: 'uploaded' }));
    return fileStorage.getUri(attachment.filePath);
  }

  private async describePhoto(attachmentId: string, owner: PhotoOwner, bytes: Uint8Array): Promise<Attachment> {
    const mimeType = detectImageMimeType(bytes);
    if (mimeType === null) throw new AppError('photoFormat', `attachment ${attachmentId} is neither JPEG nor PNG`);
    return {
      localId: attachmentId,
      projectId: owner.projectId,
      objectLocalId: owner.objectId,
      filePath: this.buildFilePath(attachmentId),
      mimeType,
      sizeBytes: bytes.length,
      sha256: await this.context.crypto.computeSha256(bytes),
      remoteKey: null,
      uploadState: 'unsaved',
    };
  }

  private deleteMatching(condition: string, params: SqlValue[]): Promise<void> {
    const { database, fileStorage } = this.context;
    return database.transact((transaction) => deleteAttachments(transaction, fileStorage, condition, params));
  }

  private buildFilePath(attachmentId: string): string {
    return `${this.photoDirectory}/${encodeURIComponent(attachmentId)}.jpg`;
  }
}
