import type { ServerObject, SyncFailure } from '../../../types/domain';
import {
  CLEAN_STATE,
  createRecordFromCopy,
  type ObjectRecord,
  type OutboxRequest,
} from '../../objects/services/objectRecord';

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

/** Applies a 409. A conflict always has a copy to show, even one that a server restore has made older than the base. */
export function applyConflict(record: ObjectRecord, copy: ServerObject): ObjectRecord {
  const serverCopy = receiveServerCopy(record, copy).serverCopy ?? copy;
  return { ...record, serverCopy, request: null, isForced: false, hasConflict: true, failure: null };
}

/** Applies a 413 or 422. `failure` does not describe a change made since `request` was stored. */
export function applyRejection(record: ObjectRecord, request: OutboxRequest, failure: SyncFailure): ObjectRecord {
  return { ...record, request: null, failure: record.localRevision === request.localRevision ? failure : null };
}
