import { openTab } from './support/app';
import { chooseFile, downloadFile } from './support/files';
import { expect, test } from './support/test';

test('a collector imports a list, and recovers it from a backup and from a spreadsheet', async ({
  page,
}) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const rows = page.getByRole('button', { name: /\d{5}.*(Sealed|Opened|Built|Incomplete)/ });

  const rowTexts = await test.step('import from onboarding', async () => {
    await page.goto('/');
    await getButton('Import').click();
    await page.getByRole('radio', { name: 'BrickEconomy' }).click();
    await chooseFile(page, 'Choose file', 'dev/samples/brickeconomy.csv');
    await getButton('Import 6 items').click({ timeout: 120_000 });
    await getButton('Done').click();
    await openTab(page, 'Collection');
    // The sample's two identical rows are one record.
    await expect(rows).toHaveCount(5);
    return rows.allTextContents();
  });

  const backupPath = await test.step('export a backup and delete all data', async () => {
    await openTab(page, 'Today');
    await getButton('Settings').click();
    await getButton('Delete all data').click();
    const filePath = await downloadFile(page, 'Export a backup first');
    await getButton('Delete everything').click();
    return filePath;
  });

  await test.step('restore from onboarding', async () => {
    await getButton('Restore a backup').click();
    await chooseFile(page, 'Choose backup file', backupPath);
    await getButton('Restore this backup').click();
    await openTab(page, 'Collection');
    await expect(rows).toHaveText(rowTexts);
  });

  const workbookPath = await test.step('export a spreadsheet and delete all data', async () => {
    await getButton('Export and reports').click();
    const filePath = await downloadFile(page, 'Spreadsheet');
    await openTab(page, 'Today');
    await getButton('Settings').click();
    await getButton('Delete all data').click();
    await getButton('Delete everything').click();
    return filePath;
  });

  await test.step('import the spreadsheet from onboarding', async () => {
    await getButton('Import').click();
    await page.getByRole('radio', { name: 'My own spreadsheet' }).click();
    await chooseFile(page, 'Choose file', workbookPath);
    await page.getByRole('button', { name: /^Continue/ }).click();
    await getButton('Import 6 items').click();
    await getButton('Done').click();
    await openTab(page, 'Collection');
    await expect(rows).toHaveText(rowTexts);
  });
});
