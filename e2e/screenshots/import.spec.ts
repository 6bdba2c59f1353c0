import writeExcelFile from 'write-excel-file/node';

import { disconnectApi } from '../support/api';
import { completeOnboarding } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { chooseFile } from '../support/files';
import { expect, test } from '../support/test';

const UPDATED_EXPORT = {
  name: 'BrickEconomy-Sets (edited in a spreadsheet, January 2027).csv',
  text: [
    'Number,SetName,Paid,Condition,Date,Quantity',
    '10264-1,Corner Garage,,New,,3',
    '70617-1,Temple,"$1,234,567.89",UsedComplete,04/08/2025,1',
    '75280-1,Clone Troopers,ask Sam,,,"1,234"',
  ].join('\n'),
};

const SECOND_SITE_EXPORT = {
  name: 'BrickEconomy-Sets.csv',
  text: [
    'Number,Paid,Condition,Date',
    '75192-1,$650.00,New,2023-04-01',
    '21318-1,$150.50,New,2022-11-02',
    '10264-1,$139.99,New,2020-06-14',
  ].join('\n'),
};

test('first import', async ({ page }) => {
  await completeOnboarding(page);
  await page.getByRole('button', { name: 'Import a collection' }).click();
  await captureScreen(page, 'import-site');

  await chooseFile(page, 'Choose file', 'dev/samples/brickset.csv');
  await expect(page.getByText('8 matched')).toBeVisible();
  await captureScreen(page, 'import-preview');
  await page.getByText('Find', { exact: true }).click();
  await captureScreen(page, 'import-match');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Import 12 items' }).click();
  await expect(page.getByText('Profit needs what you paid')).toBeVisible();
  await captureScreen(page, 'import-result');
  await page.getByRole('button', { name: 'Undo' }).click();
  await captureScreen(page, 'import-undo');

  await page.goto('/import');
  await expect(page.getByText('Last import')).toBeVisible();
  await captureScreen(page, 'import-last');
  await chooseFile(page, 'Choose file', 'dev/samples/brickset.csv');
  await expect(page.getByText('Nothing new to import')).toBeVisible();
  await captureScreen(page, 'import-repeated');

  await chooseFile(page, 'Choose another file', SECOND_SITE_EXPORT);
  await page.getByRole('button', { name: 'Read it as BrickEconomy' }).click();
  await expect(page.getByText('Are these the same copies?')).toBeVisible();
  await captureScreen(page, 'import-overlap');
  await page.getByRole('radio', { name: 'The same copies' }).click();
  await page.getByText('to update').click();
  await captureScreen(page, 'import-updates', { fullPage: true });
});

test('updated export with open questions and warnings', async ({ page }) => {
  await completeOnboarding(page);
  await page.goto('/import');
  await page.getByRole('radio', { name: 'BrickEconomy' }).click();
  await chooseFile(page, 'Choose file', 'dev/samples/brickeconomy.csv');
  await page.getByRole('button', { name: 'Import 6 items' }).click();
  await expect(page.getByText('Import complete')).toBeVisible();

  await page.goto('/import');
  await page.getByRole('radio', { name: 'BrickEconomy' }).click();
  await chooseFile(page, 'Choose file', UPDATED_EXPORT);
  await expect(page.getByText('3 matched')).toBeVisible();
  await captureScreen(page, 'import-questions', { fullPage: true });
});

test("refused file, then another site's export", async ({ page }) => {
  await completeOnboarding(page);
  await page.goto('/import');
  await chooseFile(page, 'Choose file', {
    name: 'parts.csv',
    text: 'Part,Color,Quantity\n3001,4,2',
  });
  await expect(page.getByText('This is a parts list')).toBeVisible();
  await captureScreen(page, 'import-problem');

  await chooseFile(page, 'Choose another file', 'dev/samples/bricklink.xml');
  await captureScreen(page, 'import-other-site');

  await page.getByRole('button', { name: 'Read it as BrickLink' }).click();
  await expect(page.getByText('4 wanted')).toBeVisible();
  await captureScreen(page, 'import-wanted', { fullPage: true });
});

test('own spreadsheet', async ({ page }) => {
  await completeOnboarding(page);
  await page.goto('/import');
  await chooseFile(page, 'Choose file', 'dev/samples/spreadsheet.csv');
  await expect(page.getByText('This file has its own columns')).toBeVisible();
  await captureScreen(page, 'import-mapping-offer');

  await page.getByRole('button', { name: 'Match the columns myself' }).click();
  const continueButton = page.getByRole('button', { name: 'Continue · 6 matched' });
  await expect(continueButton).toBeVisible();
  await captureScreen(page, 'import-mapping', { fullPage: true });
  await page.getByRole('button', { name: /^Price paid/ }).click();
  await captureScreen(page, 'import-mapping-columns');
  await page.getByRole('radio', { name: /Paid/ }).click();

  await continueButton.click();
  await expect(page.getByText('5 matched')).toBeVisible();
  await captureScreen(page, 'import-spreadsheet-preview', { fullPage: true });
});

test('sales without a date or a price', async ({ page }) => {
  await completeOnboarding(page);
  await page.goto('/import');
  await page.getByRole('radio', { name: 'My own spreadsheet' }).click();
  await chooseFile(page, 'Choose file', {
    name: 'Sold.csv',
    text: 'Set,Name,Paid,Sold for,Condition\n10264,Corner Garage,£140,£260,New\n21318,Tree House,£150,,New',
  });
  await page.getByRole('button', { name: 'Continue · 2 matched' }).click();
  await expect(page.getByText('2 skipped')).toBeVisible();
  await captureScreen(page, 'import-undated-sales', { fullPage: true });
});

test('workbook with several sheets', async ({ page }) => {
  const workbook = writeExcelFile([
    {
      sheet: 'Übersicht',
      data: [
        ['Jahr', 'Ausgaben'],
        [2023, 80],
      ],
    },
    {
      sheet: 'Sammlung',
      data: [
        ['Set', 'Kaufpreis inklusive Versand und Zoll (EUR)', 'Status'],
        ['10264 Eckgarage', '1.250', 'An meinen Bruder in Hamburg ausgeliehen'],
        ['10278 Polizeistation', '180', 'OVP'],
      ],
    },
    { sheet: 'Wunschliste', data: [[10246], [21310]] },
  ]);
  await completeOnboarding(page);
  await page.goto('/import');
  await page.getByRole('radio', { name: 'My own spreadsheet' }).click();
  await chooseFile(page, 'Choose file', { name: 'Lego.xlsx', text: await workbook.toBuffer() });
  await expect(page.getByText('Continue · 3 matched')).toBeVisible();
  await captureScreen(page, 'import-mapping-workbook', { fullPage: true });

  await page.getByText('Übersicht').click();
  await page.getByRole('switch', { name: 'Import this sheet' }).click();
  await expect(page.getByText('Which column has the set numbers?')).toBeVisible();
  await captureScreen(page, 'import-mapping-no-numbers');
});

test('backup chosen as an import', async ({ page }) => {
  await page.goto('/import');
  await chooseFile(page, 'Choose file', 'src/features/backup/fixtures/backupVersion1.json');
  await expect(page.getByText('This is a Studbook backup')).toBeVisible();
  await captureScreen(page, 'import-backup-file');
});

test('import before the catalog has downloaded', async ({ page }) => {
  await disconnectApi(page);
  await page.goto('/import');
  await chooseFile(page, 'Choose file', 'dev/samples/brickset.csv');
  await expect(page.getByText('Your file is ready')).toBeVisible();
  await captureScreen(page, 'import-offline');
});
