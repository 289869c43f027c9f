import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAccount, useAccountQuery, useAppStore } from '../../../store/hooks';

/** Returns the stored projects at once, and refreshes them from the server whenever the device comes online. */
export function useProjectList() {
  const { services } = useAccount();
  const isOnline = useAppStore((state) => state.isOnline);
  const [isPullRefreshing, setIsPullRefreshing] = useState(false);
  const listQuery = useAccountQuery(['projects'], ({ projects }) => projects.list());
  const countsQuery = useAccountQuery(['pendingCountsByProject'], ({ pendingChanges }) =>
    pendingChanges.getCountsByProject(),
  );
  const {
    mutate: refresh,
    status,
    error,
  } = useMutation({
    mutationFn: async () => {
      await services.projects.refresh();
      await listQuery.refetch();
    },
    onSettled: () => setIsPullRefreshing(false),
  });

  useEffect(() => {
    if (isOnline) refresh();
  }, [isOnline, refresh]);

  // An empty stored list says nothing until the server has answered.
  const isAwaitingServer = isOnline && listQuery.data?.length === 0 && (status === 'idle' || status === 'pending');

  return {
    projects: isAwaitingServer ? undefined : listQuery.data,
    pendingCounts: countsQuery.data ?? {},
    error: listQuery.error ?? (isOnline ? error : null),
    isPullRefreshing,
    refresh: () => {
      setIsPullRefreshing(true);
      refresh();
    },
  };
}
