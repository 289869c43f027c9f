import { isNotFoundError, type ProjectSchema } from '../../../services/api';
import type { Transaction } from '../../../services/database';
import type { ServiceContext } from '../../../services/ServiceContext';
import { startReconciliation } from './serverRestore';

/** Stores a project's layers and epoch, and whether the server still grants the project. */
export async function refreshSchema(
  { api, database }: ServiceContext,
  projectId: string,
  signal?: AbortSignal,
): Promise<void> {
  try {
    const schema = await api.getSchema(projectId, signal);
    await database.transact((transaction) => storeSchema(transaction, projectId, schema));
  } catch (error) {
    if (isNotFoundError(error)) {
      await database.transact((transaction) =>
        transaction.run('UPDATE projects SET has_access = 0 WHERE id = ?', [projectId]),
      );
    }
    throw error;
  }
}

async function storeSchema(
  transaction: Transaction,
  projectId: string,
  { epoch, layers }: ProjectSchema,
): Promise<void> {
  const hasEpochChanged = await transaction.getFirst('SELECT 1 FROM projects WHERE id = ? AND epoch <> ?', [
    projectId,
    epoch,
  ]);
  if (hasEpochChanged) await startReconciliation(transaction, projectId);
  await transaction.run('UPDATE projects SET has_access = 1, epoch = ? WHERE id = ?', [epoch, projectId]);

  // A restored server can lack a layer. It stays archived, so that its objects can still be read.
  await transaction.run(
    `UPDATE layers SET definition = json_set(definition, '$.archived', json('true')) WHERE project_id = ?`,
    [projectId],
  );
  await transaction.run(
    `INSERT INTO layers (id, project_id, position, definition)
     SELECT value ->> 'id', ?, key, value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET position = excluded.position, definition = excluded.definition`,
    [projectId, JSON.stringify(layers)],
  );
}
