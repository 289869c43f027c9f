import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { LocationAvailability } from '../../../src/platform/types';

export interface DeviceState {
  isOnline: boolean;
  /** `searching` is a permitted receiver that has no fix. */
  gpsState: LocationAvailability | 'searching';
  longitude: number;
  latitude: number;
  accuracyMeters: number;
  /** A `suspended` camera never returns, as when Android ends the app behind it. */
  cameraState: 'available' | 'denied' | 'suspended';
  /** Free space before any file is stored; null if the system does not report it. */
  storageCapacityBytes: number | null;
  /** Signs in without the account chooser. */
  accountEmail: string | null;
  /** The system text size. Chromium applies it only when it emulates a phone. */
  fontScale: number;
}

/** The main square of the demo town. */
export const DEFAULT_POSITION = { longitude: 11.1, latitude: 46.05 };

const INITIAL_STATE: DeviceState = {
  isOnline: true,
  gpsState: 'available',
  ...DEFAULT_POSITION,
  accuracyMeters: 3,
  cameraState: 'available',
  storageCapacityBytes: 32_000_000_000,
  accountEmail: null,
  fontScale: 1,
};

/** The simulated hardware. It survives a reload, as a phone's settings survive a restart of the app. */
export const useDeviceState = create<DeviceState>()(persist(() => INITIAL_STATE, { name: 'preview.device' }));

// The control panel and the app run in two documents, which share localStorage.
window.addEventListener('storage', () => void useDeviceState.persist.rehydrate());
