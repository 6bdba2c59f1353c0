import { disconnectApi } from '../support/api';
import { completeOnboarding, loadSampleCollection } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

test('Today and What changed', async ({ page }) => {
  await loadSampleCollection(page);
  await expect(page.getByText('Top movers')).toBeVisible();
  await captureScreen(page, 'today', { fullPage: true });

  await page.getByRole('img', { name: /^Value went from/ }).hover();
  await page.mouse.down();
  await captureScreen(page, 'today-scrubbing');
  await page.mouse.up();

  await page.getByRole('button', { name: 'About this total' }).click();
  await captureScreen(page, 'today-totals');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: /% today$/ }).click();
  await expect(page.getByText('Change in value')).toBeVisible();
  await captureScreen(page, 'what-changed');
  await page.getByRole('button', { name: 'About this change' }).click();
  await captureScreen(page, 'what-changed-info');
});

test('Today offline', async ({ page }) => {
  await loadSampleCollection(page);
  await disconnectApi(page);
  await page.reload();
  await expect(page.getByText('Prices as of')).toBeVisible();
  await expect(page.getByText(/^High /)).toBeVisible();
  await captureScreen(page, 'today-offline');

  await page.getByText('Set of the Day').click();
  await expect(page.getByRole('img', { name: /^New went from/ })).toBeVisible();
  await captureScreen(page, 'set-detail-offline');
});

test('Today from the first set to its sale', async ({ page }) => {
  await completeOnboarding(page);
  await page.goto('/item/add?kind=set&refId=75192');
  await page.getByLabel('Price paid').fill('500');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('100.0%')).toBeVisible();
  await captureScreen(page, 'today-first-set');

  await page.goto('/set/75192');
  await page.getByRole('button', { name: 'Mark sold' }).click();
  await page.getByLabel('Sale price').fill('720');
  await page.getByRole('button', { name: 'Mark as sold' }).click();
  await expect(page.getByLabel('Sale price')).toBeHidden();
  await page.goto('/');
  await expect(page.getByText('1 item sold')).toBeVisible();
  await captureScreen(page, 'today-all-sold');
});
