import { createContext } from 'react';

import type { Account } from '../modules/auth/types';
import type { DevicePlatform } from '../platform/types';
import type { AppStore } from './createAppStore';

export const StoreContext = createContext<AppStore | null>(null);
export const PlatformContext = createContext<DevicePlatform | null>(null);
export const AccountContext = createContext<Account | null>(null);
