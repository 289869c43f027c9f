import type { LineString, Point, Polygon } from 'geojson';

import type { ApiSchemas } from './apiSchemas';
import type { Layer } from './project';

export type Geometry = Point | LineString | Polygon;
export type AttributeValue = string | number | boolean | null;
export type Attributes = Record<string, AttributeValue>;

export type SyncState = 'synced' | 'new' | 'modified' | 'deleted' | 'conflict' | 'error';
export type PendingOperation = 'create' | 'update' | 'delete';

/** Why an item was not sent. The app translates `code`; `message` is technical English. */
export interface SyncFailure {
  code: string;
  message: string;
}

/** The part of an object that a user edits and that a write sends. */
export interface ObjectContent {
  geometry: Geometry;
  attributes: Attributes;
  attachmentIds: string[];
  /** Null unless the geometry was placed by GPS. */
  gpsAccuracyMeters: number | null;
}

/** An object as the server holds it at one version. */
export type ServerObject = ApiSchemas['ServerObject'];

export interface FeatureObject extends ObjectContent {
  /** Identifies the object on every device and on the server. */
  localId: string;
  projectId: string;
  layerId: string;
  /** The version that the content is based on; null until the server acknowledges the creation. */
  serverVersion: number | null;
  syncState: SyncState;
  pendingOperation: PendingOperation | null;
  failure: SyncFailure | null;
  /** A display name. This and `updatedByName` are null for a change of this device that has not been pulled back. */
  createdBy: string | null;
  updatedByName: string | null;
  updatedAt: string;
}

export interface Relation {
  localId: string;
  projectId: string;
  fromObjectId: string;
  toObjectId: string;
  pendingOperation: 'create' | 'delete' | null;
}

/** The other end of a link. Two devices can link the same pair, so one link can have several relation ids. */
export interface LinkedObject {
  object: FeatureObject;
  layer: Layer;
  relationIds: string[];
  isPending: boolean;
}

/** `unsaved` is a photo that no saved object lists. */
type UploadState = 'unsaved' | 'pending' | 'failed' | 'uploaded';

/** A photo whose file is on the device. */
export interface Attachment {
  localId: string;
  projectId: string;
  objectLocalId: string;
  /** Relative to the document directory. */
  filePath: string;
  mimeType: string;
  sizeBytes: number;
  sha256: string;
  remoteKey: string | null;
  uploadState: UploadState;
}
