import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import type { Account } from '../modules/auth/types';
import { AccountContext } from '../store/contexts';

interface AccountProviderProps {
  account: Account;
  children: ReactNode;
}

/** Gives screens the account and a query cache of its own, refreshed whenever its stored data changes. */
export default function AccountProvider({ account, children }: AccountProviderProps) {
  const [queryClient] = useState(createQueryClient);
  const { changes } = account.services;

  useEffect(() => changes.subscribe(() => void queryClient.invalidateQueries()), [changes, queryClient]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>
        {/* Portals render under their host, so this one lets sheets and dialogs read the account. */}
        <Portal.Host>{children}</Portal.Host>
      </QueryClientProvider>
    </AccountContext>
  );
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries read SQLite: they work offline, and a result that no screen shows is cheaper to read again than to keep.
      queries: { networkMode: 'always', retry: false, gcTime: 0, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
