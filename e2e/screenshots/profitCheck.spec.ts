import { completeOnboarding } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

test('profit checker', async ({ page }) => {
  await completeOnboarding(page);
  await page.goto('/profit-check');
  await expect(page.getByText('Is it a good deal?')).toBeVisible();
  await captureScreen(page, 'profit-check-no-set');

  await page.getByRole('textbox').fill('10255');
  await page.getByRole('button', { name: /Assembly Square/ }).click();
  await expect(page.getByText('Enter the asking price')).toBeVisible();
  await captureScreen(page, 'profit-check-blank');

  await page.getByLabel('Asking price').fill('220');
  await page.getByLabel('Extra costs').fill('8.50');
  await page.getByLabel('Selling fee').fill('12.9');
  await captureScreen(page, 'profit-check-gain', { fullPage: true });

  await page.getByLabel('Asking price').fill('1234567.89');
  await captureScreen(page, 'profit-check-loss', { fullPage: true });

  await page.getByLabel('Selling fee').fill('120');
  await captureScreen(page, 'profit-check-invalid', { fullPage: true });
});

test('profit checker with low data', async ({ page }) => {
  await completeOnboarding(page);
  await page.goto('/profit-check?setNumber=21360');

  await page.getByRole('button', { name: '20% off retail' }).click();
  await expect(page.getByText('Low data')).toBeVisible();
  await captureScreen(page, 'profit-check-low-data', { fullPage: true });
});
