import type { Database } from '../../../services/database';
import type { SyncRun } from '../../../types/domain';

const KEPT_RUN_COUNT = 50;

/** Inserts or updates `run`, and drops the oldest runs. */
export async function writeSyncRun(database: Database, run: SyncRun): Promise<void> {
  await database.transact(async (transaction) => {
    await transaction.run(
      `REPLACE INTO sync_runs (id, started_at, finished_at, sent, failed, conflicts, status, interruption)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [run.id, run.startedAt, run.finishedAt, run.sent, run.failed, run.conflicts, run.status, run.interruption],
    );
    await transaction.run('DELETE FROM sync_runs WHERE rowid <= (SELECT max(rowid) FROM sync_runs) - ?', [
      KEPT_RUN_COUNT,
    ]);
  });
}

/** Runs are ordered by insertion, since the device clock can move back. */
export function readLastSyncRun(database: Database): Promise<SyncRun | null> {
  return database.getFirst<SyncRun>(
    `SELECT id, started_at AS startedAt, finished_at AS finishedAt, sent, failed, conflicts, status, interruption
     FROM sync_runs ORDER BY rowid DESC LIMIT 1`,
  );
}

/** Marks as failed any run that the end of the process interrupted. */
export async function failInterruptedSyncRuns(database: Database): Promise<void> {
  await database.transact((transaction) =>
    transaction.run("UPDATE sync_runs SET status = 'failed', interruption = 'appClosed' WHERE status = 'running'"),
  );
}
