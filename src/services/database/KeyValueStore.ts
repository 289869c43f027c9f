import type { Database } from './Database';

/** A recovery record holds work in progress that has to survive the end of the process. */
export type RecoveryKind = 'form' | 'drawing';

/** Selects every string in a recovery record, which includes the ids of the object and photos that it needs. */
export const RECOVERY_IDS_QUERY = `
  SELECT node.atom AS id FROM recovery_records, json_tree(recovery_records.value) AS node WHERE node.type = 'text'`;

/** Small JSON values of one account. Writes report no change, since no query of a screen depends on them. */
export class KeyValueStore<Key extends string = string> {
  constructor(
    private readonly database: Database,
    private readonly table: 'key_values' | 'recovery_records',
  ) {}

  /** Returns the value stored under `key`, or null. */
  async get<Value>(key: Key): Promise<Value | null> {
    const row = await this.database.getFirst<{ value: string }>(`SELECT value FROM ${this.table} WHERE key = ?`, [key]);
    return row && (JSON.parse(row.value) as Value);
  }

  /** Stores `value` under `key`. */
  async set(key: Key, value: unknown): Promise<void> {
    await this.write(`REPLACE INTO ${this.table} (key, value) VALUES (?, ?)`, [key, JSON.stringify(value)]);
  }

  /** Deletes the value stored under `key`, if any. */
  async delete(key: Key): Promise<void> {
    await this.write(`DELETE FROM ${this.table} WHERE key = ?`, [key]);
  }

  private write(sql: string, params: string[]): Promise<number> {
    return this.database.transact((transaction) => transaction.run(sql, params), { isSilent: true });
  }
}
