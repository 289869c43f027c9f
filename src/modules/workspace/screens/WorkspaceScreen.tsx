import type { RootScreenProps } from '../../../types/navigation';
import { useProject } from '../../common/hooks/useProject';
import WorkspaceView from '../components/map/WorkspaceView';

export default function WorkspaceScreen({ route }: RootScreenProps<'Workspace'>) {
  const project = useProject(route.params.projectId);
  return project ? <WorkspaceView key={project.id} project={project} /> : null;
}
