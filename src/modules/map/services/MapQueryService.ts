import type { Position } from 'geojson';

import type { Database } from '../../../services/database';
import { ANY_CHOICE, CLUSTER_LEVELS } from '../../../services/database/objectIndex/clusterSchema';
import type { Layer } from '../../../types/domain';
import { computeBounds, expandBounds, type Bounds } from '../../../utils/bounds';
import { computeDestination, computeDistance } from '../../../utils/geodesy';
import { computePlanarDistance } from '../../../utils/planarGeometry';
import type { MapScene, NearbyObject, ObjectFilter, Viewport } from '../types';
import { findNearestPosition } from '../utils/geometryDistance';
import { searchObjectRows, searchShapeRows, type ObjectSearch } from './objectSearch';
import {
  buildBoundsCondition,
  buildFilterCondition,
  buildLayerIdTable,
  buildPointSource,
  buildShapeSource,
  buildSquaredDistance,
  splitFilter,
  SUMMARY_COLUMNS,
  toObjectSummary,
  type SummaryRow,
} from './objectSql';
import { readScenePoints } from './scenePoints';
import { readSceneShapes } from './sceneShapes';
import { buildSql, selectRows, type SqlFragment } from './sqlFragment';

/** Leaves room, within 300 native markers, for the vertices of a drawing and the GPS position. */
const MAX_SCENE_MARKERS = 225;
/** Objects just outside the viewport are read too, so that a short pan uncovers no gap. */
const SCENE_MARGIN_RATIO = 0.1;
/** Bounds a tap's work on a zoomed-out map; it applies to points and to shapes separately. */
const MAX_NEAR_CANDIDATES = 100;
/** Bounds the work of a search. Further away, a line or polygon enters a page by the distance of its centre. */
const MAX_SHAPE_SEARCH_RADIUS_METERS = 250;

function computeBoundsAround(position: Position, radiusMeters: number): Bounds {
  return computeBounds([45, 225].map((bearing) => computeDestination(position, bearing, radiusMeters * Math.SQRT2)));
}

/** The read side of the map and the object list. Costs follow the result, not the size of the project. */
export class MapQueryService {
  constructor(private readonly database: Database) {}

  /** Returns what to draw in the viewport. */
  async getScene(filter: ObjectFilter, viewport: Pick<Viewport, 'bounds' | 'zoom'>): Promise<MapScene> {
    const { pointFilter, shapeFilter } = splitFilter(filter);
    const area = { bounds: expandBounds(viewport.bounds, SCENE_MARGIN_RATIO), zoom: viewport.zoom };
    const sceneShapes = await readSceneShapes(this.database, shapeFilter, area.bounds);
    const badgeCount = sceneShapes.shapes.filter((shape) => shape.badge).length;
    const scenePoints = await readScenePoints(this.database, pointFilter, area, MAX_SCENE_MARKERS - badgeCount);
    return { ...sceneShapes, ...scenePoints };
  }

  /** Returns the objects within `radiusMeters`: points, then lines and polygons, each group nearest first. */
  async findObjectsNear(filter: ObjectFilter, position: Position, radiusMeters: number): Promise<NearbyObject[]> {
    const { pointFilter, shapeFilter } = splitFilter(filter);
    const bounds = computeBoundsAround(position, radiusMeters);

    const readNearObjects = async (source: SqlFragment): Promise<NearbyObject[]> => {
      const rows = await selectRows<SummaryRow>(
        this.database,
        buildSql`
          SELECT ${SUMMARY_COLUMNS} FROM ${source}
          WHERE ${buildFilterCondition(filter)} AND ${buildBoundsCondition(bounds)}
          ORDER BY ${buildSquaredDistance(position)} LIMIT ${MAX_NEAR_CANDIDATES}`,
      );
      return rows
        .map(toObjectSummary)
        .map((object) => ({
          ...object,
          distanceMeters: computePlanarDistance(position, findNearestPosition(object.geometry, position)),
        }))
        .filter((object) => object.distanceMeters <= radiusMeters)
        .sort((first, second) => first.distanceMeters - second.distanceMeters);
    };

    return [
      ...(await readNearObjects(buildPointSource(pointFilter, bounds))),
      ...(await readNearObjects(buildShapeSource(shapeFilter, bounds))),
    ];
  }

  /** Returns the objects that match the text, ignoring case and accents, ordered by their nearest position. */
  async searchObjects(filter: ObjectFilter, search: ObjectSearch): Promise<NearbyObject[]> {
    const { origin, limit } = search;
    const toMatch = (row: SummaryRow) => {
      const object = toObjectSummary(row);
      const position = findNearestPosition(object.geometry, origin);
      // Planar like the order of the index, so that a longer page keeps the order of a shorter one.
      return { object, position, planarMeters: computePlanarDistance(origin, position) };
    };
    const matches = (await searchObjectRows(this.database, filter, search)).map(toMatch);

    // The index ranks by centre, so a full page can lack a long line or a large polygon that passes close by.
    if (matches.length === limit) {
      const pageRadiusMeters = Math.max(...matches.map((match) => match.planarMeters));
      const bounds = computeBoundsAround(origin, Math.min(pageRadiusMeters, MAX_SHAPE_SEARCH_RADIUS_METERS));
      const shapeRows = await searchShapeRows(this.database, filter, search, bounds);
      const listedIds = new Set(matches.map((match) => match.object.localId));
      matches.push(...shapeRows.filter((row) => !listedIds.has(row.localId)).map(toMatch));
    }
    return matches
      .sort((first, second) => first.planarMeters - second.planarMeters)
      .slice(0, limit)
      .map(({ object, position }) => ({ ...object, distanceMeters: computeDistance(origin, position) }));
  }

  /** Returns the number of objects by layer id. An empty layer has no entry. */
  async countObjectsByLayer(layers: Layer[]): Promise<Record<string, number>> {
    const rows = await selectRows<{ layerId: string; objectCount: number }>(
      this.database,
      buildSql`
        SELECT layer_id AS layerId, sum(object_count) AS objectCount FROM object_clusters
        WHERE layer_id IN (SELECT value FROM ${buildLayerIdTable(layers)})
          AND choice = ${ANY_CHOICE} AND level = ${CLUSTER_LEVELS[0]} GROUP BY 1`,
    );
    return Object.fromEntries(rows.map((row) => [row.layerId, row.objectCount]));
  }
}
