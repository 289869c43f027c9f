import type { ApiSchemas } from './apiSchemas';

export type User = ApiSchemas['UserResponse'];
export type Language = User['language'];

/** A project as the server lists it. */
export type ServerProject = ApiSchemas['ProjectResponse'];

/** `[minLongitude, minLatitude, maxLongitude, maxLatitude]` in WGS 84 degrees. */
export type Extent = ServerProject['extent'];

export interface Project extends ServerProject {
  /** False once the server no longer grants the project; its data stays on the device. */
  hasAccess: boolean;
  downloaded: boolean;
  downloadedZoomMax: number | null;
  lastSyncAt: string | null;
}

export type Layer = ApiSchemas['LayerResponse'];
export type GeometryType = Layer['geometryType'];
export type LayerColor = Layer['color'];
export type FieldDef = ApiSchemas['FieldDefinition'];

export interface TilePackage {
  projectId: string;
  zoomMin: number;
  zoomMax: number;
  tileCount: number;
  sizeBytes: number;
  /** Directory of the tiles, relative to the document directory. */
  path: string;
  attribution: string;
  downloadedAt: string;
}
