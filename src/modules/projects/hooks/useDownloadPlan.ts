import { useState } from 'react';

import { useAccountQuery, usePlatform } from '../../../store/hooks';
import { useProject } from '../../common/hooks/useProject';
import { estimateDownloadBytes, isStorageLow, selectZoomLevels } from '../utils/downloadEstimate';

/** Streets and buildings are legible at this zoom, for a sixteenth of the tiles of the highest one. */
const DEFAULT_ZOOM_MAX = 16;

/** Returns what a download at the chosen zoom would fetch; `plan` is undefined until the server has answered. */
export function useDownloadPlan(projectId: string) {
  const { fileStorage } = usePlatform();
  const project = useProject(projectId);
  const [chosenZoomMax, setZoomMax] = useState<number>();
  const basemapQuery = useAccountQuery(['basemap', projectId], ({ api }) => api.getBasemap(projectId), {
    // It comes from the server, so a change to the stored data does not outdate it.
    staleTime: 'static',
  });
  const availableBytes = useAccountQuery(['availableBytes'], () => fileStorage.getAvailableBytes()).data ?? null;

  function buildPlan() {
    const basemap = basemapQuery.data;
    if (!project || !basemap) return undefined;
    const availableZooms = selectZoomLevels(basemap).map((level) => level.zoom);
    const preferredZoom = chosenZoomMax ?? project.downloadedZoomMax ?? DEFAULT_ZOOM_MAX;
    const zoomMax = Math.min(Math.max(preferredZoom, availableZooms[0] ?? 0), availableZooms.at(-1) ?? preferredZoom);
    const downloadBytes = estimateDownloadBytes(project, selectZoomLevels(basemap, zoomMax));
    return {
      basemap,
      availableZooms,
      zoomMax,
      downloadBytes,
      isStorageLow: isStorageLow(availableBytes, downloadBytes),
    };
  }

  return {
    project,
    plan: buildPlan(),
    availableBytes,
    setZoomMax,
    error: basemapQuery.error,
    retry: basemapQuery.refetch,
  };
}
