import { GpsWatcher } from '../modules/map/services/GpsWatcher';
import type { LocationAvailability, Unsubscribe } from '../platform/types';
import type { ReceivedGpsFix } from '../utils/gpsFixValidation';
import type { SliceCreator } from './types';

export interface GpsSlice {
  /** Changes about once a second: select it only in small components. */
  gpsFix: ReceivedGpsFix | null;
  /** Null until the system has answered. */
  gpsAvailability: LocationAvailability | null;
  /** Keeps the GPS running until the result is called. All callers share one watch. */
  watchGps(): Unsubscribe;
}

export const createGpsSlice: SliceCreator<GpsSlice> =
  ({ platform }) =>
  (set) => {
    let watcher: GpsWatcher | undefined;
    let subscriberCount = 0;

    return {
      gpsFix: null,
      gpsAvailability: null,

      watchGps: () => {
        subscriberCount += 1;
        if (subscriberCount === 1) {
          watcher = new GpsWatcher(platform.location, {
            onFix: (gpsFix) => set({ gpsFix }),
            onAvailability: (gpsAvailability) => set({ gpsAvailability }),
          });
          watcher.start();
        }
        return () => {
          subscriberCount -= 1;
          if (subscriberCount === 0) watcher?.stop();
        };
      },
    };
  };
