import { queryDatabase } from '../../support/server/testServer';
import type { Schedule } from './Schedule';
import { listWork } from './WorkLedger';

// One query, because opening a connection costs more than all three parts.
const SERVER_STATE_QUERY = `
  WITH objects AS (
    SELECT id, version, attributes, attachment_ids AS "attachmentIds", deleted, updated_by_id
    FROM feature_object WHERE project_id = $1
  ), versions AS (
    TABLE objects UNION ALL
    SELECT object_id, version, attributes, attachment_ids, deleted, updated_by_id
    FROM object_revision WHERE object_id IN (SELECT id FROM objects)
  ), repeated_writes AS (
    SELECT id, later.version
    FROM versions AS earlier JOIN versions AS later USING (id, attributes, "attachmentIds", deleted, updated_by_id)
    WHERE later.version = earlier.version + 1
  ), relations AS (
    SELECT id, from_object_id AS "fromObjectId", to_object_id AS "toObjectId"
    FROM relation WHERE from_object_id IN (SELECT id FROM objects) AND NOT deleted
  )
  SELECT ARRAY(SELECT to_json(objects) FROM objects WHERE NOT deleted) AS objects,
    ARRAY(SELECT to_json(relations) FROM relations) AS relations,
    ARRAY(SELECT to_json(repeated_writes) FROM repeated_writes) AS "repeatedWrites"`;

/** Returns what a finished schedule got wrong, by invariant. Every list is empty if it got nothing wrong. */
export async function findViolations({ project, ledger, network, users, errors }: Schedule) {
  const [{ objects, relations, repeatedWrites }] = await queryDatabase(SERVER_STATE_QUERY, [project.id]);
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
  const duplicates = [...unknownIds, ...repeatedWrites];
  return { lostWork, duplicates, selfConflicts: network.selfConflicts, divergences, errors };
}

function describeObject(content, version: number, linkedIds: string[]): string {
  return content ? JSON.stringify([version, listWork(content).sort(), [...new Set(linkedIds)].sort()]) : 'absent';
}
