import { buildHydrant, buildPipe, HYDRANTS, LAYERS, PIPES } from '../../../../tests/support/apiBuilders';
import { buildPosition, listGridOffsets } from '../../../../tests/support/geometryBuilders';
import { createServicesWithObjects, saveObject } from '../../../../tests/support/testAccount';
import { computePlanarDistance } from '../../../utils/planarGeometry';

async function searchCodes(services, text, { filter = {}, origin = [0, 0], limit = 20 } = {}) {
  const search = { text, origin: buildPosition(...origin), limit };
  const objects = await services.mapQueries.searchObjects({ layers: LAYERS, ...filter }, search);
  return objects.map((object) => object.attributes.code);
}

test.each(['IDR-0412', 'idr0412', '412', 'idr 04', 'UNITA', 'unità piazza', "dell'unita"])(
  'finds an object by %s',
  async (text) => {
    const services = await createServicesWithObjects([
      buildHydrant('IDR-0412', [0, 0], { notes: 'Piazza dell’Unità' }),
      buildHydrant('IDR-0513', [5, 0], { notes: 'Via Roma' }),
    ]);

    expect(await searchCodes(services, text)).toEqual(['IDR-0412']);
  },
);

test('finds a choice by its label', async () => {
  const optionLabels = { wall: { it: 'A parete', en: 'Wall-mounted' } };
  const layer = { ...HYDRANTS, fields: [{ key: 'kind', type: 'choice', optionLabels }] };
  const services = await createServicesWithObjects([
    buildHydrant('H-1', [0, 0], { kind: 'wall' }),
    buildHydrant('H-2', [5, 0], { kind: 'pillar', notes: 'near the wall' }),
  ]);

  expect(await searchCodes(services, 'parete', { filter: { layers: [layer] } })).toEqual(['H-1']);
});

test('finds a choice that has no letter or digit by its label', async () => {
  const optionLabels = { '++': { it: 'Ottimo', en: 'Excellent' } };
  const layer = { ...HYDRANTS, fields: [{ key: 'kind', type: 'choice', optionLabels }] };
  const services = await createServicesWithObjects([buildHydrant('H-1', [0, 0], { kind: '++' })]);

  expect(await searchCodes(services, 'ottimo', { filter: { layers: [layer] } })).toEqual(['H-1']);
});

test('treats quotes and wildcards as separators', async () => {
  const services = await createServicesWithObjects([buildHydrant('A-1', [0, 0]), buildHydrant('B-1', [5, 0])]);

  expect(await searchCodes(services, `"a'%_`)).toEqual(['A-1']);
});

test('finds an edited object by its new text only', async () => {
  const hydrant = buildHydrant('OLD', [0, 0]);
  const services = await createServicesWithObjects([hydrant]);

  await saveObject(services, { ...hydrant, attributes: { code: 'NEW' } });

  expect(await searchCodes(services, 'old')).toEqual([]);
  expect(await searchCodes(services, 'new')).toEqual(['NEW']);
});

test.each(['h', ''])('does not find an object that awaits deletion by the text %p', async (text) => {
  const hydrant = buildHydrant('H-1', [0, 0]);
  const services = await createServicesWithObjects([hydrant]);

  await services.objects.delete(hydrant.serverId);

  expect(await searchCodes(services, text)).toEqual([]);
});

test('filters by layer', async () => {
  const services = await createServicesWithObjects([buildHydrant('H-1', [0, 0]), buildPipe('P-1', [0, 0], [9, 0])]);

  expect(await searchCodes(services, '1', { filter: { layers: [PIPES] } })).toEqual(['P-1']);
});

test.each([
  ['pending', ['NEW']],
  ['synced', ['H-1']],
  ['conflict', []],
])('filters by the sync state %s', async (syncState, expectedCodes) => {
  const services = await createServicesWithObjects([buildHydrant('H-1', [0, 0])]);
  await saveObject(services, buildHydrant('NEW', [5, 0]));

  expect(await searchCodes(services, '', { filter: { syncState } })).toEqual(expectedCodes);
});

test('measures the distance to the nearest position of a line', async () => {
  const services = await createServicesWithObjects([buildPipe('P-1', [0, 5], [800, 5])]);

  const [pipe] = await services.mapQueries.searchObjects(
    { layers: LAYERS },
    { text: '', origin: buildPosition(0, 0), limit: 20 },
  );

  expect(pipe.distanceMeters).toBeCloseTo(5, 1);
});

test('lists a long line that passes close by before points that are nearer than its centre', async () => {
  const services = await createServicesWithObjects([
    buildHydrant('H-1', [20, 0]),
    buildHydrant('H-2', [30, 0]),
    buildPipe('P-1', [0, 5], [800, 5]),
  ]);

  expect(await searchCodes(services, '', { limit: 2 })).toEqual(['P-1', 'H-1']);
});

test('finds the distant matches of a frequent word', async () => {
  const buildRow = (code, northMeters) =>
    Array.from({ length: 2100 }, (_, index) => buildHydrant(`${code}-${index}`, [index, northMeters]));
  const services = await createServicesWithObjects([...buildRow('NEAR', 0), ...buildRow('FAR', 9000)]);

  expect(await searchCodes(services, 'far', { limit: 2 })).toEqual(['FAR-0', 'FAR-1']);
});

describe('among thousands of objects', () => {
  const hydrants = listGridOffsets(50, 17).map(([east, north], index) =>
    buildHydrant(`H-${index}`, [east, north + (index % 7)], { kind: index % 97 === 0 ? 'wall' : 'pillar' }),
  );

  function listNearestCodes(objects, origin) {
    const getDistance = (object) => computePlanarDistance(buildPosition(...origin), object.geometry.coordinates);
    const sortedObjects = [...objects].sort((first, second) => getDistance(first) - getDistance(second));
    return sortedObjects.slice(0, 20).map((object) => object.attributes.code);
  }

  test.each([[[3, 5]], [[-410, 395]], [[20_000, -7000]]])('lists the nearest to %j first', async (origin) => {
    const services = await createServicesWithObjects(hydrants);

    expect(await searchCodes(services, '', { origin })).toEqual(listNearestCodes(hydrants, origin));
  });

  test('lists the nearest matches of a frequent word first', async () => {
    const services = await createServicesWithObjects(hydrants);
    const pillars = hydrants.filter((hydrant) => hydrant.attributes.kind === 'pillar');

    expect(await searchCodes(services, 'pillar', { origin: [3, 5] })).toEqual(listNearestCodes(pillars, [3, 5]));
  });

  test('lists the nearest objects of a rare choice first', async () => {
    const services = await createServicesWithObjects(hydrants);
    const wallHydrants = hydrants.filter((hydrant) => hydrant.attributes.kind === 'wall');

    const codes = await searchCodes(services, '', { filter: { choices: { kind: 'wall' } }, origin: [3, 5] });

    expect(codes).toEqual(listNearestCodes(wallHydrants, [3, 5]));
  });
});
