import type { FeatureObject, Layer } from '../../../types/domain';

export type LinkRejection = 'selfLink' | 'duplicateLink' | 'layerNotAllowed';

export interface LinkSource {
  objectId: string;
  layer: Pick<Layer, 'relationTargets'>;
  /** The objects already linked to `objectId`, in either direction. */
  linkedObjectIds: string[];
}

/** Returns the reason that `source` cannot be linked to `target`, or null if it can. */
export function getLinkRejection(
  source: LinkSource,
  target: Pick<FeatureObject, 'localId' | 'layerId'>,
): LinkRejection | null {
  if (target.localId === source.objectId) return 'selfLink';
  if (source.linkedObjectIds.includes(target.localId)) return 'duplicateLink';
  if (!source.layer.relationTargets.includes(target.layerId)) return 'layerNotAllowed';
  return null;
}
