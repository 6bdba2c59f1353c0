import { openMemoryConnection } from '@test/fakes/sqlConnection';

import { initialMigration } from './001_initial';
import { importListsMigration } from './005_import_lists';
import { listImportedCopies } from '../repositories/importedCopies';

const VERSION_1_RECORDS = `
INSERT INTO imported_copies VALUES ('brickset', 'set', '10255', 2);
INSERT INTO wishlists VALUES
  ('imported', 'Brickset wanted', 'brickset wanted', 0), ('own', 'Birthday', 'birthday', 1);
INSERT INTO wish_items VALUES
  ('a', 'imported', 'set', '10255', 'new', NULL, NULL, 0, '2026-06-03T12:00:00.000Z'),
  ('b', 'imported', 'set', '21318', 'new', NULL, NULL, 0, '2026-06-03T12:00:00.000Z'),
  ('c', 'own', 'set', '75192', 'new', NULL, NULL, 0, '2026-06-03T12:00:00.000Z');
`;

it("merges a site's imported copies and its wishlist into one ledger", async () => {
  const connection = await openMemoryConnection();
  await connection.execAsync(initialMigration + VERSION_1_RECORDS);

  await connection.execAsync(importListsMigration);

  expect(await listImportedCopies(connection)).toMatchObject([
    { site: 'brickset', listNumber: 0, refId: '10255', quantity: 2, isWished: true },
    { site: 'brickset', listNumber: 0, refId: '21318', quantity: 0, isWished: true },
  ]);
});
