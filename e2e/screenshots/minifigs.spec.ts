import type { Page } from '@playwright/test';

import { completeOnboarding, loadSampleCollection, openTab } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

async function openMinifigList(page: Page): Promise<void> {
  await openTab(page, 'Collection');
  await page.getByRole('tab', { name: /^Minifigures/ }).click();
}

test('no minifigures', async ({ page }) => {
  await completeOnboarding(page);
  await openMinifigList(page);
  await expect(page.getByText('No minifigures yet')).toBeVisible();
  await captureScreen(page, 'minifigs-empty');

  await page.goto('/minifig/fig-999999');
  await expect(page.getByText('Minifigure not found')).toBeVisible();
  await captureScreen(page, 'minifig-unknown');
});

test('owned minifigures', async ({ page }) => {
  await loadSampleCollection(page);
  await openMinifigList(page);
  await expect(page.getByText('In your sets')).toBeVisible();
  await captureScreen(page, 'minifigs');
  await page.getByRole('button', { name: 'About this total' }).click();
  await captureScreen(page, 'minifigs-totals');
  await page.getByRole('button', { name: 'Close' }).click();

  await page
    .getByRole('button', { name: /In \d+.*Exclusive/ })
    .first()
    .click();
  await expect(page.getByText(/^Appears in/)).toBeVisible();
  await captureScreen(page, 'minifig-detail', { fullPage: true });
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Search your minifigures' }).click();
  await page.getByRole('textbox').fill('purple zeppelin');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'minifigs-no-results');
  await page.getByRole('button', { name: 'Clear search and filter' }).click();

  await page.getByRole('button', { name: 'Filter', exact: true }).click();
  await captureScreen(page, 'minifigs-source-filter');
  await page.getByRole('tab', { name: 'Standalone' }).click();
  await captureScreen(page, 'minifigs-standalone', { fullPage: true });

  await page
    .getByRole('button', { name: /Opened/ })
    .first()
    .click();
  await expect(page.getByRole('button', { name: 'Mark sold' })).toBeVisible();
  await captureScreen(page, 'minifig-detail-standalone', { fullPage: true });
});
