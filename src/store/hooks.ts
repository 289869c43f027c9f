import { useQuery, type QueryKey, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useContext, type Context } from 'react';
import { useStore } from 'zustand';

import type { Account } from '../modules/auth/types';
import type { DevicePlatform } from '../platform/types';
import type { AccountServices } from '../services/createAccountServices';
import { AccountContext, PlatformContext, StoreContext } from './contexts';
import type { AppStore } from './createAppStore';
import type { AppState } from './types';

export function useAppStoreApi(): AppStore {
  return useRequiredContext(StoreContext, 'StoreContext');
}

export function useAppStore<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useAppStoreApi(), selector);
}

export function usePlatform(): DevicePlatform {
  return useRequiredContext(PlatformContext, 'PlatformContext');
}

/** Returns the signed-in account. Only screens behind the authentication guard may call it. */
export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

/** Returns whether editing is blocked because the last known licence has expired. */
export function useIsReadOnly(): boolean {
  return useAppStore((state) => state.isReadOnly);
}

/** Returns whether the screens crashed again after a restart, so that reopening recovered work may be the cause. */
export function useIsCrashLooping(): boolean {
  return useAppStore((state) => state.crashCount > 1);
}

/** Reads through the account's services, and reads again whenever its stored data changes. */
export function useAccountQuery<Data>(
  queryKey: QueryKey,
  read: (services: AccountServices) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Data> {
  const { services } = useAccount();
  return useQuery({ ...options, queryKey, queryFn: () => read(services) });
}

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}
