import { type AxiosAdapter, AxiosError, getAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { NetworkStatus } from '../../../src/platform/types';
import { useDeviceState } from './deviceState';

const xhrAdapter = getAdapter('xhr');

function assertOnline(config: InternalAxiosRequestConfig): void {
  if (!useDeviceState.getState().isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/** In airplane mode no request leaves, and the response of a request in flight is lost. */
export const httpAdapter: AxiosAdapter = async (config) => {
  assertOnline(config);
  return xhrAdapter(config).finally(() => assertOnline(config));
};

export const networkStatus: NetworkStatus = {
  subscribe(listener) {
    listener(useDeviceState.getState().isOnline);
    return useDeviceState.subscribe((state, previousState) => {
      if (state.isOnline !== previousState.isOnline) listener(state.isOnline);
    });
  },
};
