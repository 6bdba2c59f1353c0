import type { Page } from '@playwright/test';

import { completeOnboarding, getVisibleText, loadSampleCollection } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { completeUpgrade } from '../support/subscription';
import { expect, test } from '../support/test';

async function openSearch(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Search', exact: true }).click();
}

async function enterQuery(page: Page, query: string, expectedText: string): Promise<void> {
  await page.getByRole('textbox').fill(query);
  await expect(getVisibleText(page, expectedText)).toBeVisible();
}

test('search', async ({ page }) => {
  await completeOnboarding(page);
  await openSearch(page);
  await captureScreen(page, 'search');

  await enterQuery(page, 'millenium falcon', 'Showing results for');
  await captureScreen(page, 'search-corrected');

  await enterQuery(page, '20', 'best 100 shown');
  await captureScreen(page, 'search-truncated');

  await enterQuery(page, 'purple zeppelin', 'No matches');
  await captureScreen(page, 'search-no-results');
});

test('search with a collection, in analyst mode', async ({ page }) => {
  await loadSampleCollection(page);
  await page.getByRole('button', { name: 'Unlock with Investor' }).click();
  await completeUpgrade(page);
  await openSearch(page);

  await enterQuery(page, 'star wars', 'Millennium Falcon');
  await captureScreen(page, 'search-sets');

  await page.getByRole('tab', { name: 'Minifigures' }).click();
  await enterQuery(page, 'luke skywalker boxed', 'No exact match');
  await captureScreen(page, 'search-minifigs');
});

test('manual search', async ({ page }) => {
  await completeOnboarding(page);
  await page.goto('/scan/search');

  await enterQuery(page, '673419267656', 'Millennium Falcon');
  await captureScreen(page, 'search-barcode');

  await enterQuery(page, '20', 'best 100 shown');
  await getVisibleText(page, 'best 100 shown').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByText(/^These are the best/)).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await captureScreen(page, 'search-list-end');
});
