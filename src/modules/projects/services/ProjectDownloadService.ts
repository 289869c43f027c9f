import type { Basemap } from '../../../services/api';
import type { ServiceContext } from '../../../services/ServiceContext';
import type { TilePackage } from '../../../types/domain';
import type { ProjectDataService } from '../../sync/services/ProjectDataService';
import { countTiles, selectZoomLevels } from '../utils/downloadEstimate';
import type { ProjectService } from './ProjectService';
import type { TilePackageService } from './TilePackageService';

export interface DownloadProgress {
  step: 'schema' | 'objects' | 'tiles';
  completedCount: number;
  totalCount: number;
}

interface DownloadOptions {
  basemap: Basemap;
  zoomMax: number;
  signal: AbortSignal;
  onProgress?: (progress: DownloadProgress) => void;
}

/** Downloads a project to the device atomically, and removes it. */
export class ProjectDownloadService {
  constructor(
    private readonly context: ServiceContext,
    private readonly projects: ProjectService,
    private readonly projectData: ProjectDataService,
    private readonly tilePackages: TilePackageService,
  ) {}

  /** Downloads layers, objects and tiles. For a project that is already downloaded, it replaces only the tiles. */
  async download(projectId: string, options: DownloadOptions): Promise<void> {
    const project = await this.projects.get(projectId);
    if (!project) throw new Error(`projectId ${projectId} is not in the stored project list`);
    if (project.downloaded) return this.replaceTiles(projectId, options);

    const { signal, onProgress } = options;
    onProgress?.({ step: 'schema', completedCount: 0, totalCount: 1 });
    await this.projectData.download(projectId, {
      signal,
      onProgress: (count) =>
        onProgress?.({ step: 'objects', completedCount: count, totalCount: Math.max(count, project.objectCount) }),
    });
    try {
      await this.replaceTiles(projectId, options);
    } catch (error) {
      await this.projectData.remove(projectId);
      throw error;
    }
  }

  /** Deletes the project's objects, photos and tiles. Rejects with `pendingChanges` if any work is unsynced. */
  async remove(projectId: string): Promise<void> {
    const tilePackage = await this.tilePackages.get(projectId);
    await this.projectData.remove(projectId);
    await this.context.database.transact((transaction) => this.tilePackages.store(transaction, projectId, null));
    if (tilePackage) await this.tilePackages.deleteFiles(tilePackage.path);
  }

  /** The previous tiles stay in use until one commit switches to the new ones and marks the project as downloaded. */
  private async replaceTiles(projectId: string, options: DownloadOptions): Promise<void> {
    const previousPackage = await this.tilePackages.get(projectId);
    const tilePackage = await this.downloadTilePackage(projectId, options);
    try {
      await this.context.database.transact(async (transaction) => {
        await this.tilePackages.store(transaction, projectId, tilePackage);
        await transaction.run('UPDATE projects SET downloaded = 1 WHERE id = ?', [projectId]);
      });
    } catch (error) {
      if (tilePackage) await this.tilePackages.deleteFiles(tilePackage.path);
      throw error;
    }
    if (previousPackage) await this.tilePackages.deleteFiles(previousPackage.path);
  }

  private async downloadTilePackage(projectId: string, options: DownloadOptions): Promise<TilePackage | null> {
    const { basemap, zoomMax, signal, onProgress } = options;
    const zoomLevels = selectZoomLevels(basemap, zoomMax);
    const reportProgress = (completedCount: number) =>
      onProgress?.({ step: 'tiles', completedCount, totalCount: countTiles(zoomLevels) });

    reportProgress(0);
    const files = await this.tilePackages.download(projectId, zoomLevels, { signal, onProgress: reportProgress });
    return files && { ...files, projectId, attribution: basemap.attribution, downloadedAt: new Date().toISOString() };
  }
}
