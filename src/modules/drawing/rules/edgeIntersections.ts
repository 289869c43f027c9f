import { kinks } from '@turf/kinks';
import type { Position } from 'geojson';

import { computeBounds, doBoundsIntersect, type Bounds } from '../../../utils/bounds';
import { listSegments, roundPosition, type Segment } from '../../../utils/planarGeometry';

interface Edge {
  ring: Position[];
  index: number;
  segment: Segment;
  bounds: Bounds;
}

function listEdges(ring: Position[]): Edge[] {
  return listSegments(ring).map((segment, index) => ({ ring, index, segment, bounds: computeBounds(segment) }));
}

function areEdgesAdjacent(first: Edge, second: Edge): boolean {
  const indexDistance = Math.abs(first.index - second.index);
  const lastIndex = first.ring.length - 2;
  return first.ring === second.ring && (indexDistance === 1 || indexDistance === lastIndex);
}

function intersectEdges(first: Edge, second: Edge): Position[] {
  const { features } = kinks({ type: 'MultiLineString', coordinates: [first.segment, second.segment] });
  return features.map((feature) => roundPosition(feature.geometry.coordinates));
}

/**
 * Returns the positions at which edges of `closedRings` meet, apart from the vertex between adjacent edges.
 * `kinks` compares every pair of edges, which takes seconds on a walked track, so a sweep along the longer side
 * passes it only the pairs whose bounds intersect.
 */
export function findIntersections(closedRings: Position[][]): Position[] {
  const [west, south, east, north] = computeBounds(closedRings.flat());
  const [minIndex, maxIndex] = east - west > north - south ? ([0, 2] as const) : ([1, 3] as const);
  const edges = closedRings
    .flatMap(listEdges)
    .sort((first, second) => first.bounds[minIndex] - second.bounds[minIndex]);
  const intersections: Position[] = [];
  let activeEdges: Edge[] = [];
  for (const edge of edges) {
    activeEdges = activeEdges.filter(({ bounds }) => bounds[maxIndex] >= edge.bounds[minIndex]);
    for (const activeEdge of activeEdges) {
      if (doBoundsIntersect(edge.bounds, activeEdge.bounds) && !areEdgesAdjacent(edge, activeEdge)) {
        intersections.push(...intersectEdges(edge, activeEdge));
      }
    }
    activeEdges.push(edge);
  }
  return intersections;
}
