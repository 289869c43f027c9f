import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, STORAGE_MARGIN_BYTES } from '../../../config/limits';
import type { Basemap, BasemapZoomLevel } from '../../../services/api';
import type { Project } from '../../../types/domain';

/** Returns the basemap's levels from the lowest downloadable zoom up to `zoomMax`. */
export function selectZoomLevels(basemap: Basemap, zoomMax: number = MAX_TILE_ZOOM): BasemapZoomLevel[] {
  return basemap.zoomLevels.filter(({ zoom }) => zoom >= MIN_TILE_ZOOM && zoom <= zoomMax);
}

export function countTiles(zoomLevels: BasemapZoomLevel[]): number {
  return zoomLevels.reduce((sum, level) => sum + level.tileCount, 0);
}

/** Returns the bytes to download. A project that is already on the device needs only its tiles. */
export function estimateDownloadBytes(project: Project, zoomLevels: BasemapZoomLevel[]): number {
  const tileBytes = zoomLevels.reduce((sum, level) => sum + level.sizeBytes, 0);
  return tileBytes + (project.downloaded ? 0 : project.objectBytes);
}

/** `availableBytes` is null when the system does not report it, which gives no warning. */
export function isStorageLow(availableBytes: number | null, downloadBytes: number): boolean {
  return availableBytes !== null && availableBytes < downloadBytes + STORAGE_MARGIN_BYTES;
}
