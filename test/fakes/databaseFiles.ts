import { DatabaseSync } from '@photostructure/sqlite';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { CacheFile } from '@/db/cache/cacheFile';
import type { SqlConnection } from '@/db/database';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'studbook-test-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

export function openFileConnection(filePath: string): SqlConnection {
  // As in expo-sqlite, SQLITE_DBCONFIG_DEFENSIVE is off.
  const database = new DatabaseSync(filePath, { defensive: false });
  return {
    execAsync: async (script) => database.exec(script),
    runAsync: async (statement, parameters) => database.prepare(statement).run(...parameters),
    getAllAsync: async (statement, parameters) => database.prepare(statement).all(...parameters),
  };
}

/** Native SQLite on files in a new directory, with the database members of `Services`. */
export function createDatabaseFiles() {
  const directory = mkdtempSync(path.join(rootDirectory, 'device-'));
  const userFilePath = path.join(directory, 'studbook.db');
  const cacheFile: CacheFile = {
    path: path.join(directory, 'catalog.db'),
    deleteFile: async () => rmSync(cacheFile.path),
  };
  const openConnection = async () => openFileConnection(userFilePath);
  return { directory, userFilePath, cacheFile, openConnection };
}

export function zeroBytes(filePath: string, startOffset: number, byteCount: number) {
  writeFileSync(filePath, readFileSync(filePath).fill(0, startOffset, startOffset + byteCount));
}

export function zeroRootPage(filePath: string, tableName: string) {
  const database = new DatabaseSync(filePath);
  const { rootpage: pageNumber, page_size: pageSize } = database
    .prepare('SELECT rootpage, page_size FROM sqlite_schema, pragma_page_size WHERE name = ?')
    .get(tableName);
  database.close();
  zeroBytes(filePath, (pageNumber - 1) * pageSize, pageSize);
}
