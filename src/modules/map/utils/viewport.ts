import type { Position } from 'geojson';
import type { Region } from 'react-native-maps';

import { getBoundsCenter, type Bounds } from '../../../utils/bounds';
import { projectBounds, projectToWorld, unprojectFromWorld, type WorldPoint } from '../../../utils/quadtree';
import type { MapSize, Viewport } from '../types';

export const TILE_SIZE = 256;
export const STREET_ZOOM = 18;

const MAX_CAMERA_ZOOM = 20;
/** Further enlargement leaves only a few pixels of each tile. */
const MAX_OVERZOOM_LEVELS = 5;
const ZOOM_STEPS_PER_LEVEL = 500;
const MIN_BOUNDS_DEGREES = 0.0002;
const STREET_DEGREES = 0.0015;
const EQUATOR_METERS = 40_075_017;
/** Room around shown bounds: for a marker at the sides, and for the top bar above. */
const SIDE_PADDING = 48;
const TOP_PADDING = 96;

/** Returns the width of the whole world at `zoom`, in density-independent pixels. */
function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

function buildViewport(worldCenter: WorldPoint, zoom: number, { width, height }: MapSize): Viewport {
  const worldSize = getWorldSize(zoom);
  const halfWidth = width / 2 / worldSize;
  const halfHeight = height / 2 / worldSize;
  const [west, south] = unprojectFromWorld({ x: worldCenter.x - halfWidth, y: worldCenter.y + halfHeight });
  const [east, north] = unprojectFromWorld({ x: worldCenter.x + halfWidth, y: worldCenter.y - halfHeight });
  const center = unprojectFromWorld(worldCenter);
  const metersPerPoint = (EQUATOR_METERS * Math.cos((center[1] * Math.PI) / 180)) / worldSize;
  return { bounds: [west, south, east, north], center, zoom, metersPerPoint, width, height };
}

/** Returns the highest zoom at which `bounds` fits `size`; infinity for a single position. */
function getFittingZoom(bounds: Bounds, { width, height }: MapSize): number {
  const box = projectBounds(bounds);
  return Math.log2(Math.min(width / (box.maxX - box.minX), height / (box.maxY - box.minY)) / TILE_SIZE);
}

export function getMaxCameraZoom(tileZoomMax: number = MAX_CAMERA_ZOOM): number {
  return Math.min(MAX_CAMERA_ZOOM, tileZoomMax + MAX_OVERZOOM_LEVELS);
}

export function createViewport(center: Position, zoom: number, size: MapSize): Viewport {
  return buildViewport(projectToWorld(center), zoom, size);
}

/** Returns a viewport that shows `bounds` in the part of the map that no bar or panel covers. */
export function fitViewportAbovePanel(
  bounds: Bounds,
  size: MapSize,
  coveredBottomRatio: number,
  maxZoom: number,
): Viewport {
  const bottomPadding = size.height * coveredBottomRatio + SIDE_PADDING;
  const freeSize = {
    width: size.width - 2 * SIDE_PADDING,
    height: Math.max(SIDE_PADDING, size.height - TOP_PADDING - bottomPadding),
  };
  const zoom = Math.min(maxZoom, getFittingZoom(bounds, freeSize));
  const { x, y } = projectToWorld(getBoundsCenter(bounds));
  return buildViewport({ x, y: y + (bottomPadding - TOP_PADDING) / 2 / getWorldSize(zoom) }, zoom, size);
}

/** Returns the region of `bounds`, or a street's width around bounds that are almost a single position. */
export function convertBoundsToRegion(bounds: Bounds): Region {
  const [longitude, latitude] = getBoundsCenter(bounds);
  const longitudeDelta = bounds[2] - bounds[0];
  const latitudeDelta = bounds[3] - bounds[1];
  return Math.max(longitudeDelta, latitudeDelta) < MIN_BOUNDS_DEGREES
    ? { longitude, latitude, longitudeDelta: STREET_DEGREES, latitudeDelta: STREET_DEGREES }
    : { longitude, latitude, longitudeDelta, latitudeDelta };
}

/** Returns the viewport of a map of `size` that has fitted `region`. */
export function convertRegionToViewport(region: Region, size: MapSize, maxZoom: number): Viewport {
  const { longitude, latitude, longitudeDelta, latitudeDelta } = region;
  const bounds: Bounds = [
    longitude - longitudeDelta / 2,
    latitude - latitudeDelta / 2,
    longitude + longitudeDelta / 2,
    latitude + latitudeDelta / 2,
  ];
  // Unrounded, a whole zoom comes out a little above or below itself, and the clusters would change with each pan.
  const zoom = Math.round(getFittingZoom(bounds, size) * ZOOM_STEPS_PER_LEVEL) / ZOOM_STEPS_PER_LEVEL;
  return createViewport([longitude, latitude], Math.min(maxZoom, zoom), size);
}

export function convertViewportToRegion({ center, bounds: [west, south, east, north] }: Viewport): Region {
  return { longitude: center[0], latitude: center[1], longitudeDelta: east - west, latitudeDelta: north - south };
}

/** Returns where `position` is drawn, in density-independent pixels from the map's top left corner. */
function projectToScreen(position: Position, viewport: Viewport): { x: number; y: number } {
  const worldSize = getWorldSize(viewport.zoom);
  const point = projectToWorld(position);
  const center = projectToWorld(viewport.center);
  return {
    x: viewport.width / 2 + (point.x - center.x) * worldSize,
    y: viewport.height / 2 + (point.y - center.y) * worldSize,
  };
}

export function isUnderPanel(position: Position, viewport: Viewport, coveredBottomRatio: number): boolean {
  return projectToScreen(position, viewport).y > viewport.height * (1 - coveredBottomRatio) - SIDE_PADDING;
}

export function computeScreenDistance(first: Position, second: Position, viewport: Viewport): number {
  const start = projectToScreen(first, viewport);
  const end = projectToScreen(second, viewport);
  return Math.hypot(end.x - start.x, end.y - start.y);
}
