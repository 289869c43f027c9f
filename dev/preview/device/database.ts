import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '../../../src/platform/types';
import { trackActivity } from './storageActivity';

/** Opens the browser build of expo-sqlite. Only one tab can hold a database at a time. */
export async function openDatabase(name: string): Promise<SqliteConnection> {
  const database = await trackActivity(openDatabaseAsync(name));
  return {
    execAsync: (sql) => trackActivity(database.execAsync(sql)),
    runAsync: (sql, params) => trackActivity(database.runAsync(sql, params)),
    getAllAsync: (sql, params) => trackActivity(database.getAllAsync(sql, params)),
    closeAsync: () => database.closeAsync(),
  };
}
