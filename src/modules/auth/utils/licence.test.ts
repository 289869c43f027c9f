import { getLastLicensedDate, isLicenceActive } from './licence';

function buildProfile(overrides = {}) {
  const user = { licenceValidUntil: '2027-06-30T23:59:59Z' };
  return { user, serverTime: '2027-06-01T00:00:00Z', isLicenceRefused: false, ...overrides };
}

test('a licence is active before its expiry', () => {
  expect(isLicenceActive(buildProfile(), Date.parse('2027-06-30T12:00:00Z'))).toBe(true);
});

test('a licence is inactive after its expiry', () => {
  expect(isLicenceActive(buildProfile(), Date.parse('2027-07-01T00:00:00Z'))).toBe(false);
});

test('a device clock earlier than the last server time does not extend a licence', () => {
  const profile = buildProfile({ serverTime: '2027-07-02T00:00:00Z' });

  expect(isLicenceActive(profile, Date.parse('2027-01-01T00:00:00Z'))).toBe(false);
});

test('a refused licence is inactive before its expiry', () => {
  expect(isLicenceActive(buildProfile({ isLicenceRefused: true }), Date.parse('2027-06-02T00:00:00Z'))).toBe(false);
});

test.each(['2027-12-31T23:59:59Z', '2028-01-01T00:59:59+01:00'])(
  'the last licensed date of %s is its UTC date',
  (expiry) => {
    expect(getLastLicensedDate(expiry)).toBe('2027-12-31');
  },
);
