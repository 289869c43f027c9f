import { formatNumberInput, parseDecimal, parseInteger } from './numberInput';

describe.each(['it', 'en'] as const)('parseDecimal in %s', (language) => {
  test.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    ['-0,25', -0.25],
    [',5', 0.5],
    ['0.125', 0.125],
    ['0,125', 0.125],
    ['1234,567', 1234.567],
    ['0', 0],
  ])('reads %s as %d', (text, value) => {
    expect(parseDecimal(text, language)).toEqual({ value });
  });

  test.each(['1.234,5', '1,234.5', '1 234', '12abc', '0x10', '1e3', '-', ',', 'Infinity'])('refuses %s', (text) => {
    expect(parseDecimal(text, language)).toEqual({ errorCode: 'notNumber' });
  });

  test.each([1.234, 1234.5, 1e-7, 1e21, -0.5])('reads back %d as it writes it', (value) => {
    expect(parseDecimal(formatNumberInput(value, language), language)).toEqual({ value });
  });
});

test.each([
  ['1.234', 'it'],
  ['1,234', 'en'],
] as const)('refuses %s in %s, where it also reads as thousands', (text, language) => {
  expect(parseDecimal(text, language)).toEqual({ errorCode: 'ambiguousNumber' });
});

test('parseInteger reads signed digits', () => {
  expect(parseInteger('-12')).toEqual({ value: -12 });
});

test.each(['1.000', '1,000', '2,5', '3.0'])('parseInteger refuses %s', (text) => {
  expect(parseInteger(text)).toEqual({ errorCode: 'notInteger' });
});

test('parseInteger refuses a number that would lose digits', () => {
  expect(parseInteger('12345678901234567890')).toEqual({ errorCode: 'tooManyDigits' });
});
