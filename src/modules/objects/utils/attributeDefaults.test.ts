import { buildField } from '../../../../tests/support/server/testLayers';
import { getDefaultAttributes } from './attributeDefaults';

const TODAY = '2027-03-29';
const kind = buildField('kind', 'Kind', 'choice', { options: ['pillar', 'wall'], default: 'pillar' });
const rememberedKind = { ...kind, defaultToLastValue: true };

test.each([
  ['number', 0],
  ['boolean', false],
  ['date', '2026-01-05'],
  ['text', 'today'],
])('uses the default of a %s field as written', (type, value) => {
  const field = buildField('value', 'Value', type, { default: value });

  expect(getDefaultAttributes([field], {}, TODAY)).toEqual({ value });
});

test('replaces the date default "today" with the date', () => {
  const field = buildField('inspected', 'Inspected', 'date', { default: 'today' });

  expect(getDefaultAttributes([field], {}, TODAY)).toEqual({ inspected: TODAY });
});

test('prefers the last value to the default', () => {
  expect(getDefaultAttributes([rememberedKind], { kind: 'wall' }, TODAY)).toEqual({ kind: 'wall' });
});

test('ignores the last value of a field without defaultToLastValue', () => {
  expect(getDefaultAttributes([kind], { kind: 'wall' }, TODAY)).toEqual({ kind: 'pillar' });
});

test('falls back to the default when the last value is no longer an option', () => {
  expect(getDefaultAttributes([rememberedKind], { kind: 'removed' }, TODAY)).toEqual({ kind: 'pillar' });
});

test('gives an archived field no value', () => {
  expect(getDefaultAttributes([{ ...kind, archived: true }], {}, TODAY)).toEqual({});
});
