import type { Unsubscribe } from '../platform/types';
import type { SliceCreator } from './types';

export interface NetworkSlice {
  isOnline: boolean;
  watchNetwork(): Unsubscribe;
}

export const createNetworkSlice: SliceCreator<NetworkSlice> =
  ({ platform }) =>
  (set) => ({
    isOnline: true,
    watchNetwork: () => platform.networkStatus.subscribe((isOnline) => set({ isOnline })),
  });
