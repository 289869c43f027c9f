import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '../types';

export function createNetworkStatus(): NetworkStatus {
  // NetInfo would otherwise poll a Google address on iOS. It has to be configured before any subscription.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // An unknown state counts as online, so that a request decides.
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
