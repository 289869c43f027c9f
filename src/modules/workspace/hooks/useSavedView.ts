import { useAccount, useAccountQuery } from '../../../store/hooks';
import type { Project } from '../../../types/domain';
import { expandBounds, type Bounds } from '../../../utils/bounds';

/** Keeps the middle fifth of the height, so that the width gives the zoom whatever panel shortens the map. */
const LATITUDE_MARGIN_RATIO = -0.4;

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
  const saveBounds = (bounds: Bounds): void => {
    keyValues.set(storageKey, expandBounds(bounds, 0, LATITUDE_MARGIN_RATIO)).catch(console.warn);
  };
  return { initialBounds, saveBounds };
}
