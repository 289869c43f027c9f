import { compareVersions, mergeVersions } from './compareVersions';

const FIELDS = ['code', 'pressure', 'notes'].map((key) => ({ key }));
const MOVED_POINT = { type: 'Point', coordinates: [11.2, 46.05] };

function buildContent(attributes = {}, overrides = {}) {
  return {
    geometry: { type: 'Point', coordinates: [11.1, 46.05] },
    attributes: { code: 'H1', pressure: 1, ...attributes },
    attachmentIds: [],
    gpsAccuracyMeters: null,
    ...overrides,
  };
}

function compareWithBase(mine, server, base = buildContent()) {
  return compareVersions(FIELDS, { base, mine, server });
}

test('preselects the side that changed each field', () => {
  const comparison = compareWithBase(buildContent({ pressure: 4 }), buildContent({ notes: 'Leaking' }));

  expect(comparison.preselection.fields).toEqual({ pressure: 'mine', notes: 'server' });
});

test('counts the fields that are equal on both sides', () => {
  const comparison = compareWithBase(buildContent({ pressure: 4 }), buildContent({ notes: 'Leaking' }));

  expect(comparison.equalFieldCount).toBe(1);
});

test('preselects mine for a field that both sides changed', () => {
  const comparison = compareWithBase(buildContent({ pressure: 4 }), buildContent({ pressure: 5 }));

  expect(comparison.fields).toMatchObject([{ mine: 4, server: 5, changedBy: 'both' }]);
  expect(comparison.preselection.fields).toEqual({ pressure: 'mine' });
});

test('attributes every difference to both sides if the base is unknown', () => {
  const comparison = compareWithBase(buildContent(), buildContent({ pressure: 5 }), null);

  expect(comparison.fields).toMatchObject([{ changedBy: 'both' }]);
});

test('treats a missing value as equal to null', () => {
  expect(compareWithBase(buildContent({ notes: null }), buildContent()).fields).toEqual([]);
});

test('treats 0 as different from null', () => {
  const comparison = compareWithBase(buildContent({ pressure: 0 }), buildContent({ pressure: null }));

  expect(comparison.fields.map(({ field }) => field.key)).toEqual(['pressure']);
});

test("ignores the server's rounding of coordinates", () => {
  const geometry = { type: 'Point', coordinates: [11.1000000004, 46.05] };

  expect(compareWithBase(buildContent({}, { geometry }), buildContent()).geometryChangedBy).toBeNull();
});

test('preselects the geometry of the side that moved it', () => {
  const comparison = compareWithBase(buildContent(), buildContent({}, { geometry: MOVED_POINT }));

  expect(comparison.preselection.geometry).toBe('server');
});

test('preselects the photos that either side added, and not one that a side removed', () => {
  const [base, mine, server] = [
    ['kept', 'removed'],
    ['kept', 'mine'],
    ['kept', 'removed', 'server'],
  ].map((attachmentIds) => buildContent({}, { attachmentIds }));

  expect(compareWithBase(mine, server, base).preselection.attachmentIds).toEqual(['kept', 'mine', 'server']);
});

test('keeps the photos when both sides list the same ones', () => {
  const content = buildContent({}, { attachmentIds: ['kept'] });

  expect(compareWithBase(content, content)).toMatchObject({ photos: [], preselection: { attachmentIds: ['kept'] } });
});

test('merges the selected values and photos', () => {
  const mine = buildContent({ pressure: null, notes: 'Mine' });
  const server = buildContent({ notes: 'Server' });
  const selection = { fields: { pressure: 'mine', notes: 'server' }, geometry: 'mine', attachmentIds: ['photo'] };

  expect(mergeVersions(mine, server, selection)).toEqual(
    buildContent({ pressure: null, notes: 'Server' }, { attachmentIds: ['photo'] }),
  );
});

test.each(['mine', 'server'])('merges the geometry and the GPS accuracy of the side %s', (side) => {
  const contents = {
    mine: buildContent({}, { gpsAccuracyMeters: 3 }),
    server: buildContent({}, { geometry: MOVED_POINT }),
  };
  const selection = { fields: {}, geometry: side, attachmentIds: [] };

  expect(mergeVersions(contents.mine, contents.server, selection)).toEqual(contents[side]);
});

test('treats a missing field named like a property of Object as empty', () => {
  const versions = { base: null, mine: buildContent(), server: buildContent({ constructor: null }) };

  expect(compareVersions([{ key: 'constructor' }], versions).fields).toEqual([]);
});
