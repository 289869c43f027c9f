import { AttachmentService } from '../modules/attachments/services/AttachmentService';
import { MapQueryService } from '../modules/map/services/MapQueryService';
import { LayerService } from '../modules/objects/services/LayerService';
import { ObjectRepository } from '../modules/objects/services/ObjectRepository';
import { ObjectService } from '../modules/objects/services/ObjectService';
import { ProjectDownloadService } from '../modules/projects/services/ProjectDownloadService';
import { ProjectService } from '../modules/projects/services/ProjectService';
import { TilePackageService } from '../modules/projects/services/TilePackageService';
import { RelationService } from '../modules/relations/services/RelationService';
import { ConflictService } from '../modules/sync/services/ConflictService';
import { PendingChangeService } from '../modules/sync/services/PendingChangeService';
import { ProjectDataService } from '../modules/sync/services/ProjectDataService';
import { PullService } from '../modules/sync/services/PullService';
import { failInterruptedSyncRuns } from '../modules/sync/services/syncRunRows';
import { SyncService } from '../modules/sync/services/SyncService';
import { TeamStatusService } from '../modules/sync/services/TeamStatusService';
import { ApiClient, type ApiClientOptions } from './api';
import { ChangeEmitter } from './ChangeEmitter';
import { KeyValueStore, prepareDatabase, type RecoveryKind } from './database';
import type { ServiceContext } from './ServiceContext';

export interface AccountServicesOptions extends ApiClientOptions {
  accountId: string;
}

export type AccountServices = Awaited<ReturnType<typeof createAccountServices>>;

/** Opens an account's database and directory, and returns the services bound to them and to its token. */
export async function createAccountServices(options: AccountServicesOptions) {
  const context = await createContext(options);
  const { api, changes, database, directory } = context;

  const keyValues = new KeyValueStore(database, 'key_values');
  const repository = new ObjectRepository(context.fileStorage);
  const attachments = new AttachmentService(context);
  const pull = new PullService(context, repository);
  const projectData = new ProjectDataService(context, pull);
  const projects = new ProjectService(context);
  const tilePackages = new TilePackageService(context);
  const teamStatus = new TeamStatusService(context, keyValues);
  const sync = new SyncService(context, repository, pull, teamStatus);

  // Cleans up after the previous process. A failure, such as a full disk, must not keep the account from opening.
  await failInterruptedSyncRuns(database).catch(console.warn);
  await projectData.removeIncompleteDownloads().catch(console.warn);
  await database.transact((transaction) => repository.adoptDeferredCopies(transaction)).catch(console.warn);
  await attachments.removeOrphans().catch(console.warn);
  await tilePackages.removeOrphans().catch(console.warn);

  return {
    api,
    attachments,
    changes,
    conflicts: new ConflictService(context, repository),
    database,
    directory,
    keyValues,
    layers: new LayerService(context),
    mapQueries: new MapQueryService(database),
    objects: new ObjectService(context, repository),
    pendingChanges: new PendingChangeService(context, repository),
    projectData,
    projectDownloads: new ProjectDownloadService(context, projects, projectData, tilePackages),
    projects,
    recovery: new KeyValueStore<RecoveryKind>(database, 'recovery_records'),
    relations: new RelationService(context),
    sync,
    teamStatus,
    tilePackages,

    /** Aborts the account's requests and closes its database. The data stays on the device. */
    async close(): Promise<void> {
      const syncEnd = sync.stop();
      api.close();
      await syncEnd;
      await database.close();
    },
  };
}

async function createContext(options: AccountServicesOptions): Promise<ServiceContext> {
  const { accountId, platform } = options;
  const storageName = `account-${encodeURIComponent(accountId)}`;
  const changes = new ChangeEmitter();
  const connection = await platform.openDatabase(`${storageName}.db`);
  return {
    directory: storageName,
    api: new ApiClient(options),
    changes,
    crypto: platform.crypto,
    database: await prepareDatabase(connection, () => changes.emit()),
    fileStorage: platform.fileStorage,
  };
}
