import type { Page } from '@playwright/test';

import type { ApiSchemas } from '@/api/types';

import { disconnectApi } from '../support/api';
import { completeOnboarding, loadSampleCollection, openTab } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { chooseFile } from '../support/files';
import { expect, test } from '../support/test';

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

async function openSampleCollection(page: Page) {
  await loadSampleCollection(page);
  await openTab(page, 'Collection');
  await expect(page.getByText('Unrealised profit')).toBeVisible();
}

/** With a finger: the browser would end a mouse drag with a click on the row. */
async function swipeLeft(page: Page, y: number) {
  const session = await page.context().newCDPSession(page);
  for (let x = 340; x >= 60; x -= 20) {
    const type = x === 340 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('empty collection', async ({ page }) => {
  await completeOnboarding(page);
  await openTab(page, 'Collection');
  await captureScreen(page, 'collection-empty');
});

test('collection grid', async ({ page }) => {
  await openSampleCollection(page);
  await captureScreen(page, 'collection');
  await pressButton(page, /^Sort by/);
  await captureScreen(page, 'collection-sort');
  await page.getByRole('radio', { name: /^Return/ }).click();
  await pressButton(page, 'Search your sets');
  await page.getByRole('textbox').fill('submarine');
  await captureScreen(page, 'collection-no-results');
  await pressButton(page, 'Clear search and filter');
  await pressButton(page, 'Filter');
  await pressButton(page, 'Loft');
  await captureScreen(page, 'collection-filter');
  await pressButton(page, /^Show \d+ items/);
  await captureScreen(page, 'collection-filtered');
  await pressButton(page, 'Remove filter: Loft');
  await pressButton(page, 'Filter');
  await page.getByRole('tab', { name: 'Sold', exact: true }).click();
  await pressButton(page, 'Show 3 items');
  await captureScreen(page, 'collection-sold');
  await pressButton(page, /Central Perk/);
  await captureScreen(page, 'sale-edit');
  await pressButton(page, 'Undo sale');
  await captureScreen(page, 'sale-undo');
});

test('withdrawn, estimated and unlisted sets', async ({ page }) => {
  await openSampleCollection(page);
  await page.route(`${API_URL}/catalog*`, async (route) => {
    const response = await route.fetch();
    const json: ApiSchemas['CatalogPage'] = await response.json();
    // Another catalogId makes the app replace its cached catalog.
    json.catalogId = 'edited';
    json.sets = json.sets.filter(({ setNumber }) => setNumber !== '75301');
    for (const set of json.sets) set.isWithdrawn = set.setNumber === '75252';
    for (const valuation of json.valuations) {
      if (valuation.setNumber === '75313') valuation.newPriceBasis = 'model';
    }
    await route.fulfill({ json });
  });
  await page.reload();
  await expect(page.getByText('No longer listed')).toBeVisible();
  await pressButton(page, 'Search your sets');
  await page.getByRole('textbox').fill('75');
  await expect(page.getByText('Not in the catalogue')).toBeVisible();
  await captureScreen(page, 'collection-qualified', { fullPage: true });
});

test('selection and swipe actions, offline', async ({ page }) => {
  await openSampleCollection(page);
  await pressButton(page, 'Show as list');
  await captureScreen(page, 'collection-list');
  await disconnectApi(page);
  await page.reload();
  await expect(page.getByText(/^Prices as of/)).toBeVisible();
  await expect(page.getByText('Ninjago City', { exact: true })).toBeVisible();
  await swipeLeft(page, 490);
  await captureScreen(page, 'collection-swipe');
  await pressButton(page, 'Show as grid');
  await pressButton(page, 'Select');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await captureScreen(page, 'collection-selection');
  await pressButton(page, 'Location');
  await captureScreen(page, 'collection-location');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'collection-delete');
});

test('add form', async ({ page }) => {
  await completeOnboarding(page);
  await page.goto('/item/add?kind=set&refId=10255');
  await page.getByLabel('Price paid').fill('200');
  await captureScreen(page, 'item-add');
  await page.getByLabel('Price paid').fill('1.299');
  await page.getByLabel('Quantity').fill('1000');
  await pressButton(page, 'Save');
  await captureScreen(page, 'item-add-errors');
  await pressButton(page, 'Close');
  await captureScreen(page, 'item-discard');
  await page.goto('/item/add?kind=minifig&refId=fig-014651');
  await expect(page.getByText('How you got it')).toBeVisible();
  await captureScreen(page, 'item-add-minifig', { fullPage: true });
  await page.goto('/item/add?kind=set&refId=0');
  await expect(page.getByText('Not in the catalogue')).toBeVisible();
  await captureScreen(page, 'item-unknown');
});

test('owned copies, edit and sale forms', async ({ page }) => {
  await loadSampleCollection(page);
  await page.goto('/set/75280');
  await pressButton(page, 'Edit');
  await page.getByLabel('Price paid').fill('9,999,999.99');
  await page.getByLabel('Quantity').fill('999');
  await captureScreen(page, 'item-edit-long-amounts');
  await page.getByRole('tab', { name: 'Built' }).click();
  await pressButton(page, 'Save');
  await captureScreen(page, 'item-split');
  await page.keyboard.press('Escape');
  await expect(page.getByText('How many are built?')).toBeHidden();
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Mark sold');
  await page.getByLabel('Sale price').fill('59,99');
  await page.getByLabel('Fees').fill('7.80');
  await captureScreen(page, 'sale');
  await pressButton(page, 'Mark as sold');
  await page.getByRole('button', { name: 'Edit sale' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'owned-copies');
});

test('a set at the user’s own value', async ({ page }) => {
  await loadSampleCollection(page);
  await page.goto('/set/75060');
  await expect(page.getByText('at your value')).toBeVisible();
  await captureScreen(page, 'set-detail-own-value');
  await pressButton(page, 'Edit');
  await expect(page.getByText('More details')).toBeVisible();
  await captureScreen(page, 'item-edit-own-value', { fullPage: true });
});

test('every set sold', async ({ page }) => {
  await completeOnboarding(page);
  await page.goto('/set/10255');
  await pressButton(page, 'Add to collection');
  await page.getByLabel('Price paid').fill('50');
  await pressButton(page, 'Save');
  await pressButton(page, 'Mark sold');
  await page.getByLabel('Sale price').fill('120');
  await pressButton(page, 'Mark as sold');
  await expect(page.getByText(/^Moved to Sold/)).toBeVisible();
  await page.goto('/collection');
  await expect(page.getByText('You’ve sold your set')).toBeVisible();
  await captureScreen(page, 'collection-all-sold');
});

test('prices paid', async ({ page }) => {
  await page.goto('/import');
  await chooseFile(page, 'Choose file', 'dev/samples/brickset.csv');
  await pressButton(page, 'Import 12 items');
  await pressButton(page, /^Add prices paid/);
  await page.getByRole('textbox').first().fill('649.99');
  await captureScreen(page, 'prices-paid');
  await pressButton(page, /^Use retail for the remaining/);
  await page.getByRole('textbox').nth(1).fill('1.2.3');
  await pressButton(page, /^Save \d+ prices/);
  await captureScreen(page, 'prices-paid-retail');
});
