import { Image } from 'react-native';
import { type MapMarkerProps, Marker } from 'react-native-maps';

/**
 * Shows `image` as a child view. On iOS, react-native-maps loads its `image` prop through `RCTBridge.currentBridge`,
 * which is nil without the legacy architecture, and the marker stays invisible.
 */
export default function IosMarker({ image, ...markerProps }: MapMarkerProps) {
  return (
    <Marker {...markerProps}>
      <Image source={image} />
    </Marker>
  );
}
