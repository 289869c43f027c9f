import { useAccountQuery } from '../../../store/hooks';

/** Returns each granted project with its cached team status, which is null until it is first fetched. */
export function useTeamStatuses() {
  return useAccountQuery(['teamStatuses'], async ({ projects, teamStatus }) => {
    const grantedProjects = (await projects.list()).filter((project) => project.hasAccess);
    return Promise.all(
      grantedProjects.map(async (project) => ({ project, status: await teamStatus.getCached(project.id) })),
    );
  });
}
