import pLimit from 'p-limit';

import { ApiError, type ApiClient } from '../../../services/api';
import { AppError } from '../../../services/AppError';
import type { SyncInterruption, SyncProgress, SyncStep } from '../../../types/domain';
import { toSyncFailure, type Sender } from './sender';

const MAX_CONCURRENT_REQUESTS = 4;
const MAX_CONSECUTIVE_NETWORK_FAILURES = 3;

/** The errors after which no further request of the run can succeed. */
const INTERRUPTION_BY_ERROR_KIND: Partial<Record<ApiError['kind'], SyncInterruption>> = {
  unauthorized: 'unauthorized',
  licence: 'licence',
  throttled: 'server',
};

/** The state of the run in progress: its counts, its cancellation, and how it reacts to each kind of error. */
export class ActiveRun {
  readonly sentIds = new Set<string>();
  readonly failedIds = new Set<string>();
  interruption: SyncInterruption | null = null;

  private readonly runController = new AbortController();
  private readonly photoController = new AbortController();
  private networkFailureCount = 0;

  constructor(
    private readonly api: ApiClient,
    readonly reportProgress: (progress: SyncProgress) => void,
  ) {}

  get signal(): AbortSignal {
    return this.runController.signal;
  }

  get arePhotosSkipped(): boolean {
    return this.photoController.signal.aborted;
  }

  /** Aborts the requests in flight and leaves the remaining items pending. */
  abort(interruption: SyncInterruption): void {
    if (this.signal.aborted) return;
    this.interruption = interruption;
    this.runController.abort();
    this.photoController.abort();
  }

  /** Aborts the uploads and lets the other steps continue. */
  skipPhotos(): void {
    this.photoController.abort();
  }

  /** Calls `task` for each id, a few at a time, and reports the progress of `step`. `task` must not throw. */
  async runStep(step: SyncStep, ids: string[], task: (id: string) => Promise<void>): Promise<void> {
    if (this.signal.aborted) return;
    let completedCount = 0;
    this.reportProgress({ step, completedCount, totalCount: ids.length });

    const runLimited = pLimit(MAX_CONCURRENT_REQUESTS);
    const runTask = async (id: string) => {
      if (this.signal.aborted) return;
      await task(id);
      completedCount += 1;
      this.reportProgress({ step, completedCount, totalCount: ids.length });
    };
    await Promise.all(ids.map((id) => runLimited(runTask, id)));
  }

  /** Sends each item independently: a failure marks that item and the step continues. */
  sendItems(step: SyncStep, itemIds: string[], sender: Sender): Promise<void> {
    const signal = step === 'attachments' ? this.photoController.signal : this.signal;
    return this.runStep(step, itemIds, async (itemId) => {
      if (!signal.aborted) await this.sendItem(itemId, sender, signal).catch((error) => this.handleDeviceError(error));
      const isSkippedPhoto = signal.aborted && !this.sentIds.has(itemId);
      if (isSkippedPhoto) this.interruption ??= 'photosSkipped';
    });
  }

  /** Handles the failure of a request that concerns a whole project. The other projects continue if they can. */
  async handleProjectError(error: unknown): Promise<void> {
    if (!(error instanceof ApiError)) return this.handleDeviceError(error);
    if (this.abortIfFatal(error)) return;
    this.interruption ??= error.code === 'network' || error.code === 'unexpectedResponse' ? error.code : 'server';
    if (error.kind === 'network') await this.probeServer();
  }

  /** Ends the run after an error of the device itself, such as a full disk. */
  handleDeviceError(error: unknown): void {
    console.error(error);
    this.abort('device');
  }

  private async sendItem(itemId: string, sender: Sender, signal: AbortSignal): Promise<void> {
    try {
      const outcome = await sender.send(itemId, signal);
      if (outcome === 'sent') this.sentIds.add(itemId);
      if (outcome === 'failed') this.failedIds.add(itemId);
      this.networkFailureCount = 0;
    } catch (error) {
      if (!(error instanceof AppError) || error.code === 'storageFull') throw error;
      if (!signal.aborted) await this.handleItemError(itemId, sender, error);
    }
  }

  private async handleItemError(itemId: string, sender: Sender, error: AppError): Promise<void> {
    if (error instanceof ApiError && this.abortIfFatal(error)) return;
    this.failedIds.add(itemId);
    await sender.markFailed(itemId, toSyncFailure(error));

    const isNetworkFailure = error instanceof ApiError && error.kind === 'network';
    this.networkFailureCount = isNetworkFailure ? this.networkFailureCount + 1 : 0;
    if (this.networkFailureCount >= MAX_CONSECUTIVE_NETWORK_FAILURES) await this.probeServer();
  }

  /** Returns whether the run has ended, because of `error` or before it. */
  private abortIfFatal(error: ApiError): boolean {
    const interruption = INTERRUPTION_BY_ERROR_KIND[error.kind];
    if (interruption) this.abort(interruption);
    return this.signal.aborted;
  }

  private async probeServer(): Promise<void> {
    this.networkFailureCount = 0;
    await this.api.checkHealth(this.signal).catch(() => this.abort('network'));
  }
}
