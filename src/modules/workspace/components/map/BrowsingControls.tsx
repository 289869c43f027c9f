import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { doBoundsIntersect } from '../../../../utils/bounds';
import { useBackButton } from '../../../common/hooks/useBackButton';
import type { MapFrame } from '../../../map/hooks/useMapFrame';
import ObjectSheet from '../../../objects/components/ObjectSheet';
import type { Workspace } from '../../hooks/useWorkspace';
import { isFilterActive, NO_FILTER } from '../../utils/listFilter';
import StatusNotices from './StatusNotices';
import Toolbar from './Toolbar';
import TopBar from './TopBar';
import WorkspacePanels from './WorkspacePanels';

interface BrowsingControlsProps {
  workspace: Workspace;
  mapFrame: MapFrame;
  /** The map's own controls, shown just above the toolbar. */
  children: ReactNode;
}

/** Everything over the map while nothing is being drawn. */
export default function BrowsingControls({ workspace, mapFrame, children }: BrowsingControlsProps) {
  const navigation = useNavigation();
  const { project, focus, viewport, panel, setPanel } = workspace;
  const { selectedObjectId, navigationTarget, address } = focus;
  const isCovered = panel !== null || selectedObjectId !== null;
  useBackButton(
    !isCovered && (address ?? navigationTarget) !== null,
    address ? focus.clearAddress : focus.stopNavigation,
  );

  return (
    <>
      <View aria-hidden={panel !== null} style={styles.frame}>
        <TopBar
          title={project.name}
          onBack={selectedObjectId ? focus.clearSelection : navigation.goBack}
          onOpenLayers={() => setPanel({ kind: 'layers' })}
          onOpenObjectList={() => setPanel({ kind: 'objectList' })}
        >
          {!selectedObjectId && (
            <StatusNotices
              isFiltered={isFilterActive(workspace.listFilter)}
              isOutsideProject={viewport !== null && !doBoundsIntersect(viewport.bounds, project.extent)}
              onClearFilter={() => workspace.setListFilter(NO_FILTER)}
              onShowProject={workspace.showProject}
            />
          )}
        </TopBar>
        <View aria-hidden={isCovered} style={styles.bottom}>
          {children}
          <Toolbar
            projectId={project.id}
            onLayout={mapFrame.handlePanelLayout}
            onAdd={() => setPanel({ kind: 'layerChooser' })}
            onSearchAddress={() => setPanel({ kind: 'addressSearch' })}
            onSync={() => navigation.navigate('SyncCenter')}
          />
        </View>
      </View>
      {panel && <WorkspacePanels workspace={workspace} panel={panel} />}
      {!panel && selectedObjectId && (
        <ObjectSheet
          objectId={selectedObjectId}
          onClose={focus.clearSelection}
          onSelectObject={focus.selectObject}
          onStartNavigation={focus.startNavigation}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, justifyContent: 'space-between', pointerEvents: 'box-none' },
  bottom: { pointerEvents: 'box-none' },
});
