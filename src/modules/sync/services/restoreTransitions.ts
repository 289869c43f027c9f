import type { ServerObject } from '../../../types/domain';
import {
  CLEAN_STATE,
  createRecordFromCopy,
  type ObjectRecord,
  type OutboxRequest,
} from '../../objects/services/objectRecord';
import { areContentsEqual } from '../../objects/utils/contentEquality';

/**
 * Applies the first copy that a restored server lists. Versions seen before the restore may name other content now.
 * `acknowledgedRequest` is this device's last write of the object, if it has made one.
 */
export function reconcileRestoredCopy(
  record: ObjectRecord,
  copy: ServerObject,
  acknowledgedRequest?: OutboxRequest,
): ObjectRecord {
  const { serverVersion, pendingOperation } = record;
  const updatedRecord = { ...record, serverCopy: copy };
  const isBaseContentEqual = !copy.deleted && areContentsEqual(record.baseContent ?? record.content, copy);

  if (serverVersion === null || copy.serverVersion > serverVersion) {
    // A pending change has a stale base version, so it conflicts without a replay.
    const needsReplay = acknowledgedRequest && pendingOperation === null && !isBaseContentEqual;
    return needsReplay ? queueReplay(updatedRecord, acknowledgedRequest.operationId) : updatedRecord;
  }
  if (isBaseContentEqual && copy.serverVersion === serverVersion) return updatedRecord;
  if (isBaseContentEqual) return { ...updatedRecord, serverVersion: copy.serverVersion, request: null };

  return {
    ...updatedRecord,
    ...CLEAN_STATE,
    serverVersion: copy.serverVersion,
    pendingOperation: pendingOperation ?? 'update',
    // A copy with the device's version number and other content was written after the restore, and is no common base.
    baseContent: copy.serverVersion < serverVersion ? copy : null,
    hasConflict: true,
  };
}

/** Queues again the acknowledged deletion `request` of an object that a restored server lists. */
export function reconcileDeletedObject(
  projectId: string,
  copy: ServerObject,
  request: OutboxRequest,
): ObjectRecord | null {
  const record = createRecordFromCopy(projectId, copy);
  if (record === null) return null;

  const { baseVersion: serverVersion, content, localRevision } = request;
  return reconcileRestoredCopy(
    { ...record, pendingOperation: 'delete', serverVersion, content, localRevision, request },
    copy,
  );
}

/** Turns an object that a restored server lacks into a creation. */
export function reconcileMissingObject(record: ObjectRecord): ObjectRecord {
  return {
    ...record,
    ...CLEAN_STATE,
    pendingOperation: record.pendingOperation === 'delete' ? 'delete' : 'create',
    request: record.request?.operation === 'create' ? record.request : null,
    serverVersion: null,
    serverCopy: null,
  };
}

/**
 * Asks the server whether its backup holds `operationId`. The base version is stale, so the request writes nothing:
 * the response is either the operation's stored 200, or a 409 that offers the lost content as a conflict.
 */
function queueReplay(record: ObjectRecord, operationId: string): ObjectRecord {
  const { serverVersion: baseVersion, content, localRevision } = record;
  return {
    ...record,
    pendingOperation: 'update',
    request: { operation: 'update', operationId, baseVersion, isForced: false, content, localRevision },
  };
}
