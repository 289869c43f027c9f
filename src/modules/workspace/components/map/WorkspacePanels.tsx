import { getBoundsCenter } from '../../../../utils/bounds';
import type { Workspace, WorkspacePanel } from '../../hooks/useWorkspace';
import AddressSearch from '../address/AddressSearch';
import ObjectList from '../objectList/ObjectList';
import LayerChooserSheet from './LayerChooserSheet';
import LayersSheet from './LayersSheet';
import TappedObjectsSheet from './TappedObjectsSheet';

interface WorkspacePanelsProps {
  workspace: Workspace;
  panel: WorkspacePanel;
}

/** The open sheet or search page. Every choice in it also closes it. */
export default function WorkspacePanels({ workspace, panel }: WorkspacePanelsProps) {
  const { project, layers, focus } = workspace;
  const handleClose = () => workspace.setPanel(null);

  function wrapWithPanelClose<Args extends unknown[]>(action: (...args: Args) => void): (...args: Args) => void {
    return (...args) => {
      handleClose();
      action(...args);
    };
  }

  switch (panel.kind) {
    case 'layers':
      return (
        <LayersSheet
          projectId={project.id}
          onMeasure={wrapWithPanelClose(workspace.startMeasuring)}
          onShowProject={wrapWithPanelClose(workspace.showProject)}
          onClose={handleClose}
        />
      );
    case 'layerChooser':
      return (
        <LayerChooserSheet
          layers={layers}
          onChoose={wrapWithPanelClose(workspace.startDrawing)}
          onClose={handleClose}
        />
      );
    case 'tappedObjects':
      return (
        <TappedObjectsSheet
          objects={panel.objects}
          layers={layers}
          onChoose={wrapWithPanelClose((object) => focus.selectObject(object.localId, panel.position))}
          onClose={handleClose}
        />
      );
    case 'objectList':
      return (
        <ObjectList
          layers={layers}
          filter={workspace.listFilter}
          mapCenter={workspace.viewport?.center ?? getBoundsCenter(project.extent)}
          onChangeFilter={workspace.setListFilter}
          onChoose={wrapWithPanelClose(focus.selectObject)}
          onClose={handleClose}
        />
      );
    case 'addressSearch':
      return <AddressSearch onChoose={wrapWithPanelClose(focus.showAddress)} onClose={handleClose} />;
  }
}
