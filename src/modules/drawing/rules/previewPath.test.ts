import { buildSession, buildVertex } from '../../../../tests/support/drawingBuilders';
import { buildPosition } from '../../../../tests/support/geometryBuilders';
import { getPreviewPath } from './previewPath';

const [A, B, C] = [buildVertex(0, 0), buildVertex(100, 0), buildVertex(0, 100)];
const CROSSHAIR = buildPosition(50, 50);
const FIRST_VERTEX_SELECTED = { tool: 'edit', selectedVertex: { ringIndex: 0, vertexIndex: 0 } };

test.each([
  ['extends a line from its last vertex', buildSession('line', [A, B]), [B.position, CROSSHAIR]],
  ['closes a polygon through the crosshair', buildSession('polygon', [A, B]), [B.position, CROSSHAIR, A.position]],
  [
    'joins the moved start of a line to the next vertex',
    buildSession('line', [A, B, C], FIRST_VERTEX_SELECTED),
    [CROSSHAIR, B.position],
  ],
  [
    'wraps around a ring',
    buildSession('polygon', [A, B, C], FIRST_VERTEX_SELECTED),
    [C.position, CROSSHAIR, B.position],
  ],
])('the preview %s', (_description, session, expectedPath) => {
  expect(getPreviewPath(session, CROSSHAIR)).toEqual(expectedPath);
});
