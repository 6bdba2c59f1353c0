import { cpSync, statSync } from 'node:fs';

import { createDatabaseFiles, zeroRootPage } from '@test/fakes/databaseFiles';

import { initialMigration } from './001_initial';
import { openDatabase } from '../openDatabase';
import { storedCatalogVersion } from '../repositories/catalogVersion';
import { recoverUserData } from '../repositories/userData';

const VERSION_1_RECORDS = `
INSERT INTO owned_items VALUES
  ('kept', 'set', '10255', 2, 5000, 'GBP', '2026-06-01', 'sealed', 'purchase', 'Dented box',
   NULL, NULL, NULL, NULL, '2026-06-01T12:00:00.000Z'),
  ('sold', 'minifig', 'fig-014655', 1, NULL, NULL, NULL, 'used', 'purchase', '',
   1200, 100, 'USD', '2026-07-01', '2026-06-02T12:00:00.000Z');
INSERT INTO imported_copies VALUES ('brickset', 'set', '10255', 2);
INSERT INTO wishlists VALUES ('list', 'Birthday', 'birthday', 0);
INSERT INTO wish_items VALUES
  ('wish', 'list', 'set', '75192', 'new', 60000, 'GBP', 1, '2026-06-03T12:00:00.000Z');
INSERT INTO portfolio_points VALUES ('2027-01-07', 50000, 12500, 2);
INSERT INTO badges VALUES ('firstSale', '2026-07-01T12:00:00.000Z');
INSERT INTO stored_values VALUES
  ('settings', '{"isOnboarded":true,"currency":"GBP"}'),
  ('lastBackupDate', '"2026-12-24"'),
  ('pushRegistration', '{"token":"ExponentPushToken[a]","confirmedOn":"2027-01-07"}');
`;

/** About 2 MB. */
const VERSION_1_CACHE = `
INSERT INTO stored_values VALUES ('catalogVersion', '{"publishedAt":"2027-01-07T00:00:00Z"}');
INSERT INTO catalog_items VALUES ('set', '10255', ' 10255 ', 4002, hex(zeroblob(1000000)));
INSERT INTO fx_rates VALUES ('GBP', '2026-01-01', 800000);
`;

const USER_TABLE_NAMES = [
  'owned_items',
  'imported_copies',
  'wishlists',
  'wish_items',
  'portfolio_points',
  'badges',
  'stored_values',
];

async function listUserRows(sql) {
  const tables = USER_TABLE_NAMES.map((name) => sql.getAllAsync(`SELECT * FROM ${name}`, []));
  return (await Promise.all(tables)).flat();
}

/** `expectedRows` matches any list that holds every record, with or without further columns. */
async function createVersion1Files() {
  const files = createDatabaseFiles();
  const connection = await files.openConnection();
  await connection.execAsync('PRAGMA page_size = 16384; PRAGMA journal_mode = WAL');
  await connection.execAsync(`${initialMigration} ${VERSION_1_RECORDS} PRAGMA user_version = 1`);
  const rows = await listUserRows(connection);
  await connection.execAsync(VERSION_1_CACHE);
  await connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
  const expectedRows = expect.arrayContaining(rows.map((row) => expect.objectContaining(row)));
  return { ...files, expectedRows };
}

async function openFiles({ openConnection, cacheFile }) {
  return openDatabase(await openConnection(), cacheFile, jest.fn());
}

/** A copy of `files` as they would remain if the upgrade were killed before `statementPrefix`. */
async function interruptUpgrade(files, statementPrefix: string) {
  const filesCopy = createDatabaseFiles();
  const connection = await files.openConnection();
  await new Promise<void>((resolve, reject) => {
    function execAsync(script: string) {
      if (!script.startsWith(statementPrefix)) return connection.execAsync(script);
      resolve();
      return new Promise(() => undefined);
    }
    openDatabase({ ...connection, execAsync }, files.cacheFile, jest.fn()).catch(reject);
  });
  cpSync(files.directory, filesCopy.directory, { recursive: true });
  return filesCopy;
}

it('keeps every user record of version 1', async () => {
  const files = await createVersion1Files();

  const database = await openFiles(files);

  expect(await database.read(listUserRows)).toEqual(files.expectedRows);
});

it('deletes the catalog version, so that the next sync is a complete one', async () => {
  const database = await openFiles(await createVersion1Files());

  expect(await database.read(storedCatalogVersion.read)).toBeNull();
});

it('reclaims the space of the old cache', async () => {
  const files = await createVersion1Files();

  await openFiles(files);

  expect(statSync(files.userFilePath).size).toBeLessThan(500_000);
});

it('leaves an intact file even if the old cache was damaged', async () => {
  const files = await createVersion1Files();
  zeroRootPage(files.userFilePath, 'fx_rates');

  const database = await openFiles(files);

  const results = await database.read((sql) => sql.getAllAsync('PRAGMA integrity_check', []));
  expect(results).toEqual([{ integrity_check: 'ok' }]);
});

describe.each(['PRAGMA user_version =', 'COMMIT', 'VACUUM'])('killed before %s', (prefix) => {
  it('keeps every user record at the next launch', async () => {
    const files = await createVersion1Files();

    const database = await openFiles(await interruptUpgrade(files, prefix));

    expect(await database.read(listUserRows)).toEqual(files.expectedRows);
  });

  it('reclaims the space at the next launch', async () => {
    const files = await interruptUpgrade(await createVersion1Files(), prefix);

    await openFiles(files);

    expect(statSync(files.userFilePath).size).toBeLessThan(500_000);
  });
});

describe('recoverUserData on a file that was never upgraded', () => {
  it('reads the records', async () => {
    const { openConnection } = await createVersion1Files();

    const { ownedItems } = await recoverUserData(await openConnection());

    expect(ownedItems).toMatchObject([{ id: 'kept', location: '' }, { id: 'sold' }]);
  });

  it('leaves the file at its version', async () => {
    const connection = await (await createVersion1Files()).openConnection();

    await recoverUserData(connection);

    expect(await connection.getAllAsync('PRAGMA user_version', [])).toEqual([{ user_version: 1 }]);
  });
});
