import { getTextArguments } from '../../tests/support/textArguments';

const [english] = getTextArguments('en');
const [italian] = getTextArguments('it');

afterEach(() => jest.useRealTimers());

test.each([
  [9_999.4, '9,999\u00A0m²'],
  [9_999.9, '1.00\u00A0ha'],
  [17_240, '1.72\u00A0ha'],
])('writes an area of %d m² as %s', (squareMeters, expected) => {
  expect(english.formatArea(squareMeters)).toBe(expected);
});

test.each([
  [2.04, '2\u00A0m'],
  [12.36, '12.4\u00A0m'],
  [142.4, '142\u00A0m'],
  [999.7, '1.00\u00A0km'],
])('writes a length of %d m as %s', (meters, expected) => {
  expect(english.formatLength(meters)).toBe(expected);
});

test.each([
  [0, '0\u00A0MB'],
  [900, '0.1\u00A0MB'],
  [2_400_000, '2.4\u00A0MB'],
  [999_600_000, '1\u00A0GB'],
  [18_200_000_000, '18\u00A0GB'],
])('writes %d bytes as %s', (bytes, expected) => {
  expect(english.formatBytes(bytes)).toBe(expected);
});

test('uses Italian separators in Italian', () => {
  expect(italian.formatNumber(12_345.5)).toBe('12.345,5');
});

test('writes a date with the Italian month', () => {
  expect(italian.formatDate('2027-01-10')).toBe('10 gen 2027');
});

test.each([
  ['2027-01-10T08:12', 'today at 08:12'],
  ['2027-01-09T23:59', 'yesterday at 23:59'],
  ['2027-01-03T17:40', 'on 3 Jan 2027 at 17:40'],
])('writes the time %s as "%s"', (timestamp, expected) => {
  jest.useFakeTimers({ now: new Date('2027-01-10T12:00') });

  expect(english.formatDateTime(timestamp)).toBe(expected);
});
