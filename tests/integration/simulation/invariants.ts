import { queryDatabase } from '../../support/server/testServer';
import { listServerRelations } from '../support/serverState';
import type { Schedule } from './Schedule';
import { listWork } from './WorkLedger';

const REPEATED_WRITES_QUERY = `
  WITH versions AS (
    SELECT id, version, attributes, attachment_ids, deleted, updated_by_id FROM feature_object WHERE project_id = $1
    UNION ALL
    SELECT object_id, version, attributes, attachment_ids, deleted, updated_by_id FROM object_revision
    WHERE object_id IN (SELECT id FROM feature_object WHERE project_id = $1)
  )
  SELECT later.id, later.version
  FROM versions AS earlier JOIN versions AS later USING (id, attributes, attachment_ids, deleted, updated_by_id)
  WHERE later.version = earlier.version + 1`;

/** Returns what a finished schedule got wrong, by invariant. Every list is empty if it got nothing wrong. */
export async function findViolations({ project, ledger, network, users }: Schedule) {
  const objects = await project.listObjects();
  const relations = await listServerRelations(project.id);
  const liveIds = objects.map((object) => object.id);
  const serverWork = objects.flatMap(listWork);

  const lostWork = [...ledger.expectedWork].filter((work) => !serverWork.includes(work));
  for (const [relationId, endIds] of ledger.expectedLinks) {
    const isExpected = endIds.every((id) => liveIds.includes(id));
    if (isExpected && !relations.some((relation) => relation.id === relationId)) lostWork.push(relationId);
  }
  for (const [attachmentId, bytes] of ledger.photoBytes) {
    if (!ledger.expectedWork.has(attachmentId)) continue;
    users[0].device.network.reset();
    const serverBytes = await users[0].device.services.api.getAttachment(attachmentId).catch(() => new Uint8Array());
    if (Buffer.compare(serverBytes, bytes) !== 0) lostWork.push(`file of ${attachmentId}`);
  }

  const divergences = [];
  for (const objectId of ledger.objectIds) {
    const serverObject = objects.find((object) => object.id === objectId);
    const linkedIds = relations
      .filter(({ fromObjectId, toObjectId }) => [fromObjectId, toObjectId].includes(objectId))
      .map(({ fromObjectId, toObjectId }) => (fromObjectId === objectId ? toObjectId : fromObjectId));
    const expected = describeObject(
      serverObject,
      serverObject?.version,
      linkedIds.filter((id) => liveIds.includes(id)),
    );
    for (const { device } of users) {
      const object = await device.getObject(objectId);
      const actual = describeObject(object, object?.serverVersion, await device.listLinkedIds(objectId));
      if (actual !== expected) divergences.push({ objectId, expected, actual });
    }
  }

  const unknownIds = liveIds.filter((id) => !ledger.objectIds.has(id));
  const duplicates = [...unknownIds, ...(await queryDatabase(REPEATED_WRITES_QUERY, [project.id]))];
  return { lostWork, duplicates, selfConflicts: network.selfConflicts, divergences };
}

function describeObject(content, version: number, linkedIds: string[]): string {
  return content ? JSON.stringify([version, listWork(content).sort(), [...new Set(linkedIds)].sort()]) : 'absent';
}
