import type { ApiSchemas } from '@/api/types';

import { completeOnboarding, getVisibleText, openTab } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/test';

const NAME_SUFFIX = ' with Transforming Launch Platform, Twenty-Fifth Anniversary Edition';

test('very long names and amounts', async ({ page }) => {
  await page.route(`${API_URL}/catalog*`, async (route) => {
    const json: ApiSchemas['CatalogPage'] = await (await route.fetch()).json();
    for (const item of [...json.sets, ...json.minifigs]) item.name += NAME_SUFFIX;
    await route.fulfill({ json });
  });
  await completeOnboarding(page);
  await page.goto('/item/add?kind=set&refId=75252');
  await page.getByLabel('Price paid').fill('99,999.99');
  await page.getByLabel('Quantity').fill('999');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Most valuable')).toBeVisible();
  await expect(page.getByText('is in your collection')).toBeHidden();
  await captureScreen(page, 'today-long', { fullPage: true });

  await page.getByRole('button', { name: 'Achievements' }).click();
  await expect(page.getByRole('button', { name: '500 sets, earned' })).toBeVisible();
  await captureScreen(page, 'achievements-long', { fullPage: true });
  await page.getByRole('button', { name: 'Back' }).click();

  await openTab(page, 'Collection');
  await captureScreen(page, 'collection-long', { fullPage: true });
  await page.getByRole('tab', { name: /^Minifigures/ }).click();
  await expect(page.getByText('In your sets')).toBeVisible();
  await captureScreen(page, 'minifigs-long', { fullPage: true });
  await page.getByRole('button', { name: 'Insights' }).click();
  await expect(page.getByText('Weakest holdings')).toBeVisible();
  await captureScreen(page, 'insights-long', { fullPage: true });
  await page.getByRole('button', { name: 'Back' }).click();

  await openTab(page, 'Discover');
  await expect(getVisibleText(page, 'Retail')).toBeVisible();
  await captureScreen(page, 'discover-long');

  await page.goto('/scan/search');
  await page.getByRole('textbox').fill('75252');
  await page.getByRole('button', { name: /Imperial Star Destroyer/ }).click();
  await expect(page.getByText('Confidence')).toBeVisible();
  await captureScreen(page, 'scanner-verdict-long');

  await page.getByRole('button', { name: 'Add to wishlist' }).click();
  await page.getByLabel('Target price').fill('9,999,999.99');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/^Saved to/).first()).toBeVisible();
  await page.goto('/wishlists');
  await expect(page.getByText('in all', { exact: true })).toBeVisible();
  await captureScreen(page, 'wishlists-long', { fullPage: true });
});
