import type { FileStorage } from '../../../platform/types';
import { IN_JSON_ARRAY, RECOVERY_IDS_QUERY, type Transaction } from '../../../services/database';
import { deleteAttachments } from '../../attachments/services/attachmentRows';
import { purgeRelationsOfObject } from './relationRows';
import { listReferencedAttachmentIds, normalizeRecord, type ObjectRecord } from './objectRecord';
import { deleteObjectRecords, readObjectRecords, writeObjectRecords } from './objectRows';

/** Returns the next record of an object, null to delete it, or `record` itself to leave it. */
type Transition = (record: ObjectRecord | null, objectId: string) => ObjectRecord | null;

/** Who caused a change. Only the user's own changes delete a photo that the user still sees. */
type ChangeOrigin = 'user' | 'server';

/** Applies transitions to stored objects, and removes the photos and relations that they leave behind. */
export class ObjectRepository {
  private readonly openFormObjectIds: string[] = [];

  constructor(private readonly fileStorage: FileStorage) {}

  /** Keeps server copies from replacing the object's content until a matching `unlockObject`. */
  lockObject(objectId: string): void {
    this.openFormObjectIds.push(objectId);
  }

  /** Undoes one `lockObject`. */
  unlockObject(objectId: string): void {
    const index = this.openFormObjectIds.indexOf(objectId);
    if (index >= 0) this.openFormObjectIds.splice(index, 1);
  }

  /** Applies `transition` to one object, if the device holds it. */
  update(
    transaction: Transaction,
    objectId: string,
    origin: ChangeOrigin,
    transition: (record: ObjectRecord) => ObjectRecord | null,
  ): Promise<void> {
    return this.updateAll(transaction, [objectId], origin, (record) => record && transition(record));
  }

  /** Applies `transition` to each of `objectIds`, with a number of statements that does not depend on their count. */
  async updateAll(
    transaction: Transaction,
    objectIds: string[],
    origin: ChangeOrigin,
    transition: Transition,
  ): Promise<void> {
    const storedRecords = await readObjectRecords(transaction, objectIds);
    const recordsById = new Map(storedRecords.map((record) => [record.localId, record]));
    const lockedIds = await this.getLockedIds(transaction);
    const writtenRecords: ObjectRecord[] = [];
    const deletedIds: string[] = [];

    for (const objectId of objectIds) {
      const previous = recordsById.get(objectId) ?? null;
      const next = normalizeRecord(transition(previous, objectId), lockedIds.has(objectId));
      if (next === previous) continue;

      if (next === null) deletedIds.push(objectId);
      else writtenRecords.push(next);
      if (previous?.pendingOperation) await this.removeDependents(transaction, previous, next, origin);
    }
    await writeObjectRecords(transaction, writtenRecords);
    await deleteObjectRecords(transaction, deletedIds);
  }

  /** Replaces the content of each clean object with the server copy that arrived while its form was open. */
  async adoptDeferredCopies(transaction: Transaction): Promise<void> {
    const rows = await transaction.getAll<{ id: string }>(
      'SELECT local_id AS id FROM objects WHERE server_copy IS NOT NULL AND pending_operation IS NULL',
    );
    const objectIds = rows.map((row) => row.id);
    await this.updateAll(transaction, objectIds, 'server', (record) => record);
  }

  /** A form in a recovery record is still open: it returns with the values that it had. */
  private async getLockedIds(transaction: Transaction): Promise<Set<string>> {
    const rows = await transaction.getAll<{ id: string }>(RECOVERY_IDS_QUERY);
    return new Set([...this.openFormObjectIds, ...rows.map((row) => row.id)]);
  }

  private async removeDependents(
    transaction: Transaction,
    previous: ObjectRecord,
    next: ObjectRecord | null,
    origin: ChangeOrigin,
  ): Promise<void> {
    const keptIds = listReferencedAttachmentIds(next);
    if (origin === 'server') keptIds.push(...previous.content.attachmentIds);
    const droppedIds = listReferencedAttachmentIds(previous).filter((id) => !keptIds.includes(id));
    if (droppedIds.length > 0) {
      await deleteAttachments(transaction, this.fileStorage, `local_id ${IN_JSON_ARRAY}`, [JSON.stringify(droppedIds)]);
    }

    const isUnknownToServer = previous.serverVersion === null && previous.serverCopy === null;
    if (next === null && isUnknownToServer) await purgeRelationsOfObject(transaction, previous.localId);
  }
}
