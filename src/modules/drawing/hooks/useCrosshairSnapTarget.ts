import { keepPreviousData } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccountQuery, useAppStore } from '../../../store/hooks';
import { getMainVertices, isPlacingByHand } from '../rules/sessionOperations';
import { isOnCurrentVertex, type SnapTarget } from '../rules/snapping';
import type { DrawingViewProps } from '../types/drawingController';
import { useSnapSearch } from './useSnapSearch';

/** Returns the target that a vertex placed at the crosshair would snap to. */
export function useCrosshairSnapTarget({ controller, session }: DrawingViewProps): SnapTarget | null {
  const camera = useStore(controller.cameraStore, (state) => state.throttledCamera);
  const isSnappingEnabled = useAppStore((state) => state.settings.isSnappingEnabled);
  const searchSnapTarget = useSnapSearch(controller);
  const isEnabled =
    isSnappingEnabled && isPlacingByHand(session) && camera !== null && !isOnCurrentVertex(session, camera);

  const { data } = useAccountQuery(
    ['snapTarget', camera, controller.editedObjectId, session.tool, getMainVertices(session).length],
    async () => camera && searchSnapTarget(camera.center, camera.metersPerPoint),
    { enabled: isEnabled, gcTime: 0, placeholderData: keepPreviousData },
  );
  return isEnabled ? (data ?? null) : null;
}
