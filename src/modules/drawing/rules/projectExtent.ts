import type { Position } from 'geojson';

import type { Extent } from '../../../types/domain';
import { computeDistance } from '../../../utils/geodesy';
import { arePositionsEqual } from '../../../utils/planarGeometry';
import { getCoordinatePair } from '../../../utils/positions';

const EXTENT_MARGIN_METERS = 1000;

/** Returns whether `position` lies more than 1 km outside the project extent. */
export function isOutsideExtent(position: Position, [west, south, east, north]: Extent): boolean {
  const [longitude, latitude] = getCoordinatePair(position);
  const nearestPosition: Position = [
    Math.min(east, Math.max(west, longitude)),
    Math.min(north, Math.max(south, latitude)),
  ];
  return (
    !arePositionsEqual(position, nearestPosition) && computeDistance(position, nearestPosition) > EXTENT_MARGIN_METERS
  );
}
