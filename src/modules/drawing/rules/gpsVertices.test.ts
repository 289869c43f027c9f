import { buildGpsFix, buildVertex } from '../../../../tests/support/drawingBuilders';
import { buildPosition } from '../../../../tests/support/geometryBuilders';
import { computeDistance } from '../../../utils/geodesy';
import { averageFixes, isTrackStep } from './gpsVertices';

function buildFix(eastMeters, accuracyMeters) {
  return buildGpsFix({ position: buildPosition(eastMeters, 0), accuracyMeters });
}

test('the average of equally accurate fixes lies midway', () => {
  const { position } = averageFixes([buildFix(0, 3), buildFix(4, 3)]);

  expect(computeDistance(position, buildPosition(2, 0))).toBeLessThan(0.001);
});

test('a fix with half the error has four times the weight', () => {
  const { position } = averageFixes([buildFix(0, 2), buildFix(10, 4)]);

  expect(computeDistance(position, buildPosition(2, 0))).toBeLessThan(0.001);
});

test('averaging does not claim a better accuracy than the fixes have', () => {
  const fixes = Array.from({ length: 10 }, () => buildFix(0, 3));

  expect(averageFixes(fixes).gpsAccuracyMeters).toBe(3);
});

test('the first fix starts a track', () => {
  expect(isTrackStep(undefined, buildFix(0, 3))).toBe(true);
});

test('a fix within its own error of the last vertex does not extend a track', () => {
  expect(isTrackStep(buildVertex(0, 0), buildFix(4, 5))).toBe(false);
});

test('a fix beyond its own error extends a track', () => {
  expect(isTrackStep(buildVertex(0, 0), buildFix(6, 5))).toBe(true);
});

test('centimetre-accurate fixes are still spaced by 2 m', () => {
  expect(isTrackStep(buildVertex(0, 0), buildFix(1, 0.02))).toBe(false);
});
