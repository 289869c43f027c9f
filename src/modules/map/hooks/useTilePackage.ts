import { useAccountQuery } from '../../../store/hooks';
import type { TilePackage } from '../../../types/domain';

/** Returns the project's downloaded map: null if it has none, and undefined while it loads. */
export function useTilePackage(projectId: string): TilePackage | null | undefined {
  return useAccountQuery(['tilePackage', projectId], (services) => services.tilePackages.get(projectId)).data;
}
