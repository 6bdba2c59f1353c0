import { completeOnboarding, getVisibleText } from './support/app';
import { completeUpgrade } from './support/subscription';
import { expect, test } from './support/test';

test('a verified purchase unlocks the analyst panels, also after a reload', async ({ page }) => {
  const forecastChart = page.getByRole('img', { name: /^Forecast of \$/ });
  await completeOnboarding(page);
  await page.goto('/set/10255');
  await expect(page.getByText('Price by source')).toBeVisible();
  await expect(forecastChart).toHaveCount(0);

  await page.getByRole('button', { name: 'Unlock with Investor' }).click();
  await completeUpgrade(page);
  await page.reload();

  await expect(forecastChart).toBeVisible();
  await expect(getVisibleText(page, 'Asking prices ·')).toBeVisible();
  // Only the server knows the expiry date.
  await page.goto('/settings');
  await expect(getVisibleText(page, 'Active · paid until')).toBeVisible();
});
