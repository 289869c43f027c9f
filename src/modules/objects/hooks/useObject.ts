import type { UseQueryResult } from '@tanstack/react-query';

import { useAccountQuery } from '../../../store/hooks';
import type { FeatureObject } from '../../../types/domain';

/** Reads the current state of an object. The data is null if it does not exist. */
export function useObject(objectId: string): UseQueryResult<FeatureObject | null> {
  return useAccountQuery(['object', objectId], (services) => services.objects.get(objectId));
}
