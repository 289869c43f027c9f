import { useAccountQuery } from '../../../store/hooks';
import type { Project } from '../../../types/domain';

/** Returns the stored project, or undefined while it loads. */
export function useProject(projectId: string): Project | undefined {
  return useAccountQuery(['project', projectId], (services) => services.projects.get(projectId)).data ?? undefined;
}
