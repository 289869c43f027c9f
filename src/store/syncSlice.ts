import type { SyncProgress } from '../types/domain';
import type { SliceCreator } from './types';

export interface SyncSlice {
  /** Null while no sync is running. */
  syncProgress: SyncProgress | null;
  /** Whether a run of every project follows the active one. */
  isSyncQueued: boolean;
  /** Does nothing during a run, unless `isQueued` asks for another after it. Stopping a run cancels that one too. */
  startSync(options?: { projectId?: string; onlyFailed?: boolean; isQueued?: boolean }): Promise<void>;
}

export const createSyncSlice: SliceCreator<SyncSlice> = () => (set, get) => ({
  syncProgress: null,
  isSyncQueued: false,

  startSync: async ({ isQueued = false, ...options } = {}) => {
    const services = get().account?.services;
    if (!services) return;
    if (get().syncProgress) {
      if (isQueued) set({ isSyncQueued: true });
      return;
    }
    // A run can outlive its account's session, and must not show in the next account's.
    const isCurrentAccount = () => get().account?.services === services;
    const setProgress = (syncProgress: SyncProgress | null) => {
      if (isCurrentAccount()) set({ syncProgress });
    };

    set({ isSyncQueued: false, syncProgress: { step: 'schema', completedCount: 0, totalCount: null } });
    const run = await services.sync.run({ ...options, onProgress: setProgress }).finally(() => setProgress(null));
    if (isCurrentAccount() && get().isSyncQueued && run.interruption !== 'stopped') await get().startSync();
  },
});
