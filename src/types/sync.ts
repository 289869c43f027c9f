import type { ApiSchemas } from './apiSchemas';
import type { AttributeValue, FeatureObject, ObjectContent, ServerObject, SyncFailure } from './featureObject';
import type { FieldDef, Layer } from './project';

export type SyncRunStatus = 'running' | 'ok' | 'partial' | 'failed';

/** Why a run left work unsent or changes unpulled, apart from the failures of single items. */
export type SyncInterruption =
  | 'stopped'
  | 'photosSkipped'
  | 'network'
  | 'server'
  | 'unexpectedResponse'
  | 'unauthorized'
  | 'licence'
  | 'accessRemoved'
  | 'device'
  | 'appClosed';

export interface SyncRun {
  id: string;
  startedAt: string;
  finishedAt: string | null;
  sent: number;
  failed: number;
  conflicts: number;
  status: SyncRunStatus;
  interruption: SyncInterruption | null;
}

export type SyncStep = 'schema' | 'attachments' | 'creations' | 'edits' | 'relations' | 'deletions' | 'pull';

export interface SyncProgress {
  step: SyncStep;
  completedCount: number;
  /** Null for the pull, whose size is not known in advance. */
  totalCount: number | null;
}

export interface PendingCounts {
  creations: number;
  edits: number;
  deletions: number;
  relations: number;
  attachments: number;
  /** The sum of the five kinds above. */
  total: number;
  /** The items of `total` whose last attempt failed. */
  failed: number;
  /** The items of `total` that are in conflict. */
  conflicts: number;
}

export type PendingItemKind = 'create' | 'update' | 'delete' | 'link' | 'unlink' | 'photo';

/** What names an object in a list: its title comes from the layer's title field. */
export type NamedObject = Pick<FeatureObject, 'localId' | 'attributes'> & { layer: Layer };

export interface PendingItem {
  /** The id of the object, relation or attachment, according to `kind`. */
  id: string;
  kind: PendingItemKind;
  projectId: string;
  projectName: string;
  /** Null for a link or photo whose object was deleted on the server. */
  object: NamedObject | null;
  /** The other end of a link or unlink. */
  linkedObject: NamedObject | null;
  failure: SyncFailure | null;
  conflict: Pick<ServerObject, 'updatedByName' | 'updatedAt' | 'deleted'> | null;
  /** False while the server may have received the change: only a sync can tell. */
  canDiscard: boolean;
}

export type ConflictSide = 'mine' | 'server';
export type ConflictKind = 'bothEdited' | 'deletedOnServer' | 'deletedOnDevice';
export type ChangedBy = ConflictSide | 'both';

export interface FieldDifference {
  field: FieldDef;
  mine: AttributeValue;
  server: AttributeValue;
  changedBy: ChangedBy;
}

/** A choice per differing field key, for the geometry, and the photos to keep. */
export interface ConflictSelection {
  fields: Record<string, ConflictSide>;
  geometry: ConflictSide;
  attachmentIds: string[];
}

export interface ConflictComparison {
  fields: FieldDifference[];
  equalFieldCount: number;
  /** Null if the two geometries are equal. */
  geometryChangedBy: ChangedBy | null;
  /** The photos of either side; empty if both sides list the same ones. */
  photos: { attachmentId: string; listedBy: ChangedBy }[];
  /** Can list more photos than an object may have; the user then has to drop some. */
  preselection: ConflictSelection;
}

export interface ConflictDetails extends ConflictComparison {
  objectId: string;
  projectId: string;
  kind: ConflictKind;
  layer: Layer;
  mine: ObjectContent;
  server: ServerObject;
}

export type TeamStatus = ApiSchemas['TeamStatusResponse'];
export type TeamMemberStatus = ApiSchemas['MemberStatus'];
