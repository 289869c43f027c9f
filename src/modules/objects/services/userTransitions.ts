import { AppError } from '../../../services/AppError';
import type { Layer, ObjectContent, PendingOperation, ServerObject } from '../../../types/domain';
import { areContentsEqual } from '../utils/contentEquality';
import { CLEAN_STATE, createRecordFromCopy, pickContent, type ObjectRecord } from './objectRecord';

/** Returns the record of an object that the user has just drawn. */
export function createLocalRecord(localId: string, layer: Layer, content: ObjectContent): ObjectRecord {
  return {
    ...CLEAN_STATE,
    localId,
    projectId: layer.projectId,
    layerId: layer.id,
    content,
    createdBy: null,
    updatedByName: null,
    updatedAt: new Date().toISOString(),
    serverVersion: null,
    pendingOperation: 'create',
    localRevision: 1,
    layerVersion: layer.version,
    serverCopy: null,
  };
}

function queueOperation(record: ObjectRecord, pendingOperation: PendingOperation): ObjectRecord {
  const { content, updatedByName, updatedAt } = record;
  return {
    ...record,
    pendingOperation,
    localRevision: record.localRevision + 1,
    baseContent: record.pendingOperation === null ? { ...content, updatedByName, updatedAt } : record.baseContent,
    failure: null,
    updatedByName: null,
    updatedAt: new Date().toISOString(),
  };
}

/** Saving the content that the record already has is no edit. */
export function applyEdit(record: ObjectRecord, content: ObjectContent): ObjectRecord {
  if (record.pendingOperation !== 'delete' && areContentsEqual(record.content, content)) return record;
  return { ...queueOperation(record, record.serverVersion === null ? 'create' : 'update'), content };
}

export function applyDeletion(record: ObjectRecord): ObjectRecord {
  return record.pendingOperation === 'delete' ? record : queueOperation(record, 'delete');
}

/** Returns the newest known server state in place of the pending change, or null if the server has no such object. */
export function discardChange(record: ObjectRecord): ObjectRecord | null {
  if (record.request !== null) {
    const message = `operation ${record.request.operationId} of object ${record.localId} has no definitive response`;
    throw new AppError('requestOutstanding', message);
  }
  if (record.serverCopy !== null) return createRecordFromCopy(record.projectId, record.serverCopy);
  if (record.serverVersion === null) return null;
  if (record.baseContent === null) return record;

  const { updatedByName, updatedAt } = record.baseContent;
  return { ...record, ...CLEAN_STATE, content: pickContent(record.baseContent), updatedByName, updatedAt };
}

/** Resolves a conflict by queueing a forced write on top of `shownCopy`. A newer version conflicts again. */
export function overrideServerCopy(record: ObjectRecord, shownCopy: ServerObject): ObjectRecord {
  return {
    ...queueOperation(record, record.pendingOperation === 'delete' ? 'delete' : 'update'),
    serverVersion: shownCopy.serverVersion,
    baseContent: shownCopy,
    isForced: true,
    hasConflict: false,
  };
}
