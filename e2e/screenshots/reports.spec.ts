import type { Page } from '@playwright/test';

import { completeOnboarding, getVisibleText, loadSampleCollection, openTab } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { chooseFile } from '../support/files';
import { expect, test } from '../support/test';

const SALES_CSV = `Set,Paid,Sold for,Fees,Sold on,Currency,Condition
10255,279.99,372.00,44.64,2025-02-14,USD,Sealed
21318,199.99,325.00,39.00,2025-03-09,USD,Sealed
75192,799.99,888.00,106.56,2025-05-20,USD,Sealed
70620,299.99,413.00,49.56,2025-06-02,USD,Sealed
10305,349.99,525.00,63.00,2025-08-17,USD,Sealed
10497,,98.00,11.76,2025-10-01,USD,Sealed
10497,76.24,168.00,20.16,2025-10-09,USD,Sealed
10260,171.12,372.00,44.64,2025-11-21,USD,Sealed
10270,181.45,345.00,41.40,2025-12-12,USD,Sealed`;

async function importSales(page: Page): Promise<void> {
  await page.goto('/import');
  await page.getByRole('radio', { name: 'My own spreadsheet' }).click();
  await chooseFile(page, 'Choose file', { name: 'sales.csv', text: SALES_CSV });
  await page.getByRole('button', { name: /^Continue/ }).click();
  await page.getByRole('button', { name: /^Import \d/ }).click();
  await page.getByRole('button', { name: 'Done' }).click();
}

test('empty reports, then a year of sales', async ({ page }) => {
  await completeOnboarding(page);
  await page.goto('/reports/insurance');
  await expect(page.getByText('Nothing to list yet')).toBeVisible();
  await captureScreen(page, 'insurance-empty');
  await page.goto('/reports/sales');
  await expect(page.getByText('No sales yet')).toBeVisible();
  await captureScreen(page, 'sales-empty');

  await importSales(page);
  await page.goto('/reports/sales');
  await expect(page.getByText('Profit by month')).toBeVisible();
  await captureScreen(page, 'sales-report');
  await page.getByRole('button', { name: /^Oct 2025/ }).click();
  await captureScreen(page, 'sales-month', { fullPage: true });
  await page.getByRole('button', { name: /^Tax year/ }).click();
  await page.getByRole('tab', { name: '6 April' }).click();
  await captureScreen(page, 'sales-tax-year');
});

test('links to the reports', async ({ page }) => {
  await loadSampleCollection(page);
  await openTab(page, 'Collection');
  await page.getByRole('button', { name: 'Filter' }).click();
  await page.getByText('Sold', { exact: true }).click();
  await page.getByRole('button', { name: /^Show/ }).last().click();
  await captureScreen(page, 'reports-from-sold');
  await page.getByRole('button', { name: 'Insights' }).click();
  await captureScreen(page, 'reports-from-insights', { fullPage: true });
});

test('export sheet and insurance report', async ({ page }) => {
  await loadSampleCollection(page);
  await openTab(page, 'Collection');
  await page.getByRole('button', { name: 'Export and reports' }).click();
  await captureScreen(page, 'export-sheet');

  await getVisibleText(page, 'Insurance report').click();
  await expect(page.getByRole('button', { name: 'Create PDF' })).toBeVisible();
  await captureScreen(page, 'insurance-report');
  await page.getByLabel('Minimum value per item').fill('200');
  await captureScreen(page, 'insurance-minimum', { fullPage: true });
});
