import type { Attributes, Geometry, ObjectContent } from '../../../types/domain';
import { getAttributeValue } from './attributeValidation';

/** The server rounds coordinates to 9 decimals, so its copy of an unchanged geometry can differ by this much. */
const COORDINATE_TOLERANCE_DEGREES = 1e-9;

type Coordinates = number | Coordinates[];

function areCoordinatesEqual(first: Coordinates, second: Coordinates | undefined): boolean {
  if (typeof first === 'number') {
    return typeof second === 'number' && Math.abs(first - second) <= COORDINATE_TOLERANCE_DEGREES;
  }
  if (!Array.isArray(second) || first.length !== second.length) return false;
  return first.every((item, index) => areCoordinatesEqual(item, second[index]));
}

export function areGeometriesEqual(first: Geometry, second: Geometry): boolean {
  return first.type === second.type && areCoordinatesEqual(first.coordinates, second.coordinates);
}

/** A missing key and null both mean that the field has no value. */
export function isAttributeEqual(first: Attributes, second: Attributes, key: string): boolean {
  return getAttributeValue(first, key) === getAttributeValue(second, key);
}

export function areContentsEqual(first: ObjectContent, second: ObjectContent): boolean {
  const keys = Object.keys({ ...first.attributes, ...second.attributes });
  return (
    areGeometriesEqual(first.geometry, second.geometry) &&
    keys.every((key) => isAttributeEqual(first.attributes, second.attributes, key)) &&
    first.attachmentIds.join() === second.attachmentIds.join() &&
    first.gpsAccuracyMeters === second.gpsAccuracyMeters
  );
}
