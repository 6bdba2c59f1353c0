import { disconnectApi } from './support/api';
import { completeOnboarding, getVisibleText, openTab } from './support/app';
import { expect, test } from './support/test';

test('a collector wishes for a missing set and adds a series, offline', async ({ page }) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  await completeOnboarding(page);
  await disconnectApi(page);

  await test.step('wish for a missing Modular Building', async () => {
    await page.goto('/themes');
    await page.getByLabel('Search themes').fill('modular');
    await getButton(/^Modular Buildings/).click();
    await page.getByRole('tab', { name: /^Missing/ }).click();
    await page.getByRole('checkbox', { name: 'Wish for Tudor Corner' }).click();
    await expect(page.getByText('Saved to “My wishlist”')).toBeVisible();
    await page.goto('/wishlists');
    await expect(getVisibleText(page, 'Tudor Corner')).toBeVisible();
  });

  await test.step('add Series 25 with one price', async () => {
    await openTab(page, 'Discover');
    await openTab(page, 'Series');
    await getButton(/^Series 25/).click();
    await getButton('Tick all missing').click();
    await getButton('Add 12').click();
    await page.getByLabel('Price paid, each').fill('4.99');
    await expect(page.getByText('$59.88 in total')).toBeVisible();
    await getButton('Add 12 to collection').click();
    await expect(page.getByRole('progressbar', { name: 'You own 12 of 12' })).toBeVisible();
  });
});
