import { queryDatabase } from '../../support/server/testServer';

/** The tables that a sync writes, parents first, each with the condition for the rows of the project `$1`. */
const OF_PROJECT_OBJECTS = 'object_id IN (SELECT id FROM feature_object WHERE project_id = $1)';
const PROJECT_TABLES = Object.entries({
  feature_object: 'project_id = $1',
  object_revision: OF_PROJECT_OBJECTS,
  operation_result: OF_PROJECT_OBJECTS,
  relation: 'project_id = $1',
  attachment: 'project_id = $1',
});

/** Returns the current version of an object, even a tombstone, or undefined if the server lacks it. */
export async function getServerObject(objectId: string) {
  const sql =
    'SELECT version, attributes, attachment_ids AS "attachmentIds", deleted FROM feature_object WHERE id = $1';
  return (await queryDatabase(sql, [objectId]))[0];
}

/** Returns the relations that are not deleted, whatever the state of their ends. */
export function listServerRelations(projectId: string) {
  return queryDatabase(
    `SELECT id, from_object_id AS "fromObjectId", to_object_id AS "toObjectId"
     FROM relation WHERE project_id = $1 AND NOT deleted`,
    [projectId],
  );
}

/** Copies a project's rows, and returns a function that puts them back and changes the epoch, as a restore does. */
export async function backUpProject(projectId: string): Promise<() => Promise<void>> {
  for (const [table, condition] of PROJECT_TABLES) {
    await queryDatabase(`CREATE TABLE "${projectId}_${table}" AS SELECT * FROM ${table} WHERE ${condition}`, [
      projectId,
    ]);
  }
  const [{ changeNumber }] = await queryDatabase(
    'SELECT last_change_number AS "changeNumber" FROM project WHERE id = $1',
    [projectId],
  );

  return async () => {
    for (const [table, condition] of [...PROJECT_TABLES].reverse()) {
      await queryDatabase(`DELETE FROM ${table} WHERE ${condition}`, [projectId]);
    }
    for (const [table] of PROJECT_TABLES) await queryDatabase(`INSERT INTO ${table} TABLE "${projectId}_${table}"`);
    await queryDatabase('UPDATE project SET epoch = gen_random_uuid(), last_change_number = $2 WHERE id = $1', [
      projectId,
      changeNumber,
    ]);
  };
}
