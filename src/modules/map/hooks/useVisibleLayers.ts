import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount, useAccountQuery } from '../../../store/hooks';
import type { Layer } from '../../../types/domain';

const NO_LAYERS: Layer[] = [];

interface LayerVisibility {
  /** The layers that the office has not removed; undefined while they load. */
  layers: Layer[] | undefined;
  visibleLayers: Layer[];
  setLayerVisible(layerId: string, isVisible: boolean): void;
}

/** Returns the project's layers and the user's stored choice of which ones the map shows. */
export function useLayerVisibility(projectId: string): LayerVisibility {
  const { services } = useAccount();
  const queryClient = useQueryClient();
  const storageKey = `hiddenLayers/${projectId}`;
  const layers = useAccountQuery(['activeLayers', projectId], async () =>
    (await services.layers.list(projectId)).filter((layer) => !layer.archived),
  ).data;
  const hiddenIds = useAccountQuery(
    [storageKey],
    async () => (await services.keyValues.get<string[]>(storageKey)) ?? [],
  ).data;

  const visibleLayers = useMemo(
    () => (layers && hiddenIds ? layers.filter((layer) => !hiddenIds.includes(layer.id)) : NO_LAYERS),
    [layers, hiddenIds],
  );

  const setLayerVisible = (layerId: string, isVisible: boolean) => {
    const otherIds = (queryClient.getQueryData<string[]>([storageKey]) ?? []).filter((id) => id !== layerId);
    const nextIds = isVisible ? otherIds : [...otherIds, layerId];
    void queryClient.cancelQueries({ queryKey: [storageKey] });
    queryClient.setQueryData([storageKey], nextIds);
    services.keyValues.set(storageKey, nextIds).catch(console.warn);
  };

  return { layers, visibleLayers, setLayerVisible };
}

export function useVisibleLayers(projectId: string): Layer[] {
  return useLayerVisibility(projectId).visibleLayers;
}
