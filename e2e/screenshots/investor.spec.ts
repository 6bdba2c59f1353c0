import type { Page } from '@playwright/test';

import { disconnectApi } from '../support/api';
import { completeOnboarding, getVisibleText, loadSampleCollection, openTab } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { setStandInState } from '../support/standIns';
import { completeUpgrade } from '../support/subscription';
import { expect, test } from '../support/test';

const EIGHT_DAYS_MS = 8 * 86_400_000;
const FULL_PAGE = { fullPage: true };

async function captureWithText(
  page: Page,
  name: string,
  text: string,
  options = { fullPage: false },
): Promise<void> {
  await getVisibleText(page, text).waitFor();
  await captureScreen(page, name, options);
}

async function upgradeFromToday(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Unlock with Investor' }).click();
  await completeUpgrade(page);
}

test('tabs and Settings in analyst mode', async ({ page }) => {
  await loadSampleCollection(page);
  await upgradeFromToday(page);
  await captureWithText(page, 'investor-today', 'Value by tier', FULL_PAGE);
  await page.getByRole('button', { name: 'Settings' }).click();
  await captureWithText(page, 'investor-settings', 'Analyst mode');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await openTab(page, 'Discover');
  await page.getByRole('tab', { name: 'Retiring soon', exact: true }).click();
  await captureWithText(page, 'investor-discover', 'Retires');
  await openTab(page, 'Wishlists');
  await captureWithText(page, 'investor-wishlists', '1 target hit');
  await openTab(page, 'Collection');
  await captureWithText(page, 'investor-collection', 'Sealed');
  await page.getByRole('button', { name: 'Insights' }).click();
  await captureWithText(page, 'investor-insights', 'Best holdings', FULL_PAGE);
});

for (const role of ['collector', 'investor']) {
  test.describe(role, () => {
    test.beforeEach(async ({ page }) => {
      await loadSampleCollection(page);
      if (role === 'investor') await upgradeFromToday(page);
    });

    test('detail screens', async ({ page }) => {
      await page.goto('/set/10255');
      await captureWithText(page, `${role}-set`, 'Price by source', FULL_PAGE);
      await page.goto('/set/21360');
      await captureWithText(page, `${role}-set-never-traded`, 'No sales recorded', FULL_PAGE);
      await page.goto('/minifig/fig-014655');
      await captureWithText(page, `${role}-minifig`, 'Price by source', FULL_PAGE);
    });

    test('deals', async ({ page }) => {
      await page.goto('/scan/search');
      await page.getByRole('textbox').fill('castle');
      await captureWithText(page, `${role}-verdict-rows`, 'Neuschwanstein');
      await page.getByRole('textbox').fill('10255');
      await page.getByRole('button', { name: /Assembly Square/ }).click();
      await captureWithText(page, `${role}-verdict`, 'Confidence');
      await page.getByRole('button', { name: 'Profit check' }).click();
      await page.getByLabel('Asking price').fill('260');
      await captureWithText(page, `${role}-profit-check`, 'Low and high case', FULL_PAGE);
    });
  });
}

test('store states', async ({ page }) => {
  await completeOnboarding(page);
  for (const [subscription, text] of [
    ['pending', 'Payment pending'],
    ['expired', 'has ended'],
    ['refused', 'not accepted'],
    ['unavailable', 'are unavailable'],
    ['none', 'Subscribe for'],
  ] as const) {
    await setStandInState(page, { subscription, purchaseOutcome: 'refused' });
    await page.goto('/upgrade');
    await captureWithText(page, `upgrade-${subscription}`, text);
  }
  await page.getByRole('button', { name: /^Subscribe/ }).click();
  await captureWithText(page, 'upgrade-declined', 'Payment declined');
});

test('a purchase, and 8 days offline', async ({ page }) => {
  await completeOnboarding(page);
  await page.goto('/upgrade');
  await page.getByRole('button', { name: /^Subscribe/ }).click();
  await captureWithText(page, 'upgrade-active', 'Done');

  await page.goto('/settings');
  const analystSwitch = page.getByRole('switch', { name: 'Analyst mode' });
  await analystSwitch.click();
  await expect(analystSwitch).not.toBeChecked();
  await page.goto('/set/75192');
  await captureWithText(page, 'investor-analyst-mode-off', 'Analyst mode is off', FULL_PAGE);
  await page.getByRole('button', { name: 'Turn on' }).click();
  await page.getByRole('button', { name: 'How to read this' }).click();
  await captureScreen(page, 'investor-explanation');

  await disconnectApi(page);
  await page.clock.setSystemTime(Date.now() + EIGHT_DAYS_MS);
  await page.goto('/upgrade');
  await captureWithText(page, 'upgrade-stale', 'needs a check');
});
