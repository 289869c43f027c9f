import { useAccountQuery } from '../../../store/hooks';
import type { FeatureObject, Layer } from '../../../types/domain';
import { useLayer } from '../../objects/hooks/useLayer';

export interface MapObject {
  object: FeatureObject;
  layer: Layer;
}

/** Returns an object with its layer, or null while it loads and once it is deleted. */
export function useMapObject(objectId: string | null): MapObject | null {
  const { data: object } = useAccountQuery(['object', objectId], async (services) =>
    objectId === null ? null : services.objects.get(objectId),
  );
  const layer = useLayer(object?.layerId);
  return object && object.syncState !== 'deleted' && layer ? { object, layer } : null;
}
