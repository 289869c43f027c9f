import type { ServiceContext } from '../../../services/ServiceContext';
import type { ConflictDetails, ConflictKind, ConflictSelection, ServerObject } from '../../../types/domain';
import { readLayer } from '../../objects/services/LayerService';
import type { ObjectRecord } from '../../objects/services/objectRecord';
import type { ObjectRepository } from '../../objects/services/ObjectRepository';
import { readObjectRecord } from '../../objects/services/objectRows';
import { assertPhotoCount } from '../../objects/services/ObjectService';
import { applyEdit, discardChange, overrideServerCopy } from '../../objects/services/userTransitions';
import { areContentsEqual } from '../../objects/utils/contentEquality';
import { compareVersions, mergeVersions } from '../utils/compareVersions';

/** Describes and resolves conflicts. A resolution is local; the next run sends it. */
export class ConflictService {
  constructor(
    private readonly context: ServiceContext,
    private readonly repository: ObjectRepository,
  ) {}

  /** Returns both sides of an object's conflict, or null if it has none. */
  async getDetails(objectId: string): Promise<ConflictDetails | null> {
    const record = await readObjectRecord(this.context.database, objectId);
    const layer = record && (await readLayer(this.context.database, record.layerId));
    if (!record?.hasConflict || record.serverCopy === null || layer === null) return null;

    const { projectId, content: mine, serverCopy: server, baseContent: base } = record;
    const comparison = compareVersions(layer.fields, { base, mine, server });
    return { objectId, projectId, kind: getConflictKind(record, server), layer, mine, server, ...comparison };
  }

  /** Keeps the device's edit or deletion, over the server version that `details` showed. */
  keepMine(details: ConflictDetails): Promise<void> {
    return this.resolve(details, (record) => overrideServerCopy(record, details.server));
  }

  /** Replaces the device's change with the server's copy. */
  keepServer(details: ConflictDetails): Promise<void> {
    return this.resolve(details, discardChange);
  }

  /** Keeps the values that `selection` chooses from each side. */
  async keepSelected(details: ConflictDetails, selection: ConflictSelection): Promise<void> {
    assertPhotoCount(selection.attachmentIds);
    const content = mergeVersions(details.mine, details.server, selection);
    if (!details.server.deleted && areContentsEqual(content, details.server)) return this.keepServer(details);
    return this.resolve(details, (record) => applyEdit(overrideServerCopy(record, details.server), content));
  }

  private resolve(details: ConflictDetails, transition: (record: ObjectRecord) => ObjectRecord | null): Promise<void> {
    return this.context.database.transact((transaction) =>
      this.repository.update(transaction, details.objectId, 'user', (record) =>
        record.hasConflict ? transition(record) : record,
      ),
    );
  }
}

function getConflictKind(record: ObjectRecord, server: ServerObject): ConflictKind {
  if (server.deleted) return 'deletedOnServer';
  return record.pendingOperation === 'delete' ? 'deletedOnDevice' : 'bothEdited';
}
