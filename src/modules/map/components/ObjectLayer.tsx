import { Fragment, memo } from 'react';

import { BADGE_IMAGES, CLUSTER_BADGE_IMAGES, getClusterImage } from '../markerImages';
import type { MapScene } from '../types';
import { findNearestPosition, getGeometryCenter } from '../utils/geometryDistance';
import GeometryShape from './GeometryShape';
import ImageMarker, { MARKER_Z_INDEXES } from './ImageMarker';

const DIMMED_OPACITY = 0.55;

interface ObjectLayerProps {
  scene: MapScene;
  hiddenObjectId?: string;
  isDimmed?: boolean;
  isOverview: boolean;
}

/** The objects and clusters of a scene. Unsent changes carry a badge, and their lines are dashed. */
export default memo(function ObjectLayer({ scene, hiddenObjectId, isDimmed = false, isOverview }: ObjectLayerProps) {
  const opacity = isDimmed ? DIMMED_OPACITY : 1;
  const objects = [...scene.shapes, ...scene.points].filter((object) => object.localId !== hiddenObjectId);

  return (
    <>
      {objects.map(({ localId, geometry, color, badge }) => (
        <Fragment key={localId}>
          <GeometryShape
            geometry={geometry}
            color={color}
            isDashed={badge !== null}
            isThin={isOverview}
            opacity={opacity}
          />
          {badge && (
            <ImageMarker
              testID={`${badge}-badge`}
              position={findNearestPosition(geometry, getGeometryCenter(geometry))}
              image={BADGE_IMAGES[badge]}
              opacity={opacity}
              zIndex={MARKER_Z_INDEXES.badge}
            />
          )}
        </Fragment>
      ))}
      {scene.clusters.map(({ key, position, objectCount, badge }) => (
        <Fragment key={key}>
          <ImageMarker
            testID="cluster-marker"
            position={position}
            image={getClusterImage(objectCount)}
            opacity={opacity}
            zIndex={MARKER_Z_INDEXES.cluster}
          />
          {badge && (
            <ImageMarker
              testID={`${badge}-badge`}
              position={position}
              image={CLUSTER_BADGE_IMAGES[badge]}
              opacity={opacity}
              zIndex={MARKER_Z_INDEXES.badge}
            />
          )}
        </Fragment>
      ))}
    </>
  );
});
