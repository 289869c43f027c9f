import { createStore, type StoreApi } from 'zustand';

import type { DevicePlatform } from '../platform/types';
import { createDrawingSlice } from './drawingSlice';
import { createGpsSlice } from './gpsSlice';
import { createNetworkSlice } from './networkSlice';
import { createSessionSlice } from './sessionSlice';
import { createSettingsSlice } from './settingsSlice';
import { createSyncSlice } from './syncSlice';
import type { AppState, StoreDependencies } from './types';

export type AppStore = StoreApi<AppState>;

const storesByPlatform = new WeakMap<DevicePlatform, AppStore>();

export function createAppStore(dependencies: StoreDependencies): AppStore {
  return createStore<AppState>()((...storeApi) => ({
    ...createDrawingSlice(dependencies)(...storeApi),
    ...createGpsSlice(dependencies)(...storeApi),
    ...createNetworkSlice(dependencies)(...storeApi),
    ...createSessionSlice(dependencies)(...storeApi),
    ...createSettingsSlice(dependencies)(...storeApi),
    ...createSyncSlice(dependencies)(...storeApi),
  }));
}

/**
 * Returns the one store of `platform`. Android mounts the app again in the same process when it recreates the activity,
 * and a second store would use the open SQLite connection without the first one's mutex.
 */
export function getAppStore(platform: DevicePlatform): AppStore {
  const store = storesByPlatform.get(platform) ?? createAppStore({ platform });
  storesByPlatform.set(platform, store);
  return store;
}
