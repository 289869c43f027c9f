import { createStore, type StoreApi } from 'zustand';

import { createDrawingSlice } from './drawingSlice';
import { createGpsSlice } from './gpsSlice';
import { createNetworkSlice } from './networkSlice';
import { createSessionSlice } from './sessionSlice';
import { createSettingsSlice } from './settingsSlice';
import { createSyncSlice } from './syncSlice';
import type { AppState, StoreDependencies } from './types';

export type AppStore = StoreApi<AppState>;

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
