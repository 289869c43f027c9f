import { computeScaleBar } from './scaleBar';

test.each([
  [0.125, 10, 80],
  [0.25, 20, 80],
  [1, 50, 50],
  [25, 2000, 80],
])('at %d m per point shows %d m in %d points', (metersPerPoint, meters, width) => {
  expect(computeScaleBar(metersPerPoint)).toEqual({ meters, width });
});
