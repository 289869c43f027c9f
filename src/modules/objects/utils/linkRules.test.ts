import { getLinkRejection } from './linkRules';

const SOURCE = { objectId: 'hydrant', layer: { relationTargets: ['hydrants', 'pipes'] }, linkedObjectIds: ['linked'] };

test.each([
  ['an object of a target layer', { localId: 'pipe', layerId: 'pipes' }, null],
  ['the object itself', { localId: 'hydrant', layerId: 'hydrants' }, 'selfLink'],
  ['an object that is already linked', { localId: 'linked', layerId: 'pipes' }, 'duplicateLink'],
  ['an object of another layer', { localId: 'zone', layerId: 'zones' }, 'layerNotAllowed'],
])('for %s, returns the expected rejection', (_, target, expected) => {
  expect(getLinkRejection(SOURCE, target)).toBe(expected);
});
