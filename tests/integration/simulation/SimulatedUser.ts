import { MAX_PHOTOS_PER_OBJECT } from '../../../src/config/limits';
import type { ObjectSaveInput } from '../../../src/modules/objects/services/ObjectService';
import type { FeatureObject } from '../../../src/types/domain';
import type { TestDevice } from '../support/TestDevice';
import { createPhotoBytes } from '../support/testPhoto';
import type { Random } from './Random';
import { listWork, type WorkLedger } from './WorkLedger';

/**
 * Does what the screens let a user do, and records each choice in the ledger once it is saved.
 * An action that a kill interrupts throws before it records anything.
 */
export class SimulatedUser {
  /** The object as it was when its form opened. */
  openForm: FeatureObject | null = null;

  constructor(
    readonly device: TestDevice,
    private readonly random: Random,
    private readonly ledger: WorkLedger,
  ) {}

  private get services() {
    return this.device.services;
  }

  async createObject(): Promise<void> {
    const point = this.device.buildPoint({});
    this.ledger.objectIds.add(point.localId);
    await this.saveChanges(point, { code: this.createText() });
  }

  async openObjectForm(): Promise<void> {
    const object = await this.pickObject();
    if (object) this.openForm = await this.services.objects.openForEditing(object.localId);
  }

  /** Saves the open form with a new value, or cancels it. */
  async closeObjectForm(): Promise<void> {
    const form = this.openForm;
    this.openForm = null;
    const changes = { [this.random.pickItem(['code', 'notes'])]: this.createText() };
    if (this.random.drawBoolean(0.9)) await this.saveChanges(form, changes);
    await this.services.objects.closeForEditing(form.localId);
  }

  async editObject(): Promise<void> {
    await this.openObjectForm();
    if (this.openForm) await this.closeObjectForm();
  }

  async deleteObject(): Promise<void> {
    const object = await this.pickObject();
    if (!object) return;
    await this.services.objects.delete(object.localId);
    this.ledger.recordRemoval(listWork(object), []);
  }

  async linkObjects(): Promise<void> {
    const [source, target] = [await this.pickObject(), await this.pickObject()];
    // Any save of an object whose deletion is in conflict brings the object back, which is not this action's choice.
    if (!source || source.localId === target.localId || source.pendingOperation === 'delete') return;
    if ((await this.device.listLinkedIds(source.localId)).includes(target.localId)) return;

    await this.device.link(source.localId, target.localId);
    const links = await this.services.relations.listLinkedObjects(source.localId);
    const [relationId] = links.find((link) => link.object.localId === target.localId).relationIds;
    this.ledger.expectedLinks.set(relationId, [source.localId, target.localId]);
  }

  async unlinkObjects(): Promise<void> {
    const object = await this.pickObject();
    const link = object && this.random.pickItem(await this.services.relations.listLinkedObjects(object.localId));
    if (!link) return;
    await this.device.save(object.localId, { removedRelationIds: link.relationIds });
    link.relationIds.forEach((relationId) => this.ledger.expectedLinks.delete(relationId));
  }

  async discardChange(): Promise<void> {
    const items = await this.services.pendingChanges.list();
    const item = this.random.pickItem(items.filter(({ canDiscard }) => canDiscard));
    if (!item) return;
    const changedWork = item.kind === 'photo' ? [item.id] : listWork(await this.device.getObject(item.id));
    const [row] = await this.services.database.getAll<{ content: string | null }>(
      'SELECT base_content AS content FROM objects WHERE local_id = ?',
      [item.id],
    );

    await this.services.pendingChanges.discard(item);
    this.ledger.recordRemoval(changedWork, listWork(JSON.parse(row?.content ?? 'null')));
    if (item.kind === 'link') this.ledger.expectedLinks.delete(item.id);
  }

  /** Returns whether there was a conflict to resolve. */
  async resolveConflict(): Promise<boolean> {
    const item = this.random.pickItem((await this.services.pendingChanges.list()).filter(({ conflict }) => conflict));
    if (!item) return false;
    const { conflicts } = this.services;
    const details = await conflicts.getDetails(item.id);
    const mine = details.kind === 'deletedOnDevice' ? [] : listWork(details.mine);
    const server = details.kind === 'deletedOnServer' ? [] : listWork(details.server);
    const choice = this.random.pickItem(['mine', 'server', ...(details.kind === 'bothEdited' ? ['selected'] : [])]);

    if (choice === 'mine') {
      await conflicts.keepMine(details);
      this.ledger.recordRemoval(server, mine);
    } else if (choice === 'server') {
      await conflicts.keepServer(details);
      this.ledger.recordRemoval(mine, server);
    } else {
      const { preselection, fields } = details;
      const attachmentIds = preselection.attachmentIds.slice(0, MAX_PHOTOS_PER_OBJECT);
      await conflicts.keepSelected(details, { ...preselection, attachmentIds });
      const droppedValues = fields.map((item) =>
        preselection.fields[item.field.key] === 'mine' ? item.server : item.mine,
      );
      const photoIds = details.photos.map((photo) => photo.attachmentId);
      this.ledger.recordRemoval([...droppedValues, ...photoIds], attachmentIds);
    }
    return true;
  }

  private async saveChanges(form: ObjectSaveInput, changes: Record<string, string>): Promise<void> {
    const attachmentIds = form.attachmentIds.filter(() => this.random.drawBoolean(0.8));
    if (attachmentIds.length < MAX_PHOTOS_PER_OBJECT && this.random.drawBoolean(0.25)) {
      const bytes = createPhotoBytes();
      attachmentIds.push(await this.device.importPhoto(form.localId, bytes));
      this.ledger.photoBytes.set(attachmentIds.at(-1), bytes);
    }
    const result = { ...form, attributes: { notes: null, ...form.attributes, ...changes }, attachmentIds };
    await this.services.objects.save(result);
    this.ledger.recordChoice(listWork(form), listWork(result));
  }

  private async pickObject(): Promise<FeatureObject | undefined> {
    const objects = await Promise.all([...this.ledger.objectIds].map((objectId) => this.device.getObject(objectId)));
    return this.random.pickItem(objects.filter((object) => object !== null));
  }

  private createText(): string {
    return this.random.createUuid().slice(0, 18);
  }
}
