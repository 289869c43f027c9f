import L from 'leaflet';
import type { MapUrlTileProps } from 'react-native-maps';

import { findStoredFileUrl } from '../device/fileStorage';
import { getPaneName, useLeafletLayer } from './leafletContext';

/** In offline mode, Android replaces a missing tile with part of one this many zoom levels up, at most. */
const MAX_FALLBACK_LEVELS = 3;

async function drawCachedTile(tile: HTMLElement, directory: string, { x, y, z }: L.Coords): Promise<void> {
  for (let level = 0; level <= MAX_FALLBACK_LEVELS; level++) {
    const url = await findStoredFileUrl(`${directory}/${z - level}/${x >> level}/${y >> level}`);
    if (!url) continue;
    const scale = 2 ** level;
    const [left, top] = [x, y].map((index) => (level === 0 ? 0 : ((index % scale) / (scale - 1)) * 100));
    tile.style.background = `url(${url}) ${left}% ${top}% / ${scale * 100}%`;
    tile.dataset.testid = 'stored-tile';
    return;
  }
}

async function drawTemplateTile(tile: HTMLElement, urlTemplate: string, coords: L.Coords): Promise<void> {
  const location = L.Util.template(urlTemplate, coords);
  const url = location.startsWith('blob:') ? location : await findStoredFileUrl(location);
  if (!url) return;
  tile.style.background = `url(${url}) 0 0 / 100%`;
  tile.dataset.testid = 'grid-tile';
}

/** Reads tiles from the file storage only, never from the network. */
class StoredTileLayer extends L.GridLayer {
  constructor(
    private readonly props: MapUrlTileProps,
    pane: string,
  ) {
    super({ pane, maxNativeZoom: props.maximumNativeZ, minZoom: props.minimumZ ?? 0, maxZoom: props.maximumZ });
  }

  protected override createTile(coords: L.Coords, done: L.DoneCallback): HTMLElement {
    const { offlineMode, tileCachePath, urlTemplate } = this.props;
    const tile = document.createElement('div');
    const drawing =
      offlineMode && tileCachePath
        ? drawCachedTile(tile, tileCachePath, coords)
        : drawTemplateTile(tile, urlTemplate, coords);
    void drawing.then(() => done(undefined, tile));
    return tile;
  }
}

/** Props are read once: changing them on a mounted tile layer is unreliable on a phone too. */
export default function UrlTile(props: MapUrlTileProps) {
  useLeafletLayer((map) => new StoredTileLayer(props, getPaneName(map, props.zIndex)));
  return null;
}
