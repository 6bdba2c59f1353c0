import type { SqlConnection } from './database';

interface StoredValue<Value> {
  read(sql: SqlConnection): Promise<Value>;
  write(sql: SqlConnection, value: Value): Promise<void>;
}

function isRecord(value: unknown): value is object {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * A single JSON value under `key`. It reads as `initialValue` until it is first written. A field
 * that the stored object lacks, because an earlier release wrote it, also takes its initial value.
 */
export function defineStoredValue<Value>(key: string, initialValue: Value): StoredValue<Value> {
  return {
    async read(sql) {
      const [row] = await sql.getAllAsync<{ document: string }>(
        'SELECT document FROM stored_values WHERE key = ?',
        [key],
      );
      const value = row ? (JSON.parse(row.document) as Value) : initialValue;
      return isRecord(value) ? { ...initialValue, ...value } : value;
    },
    async write(sql, value) {
      await sql.runAsync('REPLACE INTO stored_values (key, document) VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]);
    },
  };
}
