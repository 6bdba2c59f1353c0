import type { SqlConnection } from './database';

export interface StoredValue<Value> {
  read(sql: SqlConnection): Promise<Value>;
  write(sql: SqlConnection, value: Value): Promise<void>;
}

/** A single JSON value under `key`. It reads as `initialValue` until it is first written. */
export function defineStoredValue<Value>(key: string, initialValue: Value): StoredValue<Value> {
  return {
    async read(sql) {
      const [row] = await sql.getAllAsync<{ document: string }>(
        'SELECT document FROM stored_values WHERE key = ?',
        [key],
      );
      return row ? (JSON.parse(row.document) as Value) : initialValue;
    },
    async write(sql, value) {
      await sql.runAsync('REPLACE INTO stored_values (key, document) VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]);
    },
  };
}
