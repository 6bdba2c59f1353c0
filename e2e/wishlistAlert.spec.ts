import { disconnectApi, fetchAssemblySquarePrice, reconnectApi } from './support/api';
import { completeOnboarding, getVisibleText } from './support/app';
import { expect, test } from './support/test';

test('a reached target raises a notification that opens the set, and stays on Today', async ({
  page,
  request,
}) => {
  const price = await fetchAssemblySquarePrice(request);
  const target = (price + 5).toFixed(2);
  await completeOnboarding(page);
  // A refresh that ended after the save would fire the alert before the next launch.
  await disconnectApi(page);
  await page.goto('/set/10255');
  await expect(getVisibleText(page, 'Prices as of')).toBeVisible();
  await page.getByRole('button', { name: 'Add to wishlist' }).click();
  await page.getByLabel('Target price').fill(target);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Saved to “My wishlist”')).toBeVisible();
  await expect(page).toHaveURL('/set/10255');
  // The browser's stand-in shows a notification as a toast with this button.
  const notificationButton = page.getByRole('button', { name: 'Open', exact: true });

  // Each launch refreshes the prices.
  await reconnectApi(page);
  await page.goto('/');
  await notificationButton.click();
  await expect(page).toHaveURL('/set/10255');

  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Assembly Square hit your target' })).toContainText(
    `Now $${price.toFixed(2)} · target $${target}`,
  );
});

test('adding the set of an alert fulfils its wish, and Undo restores the wish', async ({
  page,
}) => {
  await completeOnboarding(page);
  await page.goto('/wish/add?kind=set&refId=10255&priceCents=500000');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  const alert = page.getByRole('button', { name: 'Assembly Square hit your target' });

  await alert.click();
  await page.getByRole('button', { name: 'Add to collection' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Add to wishlist' })).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('button', { name: 'On your wishlist' })).toBeVisible();
});
