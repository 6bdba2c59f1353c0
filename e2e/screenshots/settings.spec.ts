import { completeOnboarding } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';

test('settings', async ({ page }) => {
  await completeOnboarding(page);
  await page.getByRole('button', { name: 'Settings' }).click();
  await captureScreen(page, 'settings', { fullPage: true });
  await page.getByRole('button', { name: /^Currency/ }).click();
  await captureScreen(page, 'settings-currency');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^Privacy/ }).click();
  await captureScreen(page, 'settings-privacy', { fullPage: true });
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: /^Data sources/ }).click();
  await captureScreen(page, 'settings-credits');
});
