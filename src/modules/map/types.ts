import type { Position } from 'geojson';

import type { FeatureObject, Geometry, Layer, LayerColor } from '../../types/domain';
import type { Bounds } from '../../utils/bounds';
import type { CoordinatePair } from '../../utils/positions';

/** The parts of its parent that a map leaves free. */
export interface MapMargins {
  marginTop: number;
  marginBottom: number;
}

/** The size of a map view in density-independent pixels. */
export interface MapSize {
  width: number;
  height: number;
}

export interface Viewport extends MapSize {
  bounds: Bounds;
  center: CoordinatePair;
  /** Fractional; at a whole zoom a tile is 256 density-independent pixels wide. */
  zoom: number;
  /** Ground distance of one density-independent pixel at the centre. */
  metersPerPoint: number;
}

export interface MapCamera {
  /** Keeps the zoom, unless it is below `minZoom`. */
  centerOn(position: Position, minZoom?: number): void;
  /** Pans only if `position` is under a panel that covers `coveredBottomRatio` of the map's height. */
  revealPosition(position: Position, coveredBottomRatio: number): void;
  /** Fits `bounds` above a panel that covers `coveredBottomRatio` of the map's height. */
  showBounds(bounds: Bounds, coveredBottomRatio?: number): void;
}

/** The sync states that carry a badge; `pending` stands for both new and modified. */
export type BadgeState = 'pending' | 'conflict' | 'error';

export interface ObjectFilter {
  layers: Layer[];
  syncState?: BadgeState | 'synced';
  /** The required option, by field key. */
  choices?: Record<string, string>;
}

export type ObjectSummary = Pick<FeatureObject, 'localId' | 'layerId' | 'geometry' | 'attributes' | 'syncState'>;

export interface NearbyObject extends ObjectSummary {
  distanceMeters: number;
}

export interface SceneObject {
  localId: string;
  geometry: Geometry;
  color: LayerColor;
  badge: BadgeState | null;
}

export interface SceneCluster {
  key: string;
  position: Position;
  objectCount: number;
  /** The most urgent state among the cluster's objects. */
  badge: BadgeState | null;
}

/** What the map draws for one viewport. Its size is bounded, whatever the size of the project. */
export interface MapScene {
  shapes: SceneObject[];
  points: SceneObject[];
  clusters: SceneCluster[];
  hasOmittedShapes: boolean;
}
