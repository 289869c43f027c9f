import type { Position } from 'geojson';
import type { StoreApi } from 'zustand';

import type { Geometry, Project } from '../../../types/domain';
import type { GpsProblem } from '../../../utils/gpsFixValidation';
import type { SketchError } from '../rules/sketchGeometry';
import type { DrawingCamera, DrawingSession, SessionUpdater, Vertex } from './drawingSession';

/** Why the user's last action had no effect. */
export type DrawingRejection = GpsProblem | { code: SketchError | 'duplicateVertex' };

export interface FinishedDrawing {
  layerId: string;
  geometry: Geometry;
  gpsAccuracyMeters: number | null;
}

/** Held outside React state, so that a moving map re-renders only the components that follow it. */
export interface CameraState {
  camera: DrawingCamera | null;
  /** Follows `camera` a few times per second, for work that is too slow for every frame. */
  throttledCamera: DrawingCamera | null;
}

export interface DrawingHost {
  project: Pick<Project, 'id' | 'extent'>;
  /** Pans the map to `position` without changing the zoom. */
  centerMap: (position: Position) => void;
  onFinish: (drawing: FinishedDrawing) => void;
}

export interface DrawingControllerOptions extends DrawingHost {
  session: DrawingSession | null;
  updateSession: (updater: SessionUpdater) => void;
  onClose: () => void;
  /** The object being edited, which must not snap to its own stored geometry. */
  editedObjectId?: string;
}

export interface DrawingController extends Omit<DrawingControllerOptions, 'onFinish' | 'onClose'> {
  isActive: boolean;
  cameraStore: StoreApi<CameraState>;
  rejection: DrawingRejection | null;
  setRejection: (rejection: DrawingRejection | null) => void;
  isAveraging: boolean;
  setIsAveraging: (isAveraging: boolean) => void;
  handleCameraChange: (camera: DrawingCamera) => void;
  handleMapPress: (position: Position) => void;
  placeAtCrosshair: () => void;
  placeGpsVertex: (vertex: Vertex) => void;
  selectNearestVertex: () => void;
  finish: () => void;
  close: () => void;
}

export interface DrawingViewProps {
  controller: DrawingController;
  session: DrawingSession;
}
