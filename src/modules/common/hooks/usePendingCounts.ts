import { useAccountQuery } from '../../../store/hooks';
import type { PendingCounts } from '../../../types/domain';

/** Returns the counts of unsynced work in one project or in all, or undefined while they load. */
export function usePendingCounts(projectId?: string): PendingCounts | undefined {
  return useAccountQuery(['pendingCounts', projectId], ({ pendingChanges }) => pendingChanges.getCounts(projectId))
    .data;
}
