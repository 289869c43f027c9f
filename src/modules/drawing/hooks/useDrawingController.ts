import { selectionAsync } from 'expo-haptics';
import type { Position } from 'geojson';
import { useState } from 'react';

import { useErrorMessage } from '../../common/hooks/useErrorMessage';
import { showToast } from '../../common/toasts';
import { computePlanarDistance, findNearestItem, roundPosition } from '../../../utils/planarGeometry';
import { isPlacingByHand, pauseRecording, placeVertex } from '../rules/sessionOperations';
import { completeSketch } from '../rules/sketchGeometry';
import { isOnCurrentVertex } from '../rules/snapping';
import { activateHandle, findTappedHandle, listVertexHandles, type VertexHandle } from '../rules/vertexHandles';
import type { DrawingController, DrawingControllerOptions, DrawingRejection } from '../types/drawingController';
import type { SessionUpdater, Vertex } from '../types/drawingSession';
import { useCameraStore } from './useCameraStore';
import { useSnapSearch } from './useSnapSearch';

/** Each pan reloads the map's objects, so the map follows a track only when its end has moved this far. */
const TRACK_FOLLOW_RADIUS_POINTS = 48;

/** Turns map taps, the crosshair and GPS vertices into changes of a session, wherever that session is stored. */
export function useDrawingController({ onFinish, onClose, ...options }: DrawingControllerOptions): DrawingController {
  const { session, centerMap } = options;
  const { cameraStore, handleCameraChange } = useCameraStore();
  const [rejection, setRejection] = useState<DrawingRejection | null>(null);
  const [isAveraging, setIsAveraging] = useState(false);
  const searchSnapTarget = useSnapSearch(options);
  const getErrorMessage = useErrorMessage();

  const updateSession = (updater: SessionUpdater): void => {
    setRejection(null);
    options.updateSession((current) => ({ ...updater(current), isInterrupted: false }));
  };

  const applyVertex = (vertex: Vertex): void => {
    if (session && placeVertex(session, vertex) === session) setRejection({ code: 'duplicateVertex' });
    else updateSession((current) => placeVertex(current, vertex));
  };

  const placeByHand = async (position: Position, metersPerPoint: number): Promise<void> => {
    try {
      const target = await searchSnapTarget(position, metersPerPoint);
      if (target) void selectionAsync();
      applyVertex({ position: target?.position ?? roundPosition(position), gpsAccuracyMeters: null });
    } catch (error) {
      showToast('error', getErrorMessage(error));
    }
  };

  const pressHandle = (handle: VertexHandle): void => {
    void selectionAsync();
    updateSession((current) => activateHandle(current, handle));
  };

  return {
    ...options,
    isActive: session !== null,
    cameraStore,
    rejection,
    setRejection,
    isAveraging,
    setIsAveraging,
    updateSession,
    handleCameraChange,

    handleMapPress: (position) => {
      const { camera } = cameraStore.getState();
      if (!session || !camera || isAveraging) return;
      const handle = session.tool === 'edit' ? findTappedHandle(session, position, camera.metersPerPoint) : null;
      if (handle) pressHandle(handle);
      else if (isPlacingByHand(session)) void placeByHand(position, camera.metersPerPoint);
    },

    placeAtCrosshair: () => {
      const { camera } = cameraStore.getState();
      if (!session || !camera) return;
      if (isOnCurrentVertex(session, camera)) setRejection({ code: 'duplicateVertex' });
      else void placeByHand(camera.center, camera.metersPerPoint);
    },

    placeGpsVertex: (vertex) => {
      applyVertex(vertex);
      const { camera } = cameraStore.getState();
      const offsetPoints = camera
        ? computePlanarDistance(camera.center, vertex.position) / camera.metersPerPoint
        : Infinity;
      if (session?.tool !== 'record' || offsetPoints > TRACK_FOLLOW_RADIUS_POINTS) centerMap(vertex.position);
    },

    selectNearestVertex: () => {
      const { camera } = cameraStore.getState();
      const handle = session && camera && findNearestItem(listVertexHandles(session), camera.center, Infinity);
      if (!handle) return;
      pressHandle(handle);
      centerMap(handle.position);
    },

    finish: () => {
      if (!session?.layer) return;
      const result = completeSketch(session.geometryType, session.rings);
      if ('error' in result) return setRejection({ code: result.error });
      updateSession(pauseRecording);
      onFinish({ layerId: session.layer.id, ...result });
    },

    close: () => {
      setRejection(null);
      setIsAveraging(false);
      onClose();
    },
  };
}
