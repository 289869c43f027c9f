import { ApiError, type ObjectWriteResult } from '../../../services/api';
import { IN_JSON_ARRAY, type Transaction } from '../../../services/database';
import type { ServiceContext } from '../../../services/ServiceContext';
import type { PendingOperation, SyncFailure } from '../../../types/domain';
import { queueMissingUploads } from '../../attachments/services/attachmentRows';
import { readLayer } from '../../objects/services/LayerService';
import type { ObjectRecord, OutboxRequest } from '../../objects/services/objectRecord';
import type { ObjectRepository } from '../../objects/services/ObjectRepository';
import { readObjectRecord } from '../../objects/services/objectRows';
import { validateAttributes } from '../../objects/utils/attributeValidation';
import { writeAcknowledgedRequest } from './acknowledgedRequestRows';
import { toSyncFailure, type Sender, type SendOutcome, type SendScope } from './sender';
import { acknowledgeRequest, applyConflict, applyRejection } from './serverTransitions';

/**
 * Sends the objects of one run. Per object, it replays the stored request if there is one, and then sends at most
 * one new request, so a change saved while that is in flight waits for the next run.
 */
export class ObjectSender {
  private readonly finishedIds = new Set<string>();
  private readonly replayedIds = new Set<string>();

  constructor(
    private readonly context: ServiceContext,
    private readonly repository: ObjectRepository,
  ) {}

  /** Returns the objects whose next request is an `operation`. */
  async listIds({ projectIds, onlyFailed }: SendScope, operation: PendingOperation): Promise<string[]> {
    const rows = await this.context.database.getAll<{ id: string; hasFailed: number }>(
      `SELECT local_id AS id, failure IS NOT NULL AS hasFailed FROM objects
       WHERE pending_operation IS NOT NULL AND project_id ${IN_JSON_ARRAY} AND NOT has_conflict
         AND coalesce(request ->> 'operation', pending_operation) = ?`,
      [JSON.stringify(projectIds), operation],
    );
    return rows
      .filter(
        ({ id, hasFailed }) => !this.finishedIds.has(id) && (!onlyFailed || hasFailed || this.replayedIds.has(id)),
      )
      .map((row) => row.id);
  }

  /** Returns the sender of the step that sends each `operation`. */
  createStepSender(operation: PendingOperation): Sender {
    return {
      send: (objectId, signal) => this.send(objectId, operation, signal),
      markFailed: (objectId, failure) => this.update(objectId, (record) => ({ ...record, failure })),
    };
  }

  private async send(objectId: string, operation: PendingOperation, signal: AbortSignal): Promise<SendOutcome> {
    const { database } = this.context;
    let outcome: SendOutcome = 'skipped';

    const stored = await readObjectRecord(database, objectId);
    if (stored?.request) {
      outcome = await this.sendRequest(stored, stored.request, signal);
      this.replayedIds.add(objectId);
      if (outcome === 'failed' && stored.localRevision === stored.request.localRevision) return outcome;
    }

    const record = await database.transact((transaction) => this.storeRequest(transaction, objectId, operation));
    if (record === null) return outcome === 'sent' ? 'sent' : 'skipped';
    this.finishedIds.add(objectId);
    return record.request ? this.sendRequest(record, record.request, signal) : 'failed';
  }

  /** Returns the record with its new request, or without one if it is invalid; null if `operation` is not pending. */
  private async storeRequest(
    transaction: Transaction,
    objectId: string,
    operation: PendingOperation,
  ): Promise<ObjectRecord | null> {
    const record = await readObjectRecord(transaction, objectId);
    if (record?.pendingOperation !== operation || record.hasConflict) return null;

    const { content, isForced, localRevision, serverVersion: baseVersion } = record;
    const operationId = this.context.crypto.createUuid();
    const failure = await getSchemaFailure(transaction, record);
    const nextRecord = failure
      ? { ...record, failure }
      : { ...record, request: { operation, operationId, baseVersion, isForced, content, localRevision } };
    await this.repository.update(transaction, objectId, 'server', () => nextRecord);
    return nextRecord;
  }

  private async sendRequest(record: ObjectRecord, request: OutboxRequest, signal: AbortSignal): Promise<SendOutcome> {
    const objectId = record.localId;
    try {
      const { serverVersion, missingAttachmentIds } = await this.callServer(record, request, signal);
      await this.context.database.transact(async (transaction) => {
        await this.repository.update(transaction, objectId, 'server', (current) =>
          acknowledgeRequest(current, request, serverVersion),
        );
        await writeAcknowledgedRequest(transaction, record, request);
        await queueMissingUploads(transaction, missingAttachmentIds);
      });
      return 'sent';
    } catch (error) {
      if (!(error instanceof ApiError && error.kind === 'rejected')) throw error;
      const serverCopy = error.body?.serverObject;
      await this.update(objectId, (current) =>
        serverCopy ? applyConflict(current, serverCopy) : applyRejection(current, request, toSyncFailure(error)),
      );
      return serverCopy ? 'skipped' : 'failed';
    }
  }

  private callServer(record: ObjectRecord, request: OutboxRequest, signal: AbortSignal): Promise<ObjectWriteResult> {
    const { localId, projectId, layerId } = record;
    const { operationId, baseVersion, content, isForced } = request;
    return request.operation === 'delete'
      ? this.context.api.deleteObject({ localId, operationId, baseVersion }, isForced, signal)
      : this.context.api.writeObject(
          { operationId, localId, projectId, layerId, baseVersion, ...content },
          isForced,
          signal,
        );
  }

  private update(objectId: string, transition: (record: ObjectRecord) => ObjectRecord): Promise<void> {
    return this.context.database.transact((transaction) =>
      this.repository.update(transaction, objectId, 'server', transition),
    );
  }
}

/** Returns the failure of a record that a newer version of its layer makes invalid, or null. */
async function getSchemaFailure(transaction: Transaction, record: ObjectRecord): Promise<SyncFailure | null> {
  const layer = await readLayer(transaction, record.layerId);
  if (record.pendingOperation === 'delete' || layer === null || layer.version === record.layerVersion) return null;
  const causes = validateAttributes(layer.fields, record.content.attributes).map(({ key, code }) => `${key} (${code})`);
  if (causes.length === 0) return null;
  return { code: 'schemaChanged', message: `Fields changed, review object. Invalid fields: ${causes.join(', ')}` };
}
