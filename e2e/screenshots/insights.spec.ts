import { completeOnboarding, loadSampleCollection, openTab } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

test('Insights', async ({ page }) => {
  await loadSampleCollection(page);
  await openTab(page, 'Collection');
  await page.getByRole('button', { name: 'Insights' }).click();
  await expect(page.getByText('Best holdings')).toBeVisible();
  await captureScreen(page, 'insights', { fullPage: true });
  await page.getByRole('button', { name: 'About this return' }).click();
  await captureScreen(page, 'insights-return-info');
});

test('Insights for a new collector', async ({ page }) => {
  await completeOnboarding(page);
  await page.goto('/insights');
  await expect(page.getByText('No insights yet')).toBeVisible();
  await captureScreen(page, 'insights-empty');

  await page.goto('/item/add?kind=set&refId=75192');
  await page.getByLabel('Price paid').fill('500');
  await page.getByRole('button', { name: 'Save' }).click();
  await openTab(page, 'Collection');
  await page.getByRole('button', { name: 'Insights' }).click();
  await expect(page.getByText('A yearly return appears')).toBeVisible();
  await captureScreen(page, 'insights-first-set', { fullPage: true });
});
