import { act, fireEvent, screen } from 'expo-router/testing-library';

import { listOwnedItems } from '@/db/repositories/ownedItems';
import { storedPushRegistration } from '@/db/repositories/pushRegistration';
import VERSION_1_BACKUP from '@/features/backup/fixtures/backupVersion1.json';
import { deleteAllData } from '@/features/backup/services/replaceUserData';
import { syncCatalog } from '@/features/sync/services/syncCatalog';
import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem, buildSetListing } from '@test/factories';
import { flushPendingWork, renderApp } from '@test/renderApp';

const BRICKSET_FILE = 'Number,QtyOwned\n10255-1,1';

async function pressText(text) {
  fireEvent.press(screen.getByText(text));
  await flushPendingWork();
}

async function openImportFile(app, text) {
  app.services.files.setPickedFile('export.csv', text);
  await renderApp(app, '/import');
  await pressText('Choose file');
}

async function openBackupFile(app, text) {
  app.services.files.setPickedFile('backup.json', text);
  await renderApp(app, '/restore');
  await pressText('Choose backup file');
}

const readOwnedItems = (app) => app.runtime.database.read(listOwnedItems);

describe('import', () => {
  it('check 11: of 10 rows with 2 unknown, 8 are matched and added and 2 are skipped', async () => {
    const setNumbers = Array.from({ length: 10 }, (_, index) => String(60100 + index));
    const sets = setNumbers.slice(0, 8).map((setNumber) => buildSetListing({ setNumber }));
    const app = await createTestApp({ sets });

    await openImportFile(
      app,
      ['Number,QtyOwned', ...setNumbers.map((number) => `${number}-1,1`)].join('\n'),
    );
    expect(screen.getByText('8 matched')).toBeOnTheScreen();
    expect(screen.getByText('2 skipped')).toBeOnTheScreen();
    await pressText('Import 8 items');

    expect((await readOwnedItems(app)).map((item) => item.refId)).toEqual(setNumbers.slice(0, 8));
  });

  it('gives the reason for a skipped row', async () => {
    await openImportFile(await createTestApp(), `${BRICKSET_FILE}\n99999-1,1`);

    await pressText('1 skipped');

    expect(screen.getByText('Not in the catalog')).toBeOnTheScreen();
  });

  it('shows the quantity and price of a record that a row raises', async () => {
    const app = await createTestApp({ ownedItems: [buildOwnedItem({ condition: 'built' })] });

    await openImportFile(app, BRICKSET_FILE);

    expect(screen.getByText('1 → 2, at your $50.00')).toBeOnTheScreen();
  });

  it('stores the answer to a question', async () => {
    const app = await createTestApp();
    await openImportFile(app, BRICKSET_FILE);

    await pressText('Sealed');
    await pressText('Import 1 item');

    expect(await readOwnedItems(app)).toMatchObject([{ condition: 'sealed' }]);
  });

  it('commits once on a double tap, so that Undo removes everything', async () => {
    const app = await createTestApp();
    await openImportFile(app, BRICKSET_FILE);

    fireEvent.press(screen.getByText('Import 1 item'));
    await pressText('Import 1 item');
    await pressText('Undo');
    await pressText('Undo import');

    expect(await readOwnedItems(app)).toEqual([]);
  });

  it('removes the imported items on Undo', async () => {
    const app = await createTestApp();
    await openImportFile(app, BRICKSET_FILE);
    await pressText('Import 1 item');

    await pressText('Undo');
    await pressText('Undo import');

    expect(await readOwnedItems(app)).toEqual([]);
  });

  it('stops asking for prices paid once every imported item has one', async () => {
    await openImportFile(await createTestApp(), BRICKSET_FILE);
    await pressText('Import 1 item');
    await pressText('Add prices paid');

    await pressText(/^Paid retail/);
    await pressText('Done');

    expect(screen.getByText('Import complete')).toBeOnTheScreen();
    expect(screen.queryByText('Add prices paid')).toBeNull();
  });

  it('leads to Restore when the file is a backup', async () => {
    await openImportFile(await createTestApp(), JSON.stringify(VERSION_1_BACKUP));

    await pressText('Restore a backup');

    expect(screen.getByText('Choose backup file')).toBeOnTheScreen();
  });

  it("offers to read another site's export as that site's", async () => {
    await openImportFile(await createTestApp(), 'Set Number,Quantity\n10255-1,1');

    await pressText('Read it as Rebrickable');

    expect(screen.getByText('1 matched')).toBeOnTheScreen();
  });

  it('names the cause when the file is refused', async () => {
    await openImportFile(await createTestApp(), 'Part,Color,Quantity\n3001,4,12');

    expect(screen.getByText(/This is a parts list/)).toBeOnTheScreen();
  });

  it('opens the preview once the first catalog download completes', async () => {
    const app = await createTestApp({ isFreshInstall: true });
    app.server.isReachable = false;
    await openImportFile(app, BRICKSET_FILE);
    expect(screen.getByText('Your file is ready')).toBeOnTheScreen();

    app.server.isReachable = true;
    await act(() => syncCatalog(app.runtime));
    await flushPendingWork();

    expect(screen.getByText('1 matched')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  it('replaces the collection only after the preview is confirmed', async () => {
    const app = await createTestApp({ ownedItems: [buildOwnedItem({ refId: '60100' })] });
    await openBackupFile(app, JSON.stringify(VERSION_1_BACKUP));
    expect(await readOwnedItems(app)).toMatchObject([{ refId: '60100' }]);

    await pressText('Replace with this backup');

    expect((await readOwnedItems(app)).map((item) => item.refId)).toEqual([
      '10255',
      '21318',
      'fig-014655',
    ]);
  });

  it('says that a truncated backup is damaged', async () => {
    await openBackupFile(await createTestApp(), JSON.stringify(VERSION_1_BACKUP).slice(0, 300));

    expect(screen.getByText(/The backup is damaged/)).toBeOnTheScreen();
  });
});

describe('data settings', () => {
  async function openSettings() {
    const app = await createTestApp({ ownedItems: [buildOwnedItem()] });
    await renderApp(app, '/settings');
    return app;
  }

  it('shows the date of the last backup', async () => {
    await openSettings();

    await pressText('Export backup');

    expect(screen.getByText('Last backup: 8 January 2027')).toBeOnTheScreen();
  });

  it('records no backup date if the export fails', async () => {
    const app = await openSettings();
    jest.spyOn(app.services.files, 'shareTextFile').mockRejectedValue(new Error('Disk full'));

    await pressText('Export backup');

    expect(screen.getByText(/No backup yet/)).toBeOnTheScreen();
  });

  it('shares the collection as CSV', async () => {
    const app = await openSettings();

    await pressText('Export as CSV');

    expect(app.services.files.sharedFiles).toMatchObject([
      {
        name: 'studbook-collection-2027-01-08.csv',
        text: expect.stringContaining('Assembly Square'),
      },
    ]);
  });

  it('offers a backup before deleting all data', async () => {
    const app = await openSettings();
    await pressText('Delete all data');

    await pressText('Export a backup first');

    expect(app.services.files.sharedFiles).toMatchObject([
      { name: 'studbook-backup-2027-01-08.json' },
    ]);
  });

  it('deletes nothing when a double tap reaches the confirmation', async () => {
    const app = await openSettings();

    fireEvent.press(screen.getByText('Delete all data'));
    await pressText('Delete everything');

    expect(await readOwnedItems(app)).toHaveLength(1);
  });

  it('returns to onboarding after deleting all data', async () => {
    await openSettings();
    await pressText('Delete all data');

    await pressText('Delete everything');

    expect(screen.getByText('Start empty')).toBeOnTheScreen();
  });

  it('removes the push token at the next launch after deleting all data offline', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const app = await createTestApp({ settings: { notifyNewSets: true } });
    await app.runtime.database.write((sql) =>
      storedPushRegistration.write(sql, { token: 'device-token', confirmedOn: '2027-01-08' }),
    );
    app.server.isReachable = false;
    await deleteAllData(app.runtime);
    await flushPendingWork();
    Object.assign(app.server, { isReachable: true, requests: [] });
    app.server.setResponse('POST /push-tokens/removal', { status: 204 });

    await renderApp(app);

    expect(app.server.requests).toContainEqual(
      expect.objectContaining({ path: '/push-tokens/removal', body: { token: 'device-token' } }),
    );
  });
});
