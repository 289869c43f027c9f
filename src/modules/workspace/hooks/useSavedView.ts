import { useAccount, useAccountQuery } from '../../../store/hooks';
import type { Project } from '../../../types/domain';
import type { Bounds } from '../../../utils/bounds';

interface SavedView {
  /** Where the user left the map, or else the project's extent; undefined while it loads. */
  initialBounds: Bounds | undefined;
  saveBounds(bounds: Bounds): void;
}

export function useSavedView(project: Project): SavedView {
  const { keyValues } = useAccount().services;
  const storageKey = `mapView/${project.id}`;
  const { data: initialBounds } = useAccountQuery(
    [storageKey],
    async () => (await keyValues.get<Bounds>(storageKey)) ?? project.extent,
    { staleTime: 'static' },
  );
  return { initialBounds, saveBounds: (bounds) => void keyValues.set(storageKey, bounds).catch(console.warn) };
}
