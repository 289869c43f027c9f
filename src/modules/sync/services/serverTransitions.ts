import type { ServerObject, SyncFailure } from '../../../types/domain';
import {
  CLEAN_STATE,
  createRecordFromCopy,
  type ObjectRecord,
  type OutboxRequest,
} from '../../objects/services/objectRecord';
import { areContentsEqual } from '../../objects/utils/contentEquality';

/** Keeps `copy` beside the record if it is the newest seen. It replaces the content only once the record is clean. */
export function receiveServerCopy(record: ObjectRecord, copy: ServerObject): ObjectRecord {
  const newestVersion = record.serverCopy?.serverVersion ?? record.serverVersion ?? 0;
  return copy.serverVersion < newestVersion ? record : { ...record, serverCopy: copy };
}

/** Applies a 200. A change made since `request` was stored stays pending, on top of `serverVersion`. */
export function acknowledgeRequest(
  record: ObjectRecord,
  request: OutboxRequest,
  serverVersion: number,
): ObjectRecord | null {
  const serverCopy = record.serverCopy && record.serverCopy.serverVersion >= serverVersion ? record.serverCopy : null;
  const cleanRecord = { ...record, ...CLEAN_STATE, serverVersion, serverCopy };

  if (record.localRevision !== request.localRevision) {
    const pendingOperation = record.pendingOperation === 'delete' ? 'delete' : 'update';
    const baseContent = { ...request.content, updatedByName: null, updatedAt: record.updatedAt };
    return { ...cleanRecord, pendingOperation, baseContent };
  }
  if (request.operation === 'delete') return serverCopy && createRecordFromCopy(record.projectId, serverCopy);
  return cleanRecord;
}

/** Applies a 409. */
export function applyConflict(record: ObjectRecord, copy: ServerObject): ObjectRecord {
  return { ...receiveServerCopy(record, copy), request: null, isForced: false, hasConflict: true, failure: null };
}

/** Applies a 413 or 422. `failure` does not describe a change made since `request` was stored. */
export function applyRejection(record: ObjectRecord, request: OutboxRequest, failure: SyncFailure): ObjectRecord {
  return { ...record, request: null, failure: record.localRevision === request.localRevision ? failure : null };
}

/** Applies the first copy that a restored server lists. Versions seen before the restore may name other content now. */
export function reconcileRestoredCopy(record: ObjectRecord, copy: ServerObject): ObjectRecord {
  const { serverVersion, pendingOperation } = record;
  const acknowledgedContent = record.baseContent ?? record.content;
  const updatedRecord = { ...record, serverCopy: copy };
  if (serverVersion === null || copy.serverVersion > serverVersion) return updatedRecord;

  const isNothingLost = !copy.deleted && areContentsEqual(acknowledgedContent, copy);
  if (isNothingLost && copy.serverVersion === serverVersion) return updatedRecord;
  if (isNothingLost) return { ...updatedRecord, serverVersion: copy.serverVersion, request: null };

  return {
    ...updatedRecord,
    serverVersion: copy.serverVersion,
    pendingOperation: pendingOperation ?? 'update',
    baseContent: copy,
    request: null,
    isForced: false,
    hasConflict: true,
    failure: null,
  };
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
