import type { AppError } from '../../../services/AppError';
import type { SyncFailure } from '../../../types/domain';

/** Which pending changes a run sends. */
export interface SendScope {
  projectIds: string[];
  onlyFailed: boolean;
}

/** `skipped` means that the item needed no request any more, or is in conflict. */
export type SendOutcome = 'sent' | 'failed' | 'skipped';

/** Sends the items of one step. */
export interface Sender {
  /** Sends an item and stores the definitive response. Throws if there is none. */
  send(itemId: string, signal: AbortSignal): Promise<SendOutcome>;
  /** Stores why an attempt failed. The item stays pending. */
  markFailed(itemId: string, failure: SyncFailure): Promise<void>;
}

export function toSyncFailure({ code, message }: AppError): SyncFailure {
  return { code, message };
}
