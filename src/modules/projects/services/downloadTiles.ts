import { BYTES_PER_MEGABYTE } from '../../../config/limits';
import type { BasemapZoomLevel } from '../../../services/api';
import { AppError } from '../../../services/AppError';
import type { ServiceContext } from '../../../services/ServiceContext';
import { detectImageMimeType } from '../../attachments/utils/imageFormat';

const CONCURRENT_REQUEST_COUNT = 5;
/** A download stops above a full disk, so that the user can still save work. */
const RESERVED_BYTES = 10 * BYTES_PER_MEGABYTE;
const TILES_PER_SPACE_CHECK = 25;

export interface TileDownloadOptions {
  signal: AbortSignal;
  onProgress?: (tileCount: number) => void;
}

interface TileRequest {
  projectId: string;
  zoomLevels: BasemapZoomLevel[];
  path: string;
}

/** Writes the tiles to `path/z/x/y`, without an extension, as the native map reads them. No write follows a rejection. */
export async function downloadTiles(
  { api, fileStorage }: ServiceContext,
  { projectId, zoomLevels, path }: TileRequest,
  { signal, onProgress }: TileDownloadOptions,
): Promise<{ tileCount: number; sizeBytes: number }> {
  const totals = { tileCount: 0, sizeBytes: 0 };
  const addresses = iterateTileAddresses(zoomLevels);

  async function storeTile(address: string, bytes: Uint8Array): Promise<void> {
    // The Android map crashes on a tile that it cannot decode, such as a captive portal's page.
    if (detectImageMimeType(bytes) !== 'image/png') {
      throw new AppError('unexpectedResponse', `tile ${address} of project ${projectId} is not a PNG`);
    }
    if (totals.tileCount % TILES_PER_SPACE_CHECK === 0) {
      const availableBytes = (await fileStorage.getAvailableBytes()) ?? Infinity;
      if (availableBytes < RESERVED_BYTES) {
        throw new AppError('storageFull', `availableBytes ${availableBytes} is below ${RESERVED_BYTES}`);
      }
    }
    await fileStorage.writeBytes(`${path}/${address}`, bytes).catch((error: unknown) => {
      throw new AppError('storageFull', `writing tile ${address} failed: ${String(error)}`);
    });
    totals.tileCount += 1;
    totals.sizeBytes += bytes.length;
    onProgress?.(totals.tileCount);
  }

  // The workers share one generator. A worker that throws closes it, which ends the others after their current tile.
  async function runWorker(): Promise<void> {
    for (const { zoom, x, y } of addresses) {
      const bytes = await api.getTile(projectId, zoom, x, y, signal);
      if (bytes) await storeTile(`${zoom}/${x}/${y}`, bytes);
    }
  }

  const results = await Promise.allSettled(Array.from({ length: CONCURRENT_REQUEST_COUNT }, runWorker));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
  return totals;
}

function* iterateTileAddresses(zoomLevels: BasemapZoomLevel[]): Generator<{ zoom: number; x: number; y: number }> {
  for (const { zoom, minX, maxX, minY, maxY } of zoomLevels) {
    for (let x = minX; x <= maxX; x += 1) {
      for (let y = minY; y <= maxY; y += 1) yield { zoom, x, y };
    }
  }
}
