import { keepPreviousData } from '@tanstack/react-query';
import type { Position } from 'geojson';
import { useState } from 'react';

import { useAccountQuery } from '../../../store/hooks';
import { getFilterKey } from '../../map/hooks/useMapScene';
import type { NearbyObject, ObjectFilter } from '../../map/types';

const PAGE_SIZE = 30;

interface ObjectSearchResult {
  /** Undefined until the first page is read. The previous result stays while the user types. */
  objects: NearbyObject[] | undefined;
  failure: { error: unknown; onRetry: () => void } | null;
  loadNextPage(): void;
}

export function useObjectSearch(filter: ObjectFilter, text: string, origin: Position): ObjectSearchResult {
  const searchKey = JSON.stringify([getFilterKey(filter), text, origin]);
  const [pagination, setPagination] = useState({ searchKey, limit: PAGE_SIZE });
  const limit = pagination.searchKey === searchKey ? pagination.limit : PAGE_SIZE;
  const { data, error, refetch } = useAccountQuery(
    ['objectSearch', searchKey, limit],
    (services) => services.mapQueries.searchObjects(filter, { text, origin, limit }),
    { placeholderData: keepPreviousData },
  );

  return {
    objects: data,
    failure: error && { error, onRetry: () => void refetch() },
    loadNextPage: () => {
      if (data?.length === limit) setPagination({ searchKey, limit: limit + PAGE_SIZE });
    },
  };
}
