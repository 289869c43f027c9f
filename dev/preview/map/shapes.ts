import L from 'leaflet';
import { useEffect } from 'react';
import type { MapCircleProps, MapPolygonProps, MapPolylineProps } from 'react-native-maps';

import { getPaneName, toLeafletLatLng, useLeafletLayer, useLeaflet } from './leafletContext';

interface ShapeStyle {
  strokeColor?: string;
  strokeWidth?: number;
  fillColor?: string;
  lineCap?: L.LineCapShape;
}

function useShapeStyle(shape: L.Path, style: ShapeStyle, dashPattern?: number[]): void {
  const { strokeColor = 'black', strokeWidth = 1, fillColor = 'transparent', lineCap = 'round' } = style;
  const dashArray = dashPattern?.join(' ');
  useEffect(() => {
    shape.setStyle({ color: strokeColor, weight: strokeWidth, fillColor, fillOpacity: 1, lineCap, dashArray });
  }, [shape, strokeColor, strokeWidth, fillColor, lineCap, dashArray]);
}

export function Polyline(props: MapPolylineProps) {
  const polyline = useLeafletLayer((map) =>
    L.polyline([], { pane: getPaneName(map, props.zIndex), className: 'map-polyline', interactive: false }),
  );
  useShapeStyle(polyline, props, props.lineDashPattern);
  useEffect(() => {
    polyline.setLatLngs(props.coordinates.map(toLeafletLatLng));
  }, [polyline, props.coordinates]);
  return null;
}

/** As on Android, a polygon has no dashes and no `zIndex`. As on iOS, a tap inside it reaches the map twice. */
export function Polygon(props: MapPolygonProps) {
  const { emitShapePress } = useLeaflet();
  const polygon = useLeafletLayer((map) =>
    L.polygon([], { pane: getPaneName(map), className: 'map-polygon' }).on('click', () =>
      emitShapePress('polygon-press'),
    ),
  );
  useShapeStyle(polygon, props);
  useEffect(() => {
    polygon.setLatLngs([props.coordinates, ...(props.holes ?? [])].map((ring) => ring.map(toLeafletLatLng)));
  }, [polygon, props.coordinates, props.holes]);
  return null;
}

export function Circle({ center, radius, zIndex, ...style }: MapCircleProps) {
  const circle = useLeafletLayer((map) =>
    L.circle(toLeafletLatLng(center), {
      radius,
      pane: getPaneName(map, zIndex),
      className: 'map-circle',
      interactive: false,
    }),
  );
  useShapeStyle(circle, style);
  useEffect(() => {
    circle.setLatLng([center.latitude, center.longitude]).setRadius(radius);
  }, [circle, center.latitude, center.longitude, radius]);
  return null;
}
