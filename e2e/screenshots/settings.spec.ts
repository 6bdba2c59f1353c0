import { completeOnboarding } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

test('settings', async ({ page }) => {
  await completeOnboarding(page);
  await page.getByRole('button', { name: 'Settings' }).click();
  await captureScreen(page, 'settings', { fullPage: true });
  await page.getByRole('button', { name: /^Currency/ }).click();
  await captureScreen(page, 'settings-currency');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('British pound')).toBeHidden();
  await page.getByText('What leaves your phone').click();
  await expect(page).toHaveURL('/settings/privacy');
  await captureScreen(page, 'settings-privacy', { fullPage: true });
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: /^Data sources/ }).click();
  await captureScreen(page, 'settings-credits');
});
