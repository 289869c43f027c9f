import { useAccountQuery } from '../../../store/hooks';
import type { Layer } from '../../../types/domain';

/** Returns the stored layer, or undefined while it or `layerId` loads. */
export function useLayer(layerId: string | undefined): Layer | undefined {
  const query = useAccountQuery(['layer', layerId], async (services) =>
    layerId ? services.layers.get(layerId) : null,
  );
  return query.data ?? undefined;
}
