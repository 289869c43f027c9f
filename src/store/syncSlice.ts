import type { SyncProgress } from '../types/domain';
import type { SliceCreator } from './types';

export interface SyncSlice {
  /** Null while no sync is running. */
  syncProgress: SyncProgress | null;
  /** Does nothing during a run, unless `isQueued` asks for another run after it. */
  startSync(options?: { projectId?: string; onlyFailed?: boolean; isQueued?: boolean }): Promise<void>;
}

export const createSyncSlice: SliceCreator<SyncSlice> = () => (set, get) => {
  let lastRun: Promise<unknown> = Promise.resolve();

  return {
    syncProgress: null,

    startSync: async ({ isQueued = false, ...options } = {}) => {
      const services = get().account?.services;
      // A run can outlive its account's session, and must not show in the next account's.
      const isCurrentAccount = () => get().account?.services === services;
      const setProgress = (syncProgress: SyncProgress | null) => {
        if (isCurrentAccount()) set({ syncProgress });
      };

      while (isQueued && get().syncProgress && isCurrentAccount()) await Promise.allSettled([lastRun]);
      if (!services || get().syncProgress || !isCurrentAccount()) return;
      setProgress({ step: 'schema', completedCount: 0, totalCount: null });
      lastRun = services.sync.run({ ...options, onProgress: setProgress }).finally(() => setProgress(null));
      await lastRun;
    },
  };
};
