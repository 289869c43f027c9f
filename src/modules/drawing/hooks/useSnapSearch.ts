import type { Position } from 'geojson';

import { useAccount, useAppStore } from '../../../store/hooks';
import type { Geometry } from '../../../types/domain';
import { useVisibleLayers } from '../../map/hooks/useVisibleLayers';
import { findSnapTarget, getClosingPosition, getSnapRadiusMeters, type SnapTarget } from '../rules/snapping';
import type { DrawingControllerOptions } from '../types/drawingController';

type SnapScope = Pick<DrawingControllerOptions, 'project' | 'session' | 'editedObjectId'>;
type SnapSearch = (position: Position, metersPerPoint: number) => Promise<SnapTarget | null>;

/** Returns a search for the snap target near a position. It finds none while snapping is switched off. */
export function useSnapSearch({ project, session, editedObjectId }: SnapScope): SnapSearch {
  const { services } = useAccount();
  const layers = useVisibleLayers(project.id);
  const isSnappingEnabled = useAppStore((state) => state.settings.isSnappingEnabled);

  return async (position, metersPerPoint) => {
    if (!isSnappingEnabled || !session) return null;
    const radiusMeters = getSnapRadiusMeters(metersPerPoint);
    const objects = await services.mapQueries.findObjectsNear({ layers }, position, radiusMeters);
    const geometries: Geometry[] = objects
      .filter((object) => object.localId !== editedObjectId)
      .map((object) => object.geometry);
    const closingPosition = getClosingPosition(session);
    if (closingPosition) geometries.push({ type: 'Point', coordinates: closingPosition });
    return findSnapTarget(position, geometries, radiusMeters);
  };
}
