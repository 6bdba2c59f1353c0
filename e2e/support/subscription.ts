import { expect, type Page } from '@playwright/test';

/** Buys through the stand-in store, which turns analyst mode on. The upgrade screen must be open. */
export async function completeUpgrade(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Subscribe/ }).click();
  const button = page.getByRole('button', { name: 'Done' });
  await button.click();
  await expect(button).toBeHidden();
  // The browser's history follows asynchronously, and an earlier reload would reopen the screen.
  await expect(page).not.toHaveURL('/upgrade');
}
