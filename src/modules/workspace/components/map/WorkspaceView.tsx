import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../../../config/theme';
import type { Project } from '../../../../types/domain';
import DrawingControls from '../../../drawing/components/DrawingControls';
import DrawingOverlay from '../../../drawing/components/DrawingOverlay';
import { useWorkspaceDrawing } from '../../../drawing/hooks/useWorkspaceDrawing';
import MapControls from '../../../map/components/MapControls';
import ProjectMap from '../../../map/components/ProjectMap';
import StatusBarScrim from '../../../map/components/StatusBarScrim';
import { useMapFrame } from '../../../map/hooks/useMapFrame';
import type { Viewport } from '../../../map/types';
import { STREET_ZOOM } from '../../../map/utils/viewport';
import { useSavedView } from '../../hooks/useSavedView';
import { useWorkspace } from '../../hooks/useWorkspace';
import BrowsingControls from './BrowsingControls';
import FocusCards from './FocusCards';
import FocusLayer from './FocusLayer';

interface WorkspaceViewProps {
  project: Project;
}

/** The project's map, under the controls for browsing or for drawing. */
export default function WorkspaceView({ project }: WorkspaceViewProps) {
  const navigation = useNavigation();
  const [workspace, cameraRef] = useWorkspace(project);
  const { initialBounds, saveBounds } = useSavedView(project);
  const mapFrame = useMapFrame();
  const drawing = useWorkspaceDrawing({
    project,
    centerMap: (position) => cameraRef.current?.centerOn(position),
    onFinish: (finishedDrawing) => navigation.navigate('ObjectForm', { mode: 'create', ...finishedDrawing }),
  });

  const handleViewportSettle = (viewport: Viewport) => {
    workspace.setViewport(viewport);
    saveBounds(viewport.bounds);
  };

  const mapControls = (
    <MapControls
      projectId={project.id}
      filter={workspace.mapFilter}
      viewport={workspace.viewport}
      onLocate={(position) => cameraRef.current?.centerOn(position, STREET_ZOOM)}
    >
      {!drawing.isActive && <FocusCards focus={workspace.focus} />}
    </MapControls>
  );

  return (
    <View style={styles.screen}>
      {initialBounds && (
        <ProjectMap
          ref={cameraRef}
          margins={mapFrame.margins}
          projectId={project.id}
          initialBounds={initialBounds}
          filter={workspace.mapFilter}
          isDimmed={drawing.isActive}
          onPress={drawing.isActive ? drawing.handleMapPress : undefined}
          onObjectsPress={drawing.isActive ? undefined : workspace.handleObjectsPress}
          onViewportChange={drawing.handleCameraChange}
          onViewportSettle={handleViewportSettle}
        >
          <FocusLayer focus={workspace.focus} />
          {drawing.isActive && <DrawingOverlay controller={drawing} />}
        </ProjectMap>
      )}
      <StatusBarScrim />
      {drawing.isActive ? (
        <DrawingControls controller={drawing} mapFrame={mapFrame}>
          {mapControls}
        </DrawingControls>
      ) : (
        <BrowsingControls workspace={workspace} mapFrame={mapFrame}>
          {mapControls}
        </BrowsingControls>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.control },
});
