import { disconnectApi } from '../support/api';
import { completeOnboarding, getVisibleText, loadSampleCollection, openTab } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/test';

const LIST_LABELS = {
  new: 'New',
  retiring: 'Retiring soon',
  upcoming: 'Coming soon',
  gainers: 'Fastest gainers',
};

test('Discover lists', async ({ page }) => {
  await loadSampleCollection(page);
  await openTab(page, 'Discover');
  for (const [listName, label] of Object.entries(LIST_LABELS)) {
    await page.getByRole('tab', { name: label, exact: true }).click();
    await expect(page.getByRole('button', { name: /\$\d/ }).first()).toBeVisible();
    await captureScreen(page, `discover-${listName}`);
  }

  await page.getByRole('button', { name: 'Filter' }).click();
  await page.getByRole('switch', { name: 'Only sets I don’t own' }).click();
  await page.getByRole('button', { name: 'Low data', exact: true }).click();
  await captureScreen(page, 'discover-filter');
  await page.getByRole('button', { name: /^Show \d/ }).click();
  await captureScreen(page, 'discover-filtered');

  await disconnectApi(page);
  await page.reload();
  await expect(getVisibleText(page, 'Prices as of')).toBeVisible();
  await captureScreen(page, 'discover-offline');
});

test('Discover with an empty list', async ({ page }) => {
  await page.route(`${API_URL}/discover/new`, (route) =>
    route.fulfill({ json: { setNumbers: [], gains: {} } }),
  );
  await completeOnboarding(page);
  await openTab(page, 'Discover');
  await expect(page.getByText('No new sets')).toBeVisible();
  await captureScreen(page, 'discover-empty');
});

test('Discover before the first download', async ({ page }) => {
  await disconnectApi(page);
  await page.goto('/');
  await page.getByRole('button', { name: 'Start empty' }).click();
  await openTab(page, 'Discover');
  await expect(page.getByText('The catalogue hasn’t downloaded yet').last()).toBeVisible();
  await captureScreen(page, 'discover-no-catalog');

  // A handler that never answers keeps the request pending.
  await page.route(`${API_URL}/**`, () => undefined);
  await page.getByRole('button', { name: 'Try again' }).last().click();
  await captureScreen(page, 'discover-loading');
});
