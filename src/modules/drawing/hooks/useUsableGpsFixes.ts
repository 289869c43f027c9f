import { useEffect, useEffectEvent } from 'react';

import type { GpsFix } from '../../../platform/types';
import { useAppStoreApi } from '../../../store/hooks';
import { getGpsReading, type GpsProblem } from '../../../utils/gpsFixValidation';

const STALENESS_CHECK_INTERVAL_MS = 2000;

interface GpsFixListeners {
  onFix: (fix: GpsFix) => void;
  /** Receives why fixes are being skipped, and null once they are usable again. */
  onProblemChange: (problem: GpsProblem | null) => void;
}

/** Reports the current fix and each later one, if it meets the accuracy threshold, without re-rendering. */
export function useUsableGpsFixes({ onFix, onProblemChange }: GpsFixListeners): void {
  const store = useAppStoreApi();
  const handleFix = useEffectEvent(onFix);
  const handleProblemChange = useEffectEvent(onProblemChange);

  useEffect(() => {
    let reportedFix: GpsFix | null = null;
    let hasProblem = false;

    const checkReading = (): void => {
      const { fix, problem } = getGpsReading(store.getState(), Date.now());
      if (problem || hasProblem) handleProblemChange(problem);
      hasProblem = problem !== null;
      if (!fix || fix === reportedFix) return;
      reportedFix = fix;
      handleFix(fix);
    };

    const unsubscribe = store.subscribe((state, previousState) => {
      if (state.gpsFix !== previousState.gpsFix) checkReading();
    });
    // A lost signal changes nothing in the store, so only a timer can notice it.
    const timer = setInterval(checkReading, STALENESS_CHECK_INTERVAL_MS);
    checkReading();
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, [store]);
}
