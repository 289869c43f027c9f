import type { LocationSource } from '../../../src/platform/types';
import { useDeviceState } from './deviceState';

const FIX_INTERVAL_MS = 1000;
const APPROXIMATE_ACCURACY_METERS = 2000;

export const locationSource: LocationSource = {
  async requestAvailability() {
    const { gpsState } = useDeviceState.getState();
    return gpsState === 'searching' ? 'available' : gpsState;
  },

  async watchPosition(onFix, onError) {
    function stopWatch(): void {
      clearInterval(timer);
      unsubscribe();
    }

    function reportFix(): void {
      const { gpsState, longitude, latitude, accuracyMeters } = useDeviceState.getState();
      if (gpsState === 'off' || gpsState === 'denied') {
        stopWatch();
        onError();
      } else if (gpsState !== 'searching') {
        const accuracy = gpsState === 'approximate' ? APPROXIMATE_ACCURACY_METERS : accuracyMeters;
        onFix({ longitude, latitude, accuracyMeters: accuracy, measuredAtMs: Date.now() });
      }
    }

    const timer = setInterval(reportFix, FIX_INTERVAL_MS);
    const unsubscribe = useDeviceState.subscribe(reportFix);
    reportFix();
    return stopWatch;
  },
};

/** Tells the app that it left for the system settings and came back, as it does when a user changes them. */
function simulateReturnFromSettings(): void {
  for (const visibilityState of ['hidden', 'visible']) {
    Object.defineProperty(document, 'visibilityState', { value: visibilityState, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }
  Reflect.deleteProperty(document, 'visibilityState');
}

useDeviceState.subscribe((state, previousState) => {
  if (state.gpsState !== previousState.gpsState) simulateReturnFromSettings();
});
