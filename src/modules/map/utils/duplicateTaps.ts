import type { Position } from 'geojson';

import type { Viewport } from '../types';
import { computeScreenDistance } from './viewport';

/** iOS reports the map's press only after its double-tap recogniser has failed. */
const SAME_TAP_INTERVAL_MS = 500;
/** A marker press carries the marker's position, which is this far from the finger at most. */
const SAME_TAP_DISTANCE = 40;

export interface MapTap {
  source: 'map' | 'marker';
  position: Position;
  timeMs: number;
}

/** Returns whether `tap` is a second report of `previousTap`: iOS reports a tap on a marker for the map as well. */
export function isDuplicateTap(tap: MapTap, previousTap: MapTap | null, viewport: Viewport): boolean {
  return (
    previousTap !== null &&
    tap.source !== previousTap.source &&
    tap.timeMs - previousTap.timeMs < SAME_TAP_INTERVAL_MS &&
    computeScreenDistance(tap.position, previousTap.position, viewport) < SAME_TAP_DISTANCE
  );
}
