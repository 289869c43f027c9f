import { buildField } from '../../../../tests/support/server/testLayers';
import { getTextArguments } from '../../../../tests/support/textArguments';
import { getObjectTitle } from './getObjectTitle';

const layer = { titleField: 'name', fields: [buildField('code', 'Code', 'text'), buildField('name', 'Name', 'text')] };

test.each([
  ['the title field', { code: 'EDI-7', name: 'Town hall' }, 'Town hall'],
  ['the first text value when the title field is empty', { code: 'EDI-7', name: null }, 'EDI-7'],
  ['a general name when it has no text', {}, 'Unnamed object'],
])('names an object by %s', (_description, attributes, expected) => {
  expect(getObjectTitle(layer, attributes, ...getTextArguments('en'))).toBe(expected);
});
