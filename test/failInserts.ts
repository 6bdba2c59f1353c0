import type { TestApp } from './createTestApp';

/** Makes inserts into `tableName` reject as on a full disk, until `allowInserts`. */
export function failInserts({ connection }: TestApp, tableName: string) {
  return connection.execAsync(`CREATE TEMP TRIGGER fail_insert BEFORE INSERT ON ${tableName}
    BEGIN SELECT raise(FAIL, 'database or disk is full'); END`);
}

export function allowInserts({ connection }: TestApp) {
  return connection.execAsync('DROP TRIGGER fail_insert');
}
