import type { Transaction } from '../Database';

/**
 * Deletes a project's index rows in bulk, which is several times faster than the triggers. The same transaction must
 * then delete all of the project's objects.
 */
export async function unindexProject(transaction: Transaction, projectId: string): Promise<void> {
  const buildCondition = (column: string) => `${column} IN (SELECT ${column} FROM objects WHERE project_id = ?)`;
  // The totals go first: the delete triggers skip a layer that has none.
  await transaction.run(`DELETE FROM object_clusters WHERE ${buildCondition('layer_id')}`, [projectId]);
  await transaction.run(`DELETE FROM object_choices WHERE ${buildCondition('layer_id')}`, [projectId]);
  await transaction.run(`DELETE FROM object_terms WHERE ${buildCondition('row_id')}`, [projectId]);
}
