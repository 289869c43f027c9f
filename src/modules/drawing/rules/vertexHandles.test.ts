import { buildSession, buildVertex } from '../../../../tests/support/drawingBuilders';
import { buildPosition } from '../../../../tests/support/geometryBuilders';
import { activateHandle, findTappedHandle, listVisibleHandles, MAX_HANDLE_COUNT } from './vertexHandles';

const TRIANGLE = buildSession('polygon', [buildVertex(0, 0), buildVertex(100, 0), buildVertex(0, 100)], {
  tool: 'edit',
});

test('a long line shows only the handles nearest to the centre of the map', () => {
  const vertices = Array.from({ length: 2000 }, (_, index) => buildVertex(index * 5, 0));
  const camera = { center: buildPosition(5000, 0), metersPerPoint: 1 };

  const handles = listVisibleHandles(buildSession('line', vertices, { tool: 'edit' }), camera);

  expect(handles).toHaveLength(MAX_HANDLE_COUNT);
  expect(handles[0].address.vertexIndex).toBe(1000);
});

test('edges that are short on screen have no insertion handle', () => {
  const handles = listVisibleHandles(TRIANGLE, { center: buildPosition(0, 0), metersPerPoint: 10 });

  expect(handles.map((handle) => handle.kind)).toEqual(['vertex', 'vertex', 'vertex']);
});

test('a tap far from every handle finds none', () => {
  expect(findTappedHandle(TRIANGLE, buildPosition(-30, 0), 1)).toBeNull();
});

test('a tap near a vertex selects it', () => {
  const handle = findTappedHandle(TRIANGLE, buildPosition(110, 5), 1);

  expect(activateHandle(TRIANGLE, handle).selectedVertex).toEqual({ ringIndex: 0, vertexIndex: 1 });
});

test('a second tap on a vertex deselects it', () => {
  const handle = findTappedHandle(TRIANGLE, buildPosition(100, 0), 1);

  expect(activateHandle(activateHandle(TRIANGLE, handle), handle).selectedVertex).toBeNull();
});

test('a tap midway along the closing edge inserts a last vertex there', () => {
  const handle = findTappedHandle(TRIANGLE, buildPosition(0, 50), 1);

  const [ring] = activateHandle(TRIANGLE, handle).rings;

  expect(ring).toEqual([...TRIANGLE.rings[0], { position: handle.position, gpsAccuracyMeters: null }]);
});
