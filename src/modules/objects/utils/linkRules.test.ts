import { getLinkRejection } from './linkRules';

const SOURCE = { objectId: 'hydrant', layer: { relationTargets: ['hydrants', 'pipes'] }, linkedObjectIds: ['linked'] };

test('accepts a link to an object of a target layer', () => {
  expect(getLinkRejection(SOURCE, { localId: 'pipe', layerId: 'pipes' })).toBeNull();
});

test.each([
  ['the object itself', { localId: 'hydrant', layerId: 'hydrants' }, 'selfLink'],
  ['an object that is already linked', { localId: 'linked', layerId: 'pipes' }, 'duplicateLink'],
  ['an object of another layer', { localId: 'zone', layerId: 'zones' }, 'layerNotAllowed'],
])('rejects a link to %s', (_description, target, expected) => {
  expect(getLinkRejection(SOURCE, target)).toBe(expected);
});
