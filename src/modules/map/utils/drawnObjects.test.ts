import { filterDrawnObjects } from './drawnObjects';

const POINT = { localId: 'point', geometry: { type: 'Point' } };
const LINE = { localId: 'line', geometry: { type: 'LineString' } };
const SCENE = { points: [], shapes: [], clusters: [], hasOmittedShapes: false };

test('drops a clustered point', () => {
  expect(filterDrawnObjects([POINT, LINE], { ...SCENE, shapes: [LINE], clusters: [{}] })).toEqual([LINE]);
});

test('drops an omitted shape', () => {
  expect(filterDrawnObjects([POINT, LINE], { ...SCENE, points: [POINT], hasOmittedShapes: true })).toEqual([POINT]);
});
