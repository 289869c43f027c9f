import type { FileStorage } from '../../../platform/types';

const GRID_TILE_PATH = 'map/grid.png';
/** An opaque 256 px PNG: light grey, with a darker line every 32 px. */
const GRID_TILE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAQAAAAEAAQMAAABmvDolAAAABlBMVEXT09rp6e1BRbZ1AAAAQUlEQVRo3u3UsQ0AQAgDMTZn9PwGTw1ypHSur2' +
  'paJ/kdAICzQB8AANAHAAD0AQAAfQAAQB8AANAHAAD0AQCAJeABQwkClgdSWFkAAAAASUVORK5CYII=';

/** Returns the URI of the tile that shows where no map was downloaded. The native map reads tiles only from files. */
export async function prepareGridTile(fileStorage: FileStorage): Promise<string> {
  const bytes = Uint8Array.from(atob(GRID_TILE_BASE64), (character) => character.charCodeAt(0));
  if ((await fileStorage.getSize(GRID_TILE_PATH)) !== bytes.length) await fileStorage.writeBytes(GRID_TILE_PATH, bytes);
  return fileStorage.getUri(GRID_TILE_PATH);
}
