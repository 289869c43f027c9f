import {
  getCellCode,
  getDescendantRanges,
  getFittingLevel,
  MAX_CELL_LEVEL,
  projectToWorld,
  unprojectFromWorld,
} from './quadtree';

const POSITION = [11.1, 46.05];

test('unprojects a projected position', () => {
  expect(unprojectFromWorld(projectToWorld(POSITION))).toEqual([expect.closeTo(11.1, 9), expect.closeTo(46.05, 9)]);
});

test.each([1, 12, 13, 23])('puts the deepest cell of a position in the range of its cell of level %d', (level) => {
  const point = projectToWorld(POSITION);

  const [[firstCode, lastCode]] = getDescendantRanges([getCellCode(point, level)], level, MAX_CELL_LEVEL);

  expect(getCellCode(point, MAX_CELL_LEVEL)).toBeGreaterThanOrEqual(firstCode);
  expect(getCellCode(point, MAX_CELL_LEVEL)).toBeLessThanOrEqual(lastCode);
});

test('merges the ranges of consecutive cells', () => {
  expect(getDescendantRanges([3, 0, 1], 1, 2)).toEqual([
    [0, 7],
    [12, 15],
  ]);
});

test('fits a single position into the deepest level', () => {
  expect(getFittingLevel({ minX: 0.5, minY: 0.5, maxX: 0.5, maxY: 0.5 })).toBe(MAX_CELL_LEVEL);
});
