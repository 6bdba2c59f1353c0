import type { Page } from '@playwright/test';

import { disconnectApi, fetchAssemblySquarePrice, reconnectApi } from './support/api';
import { completeOnboarding, getVisibleText, openTab } from './support/app';
import { expect, test } from './support/test';

async function addAssemblySquare(page: Page, pricePaid: string): Promise<void> {
  await openTab(page, 'Collection');
  await page.getByRole('button', { name: 'Add a set' }).click();
  await page.getByPlaceholder('Name, number or theme').fill('square assembly');
  await getVisibleText(page, 'Assembly Square').click();
  await page.getByRole('button', { name: 'Add to collection' }).click();
  await page.getByRole('textbox', { name: 'Price paid' }).fill(pricePaid);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(getVisibleText(page, `Paid $${pricePaid}.00`)).toBeVisible();
  await expect(page).toHaveURL('/set/10255');
}

async function switchToPounds(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Currency' }).click();
  await page.getByRole('radio', { name: 'GBP' }).click();
  await expect(page.getByRole('button', { name: 'British pound' })).toBeVisible();
}

test('a set found by search shows its profit in the collection', async ({ page, request }) => {
  const expectedProfit = (await fetchAssemblySquarePrice(request)) - 50;
  await completeOnboarding(page);

  await addAssemblySquare(page, '50');
  await page.goto('/collection');

  await expect(getVisibleText(page, `+$${expectedProfit.toFixed(2)}`)).toBeVisible();
});

test('the collection keeps its value without the server', async ({ page, request }) => {
  const expectedValue = await fetchAssemblySquarePrice(request);
  await completeOnboarding(page);
  await addAssemblySquare(page, '50');

  await disconnectApi(page);
  await page.goto('/collection');

  await expect(getVisibleText(page, 'Prices as of')).toBeVisible();
  await expect(getVisibleText(page, `$${expectedValue.toFixed(2)}`)).toBeVisible();
  await expect(getVisibleText(page, `+$${(expectedValue - 50).toFixed(2)}`)).toBeVisible();
});

test('switching to GBP shows the native retail price', async ({ page }) => {
  await completeOnboarding(page);

  await switchToPounds(page);
  await page.goto('/set/10255');

  await expect(getVisibleText(page, '£259.99')).toBeVisible();
});

test('switching to GBP converts a Collection that is already open', async ({ page }) => {
  const row = page.getByRole('button', { name: /Assembly Square.*Sealed/ });
  await completeOnboarding(page);
  await addAssemblySquare(page, '50');
  await page.goto('/collection');

  await openTab(page, 'Today');
  await switchToPounds(page);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await openTab(page, 'Collection');

  await expect(row).toContainText('£');
  await expect(row).not.toContainText('$');
});

test('a first launch without the server downloads the catalog by an automatic retry', async ({
  page,
}) => {
  await disconnectApi(page);
  await page.goto('/');
  await page.getByRole('button', { name: 'Start empty' }).click();
  await expect(getVisibleText(page, 'The catalogue will download')).toBeVisible();

  await reconnectApi(page);

  // The retry delay is at most 30 s.
  await expect(getVisibleText(page, 'Set of the Day')).toBeVisible({ timeout: 60_000 });
});
