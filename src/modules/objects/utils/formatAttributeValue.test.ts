import { buildField } from '../../../../tests/support/server/testLayers';
import { getTextArguments } from '../../../../tests/support/textArguments';
import { formatAttributeValue } from './formatAttributeValue';

const kind = buildField('kind', 'Kind', 'choice', {
  options: ['pillar', 'wall'],
  optionLabels: { pillar: { it: 'Soprasuolo', en: 'Pillar' } },
});

test.each([
  ['boolean', false, 'No'],
  ['boolean', true, 'Sì'],
  ['number', 0, '0'],
  ['number', 4.5, '4,5'],
  ['integer', 20270, '20270'],
  ['date', '2027-03-29', '29 mar 2027'],
  ['text', '007', '007'],
])('writes the %s %p in Italian as %s', (type, value, expected) => {
  expect(formatAttributeValue(buildField('value', 'Value', type), value, ...getTextArguments('it'))).toBe(expected);
});

test.each([null, undefined, ' '])('returns null for %p', (value) => {
  expect(formatAttributeValue(buildField('notes', 'Notes', 'text'), value, ...getTextArguments('en'))).toBeNull();
});

test('writes an option by its label', () => {
  expect(formatAttributeValue(kind, 'pillar', ...getTextArguments('it'))).toBe('Soprasuolo');
});

test('writes an option without a label as stored', () => {
  expect(formatAttributeValue(kind, 'wall', ...getTextArguments('it'))).toBe('wall');
});
