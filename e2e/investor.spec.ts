import { completeOnboarding, getVisibleText } from './support/app';
import { completeUpgrade } from './support/subscription';
import { expect, test } from './support/test';

test('a verified purchase unlocks the analyst panels, also after a reload', async ({ page }) => {
  const forecastChart = page.getByRole('img', { name: /^Forecast of \$/ });
  await completeOnboarding(page);
  await page.goto('/set/10255');
  const unlockButtons = page.getByRole('button', { name: 'Unlock with Investor' });
  await expect(unlockButtons).toHaveCount(2);
  await expect(forecastChart).toHaveCount(0);

  await unlockButtons.first().click();
  await completeUpgrade(page);
  await page.reload();

  await expect(forecastChart).toBeVisible();
  await expect(getVisibleText(page, 'Asking prices ·')).toBeVisible();
  // Only the server knows the expiry date.
  await page.goto('/settings');
  await expect(getVisibleText(page, 'Active · paid until')).toBeVisible();
});
