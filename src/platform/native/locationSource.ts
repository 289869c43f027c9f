import * as Location from 'expo-location';

import type { LocationSource } from '../types';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  // With the default distance, Android reports nothing to a surveyor who stands still.
  distanceInterval: 0,
  timeInterval: 1000,
  // That dialog concerns the network provider, and declining it would stop a working GPS too.
  mayShowUserSettingsDialog: false,
};

export function createLocationSource(): LocationSource {
  let hasPrompted = false;

  /**
   * Prompts once per launch: Android's "Only this time" expires into a denial that may be asked again, and the prompt
   * itself pauses the app, so prompting on every return to the foreground would never end.
   */
  async function getPermission(): Promise<Location.LocationPermissionResponse> {
    const permission = await Location.getForegroundPermissionsAsync();
    if (permission.granted || !permission.canAskAgain || hasPrompted) return permission;
    hasPrompted = true;
    return Location.requestForegroundPermissionsAsync();
  }

  return {
    async requestAvailability() {
      // iOS reports the permission as denied while location services are off, so they are checked first.
      if (!(await Location.hasServicesEnabledAsync())) return 'off';
      const permission = await getPermission();
      if (permission.android?.accuracy === 'coarse') return 'approximate';
      if (!permission.granted) return 'denied';
      return permission.ios?.accuracy === 'reduced' ? 'approximate' : 'available';
    },

    async watchPosition(onFix, onError) {
      const subscription = await Location.watchPositionAsync(
        WATCH_OPTIONS,
        ({ coords: { longitude, latitude, accuracy }, timestamp }) =>
          onFix({ longitude, latitude, accuracyMeters: accuracy ?? 0, measuredAtMs: timestamp }),
        onError,
      );
      return () => subscription.remove();
    },
  };
}
