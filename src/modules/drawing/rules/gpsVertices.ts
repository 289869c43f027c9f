import type { GpsFix } from '../../../platform/types';
import type { Vertex } from '../types/drawingSession';
import { computePlanarDistance, roundPosition } from '../../../utils/planarGeometry';

export const AVERAGED_FIX_COUNT = 10;
const MIN_TRACK_SPACING_METERS = 2;

type GpsVertex = Vertex & { gpsAccuracyMeters: number };

export function createGpsVertex({ longitude, latitude, accuracyMeters }: Omit<GpsFix, 'measuredAtMs'>): GpsVertex {
  return { position: roundPosition([longitude, latitude]), gpsAccuracyMeters: Math.round(accuracyMeters * 100) / 100 };
}

/**
 * Returns the inverse-variance weighted mean of one or more `fixes`. The accuracy is their weighted mean too:
 * consecutive fixes share most of their error, so dividing by the root of their count would overstate it.
 */
export function averageFixes(fixes: GpsFix[]): GpsVertex {
  const totalWeight = fixes.reduce((sum, fix) => sum + fix.accuracyMeters ** -2, 0);
  const computeMean = (key: 'longitude' | 'latitude' | 'accuracyMeters'): number =>
    fixes.reduce((sum, fix) => sum + fix[key] * (fix.accuracyMeters ** -2 / totalWeight), 0);
  return createGpsVertex({
    longitude: computeMean('longitude'),
    latitude: computeMean('latitude'),
    accuracyMeters: computeMean('accuracyMeters'),
  });
}

/** Returns whether `fix` is farther from `lastVertex` than its own error, so that standing still adds nothing. */
export function isTrackStep(lastVertex: Vertex | undefined, fix: GpsFix): boolean {
  if (!lastVertex) return true;
  const distanceMeters = computePlanarDistance(lastVertex.position, [fix.longitude, fix.latitude]);
  return distanceMeters >= Math.max(MIN_TRACK_SPACING_METERS, fix.accuracyMeters);
}
