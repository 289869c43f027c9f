import type { Position } from 'geojson';

import type { GpsFix } from '../../../platform/types';
import type { Geometry } from '../../../types/domain';
import { computeBearing, computeDistance } from '../../../utils/geodesy';
import { findNearestPosition } from '../../map/utils/geometryDistance';

/** A phone's GPS cannot lead closer than this; from here the object is in sight. */
const ARRIVAL_RADIUS_METERS = 4;
const DIRECTIONS = ['north', 'northEast', 'east', 'southEast', 'south', 'southWest', 'west', 'northWest'] as const;

export interface Guidance {
  origin: Position;
  /** The nearest position of the target. */
  destination: Position;
  distanceMeters: number;
  bearingDegrees: number;
  direction: (typeof DIRECTIONS)[number];
  hasArrived: boolean;
}

/** Returns the way from `fix` to `target`. A fix that is less accurate than `thresholdMeters` never arrives. */
export function computeGuidance(fix: GpsFix, target: Geometry, thresholdMeters: number): Guidance {
  const origin = [fix.longitude, fix.latitude];
  const destination = findNearestPosition(target, origin);
  const distanceMeters = computeDistance(origin, destination);
  const bearingDegrees = computeBearing(origin, destination);
  const direction = DIRECTIONS[Math.round((bearingDegrees / 360) * DIRECTIONS.length)] ?? 'north';
  const isAccurate = fix.accuracyMeters > 0 && fix.accuracyMeters <= thresholdMeters;
  const hasArrived = isAccurate && distanceMeters <= ARRIVAL_RADIUS_METERS;
  return { origin, destination, distanceMeters, bearingDegrees, direction, hasArrived };
}
