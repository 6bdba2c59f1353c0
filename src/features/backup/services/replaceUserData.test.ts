import fc from 'fast-check';

import { countCatalogSets } from '@/db/repositories/catalog';
import { readUserData, writeUserData } from '@/db/repositories/userData';
import { EMPTY_USER_DATA } from '@/domain/user/userData';
import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem } from '@test/factories';
import { failInserts } from '@test/failInserts';
import { FakeLeaderboard } from '@test/fakes/leaderboard';
import { encodeLines } from '@test/importFiles';
import { userDataArbitrary } from '@test/userDataArbitrary';

import { exportBackup } from './exportBackup';
import { pickBackup } from './pickBackup';
import { deleteAllData, restoreBackup } from './replaceUserData';
import { parseBackup } from '../backupFile';
import VERSION_1_FILE from '../fixtures/backupVersion1.json';

const VERSION_1_BACKUP = parseBackup(encodeLines(JSON.stringify(VERSION_1_FILE)));

describe('restoreBackup', () => {
  it('restores exactly what another device exported', async () => {
    const source = await createTestApp();
    const target = await createTestApp({ ownedItems: [buildOwnedItem()] });
    // A restored `anonId` is posted to the leaderboard.
    new FakeLeaderboard(target.server);

    const property = fc.asyncProperty(userDataArbitrary, async (userData) => {
      await source.runtime.database.write((sql) => writeUserData(sql, userData));
      await exportBackup(source.runtime);
      const { name, content } = source.services.files.sharedFiles.pop();
      target.services.files.setPickedFile(name, content);

      await restoreBackup(target.runtime, (await pickBackup(target.runtime)).backup);

      expect(await target.runtime.database.read(readUserData)).toEqual(userData);
    });
    await fc.assert(property, { seed: 20270108 });
  });

  it("applies the backup's settings to the running app", async () => {
    const { runtime } = await createTestApp();

    await restoreBackup(runtime, VERSION_1_BACKUP);

    expect(runtime.settingsStore.getState().currency).toBe('GBP');
  });

  it('changes nothing if a statement fails', async () => {
    const app = await createTestApp({ ownedItems: [buildOwnedItem()] });
    const dataBefore = await app.runtime.database.read(readUserData);
    await failInserts(app, 'badges');

    await expect(restoreBackup(app.runtime, VERSION_1_BACKUP)).rejects.toThrow('disk is full');

    expect(await app.runtime.database.read(readUserData)).toEqual(dataBefore);
  });
});

describe('deleteAllData', () => {
  it('leaves the data of a fresh install', async () => {
    const { runtime } = await createTestApp();
    await restoreBackup(runtime, VERSION_1_BACKUP);

    await deleteAllData(runtime);

    expect(await runtime.database.read(readUserData)).toEqual(EMPTY_USER_DATA);
  });

  it('deletes the exported files', async () => {
    const { runtime, services } = await createTestApp();
    await exportBackup(runtime);

    await deleteAllData(runtime);

    expect(services.files.sharedFiles).toEqual([]);
  });

  it('keeps the cached catalog', async () => {
    const { runtime } = await createTestApp();

    await deleteAllData(runtime);

    expect(await runtime.database.read(countCatalogSets)).toBe(1);
  });
});
