import { buildHydrant, buildPipe, HYDRANTS, PIPES } from '../../../../tests/support/apiBuilders';
import { buildPosition } from '../../../../tests/support/geometryBuilders';
import { createServicesWithObjects, saveObject } from '../../../../tests/support/testAccount';
import { createViewport } from '../utils/viewport';

const WALL_FILTER = { layers: [HYDRANTS], choices: { kind: 'wall' } };

function getScene(services, filter, zoom = 12) {
  return services.mapQueries.getScene(filter, createViewport(buildPosition(0, 0), zoom, { width: 390, height: 844 }));
}

async function countPoints(services, filter) {
  const { points, clusters } = await getScene(services, filter);
  return clusters.reduce((sum, cluster) => sum + cluster.objectCount, points.length);
}

function buildHydrantsOfKinds(...kinds) {
  return kinds.map((kind, index) => buildHydrant(`H-${index}`, [index, 0], { kind }));
}

async function addChoiceField(services, layer, key) {
  const layers = [{ ...layer, fields: [...layer.fields, { key, type: 'choice' }] }];
  services.api.getSchema.mockResolvedValue({ epoch: 'epoch-1', layers });
  services.api.getObjectPage.mockResolvedValue({ objects: [], relations: [], nextCursor: '2', hasMore: false });
  await services.projectData.download(layer.projectId);
}

test('counts an edited object under its new option only', async () => {
  const hydrants = buildHydrantsOfKinds('wall', 'wall', 'wall', 'pillar');
  const services = await createServicesWithObjects(hydrants);

  await saveObject(services, { ...hydrants[0], attributes: { kind: 'pillar' } });

  expect(await countPoints(services, WALL_FILTER)).toBe(2);
  expect(await countPoints(services, { ...WALL_FILTER, choices: { kind: 'pillar' } })).toBe(2);
});

test('does not count an object that awaits deletion under its option', async () => {
  const hydrants = buildHydrantsOfKinds('wall', 'wall', 'wall');
  const services = await createServicesWithObjects(hydrants);

  await services.objects.delete(hydrants[0].serverId);

  expect(await countPoints(services, WALL_FILTER)).toBe(2);
});

test('filters by a choice field that the device received after its values', async () => {
  const pipes = ['steel', 'iron'].map((material) => ({ ...buildPipe('P', [0, 0], [20, 0]), attributes: { material } }));
  const services = await createServicesWithObjects(pipes);

  await addChoiceField(services, PIPES, 'material');

  const { shapes } = await getScene(services, { layers: [PIPES], choices: { material: 'iron' } }, 18);
  expect(shapes).toMatchObject([{ localId: pipes[1].serverId }]);
});

test('counts only the objects that have both of two choices', async () => {
  const owners = ['town', 'town', 'private'];
  const hydrants = owners.map((owner, index) => buildHydrant('H', [index, 0], { kind: 'wall', owner }));
  const services = await createServicesWithObjects([...hydrants, buildHydrant('H', [0, 1], { owner: 'town' })]);
  await addChoiceField(services, HYDRANTS, 'owner');

  expect(await countPoints(services, { ...WALL_FILTER, choices: { kind: 'wall', owner: 'town' } })).toBe(2);
});

test('leaves pending objects out of the clusters of synced ones', async () => {
  const services = await createServicesWithObjects(buildHydrantsOfKinds('wall', 'wall'));

  await saveObject(services, buildHydrant('NEAR', [4, 4]));
  await saveObject(services, buildHydrant('FAR', [90_000, 0]));

  const [longitude, latitude] = buildPosition(0.5, 0);
  expect((await getScene(services, { layers: [HYDRANTS], syncState: 'synced' })).clusters).toMatchObject([
    { objectCount: 2, position: [expect.closeTo(longitude, 7), expect.closeTo(latitude, 7)], badge: null },
  ]);
});

test('subtracts only the pending objects of the chosen option from the synced ones', async () => {
  const services = await createServicesWithObjects(buildHydrantsOfKinds('wall', 'wall', 'wall'));

  for (const hydrant of buildHydrantsOfKinds('wall', 'pillar')) await saveObject(services, hydrant);

  expect(await countPoints(services, { ...WALL_FILTER, syncState: 'synced' })).toBe(3);
});

test('finds the distant matches of a frequent word', async () => {
  const buildRow = (code, northMeters) =>
    Array.from({ length: 2100 }, (_, index) => buildHydrant(`${code}-${index}`, [index, northMeters]));
  const services = await createServicesWithObjects([...buildRow('NEAR', 0), ...buildRow('FAR', 9000)]);

  const search = { text: 'far', origin: buildPosition(0, 0), limit: 2 };
  const objects = await services.mapQueries.searchObjects({ layers: [HYDRANTS] }, search);

  expect(objects.map((object) => object.attributes.code)).toEqual(['FAR-0', 'FAR-1']);
});
