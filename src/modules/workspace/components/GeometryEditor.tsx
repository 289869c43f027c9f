import type { Position } from 'geojson';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../../store/hooks';
import type { Geometry, Layer, Project } from '../../../types/domain';
import { computeBounds, expandBounds, getOutline, type Bounds } from '../../../utils/bounds';
import DrawingControls from '../../drawing/components/DrawingControls';
import DrawingOverlay from '../../drawing/components/DrawingOverlay';
import { useDrawingController } from '../../drawing/hooks/useDrawingController';
import { createEditingSession } from '../../drawing/rules/sessionFactories';
import MapControls from '../../map/components/MapControls';
import ProjectMap from '../../map/components/ProjectMap';
import StatusBarScrim from '../../map/components/StatusBarScrim';
import { useMapFrame } from '../../map/hooks/useMapFrame';
import { useVisibleLayers } from '../../map/hooks/useVisibleLayers';
import type { MapCamera, Viewport } from '../../map/types';
import type { PlacedGeometry } from '../../objects/types/objectForm';

const HORIZONTAL_MARGIN_RATIO = 0.4;
/** Leaves room for the top bar and its notice. */
const TOP_MARGIN_RATIO = 1.3;
const BOTTOM_MARGIN_RATIO = 0.5;
const ESTIMATED_PANEL_HEIGHT = 210;

function computeInitialBounds(geometry: Geometry): Bounds {
  const [west, south, east, north] = expandBounds(computeBounds(getOutline(geometry)), HORIZONTAL_MARGIN_RATIO, 0);
  const height = north - south;
  return [west, south - height * BOTTOM_MARGIN_RATIO, east, north + height * TOP_MARGIN_RATIO];
}

interface GeometryEditorProps {
  project: Project;
  layer: Layer;
  objectId: string;
  placement: PlacedGeometry;
  onFinish: (placement: PlacedGeometry) => void;
  onCancel: () => void;
}

/** Edits a copy of an object's geometry on the project's map. It stores nothing. */
export default function GeometryEditor({
  project,
  layer,
  objectId,
  placement,
  onFinish,
  onCancel,
}: GeometryEditorProps) {
  const cameraRef = useRef<MapCamera>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [session, setSession] = useState(() =>
    createEditingSession(layer, placement.geometry, placement.gpsAccuracyMeters),
  );
  const [initialBounds] = useState(() => computeInitialBounds(placement.geometry));
  const mapFrame = useMapFrame(ESTIMATED_PANEL_HEIGHT);
  const layers = useVisibleLayers(project.id);
  const filter = useMemo(() => ({ layers }), [layers]);
  const centerMap = (position: Position): void => cameraRef.current?.centerOn(position);

  const setEditingSession = useAppStore((state) => state.setEditingSession);
  useEffect(() => {
    setEditingSession(session);
    return () => setEditingSession(null);
  }, [session, setEditingSession]);

  const controller = useDrawingController({
    project,
    session,
    editedObjectId: objectId,
    updateSession: setSession,
    centerMap,
    onFinish: ({ geometry, gpsAccuracyMeters }) => onFinish({ geometry, gpsAccuracyMeters }),
    onClose: onCancel,
  });

  return (
    <View testID="geometry-editor" style={styles.screen}>
      <ProjectMap
        ref={cameraRef}
        margins={mapFrame.margins}
        isDimmed
        projectId={project.id}
        filter={filter}
        hiddenObjectId={objectId}
        initialBounds={initialBounds}
        onPress={controller.handleMapPress}
        onViewportChange={controller.handleCameraChange}
        onViewportSettle={setViewport}
      >
        <DrawingOverlay controller={controller} />
      </ProjectMap>
      <StatusBarScrim />
      <DrawingControls controller={controller} mapFrame={mapFrame}>
        <MapControls projectId={project.id} filter={filter} viewport={viewport} onLocate={centerMap} />
      </DrawingControls>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
