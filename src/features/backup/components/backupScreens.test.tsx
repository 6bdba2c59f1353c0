import { fireEvent, screen } from 'expo-router/testing-library';

import { listOwnedItems } from '@/db/repositories/ownedItems';
import { storedPushRegistration } from '@/db/repositories/pushRegistration';
import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressText } from '@test/userActions';
import { waitUntilIdle } from '@test/waitUntilIdle';

import VERSION_1_BACKUP from '../fixtures/backupVersion1.json';
import { deleteAllData } from '../services/replaceUserData';

async function openBackupFile(app, text) {
  app.services.files.setPickedFile('backup.json', text);
  await renderApp(app, '/restore');
  await pressText('Choose backup file');
}

describe('restore', () => {
  it('replaces the collection only after the preview is confirmed', async () => {
    const app = await createTestApp({ ownedItems: [buildOwnedItem({ refId: '60100' })] });
    await openBackupFile(app, JSON.stringify(VERSION_1_BACKUP));
    expect(await app.runtime.database.read(listOwnedItems)).toMatchObject([{ refId: '60100' }]);

    await pressText('Replace with this backup');

    expect((await app.runtime.database.read(listOwnedItems)).map((item) => item.refId)).toEqual([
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

    await pressText('Export a backup');

    expect(screen.getByText('Last backup: 8 January 2027')).toBeOnTheScreen();
  });

  it('records no backup date if the export fails', async () => {
    const app = await openSettings();
    jest.spyOn(app.services.files, 'shareFile').mockRejectedValue(new Error('Disk full'));

    await pressText('Export a backup');

    expect(screen.getByText(/No backup yet/)).toBeOnTheScreen();
  });

  it('shares the collection as a workbook', async () => {
    const app = await openSettings();
    await pressText('Export and reports');

    await pressText('Spreadsheet');

    expect(app.services.files.sharedFiles).toMatchObject([
      { name: 'studbook-collection-2027-01-08.xlsx' },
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

    expect(await app.runtime.database.read(listOwnedItems)).toHaveLength(1);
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
    await waitUntilIdle();
    Object.assign(app.server, { isReachable: true, requests: [] });
    app.server.setResponse('POST /push-tokens/removal', { status: 204 });

    await renderApp(app);

    expect(app.server.requests).toContainEqual(
      expect.objectContaining({ path: '/push-tokens/removal', body: { token: 'device-token' } }),
    );
  });
});
