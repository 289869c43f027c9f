import { AppError } from '../../../services/AppError';
import { parseJsonColumn, type Transaction } from '../../../services/database';
import type { ServiceContext } from '../../../services/ServiceContext';
import type { Layer, NamedObject, PendingCounts, PendingItem } from '../../../types/domain';
import { deleteAttachments, IS_UNSENT_ATTACHMENT, readAttachment } from '../../attachments/services/attachmentRows';
import type { ObjectRecord } from '../../objects/services/objectRecord';
import type { ObjectRepository } from '../../objects/services/ObjectRepository';
import { readObjectRecords } from '../../objects/services/objectRows';
import { applyEdit, discardChange } from '../../objects/services/userTransitions';
import { unlinkRelations } from '../../objects/services/relationRows';
import {
  PENDING_ITEMS_QUERY,
  readPendingCounts,
  readPendingCountsByProject,
  type PendingItemRow,
} from './pendingCounts';

/** Counts, lists and discards the changes that the server has not acknowledged. */
export class PendingChangeService {
  constructor(
    private readonly context: ServiceContext,
    private readonly repository: ObjectRepository,
  ) {}

  /** Returns the counts of one project, or of all. */
  getCounts(projectId?: string): Promise<PendingCounts> {
    return readPendingCounts(this.context.database, projectId ?? null);
  }

  /** Returns the counts of each project that has pending changes. */
  getCountsByProject(): Promise<Record<string, PendingCounts>> {
    return readPendingCountsByProject(this.context.database);
  }

  /** Returns every pending change: conflicts, then failures, then the rest, each with the latest edits first. */
  async list(): Promise<PendingItem[]> {
    const { database } = this.context;
    const rows = await database.getAll<PendingItemRow & { projectName: string }>(
      `SELECT item.*, (SELECT name FROM projects WHERE projects.id = item.projectId) AS projectName
       FROM (${PENDING_ITEMS_QUERY}) AS item LEFT JOIN objects ON objects.local_id = item.objectId
       ORDER BY item.hasConflict DESC, item.failure IS NULL, objects.updated_at DESC, item.objectId`,
    );
    const objectIds = rows.flatMap((row) => (row.linkedObjectId ? [row.objectId, row.linkedObjectId] : row.objectId));
    const records = await readObjectRecords(database, objectIds);
    const recordsById = new Map<string | null, ObjectRecord>(records.map((record) => [record.localId, record]));
    const layerRows = await database.getAll<{ id: string; definition: string }>('SELECT id, definition FROM layers');
    const layersById = new Map(layerRows.map((row) => [row.id, JSON.parse(row.definition) as Layer]));

    return rows.map((row) => ({
      id: row.id,
      kind: row.kind,
      projectId: row.projectId,
      projectName: row.projectName,
      object: toNamedObject(recordsById.get(row.objectId), layersById),
      linkedObject: toNamedObject(recordsById.get(row.linkedObjectId), layersById),
      failure: parseJsonColumn(row.failure),
      conflict: row.hasConflict ? (recordsById.get(row.objectId)?.serverCopy ?? null) : null,
      canDiscard: !row.isOutstanding,
    }));
  }

  /** Drops one pending change. Throws `requestOutstanding` while the server may have received it. */
  discard({ id, kind }: Pick<PendingItem, 'id' | 'kind'>): Promise<void> {
    return this.context.database.transact((transaction) => {
      if (kind === 'photo') return this.discardPhoto(transaction, id);
      if (kind === 'link' || kind === 'unlink') return discardRelationChange(transaction, id);
      return this.repository.update(transaction, id, 'user', discardChange);
    });
  }

  private async discardPhoto(transaction: Transaction, attachmentId: string): Promise<void> {
    const attachment = await readAttachment(transaction, attachmentId);
    if (attachment === null) return;

    await this.repository.update(transaction, attachment.objectLocalId, 'user', (record) => {
      const attachmentIds = record.content.attachmentIds.filter((id) => id !== attachmentId);
      return record.pendingOperation === 'delete' ? record : applyEdit(record, { ...record.content, attachmentIds });
    });
    const condition = `local_id = ? AND ${IS_UNSENT_ATTACHMENT}`;
    await deleteAttachments(transaction, this.context.fileStorage, condition, [attachmentId]);
  }
}

function toNamedObject(record: ObjectRecord | undefined, layersById: Map<string, Layer>): NamedObject | null {
  const layer = record && layersById.get(record.layerId);
  return layer ? { localId: record.localId, attributes: record.content.attributes, layer } : null;
}

async function discardRelationChange(transaction: Transaction, relationId: string): Promise<void> {
  const relation = await transaction.getFirst<{ pending: string | null; isOutstanding: number }>(
    'SELECT pending_operation AS pending, is_outstanding AS isOutstanding FROM relations WHERE local_id = ?',
    [relationId],
  );
  if (relation?.isOutstanding) {
    throw new AppError('requestOutstanding', `the last request for relation ${relationId} has no definitive response`);
  }
  if (relation?.pending === 'create') return unlinkRelations(transaction, [relationId]);
  await transaction.run('UPDATE relations SET pending_operation = NULL, failure = NULL WHERE local_id = ?', [
    relationId,
  ]);
}
