import L from 'leaflet';
import { type RefAttributes, useEffect, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import type { MapViewProps } from 'react-native-maps';

import type { MapViewHandle } from '../../../src/platform/types';
import { fitRegion, resizeMap } from './camera';
import { LeafletContext, type LeafletContextValue } from './leafletContext';
import { bindMapEvents } from './mapEvents';
import { mountedMaps } from './mountedMaps';

const DEFAULT_ANIMATION_MS = 500;
const DEFAULT_MAX_ZOOM = 20;

function createLeafletMap(container: HTMLElement, props: MapViewProps): L.Map {
  if (!props.initialRegion) throw new Error('The preview map needs initialRegion');
  const isZoomEnabled = props.zoomEnabled ?? true;
  const map = L.map(container, {
    zoomSnap: 0,
    minZoom: props.minZoomLevel ?? 0,
    maxZoom: props.maxZoomLevel ?? DEFAULT_MAX_ZOOM,
    dragging: props.scrollEnabled ?? true,
    scrollWheelZoom: isZoomEnabled,
    touchZoom: isZoomEnabled,
    wheelPxPerZoomLevel: 30,
    doubleClickZoom: false,
    keyboard: false,
    trackResize: false,
    fadeAnimation: false,
    zoomControl: false,
    attributionControl: false,
  });
  // A flight that keeps the zoom and ends within one frame would leave the layers at their old position.
  map.on('zoomend', () => map.fire('viewreset'));
  fitRegion(map, props.initialRegion);
  return map;
}

/**
 * The `MapView` of react-native-maps on Leaflet, limited to the props that the app passes.
 * As on a phone, children render once the map is ready.
 */
export default function MapView({ ref, ...props }: MapViewProps & RefAttributes<MapViewHandle>) {
  const containerRef = useRef<HTMLDivElement>(null);
  const propsRef = useRef(props);
  const [leaflet, setLeaflet] = useState<LeafletContextValue | null>(null);

  useLayoutEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    let map: L.Map | undefined;
    const observer = new ResizeObserver(() => {
      // The navigator hides a covered screen, which has no size then.
      if (container.clientHeight === 0) return;
      if (map) {
        resizeMap(map);
        return;
      }
      map = createLeafletMap(container, propsRef.current);
      mountedMaps.add(map);
      setLeaflet(bindMapEvents(map, () => propsRef.current));
    });
    observer.observe(container);

    return () => {
      observer.disconnect();
      if (map) mountedMaps.delete(map.off().remove());
    };
  }, []);

  useEffect(() => {
    if (!leaflet) return;
    propsRef.current.onMapReady?.();
    leaflet.map.fire('moveend');
  }, [leaflet]);

  useImperativeHandle(
    ref,
    () => ({
      animateToRegion(region, durationMs = DEFAULT_ANIMATION_MS) {
        if (leaflet) fitRegion(leaflet.map, region, durationMs);
      },
    }),
    [leaflet],
  );

  const { style, testID, accessibilityLabel, pointerEvents, onLayout, children } = props;
  return (
    <View style={[style, { pointerEvents }]} testID={testID} aria-label={accessibilityLabel} onLayout={onLayout}>
      <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />
      {leaflet && <LeafletContext value={leaflet}>{children}</LeafletContext>}
    </View>
  );
}
