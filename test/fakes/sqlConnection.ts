import initSqlJs from 'sql.js';

import type { CacheFile } from '@/db/cache/cacheFile';
import type { SqlConnection } from '@/db/database';

/** DETACH discards an in-memory database, so there is no file to delete. */
export const MEMORY_CACHE_FILE: CacheFile = { path: ':memory:', deleteFile: async () => undefined };

/** Real SQLite, in memory, behind the interface of expo-sqlite's connection. */
export async function openMemoryConnection(): Promise<SqlConnection> {
  const { Database } = await initSqlJs();
  const database = new Database();
  return {
    execAsync: async (script) => void database.exec(script),
    runAsync: async (statement, parameters) => void database.run(statement, parameters),
    getAllAsync: async (statement, parameters) => {
      const prepared = database.prepare(statement, parameters);
      // `getAsObject` would read the column names again for every row.
      const columnNames = prepared.getColumnNames();
      const rows = [];
      while (prepared.step()) {
        const values = prepared.get();
        const row: Record<string, unknown> = {};
        columnNames.forEach((name, index) => (row[name] = values[index]));
        rows.push(row);
      }
      prepared.free();
      return rows as never[];
    },
  };
}
