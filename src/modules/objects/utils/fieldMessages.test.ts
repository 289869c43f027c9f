import { buildField } from '../../../../tests/support/server/testLayers';
import { getTextArguments } from '../../../../tests/support/textArguments';
import { getFieldHint, getInputErrorMessage } from './fieldMessages';

const pressure = buildField('pressure', 'Pressure', 'number', { min: 0.5, max: 16 });
const code = buildField('code', 'Code', 'text', { maxLength: 5 });

test.each([
  ['0', pressure, 'Il valore minimo è 0,5.'],
  ['17', pressure, 'Il valore massimo è 16.'],
  ['1.234', pressure, 'Scrivi 1234 se sono migliaia, 1.2340 se sono decimali.'],
  ['IDR-0412', code, 'Testo troppo lungo: 8 caratteri su 5.'],
])('states the values that the user needs to correct the input %s', (input, field, expected) => {
  expect(getInputErrorMessage(field, input, ...getTextArguments('it'))).toBe(expected);
});

test.each([
  [{ min: 0, max: 16 }, '0 to 16'],
  [{ min: 0 }, 'from 0'],
  [{ max: 0 }, 'up to 0'],
  [{}, undefined],
])('hints at the range %j', (range, expected) => {
  expect(getFieldHint(buildField('depth', 'Depth', 'number', range), null, ...getTextArguments('en'))).toBe(expected);
});

test.each([
  ['ID', undefined],
  ['IDR-', '4 / 5'],
])('counts the characters of %s only near the limit', (input, expected) => {
  expect(getFieldHint(code, input, ...getTextArguments('en'))).toBe(expected);
});
