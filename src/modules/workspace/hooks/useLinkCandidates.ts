import { useMemo } from 'react';

import { useAccountQuery } from '../../../store/hooks';
import type { Geometry, Layer } from '../../../types/domain';
import { computeBounds, getBoundsCenter, getOutline } from '../../../utils/bounds';
import { computeDistance } from '../../../utils/geodesy';
import type { ObjectFilter, ObjectSummary } from '../../map/types';
import { computeGeometryDistance } from '../../map/utils/geometryDistance';
import type { LinkCandidate } from '../../relations/components/LinkCandidateList';

export const NEARBY_RADIUS_METERS = 200;
const MAX_NEARBY_COUNT = 15;

interface LinkCandidates {
  /** Limits the map to the layers that `layer` may link to. */
  filter: ObjectFilter;
  /** Nearest first; undefined while loading. */
  nearbyCandidates: LinkCandidate[] | undefined;
  toCandidates: (objects: ObjectSummary[]) => LinkCandidate[];
}

/** Finds what the object `objectId` of `layer`, located at `geometry`, may link to. */
export function useLinkCandidates(layer: Layer, objectId: string, geometry: Geometry): LinkCandidates {
  const { data: layers } = useAccountQuery(['layers', layer.projectId], (services) =>
    services.layers.list(layer.projectId),
  );
  const filter = useMemo(
    () => ({ layers: (layers ?? []).filter(({ id, archived }) => !archived && layer.relationTargets.includes(id)) }),
    [layer, layers],
  );

  const toCandidates = (objects: ObjectSummary[]): LinkCandidate[] =>
    objects.flatMap((object) => {
      const targetLayer = filter.layers.find(({ id }) => id === object.layerId);
      const distanceMeters = computeGeometryDistance(geometry, object.geometry);
      return targetLayer ? [{ ...object, layer: targetLayer, distanceMeters }] : [];
    });

  const { data: nearbyCandidates } = useAccountQuery(
    ['linkCandidates', objectId, geometry],
    async ({ mapQueries }) => {
      const bounds = computeBounds(getOutline(geometry));
      const center = getBoundsCenter(bounds);
      const halfDiagonalMeters = computeDistance(center, [bounds[0], bounds[1]]);
      const objects = await mapQueries.findObjectsNear(filter, center, halfDiagonalMeters + NEARBY_RADIUS_METERS);
      return toCandidates(objects)
        .filter(({ localId, distanceMeters }) => localId !== objectId && distanceMeters <= NEARBY_RADIUS_METERS)
        .sort((first, second) => first.distanceMeters - second.distanceMeters)
        .slice(0, MAX_NEARBY_COUNT);
    },
    { enabled: layers !== undefined },
  );

  return { filter, nearbyCandidates, toCandidates };
}
