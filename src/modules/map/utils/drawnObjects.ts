import type { MapScene, ObjectSummary } from '../types';

/** Drops the objects that `scene` clusters or omits, so that a tap selects only what the user can see. */
export function filterDrawnObjects(objects: ObjectSummary[], scene: MapScene): ObjectSummary[] {
  const drawnIds = new Set([...scene.points, ...scene.shapes].map((object) => object.localId));
  return objects.filter(({ localId, geometry }) => {
    const mayBeHidden = geometry.type === 'Point' ? scene.clusters.length > 0 : scene.hasOmittedShapes;
    return !mayBeHidden || drawnIds.has(localId);
  });
}
