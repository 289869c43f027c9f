import pLimit from 'p-limit';

import type { SqliteConnection, SqlValue } from '../../platform/types';
import { AppError } from '../AppError';

/** expo-sqlite gives every SQLite error the same code, and includes SQLite's own message. */
const SQLITE_FULL_MESSAGE = 'database or disk is full';

export interface SqlReader {
  getAll<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  getFirst<Row>(sql: string, params?: SqlValue[]): Promise<Row | null>;
}

/** The statements of one open transaction. */
export class Transaction implements SqlReader {
  changedRowCount = 0;
  readonly commitTasks: (() => Promise<void>)[] = [];

  constructor(private readonly connection: SqliteConnection) {}

  /** Returns the rows of a query. */
  getAll<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
    return this.connection.getAllAsync<Row>(sql, params);
  }

  /** Returns the first row of a query, or null. */
  async getFirst<Row>(sql: string, params: SqlValue[] = []): Promise<Row | null> {
    return (await this.getAll<Row>(sql, params))[0] ?? null;
  }

  /** Runs a write and returns the number of rows that it changed. */
  async run(sql: string, params: SqlValue[] = []): Promise<number> {
    const { changes } = await this.connection.runAsync(sql, params);
    this.changedRowCount += changes;
    return changes;
  }

  /** Runs `task` if the transaction commits. Its failure is logged and does not fail the transaction. */
  runAfterCommit(task: () => Promise<void>): void {
    this.commitTasks.push(task);
  }
}

/**
 * One SQLite connection behind a mutex. expo-sqlite's own transaction helpers either share the connection with
 * concurrent statements or open a second one without its pragmas, so neither is used.
 */
export class Database implements SqlReader {
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly connection: SqliteConnection,
    private readonly onChange: () => void,
  ) {}

  /** Returns the rows of a query. */
  getAll<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
    return this.runExclusively(() => this.connection.getAllAsync<Row>(sql, params));
  }

  /** Returns the first row of a query, or null. */
  async getFirst<Row>(sql: string, params: SqlValue[] = []): Promise<Row | null> {
    return (await this.getAll<Row>(sql, params))[0] ?? null;
  }

  /**
   * Runs `work` atomically, and reports a change unless `isSilent`. `work` holds the mutex: it must use only its
   * `transaction`, since a call to this database would deadlock, and must not wait for the network.
   */
  async transact<Result>(
    work: (transaction: Transaction) => Promise<Result>,
    { isSilent = false } = {},
  ): Promise<Result> {
    const transaction = new Transaction(this.connection);
    const result = await this.runExclusively(() => runAtomically(this.connection, () => work(transaction)));

    if (transaction.changedRowCount > 0 && !isSilent) this.onChange();
    for (const task of transaction.commitTasks) await task().catch(console.warn);
    return result;
  }

  /** Closes the connection after the queued work. */
  close(): Promise<void> {
    return this.runExclusively(() => this.connection.closeAsync());
  }
}

/** Runs `work` between BEGIN IMMEDIATE and COMMIT, and rolls back if it throws. */
export async function runAtomically<Result>(
  connection: SqliteConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    const isDiskFull = String(error).includes(SQLITE_FULL_MESSAGE);
    throw isDiskFull ? new AppError('storageFull', String(error)) : error;
  }
}
