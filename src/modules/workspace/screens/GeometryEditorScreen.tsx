import type { RootScreenProps } from '../../../types/navigation';
import { useProject } from '../../common/hooks/useProject';
import { useLayer } from '../../objects/hooks/useLayer';
import GeometryEditor from '../components/GeometryEditor';

/** Opens above the form, which stays mounted and so keeps its typed values. */
export default function GeometryEditorScreen({ navigation, route }: RootScreenProps<'GeometryEditor'>) {
  const { projectId, layerId, objectId, geometry, gpsAccuracyMeters } = route.params;
  const project = useProject(projectId);
  const layer = useLayer(layerId);
  if (!project || !layer) return null;

  return (
    <GeometryEditor
      project={project}
      layer={layer}
      objectId={objectId}
      placement={{ geometry, gpsAccuracyMeters }}
      onFinish={(editedGeometry) => navigation.popTo('ObjectForm', { editedGeometry }, { merge: true })}
      onCancel={navigation.goBack}
    />
  );
}
