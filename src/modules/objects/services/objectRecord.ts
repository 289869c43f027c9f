import type { ObjectContent, PendingOperation, ServerObject, SyncFailure } from '../../../types/domain';

/** A write or delete that is stored before it is sent, and resent unchanged until a definitive response. */
export interface OutboxRequest {
  operation: PendingOperation;
  operationId: string;
  baseVersion: number | null;
  isForced: boolean;
  content: ObjectContent;
  /** The record's `localRevision` when the request was stored. */
  localRevision: number;
}

/** Everything that the device knows of one object: a row of `objects`. */
export interface ObjectRecord {
  localId: string;
  projectId: string;
  layerId: string;
  /** What the user sees. */
  content: ObjectContent;
  createdBy: string | null;
  updatedByName: string | null;
  updatedAt: string;
  /** The version that `content` is based on; null until the server acknowledges the creation. */
  serverVersion: number | null;
  pendingOperation: PendingOperation | null;
  /** Increases with every change by the user. */
  localRevision: number;
  /** The version of the layer when the user last saved the object. */
  layerVersion: number | null;
  /** The content and authorship at `serverVersion`, while an operation is pending. */
  baseContent: (ObjectContent & Pick<ObjectRecord, 'updatedByName' | 'updatedAt'>) | null;
  /** The newest copy received while the object was pending or open in a form; never older than `serverVersion`. */
  serverCopy: ServerObject | null;
  request: OutboxRequest | null;
  /** Whether the pending operation resolves a conflict. */
  isForced: boolean;
  hasConflict: boolean;
  failure: SyncFailure | null;
}

/** The fields of a record that has no pending operation. */
export const CLEAN_STATE = {
  pendingOperation: null,
  baseContent: null,
  request: null,
  isForced: false,
  hasConflict: false,
  failure: null,
} as const;

export function pickContent({ geometry, attributes, attachmentIds, gpsAccuracyMeters }: ObjectContent): ObjectContent {
  return { geometry, attributes, attachmentIds, gpsAccuracyMeters };
}

/** Returns the clean record of `copy`, or null if it is a tombstone. */
export function createRecordFromCopy(projectId: string, copy: ServerObject): ObjectRecord | null {
  if (copy.deleted) return null;
  return {
    localId: copy.serverId,
    projectId,
    layerId: copy.layerId,
    content: pickContent(copy),
    createdBy: copy.createdBy,
    updatedByName: copy.updatedByName,
    updatedAt: copy.updatedAt,
    serverVersion: copy.serverVersion,
    localRevision: 0,
    layerVersion: null,
    serverCopy: null,
    ...CLEAN_STATE,
  };
}

/** Applies what a change of `record` has made possible. Returns null if nothing is left to keep or to send. */
export function normalizeRecord(record: ObjectRecord | null, isOpenInForm: boolean): ObjectRecord | null {
  if (record === null || record.request !== null) return record;
  const { pendingOperation, serverCopy, serverVersion } = record;

  if (pendingOperation === null && serverCopy !== null && !isOpenInForm) {
    return createRecordFromCopy(record.projectId, serverCopy);
  }
  if (pendingOperation === 'delete' && serverCopy?.deleted) return null;
  if (pendingOperation === 'delete' && serverVersion === null) {
    // A copy exists here only if another device sent the object again after a server restore.
    return serverCopy && { ...record, hasConflict: true };
  }
  return record;
}

/** Returns the photos that any version held in `record` lists. */
export function listReferencedAttachmentIds(record: ObjectRecord | null): string[] {
  const contents = [record?.content, record?.baseContent, record?.serverCopy, record?.request?.content];
  return contents.flatMap((content) => content?.attachmentIds ?? []);
}
