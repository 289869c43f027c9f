import { createAccountServices } from '../../src/services/createAccountServices';
import { buildServerLayers, buildServerObject, buildServerProject, PROJECT_ID } from './apiBuilders';
import { createNodePlatform } from './nodePlatform';
import { buildPolygon, buildLine, buildPoint } from './mapGeometry';

export const LAYERS = buildServerLayers();
export const [HYDRANTS, PIPES, ZONES] = LAYERS;

const openAccounts = [];

afterEach(async () => {
  for (const { services, platform } of openAccounts.splice(0)) {
    await services.close();
    await platform.dispose();
  }
});

export function buildHydrant(code, offset, attributes = {}) {
  return buildServerObject({ geometry: buildPoint(offset), attributes: { code, ...attributes } });
}

export function buildPipe(code, ...offsets) {
  return buildServerObject({ layerId: PIPES.id, geometry: buildLine(...offsets), attributes: { code } });
}

export function buildZone(code, ...squares) {
  return buildServerObject({ layerId: ZONES.id, geometry: buildPolygon(...squares), attributes: { code } });
}

/** Returns the services of an account that has downloaded `objects`, on real SQLite and without React. */
export async function createServicesWithObjects(objects) {
  const platform = createNodePlatform();
  const callbacks = { onUnauthorized: jest.fn(), onLicenceRefused: jest.fn() };
  const services = await createAccountServices({ platform, accountId: 'user-1', token: 'token', ...callbacks });
  openAccounts.push({ services, platform });
  jest.spyOn(services.api, 'listProjects').mockResolvedValue([buildServerProject()]);
  jest.spyOn(services.api, 'getSchema').mockResolvedValue({ epoch: 'epoch-1', layers: LAYERS });
  jest
    .spyOn(services.api, 'getObjectPage')
    .mockResolvedValue({ objects, relations: [], nextCursor: '1', hasMore: false });
  await services.projects.refresh();
  await services.projectData.download(PROJECT_ID, {});
  return services;
}

/** Saves `object`, as the builders above return it, as a change of the user. */
export function saveObject(services, { serverId, ...content }) {
  return services.objects.save({ ...content, localId: serverId, projectId: PROJECT_ID });
}
