import { ApiError, isNotFoundError } from '../../../services/api';
import type { ServiceContext } from '../../../services/ServiceContext';
import type {
  PendingOperation,
  SyncInterruption,
  SyncProgress,
  SyncRun,
  SyncRunStatus,
  SyncStep,
} from '../../../types/domain';
import type { ObjectRepository } from '../../objects/services/ObjectRepository';
import { ActiveRun } from './ActiveRun';
import { AttachmentSender } from './AttachmentSender';
import { ObjectSender } from './ObjectSender';
import { readPendingCounts } from './pendingCounts';
import type { PullService } from './PullService';
import { refreshSchema } from './refreshSchema';
import { RelationSender } from './RelationSender';
import type { SendScope } from './sender';
import { isReconciling } from './serverRestore';
import { readLastSyncRun, writeSyncRun } from './syncRunRows';
import type { TeamStatusService } from './TeamStatusService';

export interface SyncOptions {
  /** Syncs one project instead of every downloaded one. */
  projectId?: string;
  /** Sends only the objects and photos whose last attempt failed, and the links that are ready. */
  onlyFailed?: boolean;
  onProgress?: (progress: SyncProgress) => void;
}

/** A run that ends for one of these reasons is partial even if it has sent nothing. */
const EXPECTED_INTERRUPTIONS: SyncInterruption[] = ['stopped', 'photosSkipped', 'accessRemoved'];

/** Runs syncs, one at a time. */
export class SyncService {
  private active: { run: ActiveRun; result: Promise<SyncRun> } | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly repository: ObjectRepository,
    private readonly pull: PullService,
    private readonly teamStatus: TeamStatusService,
  ) {}

  /** Sends the pending changes and pulls the server's. While a run is active, returns the result of that run. */
  run(options: SyncOptions = {}): Promise<SyncRun> {
    if (this.active === null) {
      const run = new ActiveRun(this.context.api, (progress) => options.onProgress?.(progress));
      const result = this.context.changes.runThrottled(() => this.recordRun(run, options));
      this.active = { run, result: result.finally(() => (this.active = null)) };
    }
    return this.active.result;
  }

  /** Ends the active run, leaving the unsent changes pending, and resolves once it has ended. */
  async stop(): Promise<void> {
    this.active?.run.abort('stopped');
    await Promise.allSettled([this.active?.result]);
  }

  /** Leaves the active run's remaining photos for a later one. */
  skipPhotos(): void {
    this.active?.run.skipPhotos();
  }

  /** Returns the latest run, which may still be running. */
  getLastRun(): Promise<SyncRun | null> {
    return readLastSyncRun(this.context.database);
  }

  private async recordRun(run: ActiveRun, options: SyncOptions): Promise<SyncRun> {
    const { crypto, database } = this.context;
    const start = { id: crypto.createUuid(), startedAt: new Date().toISOString() };
    const noResult = { finishedAt: null, sent: 0, failed: 0, conflicts: 0, interruption: null };
    await writeSyncRun(database, { ...start, ...noResult, status: 'running' });

    await this.runSteps(run, options).catch((error: unknown) => run.handleDeviceError(error));

    const { conflicts } = await readPendingCounts(database, options.projectId ?? null);
    const result = { sent: run.sentIds.size, failed: run.failedIds.size, conflicts, interruption: run.interruption };
    const finishedRun = { ...start, ...result, finishedAt: new Date().toISOString(), status: getRunStatus(result) };
    await writeSyncRun(database, finishedRun);
    return finishedRun;
  }

  private async runSteps(run: ActiveRun, { projectId, onlyFailed = false }: SyncOptions): Promise<void> {
    const rows = await this.context.database.getAll<{ id: string }>(
      'SELECT id FROM projects WHERE downloaded AND id = coalesce(?, id)',
      [projectId ?? null],
    );
    const projectIds: string[] = [];
    const downloadedIds = rows.map((row) => row.id);
    await run.runStep('schema', downloadedIds, async (id) => {
      if (await this.prepareProject(run, id)) projectIds.push(id);
    });

    await this.pushChanges(run, { projectIds, onlyFailed });
    await this.pullChanges(run, projectIds);
    await this.sendDeviceReports(run, projectIds);
  }

  /** Refreshes the schema, and returns whether the project's changes may be sent. */
  private async prepareProject(run: ActiveRun, projectId: string): Promise<boolean> {
    const { database } = this.context;
    try {
      await refreshSchema(this.context, projectId, run.signal);
      if (await isReconciling(database, projectId)) await this.pull.pullProject(projectId, { signal: run.signal });
      return true;
    } catch (error) {
      if (!isNotFoundError(error)) await run.handleProjectError(error);
      else if ((await readPendingCounts(database, projectId)).total > 0) run.interruption ??= 'accessRemoved';
      return false;
    }
  }

  private async pushChanges(run: ActiveRun, scope: SendScope): Promise<void> {
    const attachments = new AttachmentSender(this.context);
    const objects = new ObjectSender(this.context, this.repository);
    const relations = new RelationSender(this.context);
    const sendObjects = async (step: SyncStep, operation: PendingOperation) =>
      run.sendItems(step, await objects.listIds(scope, operation), objects.createStepSender(operation));

    await run.sendItems('attachments', await attachments.listIds(scope), attachments);
    await sendObjects('creations', 'create');
    await sendObjects('edits', 'update');
    await run.sendItems('relations', await relations.listIds(scope), relations);
    await sendObjects('deletions', 'delete');

    const missingIds = await attachments.listMissingIds(scope);
    if (missingIds.length > 0 && !run.arePhotosSkipped) await run.sendItems('attachments', missingIds, attachments);
  }

  private async pullChanges(run: ActiveRun, projectIds: string[]): Promise<void> {
    let completedCount = 0;
    for (const projectId of projectIds) {
      if (run.signal.aborted) return;
      const previousCount = completedCount;
      const onProgress = (objectCount: number) => {
        completedCount = previousCount + objectCount;
        run.reportProgress({ step: 'pull', completedCount, totalCount: null });
      };
      onProgress(0);
      await this.pull
        .pullProject(projectId, { signal: run.signal, onProgress })
        .catch((error: unknown) => run.handleProjectError(error));
    }
  }

  /** A report only informs the team's lead, so its failure does not change the run's result. */
  private async sendDeviceReports(run: ActiveRun, projectIds: string[]): Promise<void> {
    try {
      for (const projectId of projectIds) await this.teamStatus.sendDeviceReport(projectId, run.signal);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
    }
  }
}

function getRunStatus(run: Pick<SyncRun, 'sent' | 'failed' | 'conflicts' | 'interruption'>): SyncRunStatus {
  if (run.interruption === null) return run.failed + run.conflicts === 0 ? 'ok' : 'partial';
  return run.sent > 0 || EXPECTED_INTERRUPTIONS.includes(run.interruption) ? 'partial' : 'failed';
}
