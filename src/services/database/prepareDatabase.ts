import type { SqliteConnection } from '../../platform/types';
import { Database, runAtomically } from './Database';
import { INITIAL_SCHEMA } from './migrations/001_initial';

/** Migration number n is at index n - 1. Append only: `user_version` counts the ones applied. */
const MIGRATIONS = [INITIAL_SCHEMA];

// Unsynced work has no other copy, so every commit is flushed to disk. Without auto_vacuum, which must be set before
// the first write, removing a project would not shrink the file. With the default cache of 2 MB, storing one page of a
// large download writes the same index pages several times.
const PRAGMAS = `
  PRAGMA auto_vacuum = FULL;
  PRAGMA busy_timeout = 5000;
  PRAGMA cache_size = -16000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;`;

/** Configures and migrates `connection`. `onChange` is called after each commit that changes rows. */
export async function prepareDatabase(connection: SqliteConnection, onChange: () => void): Promise<Database> {
  await connection.execAsync(PRAGMAS);
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const appliedCount = row?.user_version ?? 0;

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < appliedCount) continue;
    await runAtomically(connection, () => connection.execAsync(`${migration}; PRAGMA user_version = ${index + 1};`));
  }
  return new Database(connection, onChange);
}
