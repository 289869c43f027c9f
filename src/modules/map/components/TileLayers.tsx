import { memo } from 'react';

import { usePlatform } from '../../../store/hooks';
import { TILE_SIZE } from '../utils/viewport';

/** Any value selects the library's own tile reader, which can open a file URI. */
const GRID_NATIVE_ZOOM = 22;

interface TileLayersProps {
  /** Undefined if the file could not be written, as on a full disk. */
  gridTileUri?: string;
  /** Relative to the document directory; undefined if no map was downloaded. */
  tilePath?: string;
  tileZoomMax?: number;
}

/**
 * The grid and the downloaded tiles. Their z-indexes are negative because Android's polygons are fixed at 0, and their
 * props must not change because iOS then reorders the overlays.
 */
export default memo(function TileLayers({ gridTileUri, tilePath, tileZoomMax }: TileLayersProps) {
  const { map, fileStorage } = usePlatform();
  const directory = tilePath && fileStorage.getAbsolutePath(tilePath);
  return (
    <>
      {gridTileUri ? (
        <map.UrlTile
          urlTemplate={gridTileUri}
          maximumNativeZ={GRID_NATIVE_ZOOM}
          tileSize={TILE_SIZE}
          zIndex={-2}
          shouldReplaceMapContent
        />
      ) : null}
      {directory ? (
        <map.UrlTile
          // Offline mode reads `tileCachePath` and never this template, but iOS creates no overlay without one.
          urlTemplate={`file://${encodeURI(directory)}/{z}/{x}/{y}`}
          tileCachePath={directory}
          offlineMode
          maximumNativeZ={tileZoomMax}
          tileSize={TILE_SIZE}
          zIndex={-1}
        />
      ) : null}
    </>
  );
});
