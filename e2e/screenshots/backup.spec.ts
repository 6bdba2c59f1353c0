import { loadSampleCollection } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { chooseFile, downloadFile } from '../support/files';
import { expect, test } from '../support/test';

test('backup, deletion and restore', async ({ page }) => {
  await loadSampleCollection(page);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete all data' }).click();
  await captureScreen(page, 'backup-deletion');
  const backupPath = await downloadFile(page, 'Export a backup first');
  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByRole('button', { name: 'Start empty' })).toBeVisible();
  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByText('Pick up where you left off')).toBeVisible();
  await captureScreen(page, 'restore-intro');
  await chooseFile(page, 'Choose backup file', backupPath);
  await captureScreen(page, 'restore-preview');

  await page.getByRole('button', { name: 'Restore this backup' }).click();
  await expect(page.getByText('Top movers')).toBeVisible();
});

test('damaged backup, then one that replaces a collection', async ({ page }) => {
  await loadSampleCollection(page);
  await page.goto('/restore');
  await chooseFile(page, 'Choose backup file', {
    name: 'backup.json',
    text: '{"format":"studbook-backup",',
  });
  await expect(page.getByText('The backup is damaged')).toBeVisible();
  await captureScreen(page, 'restore-problem');

  await chooseFile(page, 'Choose another file', {
    name: 'backup.json',
    text: '{"format":"studbook-backup","version":2,"checksum":"00000000"}',
  });
  await expect(page.getByText('This backup was edited')).toBeVisible();
  await captureScreen(page, 'restore-altered');

  await chooseFile(page, 'Choose another file', 'src/features/backup/fixtures/backupVersion1.json');
  await expect(page.getByText('On this phone now')).toBeVisible();
  await captureScreen(page, 'restore-replacement', { fullPage: true });
});
