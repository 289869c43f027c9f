import type { Position } from 'geojson';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { MapPressEvent, Region } from 'react-native-maps';

import { usePlatform } from '../../../store/hooks';
import type { Bounds } from '../../../utils/bounds';
import { useMapCamera } from '../hooks/useMapCamera';
import type { MapCamera, MapSize, Viewport } from '../types';
import { toPosition } from '../utils/coordinates';
import { isDuplicateTap, type MapTap } from '../utils/duplicateTaps';
import { convertBoundsToRegion, convertRegionToViewport, createViewport } from '../utils/viewport';

/** Further out the world repeats, and a region no longer tells the zoom. */
const MIN_CAMERA_ZOOM = 4;
/** On iOS, `maxZoomLevel` is compared with the zoom of 512-point tiles, so the camera can rest one level above it. */
const MAX_ZOOM_EXCESS = Platform.OS === 'ios' ? 1 : 0;

export interface MapSurfaceProps {
  size: MapSize;
  maxZoom: number;
  initialBounds: Bounds;
  isInteractive?: boolean;
  /** Called once per tap, on the map or on a marker. */
  onPress?: (position: Position, viewport: Viewport) => void;
  /** Called on every frame of a camera move. */
  onViewportChange?: (viewport: Viewport) => void;
  /** Called at mount, and after each camera move or resize. */
  onViewportSettle?: (viewport: Viewport) => void;
  ref?: Ref<MapCamera>;
  children?: ReactNode;
}

/** The native map without its own base map, north up, with its events reduced to taps and viewports. */
export default function MapSurface({
  size,
  maxZoom,
  initialBounds,
  isInteractive = true,
  onPress,
  onViewportChange,
  onViewportSettle,
  ref,
  children,
}: MapSurfaceProps) {
  const { MapView } = usePlatform().map;
  const [initialRegion] = useState(() => convertBoundsToRegion(initialBounds));
  const hasFittedInitialRegionRef = useRef(false);
  const viewportRef = useRef(convertRegionToViewport(initialRegion, size, maxZoom));
  const previousTapRef = useRef<MapTap | null>(null);
  const mapRef = useMapCamera(ref, viewportRef, maxZoom);

  const updateViewport = (viewport: Viewport) => {
    viewportRef.current = viewport;
    onViewportChange?.(viewport);
  };

  const handleRegionChange = (region: Region) => {
    hasFittedInitialRegionRef.current = true;
    // Only the width gives the zoom, because a region can arrive before the layout event of a new height.
    updateViewport(convertRegionToViewport({ ...region, latitudeDelta: 0 }, size, maxZoom + MAX_ZOOM_EXCESS));
  };

  const handleMapReady = () => {
    hasFittedInitialRegionRef.current = true;
  };

  const handleRegionChangeComplete = (region: Region) => {
    handleRegionChange(region);
    onViewportSettle?.(viewportRef.current);
  };

  // The native map does not reliably report its first region, or a resize, which keeps its centre and zoom.
  const reportViewport = useEffectEvent(() => {
    const { center, zoom } = viewportRef.current;
    updateViewport(
      hasFittedInitialRegionRef.current
        ? createViewport(center, zoom, size)
        : convertRegionToViewport(initialRegion, size, maxZoom + MAX_ZOOM_EXCESS),
    );
    onViewportSettle?.(viewportRef.current);
  });
  useEffect(() => reportViewport(), [size.width, size.height]);

  const handleTap = (source: MapTap['source'], position: Position) => {
    const tap = { source, position, timeMs: Date.now() };
    if (isDuplicateTap(tap, previousTapRef.current, viewportRef.current)) return;
    previousTapRef.current = tap;
    onPress?.(position, viewportRef.current);
  };

  const handleMapPress = ({ nativeEvent }: MapPressEvent) => {
    // Presses of markers and polygons bubble up to the map with other actions. The library's type omits 'press'.
    if ((nativeEvent.action as string) === 'press') handleTap('map', toPosition(nativeEvent.coordinate));
  };

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapType="none"
      userInterfaceStyle="light"
      minZoomLevel={MIN_CAMERA_ZOOM}
      maxZoomLevel={maxZoom}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleMapReady}
      onRegionChange={handleRegionChange}
      onRegionChangeComplete={handleRegionChangeComplete}
      onPress={handleMapPress}
      onMarkerPress={({ nativeEvent }) => handleTap('marker', toPosition(nativeEvent.coordinate))}
    >
      {children}
    </MapView>
  );
}
