import { disconnectApi } from '../support/api';
import { loadSampleCollection } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/test';

test('Themes', async ({ page }) => {
  await loadSampleCollection(page);
  await page.goto('/themes');
  await expect(page.getByText('yours first')).toBeVisible();
  await captureScreen(page, 'themes');

  await page.getByRole('button', { name: /^Modular Buildings/ }).click();
  await captureScreen(page, 'theme');
  await page.getByRole('tab', { name: /^Owned/ }).click();
  await captureScreen(page, 'theme-owned');
  await page.getByRole('button', { name: 'About these totals' }).click();
  await captureScreen(page, 'theme-totals');
});

test('Series', async ({ page }) => {
  await loadSampleCollection(page);
  await page.goto('/series');
  await page.getByLabel('Search series').fill('unknown');
  await expect(page.getByText('No series found')).toBeVisible();
  await captureScreen(page, 'series-no-results');
  await page.getByRole('button', { name: 'Show all' }).click();
  await captureScreen(page, 'series-list');

  await page.getByRole('button', { name: /^Series 25/ }).click();
  await captureScreen(page, 'series-checklist');
  await page.getByRole('button', { name: 'Tick all missing' }).click();
  await captureScreen(page, 'series-selection');
  await page.getByRole('button', { name: /^Add \d+$/ }).click();
  await captureScreen(page, 'series-purchase');
  await page.getByRole('button', { name: /to collection$/ }).click();
  await expect(page.getByText('Complete', { exact: true })).toBeVisible();
  await captureScreen(page, 'series-complete');

  await page.goto('/series/1');
  await expect(page.getByText('Series not found')).toBeVisible();
  await captureScreen(page, 'series-unknown');
});

test('A theme before the first download', async ({ page }) => {
  await disconnectApi(page);
  await page.goto('/theme?theme=Icons');
  await expect(page.getByText('The catalogue hasn’t downloaded yet')).toBeVisible();
  await captureScreen(page, 'theme-no-catalog');

  // A handler that never answers keeps the request pending.
  await page.route(`${API_URL}/**`, () => undefined);
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureScreen(page, 'theme-loading');
});
