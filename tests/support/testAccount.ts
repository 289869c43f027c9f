import { createAccountServices } from '../../src/services/createAccountServices';
import { buildApiSession, buildBasemap, buildServerProject, LAYERS, PNG_BYTES, PROJECT_ID } from './apiBuilders';
import { createNodePlatform } from './nodePlatform';

/**
 * Returns the services of an account on real SQLite, which lists the project `PROJECT_ID`. The API's reads are Jest
 * spies that serve the given data. The caller closes the services.
 */
export async function openTestAccount(platform, { project = {}, layers = LAYERS, objects = [], relations = [] }) {
  const { user, token } = buildApiSession();
  const callbacks = { onUnauthorized: jest.fn(), onLicenceRefused: jest.fn() };
  const services = await createAccountServices({ platform, accountId: user.id, token, ...callbacks });

  const { api } = services;
  jest.spyOn(api, 'listProjects').mockResolvedValue([buildServerProject(project)]);
  jest.spyOn(api, 'getSchema').mockResolvedValue({ epoch: 'epoch-1', layers });
  jest.spyOn(api, 'getObjectPage').mockResolvedValue({ objects, relations, nextCursor: '1', hasMore: false });
  jest.spyOn(api, 'getBasemap').mockResolvedValue(buildBasemap());
  jest.spyOn(api, 'getTile').mockResolvedValue(PNG_BYTES);
  await services.projects.refresh();
  return services;
}

const openAccounts = [];

afterEach(async () => {
  for (const { services, platform } of openAccounts.splice(0)) {
    await services.close();
    await platform.dispose();
  }
});

/** Returns the services of an account that has downloaded `objects`, for tests without React. */
export async function createServicesWithObjects(objects) {
  const platform = createNodePlatform();
  const services = await openTestAccount(platform, { objects });
  openAccounts.push({ services, platform });
  await services.projectData.download(PROJECT_ID, {});
  return services;
}

/** Saves `object`, given in the API's shape, as a change of the user. */
export function saveObject(services, { serverId, ...content }) {
  return services.objects.save({ ...content, localId: serverId, projectId: PROJECT_ID });
}
