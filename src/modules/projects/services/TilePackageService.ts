import type { BasemapZoomLevel } from '../../../services/api';
import type { Transaction } from '../../../services/database';
import type { ServiceContext } from '../../../services/ServiceContext';
import type { TilePackage } from '../../../types/domain';
import { countTiles } from '../utils/downloadEstimate';
import { downloadTiles, type TileDownloadOptions } from './downloadTiles';

const MAX_OVERVIEW_TILE_COUNT = 40;

type TileFiles = Pick<TilePackage, 'path' | 'zoomMin' | 'zoomMax' | 'tileCount' | 'sizeBytes'>;

/** Tile files on the device. Each download has a directory of its own, which one row makes visible. */
export class TilePackageService {
  private readonly rootPath: string;

  constructor(private readonly context: ServiceContext) {
    this.rootPath = `${context.directory}/tiles`;
  }

  /** Returns the project's package, or null if it has none. */
  get(projectId: string): Promise<TilePackage | null> {
    return this.context.database.getFirst<TilePackage>(
      `SELECT project_id AS projectId, zoom_min AS zoomMin, zoom_max AS zoomMax, tile_count AS tileCount,
              size_bytes AS sizeBytes, path, attribution, downloaded_at AS downloadedAt
       FROM tile_packages WHERE project_id = ?`,
      [projectId],
    );
  }

  /** Downloads `zoomLevels` into a new directory, which it deletes on failure. Returns null for no levels. */
  async download(
    projectId: string,
    zoomLevels: BasemapZoomLevel[],
    options: TileDownloadOptions,
  ): Promise<TileFiles | null> {
    if (zoomLevels.length === 0) return null;
    const path = `${this.rootPath}/${this.context.crypto.createUuid()}`;
    const zooms = zoomLevels.map((level) => level.zoom);
    try {
      const totals = await downloadTiles(this.context, { projectId, zoomLevels, path }, options);
      return { ...totals, path, zoomMin: Math.min(...zooms), zoomMax: Math.max(...zooms) };
    } catch (error) {
      await this.deleteFiles(path);
      throw error;
    }
  }

  /** Downloads the few low-zoom tiles that show a project's extent. The caller deletes them with `deleteFiles`. */
  downloadOverview(projectId: string, zoomLevels: BasemapZoomLevel[], signal: AbortSignal): Promise<TileFiles | null> {
    const overviewLevels = zoomLevels.filter(
      (_level, index) => index === 0 || countTiles(zoomLevels.slice(0, index + 1)) <= MAX_OVERVIEW_TILE_COUNT,
    );
    return this.download(projectId, overviewLevels, { signal });
  }

  /** Replaces the project's row with `tilePackage`, or removes it if that is null. */
  async store(transaction: Transaction, projectId: string, tilePackage: TilePackage | null): Promise<void> {
    await transaction.run('DELETE FROM tile_packages WHERE project_id = ?', [projectId]);
    if (!tilePackage) return;
    const { zoomMin, zoomMax, tileCount, sizeBytes, path, attribution, downloadedAt } = tilePackage;
    await transaction.run(
      `INSERT INTO tile_packages (project_id, zoom_min, zoom_max, tile_count, size_bytes, path, attribution, downloaded_at)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [projectId, zoomMin, zoomMax, tileCount, sizeBytes, path, attribution, downloadedAt],
    );
  }

  deleteFiles(path: string): Promise<void> {
    return this.context.fileStorage.deletePath(path);
  }

  /** Deletes what an interrupted download or removal left behind. It must not run during a download. */
  async removeOrphans(): Promise<void> {
    const { database, fileStorage } = this.context;
    await database.transact((transaction) =>
      transaction.run('DELETE FROM tile_packages WHERE project_id NOT IN (SELECT id FROM projects WHERE downloaded)'),
    );
    const packages = await database.getAll<{ path: string }>('SELECT path FROM tile_packages');
    for (const name of await fileStorage.listDirectory(this.rootPath)) {
      const path = `${this.rootPath}/${name}`;
      if (!packages.some((tilePackage) => tilePackage.path === path)) await this.deleteFiles(path);
    }
  }
}
