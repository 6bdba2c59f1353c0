import initSqlJs from 'sql.js';

import type { SqlConnection } from '@/db/database';

/** Real SQLite, in memory, behind the interface of expo-sqlite's connection. */
export async function openMemoryConnection(): Promise<SqlConnection> {
  const { Database } = await initSqlJs();
  const database = new Database();
  return {
    execAsync: async (script) => void database.exec(script),
    runAsync: async (statement, parameters) => database.run(statement, parameters),
    getAllAsync: async (statement, parameters) => {
      const prepared = database.prepare(statement, parameters);
      const rows = [];
      while (prepared.step()) rows.push(prepared.getAsObject());
      prepared.free();
      return rows as never[];
    },
  };
}
