import { MAX_PHOTOS_PER_OBJECT } from '../../../config/limits';
import { AppError } from '../../../services/AppError';
import type { Transaction } from '../../../services/database';
import type { ServiceContext } from '../../../services/ServiceContext';
import type { FeatureObject, Layer, ObjectContent } from '../../../types/domain';
import { queueUnsavedUploads } from '../../attachments/services/attachmentRows';
import { insertPendingRelation, readLinkEnds, unlinkRelations } from './relationRows';
import { getLinkRejection } from '../utils/linkRules';
import { readLayer } from './LayerService';
import { pickContent } from './objectRecord';
import type { ObjectRepository } from './ObjectRepository';
import { readVisibleObject } from './objectRows';
import { applyDeletion, applyEdit, createLocalRecord } from './userTransitions';

/** The result of a form. Stored attributes that `attributes` omits keep their value. */
export interface ObjectSaveInput extends ObjectContent {
  /** Chosen when the form opens, so that saving twice writes one object. */
  localId: string;
  projectId: string;
  layerId: string;
  addedLinkObjectIds?: string[];
  removedRelationIds?: string[];
}

/** Throws unless an object may list `attachmentIds`. */
export function assertPhotoCount(attachmentIds: string[]): void {
  if (attachmentIds.length <= MAX_PHOTOS_PER_OBJECT) return;
  const message = `photo count ${attachmentIds.length} exceeds MAX_PHOTOS_PER_OBJECT ${MAX_PHOTOS_PER_OBJECT}`;
  throw new AppError('photoLimit', message);
}

/** Reads, saves and deletes single objects for the user. */
export class ObjectService {
  constructor(
    private readonly context: ServiceContext,
    private readonly repository: ObjectRepository,
  ) {}

  /** Returns an object, or null if it does not exist or awaits deletion. */
  get(objectId: string): Promise<FeatureObject | null> {
    return readVisibleObject(this.context.database, objectId);
  }

  /** Returns an object for its form. Until `closeForEditing`, a sync leaves its content and base version alone. */
  openForEditing(objectId: string): Promise<FeatureObject | null> {
    this.repository.lockObject(objectId);
    return this.get(objectId);
  }

  /** Ends the lock of `openForEditing`. An object that was not changed takes any copy pulled in the meantime. */
  async closeForEditing(objectId: string): Promise<void> {
    await this.context.database.transact(async (transaction) => {
      this.repository.unlockObject(objectId);
      await this.repository.adoptDeferredCopies(transaction);
    });
  }

  /** Applies the copies that were pulled while an object's form was in a recovery record. */
  adoptDeferredCopies(): Promise<void> {
    return this.context.database.transact((transaction) => this.repository.adoptDeferredCopies(transaction));
  }

  /** Creates or updates an object with its photos and links, all or nothing. */
  async save(input: ObjectSaveInput): Promise<void> {
    assertPhotoCount(input.attachmentIds);
    await this.context.database.transact(async (transaction) => {
      const layer = await readLayer(transaction, input.layerId);
      if (layer?.projectId !== input.projectId) {
        throw new Error(`layerId ${input.layerId} is not a layer of projectId ${input.projectId}`);
      }

      await this.saveContent(transaction, input, layer);
      await queueUnsavedUploads(transaction, input.attachmentIds);
      await unlinkRelations(transaction, input.removedRelationIds ?? []);
      for (const targetId of input.addedLinkObjectIds ?? []) {
        await this.addLink(transaction, input.localId, layer, targetId);
      }
    });
  }

  /** Purges an object that the server cannot have, and hides any other until its deletion is sent. */
  delete(objectId: string): Promise<void> {
    return this.context.database.transact((transaction) =>
      this.repository.update(transaction, objectId, 'user', applyDeletion),
    );
  }

  private saveContent(transaction: Transaction, input: ObjectSaveInput, layer: Layer): Promise<void> {
    return this.repository.updateAll(transaction, [input.localId], 'user', (record) => {
      const content = { ...pickContent(input), attributes: { ...record?.content.attributes, ...input.attributes } };
      if (record === null) return createLocalRecord(input.localId, layer, content);
      return { ...applyEdit(record, content), layerVersion: layer.version };
    });
  }

  /** A sync can link the same pair or delete the target while the form is open. Neither may fail the save. */
  private async addLink(transaction: Transaction, objectId: string, layer: Layer, targetId: string): Promise<void> {
    const target = await readVisibleObject(transaction, targetId);
    if (target === null) return;

    const linkedObjectIds = (await readLinkEnds(transaction, objectId)).map((end) => end.objectId);
    const rejection = getLinkRejection({ objectId, layer, linkedObjectIds }, target);
    if (rejection === 'duplicateLink') return;
    if (rejection !== null) throw new AppError(rejection, `object ${objectId} cannot be linked to ${targetId}`);

    await insertPendingRelation(transaction, {
      localId: this.context.crypto.createUuid(),
      projectId: layer.projectId,
      fromObjectId: objectId,
      toObjectId: targetId,
    });
  }
}
