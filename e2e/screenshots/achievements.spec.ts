import type { Page } from '@playwright/test';

import { completeOnboarding, loadSampleCollection } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

async function saveSharedCard(page: Page, name: string): Promise<void> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share my card' }).click();
  await (await download).saveAs(`screenshots/${name}.png`);
}

test('Achievements', async ({ page }) => {
  await loadSampleCollection(page);
  await expect(page.getByText('badges earned')).toBeVisible();
  await page.screenshot({
    path: 'screenshots/achievements-celebration.png',
    animations: 'disabled',
  });

  await page.getByRole('button', { name: 'Achievements' }).click();
  await expect(page.getByRole('button', { name: 'First set, earned' })).toBeVisible();
  await captureScreen(page, 'achievements', { fullPage: true });

  await saveSharedCard(page, 'achievements-card');
  await page.getByRole('switch', { name: 'Hide the value' }).click();
  await expect(page.getByText('Valued on')).toBeHidden();
  await saveSharedCard(page, 'achievements-card-without-value');

  await page.getByRole('button', { name: /^50 sets/ }).click();
  await captureScreen(page, 'achievements-badge');
});

test('Achievements with no sets', async ({ page }) => {
  await completeOnboarding(page);
  await page.getByRole('button', { name: 'Achievements' }).click();
  await expect(page.getByText('Your card starts with a set')).toBeVisible();
  await captureScreen(page, 'achievements-empty', { fullPage: true });
});
