import type { Position } from 'geojson';
import { useMemo } from 'react';

import { useAccountQuery } from '../../../store/hooks';
import type { Layer } from '../../../types/domain';
import { computeDistance } from '../../../utils/geodesy';
import type { ObjectFilter, ObjectSummary } from '../../map/types';
import { findNearestPosition } from '../../map/utils/geometryDistance';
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

/** Finds what the object `objectId` of `layer`, located at `origin`, may link to. */
export function useLinkCandidates(layer: Layer, objectId: string, origin: Position): LinkCandidates {
  const { data: layers } = useAccountQuery(['layers', layer.projectId], (services) =>
    services.layers.list(layer.projectId),
  );
  const filter = useMemo(
    () => ({ layers: (layers ?? []).filter(({ id, archived }) => !archived && layer.relationTargets.includes(id)) }),
    [layer, layers],
  );
  const { data: nearbyObjects } = useAccountQuery(
    ['linkCandidates', objectId, origin],
    (services) => services.mapQueries.findObjectsNear(filter, origin, NEARBY_RADIUS_METERS),
    { enabled: layers !== undefined },
  );

  const toCandidates = (objects: ObjectSummary[]): LinkCandidate[] =>
    objects.flatMap((object) => {
      const targetLayer = filter.layers.find(({ id }) => id === object.layerId);
      const distanceMeters = computeDistance(origin, findNearestPosition(object.geometry, origin));
      return targetLayer ? [{ ...object, layer: targetLayer, distanceMeters }] : [];
    });

  const nearbyCandidates =
    nearbyObjects &&
    toCandidates(
      nearbyObjects
        .filter(({ localId }) => localId !== objectId)
        .sort((first, second) => first.distanceMeters - second.distanceMeters)
        .slice(0, MAX_NEARBY_COUNT),
    );

  return { filter, nearbyCandidates, toCandidates };
}
