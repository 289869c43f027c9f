import { buildHydrant, buildPipe, buildZone, HYDRANTS, LAYERS, PIPES } from '../../../../tests/support/apiBuilders';
import { buildPosition, listGridOffsets } from '../../../../tests/support/geometryBuilders';
import { createServicesWithObjects, saveObject } from '../../../../tests/support/testAccount';
import { createViewport } from '../utils/viewport';

const PHONE_SIZE = { width: 390, height: 844 };
const ZOOMS = [8, 12, 14, 15, 16, 17, 17.9, 19, 20];

function getScene(services, zoom, filter = {}, size = PHONE_SIZE) {
  return services.mapQueries.getScene({ layers: LAYERS, ...filter }, createViewport(buildPosition(0, 0), zoom, size));
}

function listIds(objects) {
  return objects.map((object) => object.localId ?? object.serverId).sort();
}

function buildHydrantGrid(sideCount, spacingMeters) {
  return listGridOffsets(sideCount, spacingMeters).map((offset, index) => buildHydrant(`H-${index}`, offset));
}

function buildPipeGrid(sideCount) {
  return listGridOffsets(sideCount, 5).map(([east, north]) => buildPipe('P', [east, north], [east + 3, north]));
}

function countPoints(scene) {
  return scene.clusters.reduce((sum, cluster) => sum + cluster.objectCount, scene.points.length);
}

function countMarkers({ points, clusters, shapes }) {
  return points.length + clusters.length + [...points, ...clusters, ...shapes].filter((item) => item.badge).length;
}

test('contains the objects of the viewport and no distant one', async () => {
  const [hydrant, pipe] = [buildHydrant('H-1', [10, 10]), buildPipe('P-1', [0, 0], [20, 0])];
  const distantObjects = [buildHydrant('H-2', [900, 0]), buildPipe('P-2', [900, 0], [920, 0])];
  const services = await createServicesWithObjects([hydrant, pipe, ...distantObjects]);

  const scene = await getScene(services, 18);

  expect(listIds([...scene.points, ...scene.shapes])).toEqual(listIds([hydrant, pipe]));
});

test('contains shapes that cross the viewport without a vertex in it', async () => {
  const shapes = [buildPipe('P-1', [-500, 0], [9000, 0]), buildZone('Z-1', 3000)];
  const services = await createServicesWithObjects(shapes);

  expect(listIds((await getScene(services, 20)).shapes)).toEqual(listIds(shapes));
});

test.each([8, 12, 14, 15, 16, 17])('counts every point once at zoom %d', async (zoom) => {
  const services = await createServicesWithObjects(buildHydrantGrid(30, 8));

  expect(countPoints(await getScene(services, zoom))).toBe(900);
});

test('removes a moved object from its previous cluster', async () => {
  const hydrants = buildHydrantGrid(2, 1);
  const services = await createServicesWithObjects(hydrants);

  await saveObject(services, { ...buildHydrant('H-0', [50_000, 0]), serverId: hydrants[0].serverId });

  expect(countPoints(await getScene(services, 14))).toBe(3);
});

test.each([14, 20])('leaves out an object that awaits deletion at zoom %d', async (zoom) => {
  const hydrants = buildHydrantGrid(2, 1);
  const services = await createServicesWithObjects(hydrants);

  await services.objects.delete(hydrants[0].serverId);

  expect(countPoints(await getScene(services, zoom))).toBe(3);
});

test('badges the cluster that contains a pending point', async () => {
  const services = await createServicesWithObjects(buildHydrantGrid(10, 1));

  await saveObject(services, buildHydrant('NEW', [0, 0]));

  expect((await getScene(services, 12)).clusters).toMatchObject([{ objectCount: 101, badge: 'pending' }]);
});

test('stays within the marker budget at every zoom, on a tablet full of pending objects', async () => {
  const services = await createServicesWithObjects(buildHydrantGrid(60, 6));
  for (const object of [...buildHydrantGrid(18, 20), ...buildPipeGrid(11)]) await saveObject(services, object);

  const scenes = await Promise.all(ZOOMS.map((zoom) => getScene(services, zoom, {}, { width: 1024, height: 1366 })));

  expect(Math.max(...scenes.map(countMarkers))).toBeLessThanOrEqual(225);
});

test('reports the omission of the smallest shapes when there are too many', async () => {
  const zone = buildZone('Z-1', 200);
  const services = await createServicesWithObjects([...buildPipeGrid(25), zone]);

  expect(await getScene(services, 16)).toMatchObject({ shapes: [{ localId: zone.serverId }], hasOmittedShapes: true });
});

test('keeps a pending shape while others of its size are omitted', async () => {
  const services = await createServicesWithObjects(buildPipeGrid(25));

  await saveObject(services, buildPipe('NEW', [0, 0], [2, 0]));

  expect((await getScene(services, 16)).shapes).toMatchObject([{ badge: 'pending' }]);
});

