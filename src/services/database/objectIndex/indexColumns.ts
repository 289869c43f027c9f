import type { LineString, Point, Polygon } from 'geojson';

import { computeBounds, getBoundsCenter, getOutline } from '../../../utils/bounds';
import { getCellCode, getFittingLevel, MAX_CELL_LEVEL, projectBounds, projectToWorld } from '../../../utils/quadtree';
import { splitSearchTerms } from '../../../utils/searchTerms';

/** Lines and polygons smaller than a cell of this level (at most 38 m) share it. */
export const MAX_SIZE_LEVEL = 20;

/** The columns of `objects` that derive from geometry and attributes, in the order of `computeIndexValues`. */
export const INDEX_COLUMNS = [
  'min_longitude',
  'min_latitude',
  'max_longitude',
  'max_latitude',
  'cell_code',
  'size_level',
  'search_terms',
] as const;

export type IndexValues = [number, number, number, number, number, number | null, string];

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const LEADING_ZEROS = /^0+(?=\d)/;

/** Returns a JSON array of the words in text values and of whole numbers. "0412" is also found as "412". */
function serializeSearchTerms(attributes: Record<string, unknown>): string {
  const values = Object.values(attributes).filter((value) =>
    typeof value === 'string' ? !DATE_PATTERN.test(value) : Number.isInteger(value),
  );
  const terms = new Set(splitSearchTerms(values.join(' ')));
  for (const term of terms) {
    if (term.startsWith('0')) terms.add(term.replace(LEADING_ZEROS, ''));
  }
  return JSON.stringify([...terms]);
}

/** Returns the values of `INDEX_COLUMNS`. Every write of an object's geometry or attributes must store them. */
export function computeIndexValues(
  geometry: Point | LineString | Polygon,
  attributes: Record<string, unknown>,
): IndexValues {
  const bounds = computeBounds(getOutline(geometry));
  const cellCode = getCellCode(projectToWorld(getBoundsCenter(bounds)), MAX_CELL_LEVEL);
  const sizeLevel = geometry.type === 'Point' ? null : Math.min(MAX_SIZE_LEVEL, getFittingLevel(projectBounds(bounds)));
  return [bounds[0], bounds[1], bounds[2], bounds[3], cellCode, sizeLevel, serializeSearchTerms(attributes)];
}
