import { buildField } from '../../../../tests/support/server/testLayers';
import { applyFieldInputs, getInputError, getInputKey, toFieldInputs } from './fieldInputs';

const pressure = buildField('pressure', 'Pressure', 'number');
const code = buildField('code', 'Code', 'text');

function applyInput(field, input, storedAttributes = {}) {
  return applyFieldInputs([field], { [getInputKey(field)]: input }, storedAttributes, 'it');
}

test('accepts 0 in a required number', () => {
  expect(getInputError({ ...pressure, required: true }, '0', 'it')).toBeNull();
});

test('stores a cleared number as null', () => {
  expect(applyInput(pressure, null, { pressure: 4.5 })).toEqual({ pressure: null });
});

test('treats spaces in a required text as no value', () => {
  expect(getInputError({ ...code, required: true }, '  ', 'it')).toBe('required');
});

test('trims a typed text', () => {
  expect(applyInput(code, ' IDR-1 ')).toEqual({ code: 'IDR-1' });
});

test('keeps the leading zeros of a text', () => {
  expect(applyInput(code, '007')).toEqual({ code: '007' });
});

test('leaves an untouched value exactly as stored', () => {
  expect(applyInput(code, 'IDR-1 ', { code: 'IDR-1 ' })).toEqual({ code: 'IDR-1 ' });
});

test('keeps the value of an archived field', () => {
  expect(applyFieldInputs([{ ...code, archived: true }], {}, { code: 'OLD' }, 'it')).toEqual({ code: 'OLD' });
});

test('shows a stored number with the decimal comma in Italian', () => {
  expect(toFieldInputs([pressure], { pressure: 1234.5 }, 'it')).toEqual({ [getInputKey(pressure)]: '1234,5' });
});

test('shows an unset field whose key is a property of Object as empty', () => {
  const field = buildField('constructor', 'Constructor', 'text');

  expect(toFieldInputs([field], {}, 'en')).toEqual({ [getInputKey(field)]: null });
});