test('reports no omission when every shape is drawn', async () => {
  const services = await createServicesWithObjects(buildPipeGrid(20));

  expect(await getScene(services, 16)).toMatchObject({ shapes: { length: 400 }, hasOmittedShapes: false });
});

test('counts the objects of each layer', async () => {
  const services = await createServicesWithObjects([...buildHydrantGrid(2, 10), buildZone('Z-1', 20)]);

  expect(await services.mapQueries.countObjectsByLayer(LAYERS)).toEqual({ 'water.hydrants': 4, 'water.zones': 1 });
});

describe('with a filter', () => {
  const WALL_FILTER = { layers: [HYDRANTS], choices: { kind: 'wall' } };

  function buildHydrantsOfKinds(...kinds) {
    return kinds.map((kind, index) => buildHydrant(`H-${index}`, [index, 0], { kind }));
  }

  async function addChoiceField(services, layer, key) {
    const layers = [{ ...layer, fields: [...layer.fields, { key, type: 'choice' }] }];
    services.api.getSchema.mockResolvedValue({ epoch: 'epoch-1', layers });
    services.api.getObjectPage.mockResolvedValue({ objects: [], relations: [], nextCursor: '2', hasMore: false });
    await services.projectData.download(layer.projectId);
  }

  test('leaves out the layers that the filter omits', async () => {
    const services = await createServicesWithObjects([buildHydrant('H-1', [0, 0]), buildZone('Z-1', 20)]);

    expect(await getScene(services, 18, { layers: [HYDRANTS] })).toMatchObject({
      points: [{ color: 'red' }],
      shapes: [],
    });
  });

  test('clusters only the points that match a choice', async () => {
    const services = await createServicesWithObjects(buildHydrantsOfKinds('pillar', 'pillar', 'wall'));

    expect(countPoints(await getScene(services, 12, { choices: { kind: 'pillar' } }))).toBe(2);
  });

  test('counts an edited object under its new option only', async () => {
    const hydrants = buildHydrantsOfKinds('wall', 'wall', 'wall', 'pillar');
    const services = await createServicesWithObjects(hydrants);

    await saveObject(services, { ...hydrants[0], attributes: { kind: 'pillar' } });

    expect(countPoints(await getScene(services, 12, WALL_FILTER))).toBe(2);
    expect(countPoints(await getScene(services, 12, { ...WALL_FILTER, choices: { kind: 'pillar' } }))).toBe(2);
  });

  test('does not count an object that awaits deletion under its option', async () => {
    const hydrants = buildHydrantsOfKinds('wall', 'wall', 'wall');
    const services = await createServicesWithObjects(hydrants);

    await services.objects.delete(hydrants[0].serverId);

    expect(countPoints(await getScene(services, 12, WALL_FILTER))).toBe(2);
  });

  test('filters by a choice field that the device received after its values', async () => {
    const pipes = ['steel', 'iron'].map((material) => ({
      ...buildPipe('P', [0, 0], [20, 0]),
      attributes: { material },
    }));
    const services = await createServicesWithObjects(pipes);

    await addChoiceField(services, PIPES, 'material');

    const { shapes } = await getScene(services, 18, { layers: [PIPES], choices: { material: 'iron' } });
    expect(shapes).toMatchObject([{ localId: pipes[1].serverId }]);
  });

  test('counts only the objects that have both of two choices', async () => {
    const owners = ['town', 'town', 'private'];
    const hydrants = owners.map((owner, index) => buildHydrant('H', [index, 0], { kind: 'wall', owner }));
    const services = await createServicesWithObjects([...hydrants, buildHydrant('H', [0, 1], { owner: 'town' })]);
    await addChoiceField(services, HYDRANTS, 'owner');

    expect(
      countPoints(await getScene(services, 12, { ...WALL_FILTER, choices: { kind: 'wall', owner: 'town' } })),
    ).toBe(2);
  });

  test('leaves pending objects out of the clusters of synced ones', async () => {
    const services = await createServicesWithObjects(buildHydrantsOfKinds('wall', 'wall'));

    await saveObject(services, buildHydrant('NEAR', [4, 4]));
    await saveObject(services, buildHydrant('FAR', [90_000, 0]));

    const [longitude, latitude] = buildPosition(0.5, 0);
    expect((await getScene(services, 12, { layers: [HYDRANTS], syncState: 'synced' })).clusters).toMatchObject([
      { objectCount: 2, position: [expect.closeTo(longitude, 7), expect.closeTo(latitude, 7)], badge: null },
    ]);
  });

  test('subtracts only the pending objects of the chosen option from the synced ones', async () => {
    const services = await createServicesWithObjects(buildHydrantsOfKinds('wall', 'wall', 'wall'));

    for (const hydrant of buildHydrantsOfKinds('wall', 'pillar')) await saveObject(services, hydrant);

    expect(countPoints(await getScene(services, 12, { ...WALL_FILTER, syncState: 'synced' }))).toBe(3);
  });
});
