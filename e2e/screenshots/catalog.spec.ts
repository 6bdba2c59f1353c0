import { completeOnboarding } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

test.beforeEach(({ page }) => completeOnboarding(page));

test('search', async ({ page }) => {
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await captureScreen(page, 'search');

  await page.getByRole('button', { name: 'Star Wars', exact: true }).click();
  await expect(page.getByText('Millennium Falcon').first()).toBeVisible();
  await captureScreen(page, 'search-sets');

  await page.getByRole('tab', { name: 'Minifigures' }).click();
  await page.getByRole('textbox').fill('luke');
  await captureScreen(page, 'search-minifigs');

  await page.getByRole('textbox').fill('purple zeppelin');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'search-no-results');
});

test('Set Detail', async ({ page }) => {
  await page.goto('/set/10255');
  const chart = page.getByRole('img', { name: /^New went from/ });
  await expect(chart).toBeVisible();
  await captureScreen(page, 'set-detail', { fullPage: true });

  await chart.hover();
  await page.mouse.down();
  await captureScreen(page, 'set-detail-scrubbing');
  await page.mouse.up();

  await page.getByRole('button', { name: 'How it works' }).click();
  await captureScreen(page, 'set-detail-score-explanation');
});

test('unknown set', async ({ page }) => {
  await page.goto('/set/99999');
  await expect(page.getByText('Set not found')).toBeVisible();
  await captureScreen(page, 'set-detail-unknown');
});
