import { useAppStore } from '../../../store/hooks';
import type { SyncSlice } from '../../../store/syncSlice';
import { useErrorMessage } from '../../common/hooks/useErrorMessage';
import { showToast } from '../../common/toasts';

/** Returns a function that starts a sync. A run records its own result, so only a failure to record it needs a message. */
export function useStartSync(): SyncSlice['startSync'] {
  const getErrorMessage = useErrorMessage();
  const startSync = useAppStore((state) => state.startSync);

  return (options) => startSync(options).catch((error: unknown) => showToast('error', getErrorMessage(error)));
}
