import { openMemoryConnection } from '@test/fakes/sqlConnection';

import { createDatabase } from './database';

async function createNumberDatabase() {
  const connection = await openMemoryConnection();
  await connection.execAsync('CREATE TABLE numbers (value INTEGER)');
  return createDatabase(connection, async () => false);
}

const listNumbers = (sql) => sql.getAllAsync('SELECT value FROM numbers', []);

async function insertThenFail(sql) {
  await sql.execAsync('INSERT INTO numbers VALUES (1)');
  throw new Error('disk full');
}

it('rolls back a write that rejects', async () => {
  const database = await createNumberDatabase();

  await expect(database.write(insertThenFail)).rejects.toThrow('disk full');

  expect(await database.read(listNumbers)).toEqual([]);
});

it('keeps a write that starts during one that rolls back', async () => {
  const database = await createNumberDatabase();

  await Promise.allSettled([
    database.write(insertThenFail),
    database.write((sql) => sql.execAsync('INSERT INTO numbers VALUES (2)')),
  ]);

  expect(await database.read(listNumbers)).toEqual([{ value: 2 }]);
});
