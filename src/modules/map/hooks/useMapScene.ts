import { keepPreviousData } from '@tanstack/react-query';

import { useAccountQuery } from '../../../store/hooks';
import type { MapScene, ObjectFilter, Viewport } from '../types';

const EMPTY_SCENE: MapScene = { shapes: [], points: [], clusters: [], hasOmittedShapes: false };

interface SceneResult {
  scene: MapScene;
  hasFailed: boolean;
  retry(): void;
}

/** Returns the part of a query key that identifies `filter`. */
export function getFilterKey({ layers, syncState, choices }: ObjectFilter): unknown[] {
  return [layers.map((layer) => [layer.id, layer.color]), syncState, choices];
}

/** Returns what to draw in `viewport`. The previous scene stays until the next one is read. */
export function useMapScene(filter: ObjectFilter, viewport: Viewport | null): SceneResult {
  const { data, isError, refetch } = useAccountQuery(
    ['mapScene', getFilterKey(filter), viewport?.bounds],
    async (services) => (viewport ? services.mapQueries.getScene(filter, viewport) : EMPTY_SCENE),
    { placeholderData: keepPreviousData },
  );
  return { scene: data ?? EMPTY_SCENE, hasFailed: isError, retry: () => void refetch() };
}
