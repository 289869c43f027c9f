import type { SyncProgress } from '../types/domain';
import type { SliceCreator } from './types';

export interface SyncSlice {
  /** Null while no sync is running. */
  syncProgress: SyncProgress | null;
  startSync(options?: { projectId?: string; onlyFailed?: boolean }): Promise<void>;
}

export const createSyncSlice: SliceCreator<SyncSlice> = () => (set, get) => ({
  syncProgress: null,

  startSync: async (options) => {
    const services = get().account?.services;
    if (!services || get().syncProgress) return;
    // A run can outlive its account's session, and must not show in the next account's.
    const setProgress = (syncProgress: SyncProgress | null) => {
      if (get().account?.services === services) set({ syncProgress });
    };

    setProgress({ step: 'schema', completedCount: 0, totalCount: null });
    try {
      await services.sync.run({ ...options, onProgress: setProgress });
    } finally {
      setProgress(null);
    }
  },
});
