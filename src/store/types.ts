import type { StateCreator } from 'zustand';

import type { DevicePlatform } from '../platform/types';
import type { DrawingSlice } from './drawingSlice';
import type { GpsSlice } from './gpsSlice';
import type { NetworkSlice } from './networkSlice';
import type { SessionSlice } from './sessionSlice';
import type { SettingsSlice } from './settingsSlice';
import type { SyncSlice } from './syncSlice';

export type AppState = DrawingSlice & GpsSlice & NetworkSlice & SessionSlice & SettingsSlice & SyncSlice;

export interface StoreDependencies {
  platform: DevicePlatform;
}

export type SliceCreator<Slice> = (dependencies: StoreDependencies) => StateCreator<AppState, [], [], Slice>;
