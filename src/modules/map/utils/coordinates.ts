import type { Position } from 'geojson';
import type { LatLng } from 'react-native-maps';

import { getCoordinatePair } from '../../../utils/positions';

export function toLatLng(position: Position): LatLng {
  const [longitude, latitude] = getCoordinatePair(position);
  return { longitude, latitude };
}

export function toPosition({ longitude, latitude }: LatLng): Position {
  return [longitude, latitude];
}
