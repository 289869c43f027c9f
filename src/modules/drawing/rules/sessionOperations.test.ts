import { buildSession, buildVertex } from '../../../../tests/support/drawingBuilders';
import {
  hasChanges,
  insertVertex,
  listOtherTools,
  placeVertex,
  removeSelectedVertex,
  undoLastChange,
} from './sessionOperations';

const A = buildVertex(0, 0);
const B = buildVertex(100, 0);
const C = buildVertex(100, 100);
const D = buildVertex(0, 100);
const SECOND_VERTEX = { ringIndex: 0, vertexIndex: 1 };

function buildEditingSession(geometryType, vertices) {
  return buildSession(geometryType, vertices, { purpose: 'edit', tool: 'edit', selectedVertex: SECOND_VERTEX });
}

describe('placeVertex', () => {
  test('appends to a line', () => {
    expect(placeVertex(buildSession('line', [A]), B).rings).toEqual([[A, B]]);
  });

  test('replaces a point', () => {
    expect(placeVertex(buildSession('point', [A]), B).rings).toEqual([[B]]);
  });

  test('ignores a repeat of the last vertex', () => {
    expect(placeVertex(buildSession('line', [A, B]), B).rings).toEqual([[A, B]]);
  });

  test('ignores the first vertex of a polygon, which closes by itself', () => {
    expect(placeVertex(buildSession('polygon', [A, B, C]), A).rings).toEqual([[A, B, C]]);
  });

  test('lets a line return to its first vertex', () => {
    expect(placeVertex(buildSession('line', [A, B, C]), A).rings).toEqual([[A, B, C, A]]);
  });

  test('moves the selected vertex', () => {
    expect(placeVertex(buildEditingSession('line', [A, B, C]), D).rings).toEqual([[A, D, C]]);
  });

  test('moves the selected vertex of a hole and leaves the exterior ring', () => {
    const hole = [buildVertex(60, 20), buildVertex(80, 20), buildVertex(80, 40)];
    const movedVertex = buildVertex(50, 20);
    const session = buildSession('polygon', [], {
      tool: 'edit',
      rings: [[A, B, C], hole],
      selectedVertex: { ringIndex: 1, vertexIndex: 0 },
    });

    expect(placeVertex(session, movedVertex).rings).toEqual([
      [A, B, C],
      [movedVertex, hole[1], hole[2]],
    ]);
  });
});

test('an inserted vertex becomes the selected one', () => {
  const session = insertVertex(buildSession('line', [A, C], { tool: 'edit' }), SECOND_VERTEX, B);

  expect(session).toMatchObject({ rings: [[A, B, C]], selectedVertex: SECOND_VERTEX });
});

describe('removeSelectedVertex', () => {
  test('removes the vertex and the selection', () => {
    const session = removeSelectedVertex(buildEditingSession('line', [A, B, C]));

    expect(session).toMatchObject({ rings: [[A, C]], selectedVertex: null });
  });

  test('keeps the last three vertices of a polygon', () => {
    expect(removeSelectedVertex(buildEditingSession('polygon', [A, B, C])).rings).toEqual([[A, B, C]]);
  });
});

describe('undoLastChange', () => {
  test('restores a removed vertex with its selection', () => {
    const session = buildEditingSession('line', [A, B, C]);

    expect(undoLastChange(removeSelectedVertex(session))).toEqual(session);
  });

  test('empties a drawing that is longer than the history', () => {
    const vertices = Array.from({ length: 80 }, (_, index) => buildVertex(index, 0));
    const session = vertices.reduce(placeVertex, buildSession('line', []));

    expect(vertices.reduce(undoLastChange, session).rings).toEqual([[]]);
  });

  test('returns to the stored geometry after more edits than the history holds', () => {
    const vertices = Array.from({ length: 80 }, (_, index) => buildVertex(index, 50));
    const session = vertices.reduce(placeVertex, buildEditingSession('line', [A, B, C]));

    expect(vertices.reduce(undoLastChange, session).rings).toEqual([[A, B, C]]);
  });

  test('leaves the stored geometry of an edited object', () => {
    expect(undoLastChange(buildEditingSession('line', [A, B, C])).rings).toEqual([[A, B, C]]);
  });

  test('selects the add tool when it removes the only vertex', () => {
    expect(undoLastChange(buildSession('line', [A], { tool: 'edit' })).tool).toBe('add');
  });
});

test('an object that was only opened for editing has no changes', () => {
  expect(hasChanges(buildEditingSession('line', [A, B]))).toBe(false);
});

test('a new line with vertices can be recorded or edited', () => {
  expect(listOtherTools(buildSession('line', [A, B]))).toEqual(['record', 'edit']);
});
