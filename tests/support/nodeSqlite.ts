import Database from 'better-sqlite3';

import type { SqliteConnection, SqlValue } from '../../src/platform/types';

/** better-sqlite3 binds numbered parameters (`?1`) from an object, where expo-sqlite takes an array. */
export function getBindings(sql: string, params: SqlValue[]) {
  return /\?\d/.test(sql) ? Object.fromEntries(params.map((value, index) => [index + 1, value])) : params;
}

/** Opens `filePath` with the defaults of expo-sqlite: no foreign keys, no busy timeout and no R*Tree. */
export function openNodeDatabase(filePath: string): SqliteConnection {
  const database = new Database(filePath, { timeout: 0 });
  database.pragma('foreign_keys = OFF');

  return {
    async execAsync(sql) {
      if (/using\s+rtree/i.test(sql)) throw new Error('no such module: rtree');
      database.exec(sql);
    },
    async runAsync(sql, params) {
      return { changes: database.prepare(sql).run(getBindings(sql, params)).changes };
    },
    async getAllAsync<Row>(sql, params) {
      const statement = database.prepare(sql);
      if (statement.reader) return statement.all(getBindings(sql, params)) as Row[];
      statement.run(getBindings(sql, params));
      return [];
    },
    async closeAsync() {
      database.close();
    },
  };
}
