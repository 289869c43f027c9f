import validationCases from '../../../../server/tests/fixtures/validation-cases.json';
import { buildField } from '../../../../tests/support/server/testLayers';
import { validateAttributes } from './attributeValidation';

/** `{ "number": "NaN" }` stands for a number that JSON cannot hold. */
function decodeValue(value) {
  return value?.number === undefined ? value : Number(value.number);
}

test.each(validationCases.attributes)('agrees with the server on: $name', ({ field, value, code }) => {
  const errors = validateAttributes([{ key: 'value', ...field }], { value: decodeValue(value) });

  expect(errors).toEqual(code === null ? [] : [{ key: 'value', code }]);
});

test('reports every invalid field in schema order', () => {
  const fields = [
    buildField('code', 'Code', 'text', { required: true }),
    buildField('depth', 'Depth', 'number', { max: 5 }),
  ];

  expect(validateAttributes(fields, { depth: 6 })).toEqual([
    { key: 'code', code: 'required' },
    { key: 'depth', code: 'aboveMaximum' },
  ]);
});
