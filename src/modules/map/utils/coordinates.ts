import type { Position } from 'geojson';
import type { LatLng } from 'react-native-maps';

export function toLatLng(position: Position): LatLng {
  return { longitude: position[0], latitude: position[1] };
}

export function toPosition({ longitude, latitude }: LatLng): Position {
  return [longitude, latitude];
}
