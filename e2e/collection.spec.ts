import type { Locator } from '@playwright/test';

import { disconnectApi } from './support/api';
import { completeOnboarding, openTab } from './support/app';
import { expect, test } from './support/test';

/** The amounts that `row` shows, in cents and in reading order. */
async function readAmounts(row: Locator) {
  const amounts = (await row.innerText()).match(/−?[$£][\d,]+\.\d\d/g) ?? [];
  return amounts.map((amount) => Number(amount.replace('−', '-').replace(/[$£,.]/g, '')));
}

test('a collector adds a set, and sees its value in two currencies and offline', async ({
  page,
}) => {
  const row = page.getByRole('button', { name: /Assembly Square.*Sealed/ });

  await test.step('find the set and add it at $200', async () => {
    await completeOnboarding(page);
    await openTab(page, 'Collection');
    await page.getByRole('button', { name: 'Add a set' }).click();
    await page.getByRole('textbox').fill('square assembly');
    await page.getByRole('button', { name: /Assembly Square/ }).click();
    await page.getByRole('button', { name: 'Add to collection' }).click();
    await page.getByLabel('Price paid').fill('200');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('Paid $200.00')).toBeVisible();
  });

  await test.step('see its value and profit', async () => {
    await page.goto('/collection');
    // The sample's prices are simulated and change daily, so only their relation is fixed.
    const [valueCents = 0, profitCents] = await readAmounts(row);
    expect(valueCents).toBeGreaterThan(0);
    expect(profitCents).toBe(valueCents - 200_00);
  });

  await test.step('switch to pounds', async () => {
    await openTab(page, 'Today');
    await page.getByRole('button', { name: 'Settings' }).click();
    await page.getByRole('button', { name: /^Currency/ }).click();
    await page.getByRole('radio', { name: /British pound/ }).click();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await openTab(page, 'Collection');
    await expect(row).toContainText('£');
    await expect(row).not.toContainText('$');
  });

  await test.step('reload with the API unreachable', async () => {
    const onlineAmounts = await readAmounts(row);
    await disconnectApi(page);
    await page.reload();
    await expect(page.getByText(/^Prices as of/)).toBeVisible();
    expect(await readAmounts(row)).toEqual(onlineAmounts);
  });
});
