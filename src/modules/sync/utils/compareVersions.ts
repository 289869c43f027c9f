import type {
  ChangedBy,
  ConflictComparison,
  ConflictSelection,
  ConflictSide,
  FieldDef,
  ObjectContent,
} from '../../../types/domain';
import { getAttributeValue } from '../../objects/utils/attributeValidation';
import { areGeometriesEqual, isAttributeEqual } from '../../objects/utils/contentEquality';

/** The two sides of a conflict, and the content that both started from if it is known. */
export interface ConflictVersions {
  base: ObjectContent | null;
  mine: ObjectContent;
  server: ObjectContent;
}

/** Returns which side changed a part of the content, or null if both sides have the same value. */
function getChangedBy(
  { base, mine, server }: ConflictVersions,
  isEqual: (first: ObjectContent, second: ObjectContent) => boolean,
): ChangedBy | null {
  if (isEqual(mine, server)) return null;
  if (base !== null && isEqual(base, mine)) return 'server';
  if (base !== null && isEqual(base, server)) return 'mine';
  return 'both';
}

function preselectSide(changedBy: ChangedBy | null): ConflictSide {
  return changedBy === 'server' ? 'server' : 'mine';
}

function comparePhotos({ mine, server }: ConflictVersions): ConflictComparison['photos'] {
  const photos = [...new Set([...mine.attachmentIds, ...server.attachmentIds])].map((attachmentId) => {
    if (!server.attachmentIds.includes(attachmentId)) return { attachmentId, listedBy: 'mine' as const };
    if (!mine.attachmentIds.includes(attachmentId)) return { attachmentId, listedBy: 'server' as const };
    return { attachmentId, listedBy: 'both' as const };
  });
  return photos.every((photo) => photo.listedBy === 'both') ? [] : photos;
}

/** Preselects the side that changed each part, mine where both did, and every photo that neither side removed. */
export function compareVersions(fields: FieldDef[], versions: ConflictVersions): ConflictComparison {
  const { base, mine, server } = versions;
  const differences = fields.flatMap((field) => {
    const { key } = field;
    const changedBy = getChangedBy(versions, (first, second) =>
      isAttributeEqual(first.attributes, second.attributes, key),
    );
    if (changedBy === null) return [];
    return {
      field,
      mine: getAttributeValue(mine.attributes, key),
      server: getAttributeValue(server.attributes, key),
      changedBy,
    };
  });
  const geometryChangedBy = getChangedBy(versions, (first, second) =>
    areGeometriesEqual(first.geometry, second.geometry),
  );
  const photos = comparePhotos(versions);
  const keptPhotos = photos.filter(
    (photo) => photo.listedBy === 'both' || !base?.attachmentIds.includes(photo.attachmentId),
  );

  return {
    fields: differences,
    equalFieldCount: fields.filter((field) => !field.archived && !differences.some((item) => item.field === field))
      .length,
    geometryChangedBy,
    photos,
    preselection: {
      fields: Object.fromEntries(differences.map(({ field, changedBy }) => [field.key, preselectSide(changedBy)])),
      geometry: preselectSide(geometryChangedBy),
      attachmentIds: photos.length === 0 ? mine.attachmentIds : keptPhotos.map((photo) => photo.attachmentId),
    },
  };
}

/** Returns the content that `selection` chooses. A value that it does not cover is the server's. */
export function mergeVersions(mine: ObjectContent, server: ObjectContent, selection: ConflictSelection): ObjectContent {
  const attributes = { ...server.attributes };
  for (const [key, side] of Object.entries(selection.fields)) {
    if (side === 'mine') attributes[key] = getAttributeValue(mine.attributes, key);
  }
  const { geometry, gpsAccuracyMeters } = selection.geometry === 'mine' ? mine : server;
  return { geometry, gpsAccuracyMeters, attributes, attachmentIds: selection.attachmentIds };
}
