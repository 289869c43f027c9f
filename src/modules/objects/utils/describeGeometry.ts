import type { TFunction } from 'i18next';

import type { Geometry } from '../../../types/domain';
import type { Formatter } from '../../../utils/Formatter';
import { computeArea, computeLength } from '../../../utils/geodesy';
import { getCoordinatePair } from '../../../utils/positions';
import type { PlacedGeometry } from '../types/objectForm';

/** Writes a point's coordinates, a line's length or a polygon's area. */
export function formatGeometryMeasure(geometry: Geometry, format: Formatter): string {
  switch (geometry.type) {
    case 'Point':
      return format.formatCoordinates(...getCoordinatePair(geometry.coordinates));
    case 'LineString':
      return format.formatLength(computeLength(geometry.coordinates));
    case 'Polygon':
      return format.formatArea(computeArea(geometry.coordinates));
  }
}

/** Writes the shape and how it was placed, such as "Line · 4 vertices · GPS ± 3 m". */
export function describePlacement(
  { geometry, gpsAccuracyMeters }: PlacedGeometry,
  format: Formatter,
  t: TFunction,
): string {
  const parts = describeShape(geometry, t);
  if (gpsAccuracyMeters !== null) {
    parts.push(t('objects.gpsAccuracy', { accuracy: format.formatLength(gpsAccuracyMeters) }));
  }
  return parts.join(' · ');
}

function describeShape(geometry: Geometry, t: TFunction): string[] {
  switch (geometry.type) {
    case 'Point':
      return [t('objects.geometryType.point')];
    case 'LineString':
      return [t('objects.geometryType.line'), t('objects.vertexCount', { count: geometry.coordinates.length })];
    case 'Polygon': {
      // Each ring repeats its first vertex at the end.
      const count = geometry.coordinates.reduce((total, ring) => total + ring.length - 1, 0);
      return [t('objects.geometryType.polygon'), t('objects.vertexCount', { count })];
    }
  }
}
