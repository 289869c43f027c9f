import type { Position } from 'geojson';

import type { GeometryType, Layer } from '../../../types/domain';

export interface Vertex {
  position: Position;
  /** Null if the vertex was placed by hand. */
  gpsAccuracyMeters: number | null;
}

export interface VertexAddress {
  ringIndex: number;
  vertexIndex: number;
}

/** The part of a session that Undo restores. */
export interface Sketch {
  /** The vertices of a point, a line or an exterior ring, then any holes. No ring repeats its first vertex. */
  rings: Vertex[][];
  selectedVertex: VertexAddress | null;
}

export type DrawingLayer = Pick<Layer, 'id' | 'projectId' | 'name' | 'color' | 'geometryType'>;

/** `add` appends vertices, `record` appends them from GPS fixes, and `edit` changes the existing ones. */
export type DrawingTool = 'add' | 'record' | 'edit';

export interface DrawingSession extends Sketch {
  purpose: 'create' | 'edit' | 'measure';
  geometryType: GeometryType;
  /** Null while measuring. */
  layer: DrawingLayer | null;
  tool: DrawingTool;
  /** Earlier sketches, oldest first. */
  history: Sketch[];
  /** Whether the `record` tool was used, in which case a recovery record covers the session. */
  hasTrack: boolean;
  /** True from the end of the process or of the sign-in until the user next changes the sketch or the tool. */
  isInterrupted: boolean;
}

export type SessionUpdater = (session: DrawingSession) => DrawingSession;

export interface DrawingCamera {
  center: Position;
  /** Ground metres per density-independent pixel. */
  metersPerPoint: number;
}
