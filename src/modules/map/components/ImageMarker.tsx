import type { Position } from 'geojson';
import type { ImageRequireSource } from 'react-native';

import { usePlatform } from '../../../store/hooks';
import { toLatLng } from '../utils/coordinates';

/** Apple Maps centres an image by default; Google Maps needs this anchor. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export const MARKER_Z_INDEXES = { point: 1, cluster: 2, selection: 3, badge: 4, gps: 5, address: 6 } as const;

interface ImageMarkerProps {
  position: Position;
  image: ImageRequireSource;
  zIndex?: number;
  opacity?: number;
  testID?: string;
}

/** A bundled image centred on `position`. Markers with child views are redrawn continuously on Android. */
export default function ImageMarker({ position, ...markerProps }: ImageMarkerProps) {
  const { Marker } = usePlatform().map;
  return <Marker {...markerProps} coordinate={toLatLng(position)} anchor={CENTER_ANCHOR} tracksViewChanges={false} />;
}
