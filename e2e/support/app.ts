import { expect, type Locator, type Page } from '@playwright/test';

/** Opens a fresh install, chooses "Start empty" and waits until Today shows the catalog. */
export async function completeOnboarding(page: Page): Promise<void> {
  await page.goto('/');
  await page.getByRole('button', { name: 'Start empty' }).click();
  await expect(page.getByText('Set of the Day').first()).toBeVisible({ timeout: 120_000 });
}

/** Opens a fresh install and fills it with the dev entry point's sample. Ends on Today. */
export async function loadSampleCollection(page: Page): Promise<void> {
  await completeOnboarding(page);
  const button = page.getByRole('button', { name: 'Load a sample collection' });
  await button.click();
  await expect(button).toBeHidden();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** The first visible match. The navigator keeps covered screens in the document. */
export function getVisibleText(page: Page, text: string): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}
