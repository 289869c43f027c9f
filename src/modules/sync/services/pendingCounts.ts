import type { SqlReader } from '../../../services/database';
import type { PendingCounts, PendingItemKind } from '../../../types/domain';
import { IS_UNSENT_ATTACHMENT } from '../../attachments/services/attachmentRows';

/** Selects every change that the server has not acknowledged. Each part reads a partial index of pending rows only. */
export const PENDING_ITEMS_QUERY = `
  SELECT local_id AS id, project_id AS projectId, pending_operation AS kind, local_id AS objectId,
    NULL AS linkedObjectId, failure, has_conflict AS hasConflict, request IS NOT NULL AS isOutstanding
  FROM objects WHERE pending_operation IS NOT NULL
  UNION ALL
  SELECT local_id, project_id, iif(pending_operation = 'create', 'link', 'unlink'), from_object_id,
    to_object_id, failure, 0, is_outstanding
  FROM relations WHERE pending_operation IS NOT NULL
  UNION ALL
  SELECT local_id, project_id, 'photo', object_id, NULL, failure, 0, 0
  FROM attachments WHERE ${IS_UNSENT_ATTACHMENT}`;

export interface PendingItemRow {
  id: string;
  projectId: string;
  kind: PendingItemKind;
  objectId: string;
  linkedObjectId: string | null;
  failure: string | null;
  hasConflict: number;
  isOutstanding: number;
}

const COUNT_COLUMNS = `
  count(*) FILTER (WHERE kind = 'create') AS creations,
  count(*) FILTER (WHERE kind = 'update') AS edits,
  count(*) FILTER (WHERE kind = 'delete') AS deletions,
  count(*) FILTER (WHERE kind IN ('link', 'unlink')) AS relations,
  count(*) FILTER (WHERE kind = 'photo') AS attachments,
  count(*) AS total,
  count(failure) AS failed,
  count(*) FILTER (WHERE hasConflict) AS conflicts`;

/** Counts the pending changes of one project, or of all projects if `projectId` is null. */
export async function readPendingCounts(reader: SqlReader, projectId: string | null): Promise<PendingCounts> {
  const counts = await reader.getFirst<PendingCounts>(
    `SELECT ${COUNT_COLUMNS} FROM (${PENDING_ITEMS_QUERY}) WHERE projectId = coalesce(?, projectId)`,
    [projectId],
  );
  return counts as PendingCounts;
}

/** Counts the pending changes of each project that has any. */
export async function readPendingCountsByProject(reader: SqlReader): Promise<Record<string, PendingCounts>> {
  const rows = await reader.getAll<PendingCounts & { projectId: string }>(
    `SELECT projectId, ${COUNT_COLUMNS} FROM (${PENDING_ITEMS_QUERY}) GROUP BY projectId`,
  );
  return Object.fromEntries(rows.map(({ projectId, ...counts }) => [projectId, counts]));
}
