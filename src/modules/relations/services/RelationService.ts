import type { ServiceContext } from '../../../services/ServiceContext';
import type { LinkedObject } from '../../../types/domain';
import { readLayer } from '../../objects/services/LayerService';
import { readVisibleObject } from '../../objects/services/objectRows';
import { readLinkEnds } from '../../objects/services/relationRows';

/** Reads links. They are written with the form of one of their objects. */
export class RelationService {
  constructor(private readonly context: ServiceContext) {}

  /** Returns the objects linked to `objectId` in either direction, each once. A deleted object is left out. */
  async listLinkedObjects(objectId: string): Promise<LinkedObject[]> {
    const { database } = this.context;
    const ends = await readLinkEnds(database, objectId);
    const linkedObjects: LinkedObject[] = [];

    for (const linkedObjectId of new Set(ends.map((end) => end.objectId))) {
      const object = await readVisibleObject(database, linkedObjectId);
      const layer = object && (await readLayer(database, object.layerId));
      if (object === null || layer === null) continue;

      const pairEnds = ends.filter((end) => end.objectId === linkedObjectId);
      const relationIds = pairEnds.map((end) => end.relationId);
      linkedObjects.push({ object, layer, relationIds, isPending: pairEnds.every((end) => end.pendingOperation) });
    }
    return linkedObjects;
  }
}
