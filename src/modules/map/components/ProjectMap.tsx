import type { Position } from 'geojson';
import { useImperativeHandle, useRef, useState } from 'react';

import { useAccount } from '../../../store/hooks';
import { useErrorMessage } from '../../common/hooks/useErrorMessage';
import { showToast } from '../../common/toasts';
import { useGpsWatch } from '../hooks/useGpsWatch';
import { useMapScene } from '../hooks/useMapScene';
import { useTilePackage } from '../hooks/useTilePackage';
import type { MapCamera, ObjectFilter, ObjectSummary, Viewport } from '../types';
import { filterDrawnObjects } from '../utils/drawnObjects';
import { computeScreenDistance, getMaxCameraZoom } from '../utils/viewport';
import ObjectLayer from './ObjectLayer';
import OfflineMap, { type OfflineMapProps } from './OfflineMap';
import PositionLayer from './PositionLayer';

/** How far from an object a tap may land, in density-independent pixels. */
const TAP_TOLERANCE = 22;
const CLUSTER_ZOOM_STEP = 2;
const MAX_OVERVIEW_ZOOM = 15.75;
/** A tap on more objects of an overview zooms in, as on a cluster. */
const MAX_LISTED_OBJECTS = 5;
/** A map reports its maximum zoom slightly below the limit. */
const ZOOM_TOLERANCE = 0.3;

interface ProjectMapProps extends Omit<OfflineMapProps, 'tiles'> {
  projectId: string;
  filter: ObjectFilter;
  hiddenObjectId?: string;
  isDimmed?: boolean;
  /** Receives the objects under a tap, possibly none. A tap on a cluster zooms in instead, while it can. */
  onObjectsPress?: (objects: ObjectSummary[], position: Position) => void;
}

/** The project's downloaded map with its objects and the user's position. */
export default function ProjectMap({
  projectId,
  filter,
  hiddenObjectId,
  isDimmed,
  onObjectsPress,
  onPress,
  onViewportSettle,
  ref,
  children,
  ...mapProps
}: ProjectMapProps) {
  const { mapQueries } = useAccount().services;
  const getErrorMessage = useErrorMessage();
  const tiles = useTilePackage(projectId);
  const [settledViewport, setSettledViewport] = useState<Viewport | null>(null);
  const { scene } = useMapScene(filter, settledViewport);
  const cameraRef = useRef<MapCamera>(null);
  useGpsWatch();

  // The map mounts after its tiles are known, so the camera is looked up at each call.
  useImperativeHandle(ref, () => ({
    centerOn: (...args) => cameraRef.current?.centerOn(...args),
    revealPosition: (...args) => cameraRef.current?.revealPosition(...args),
    showBounds: (...args) => cameraRef.current?.showBounds(...args),
  }));

  const handleViewportSettle = (viewport: Viewport) => {
    setSettledViewport(viewport);
    onViewportSettle?.(viewport);
  };

  const resolveTap = async (position: Position, viewport: Viewport) => {
    const canZoomIn = viewport.zoom < getMaxCameraZoom(tiles?.zoomMax) - ZOOM_TOLERANCE;
    const zoomIn = (center: Position) => cameraRef.current?.centerOn(center, viewport.zoom + CLUSTER_ZOOM_STEP);
    const cluster = scene.clusters.find(
      (item) => computeScreenDistance(item.position, position, viewport) <= TAP_TOLERANCE,
    );
    if (cluster && canZoomIn) return zoomIn(cluster.position);

    const nearObjects = await mapQueries.findObjectsNear(filter, position, TAP_TOLERANCE * viewport.metersPerPoint);
    const objects = cluster ? nearObjects : filterDrawnObjects(nearObjects, scene);
    if (objects.length > MAX_LISTED_OBJECTS && viewport.zoom < MAX_OVERVIEW_ZOOM && canZoomIn) return zoomIn(position);
    return onObjectsPress?.(objects, position);
  };

  const handlePress = (position: Position, viewport: Viewport) => {
    onPress?.(position, viewport);
    if (onObjectsPress)
      resolveTap(position, viewport).catch((error: unknown) => showToast('error', getErrorMessage(error)));
  };

  if (tiles === undefined) return null;
  const isOverview = settledViewport !== null && settledViewport.zoom < MAX_OVERVIEW_ZOOM;
  return (
    <OfflineMap
      {...mapProps}
      ref={cameraRef}
      tiles={tiles}
      onPress={handlePress}
      onViewportSettle={handleViewportSettle}
    >
      <ObjectLayer scene={scene} hiddenObjectId={hiddenObjectId} isDimmed={isDimmed} isOverview={isOverview} />
      <PositionLayer />
      {children}
    </OfflineMap>
  );
}
