import Database, { type Statement } from 'better-sqlite3';

import type { SqliteConnection } from '../../../src/platform/types';
import { getBindings } from '../../support/nodeSqlite';

/**
 * Returns the opener of one in-memory database, whose committed rows outlive each connection as a file's do.
 * Flushing a file and compiling each statement again would take most of a schedule's time.
 */
export function createMemoryDatabase() {
  const database = new Database(':memory:');
  const statements = new Map<string, Statement>();

  function getStatement(sql: string): Statement {
    if (!statements.has(sql)) statements.set(sql, database.prepare(sql));
    return statements.get(sql);
  }

  const connection: SqliteConnection = {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, params) => getStatement(sql).run(getBindings(sql, params)),
    getAllAsync: async (sql, params) => getStatement(sql).all(getBindings(sql, params)),
    closeAsync: async () => void (database.inTransaction && database.exec('ROLLBACK')),
  };
  return { openDatabase: async () => connection, dispose: () => void database.close() };
}
