import type { Page } from '@playwright/test';

import { disconnectApi } from '../support/api';
import { completeOnboarding, getVisibleText, loadSampleCollection } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { setStandInState } from '../support/standIns';
import { completeUpgrade } from '../support/subscription';
import { test } from '../support/test';

const EIGHT_DAYS_MS = 8 * 86_400_000;

for (const role of ['collector', 'investor']) {
  test(`screens of a ${role}`, async ({ page }) => {
    async function captureWithText(name: string, text: string, fullPage = false): Promise<void> {
      await getVisibleText(page, text).waitFor();
      await captureScreen(page, `${role}-${name}`, { fullPage });
    }

    await loadSampleCollection(page);
    if (role === 'investor') {
      await page.getByRole('button', { name: 'Unlock with Investor' }).click();
      await completeUpgrade(page);
    }
    await captureWithText('today', '12-month outlook', true);
    await page.goto('/set/10255');
    await captureWithText('set', 'Price by source', true);
    await page.goto('/set/21360');
    await captureWithText('set-never-traded', 'Price by source', true);
    await page.goto('/minifig/fig-014655');
    await captureWithText('minifig', 'Price by source', true);
    await page.goto('/collection');
    await captureWithText('collection', 'Sealed');
    await page.goto('/wishlists');
    await captureWithText('wishlists', 'Target');
    await page.goto('/settings');
    await captureWithText('settings', 'Analyst mode');
    await page.goto('/profit-check?setNumber=10255');
    await page.getByLabel('Asking price').fill('260');
    await captureWithText('profit-check', 'Low and high case', true);
    await page.goto('/scan/search');
    await page.getByRole('textbox').fill('castle');
    await captureWithText('verdict-rows', 'Neuschwanstein');
    await page.getByRole('textbox').fill('10255');
    await page.getByRole('button', { name: /Assembly Square/ }).click();
    await captureWithText('verdict', 'Confidence');
  });
}

async function captureUpgrade(page: Page, state: string, text: string): Promise<void> {
  await getVisibleText(page, text).waitFor();
  await captureScreen(page, `upgrade-${state}`);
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
    await captureUpgrade(page, subscription, text);
  }
  await page.getByRole('button', { name: /^Subscribe/ }).click();
  await captureUpgrade(page, 'declined', 'Payment declined');
});

test('a purchase, and 8 days offline', async ({ page }) => {
  await completeOnboarding(page);
  await page.goto('/upgrade');
  await page.getByRole('button', { name: /^Subscribe/ }).click();
  await captureUpgrade(page, 'active', 'You’re an investor');

  await page.goto('/set/75192');
  await getVisibleText(page, 'Analyst mode is off').scrollIntoViewIfNeeded();
  await captureScreen(page, 'investor-analyst-mode-off');
  await page.getByRole('button', { name: 'Turn on' }).click();
  await page.getByRole('button', { name: 'How to read this' }).click();
  await captureScreen(page, 'investor-explanation');

  await disconnectApi(page);
  await page.clock.setSystemTime(Date.now() + EIGHT_DAYS_MS);
  await page.goto('/upgrade');
  await captureUpgrade(page, 'stale', 'needs a check');
});
