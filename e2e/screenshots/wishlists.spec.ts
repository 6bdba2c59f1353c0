import type { Page } from '@playwright/test';

import { disconnectApi } from '../support/api';
import { completeOnboarding, loadSampleCollection, openTab } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { setStandInState } from '../support/standIns';
import { expect, test } from '../support/test';

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('the first item', async ({ page }) => {
  await completeOnboarding(page);
  await openTab(page, 'Wishlists');
  await captureScreen(page, 'wishlists-empty');

  await clickButton(page, 'Find a set or minifigure');
  await page.getByRole('textbox').fill('star wars');
  await clickButton(page, /75192/);
  await clickButton(page, '10% off');
  await captureScreen(page, 'wish-form-first', { fullPage: true });

  await clickButton(page, 'Save');
  await expect(page.getByText('Saved to “My wishlist”')).toBeVisible();
  await captureScreen(page, 'wish-search');

  await page.goto('/set/75192');
  await clickButton(page, 'On your wishlist');
  await captureScreen(page, 'wish-heart');

  await clickButton(page, 'Add to another list');
  await clickButton(page, 'Save');
  await expect(page.getByText('Enter a name for the list.')).toBeVisible();
  await captureScreen(page, 'wish-form-error', { fullPage: true });

  await page.getByLabel('New list name').fill('Everything for the winter village layout');
  await clickButton(page, 'Save');
  await expect(page.getByText(/^Saved to/)).toBeVisible();
  await page.goto('/wishlists');
  await clickButton(page, /75192/);
  await clickButton(page, 'Move');
  await clickButton(page, /^Everything.*1 item/);
  await expect(page.getByText(/is already on/)).toBeVisible();
  await captureScreen(page, 'wish-move-duplicate');
});

test('items', async ({ page }) => {
  await loadSampleCollection(page);
  // The sample's alerts must fire before the grant, or their notification appears in the capture.
  await expect(page.getByText('Boutique Hotel hit your target')).toBeVisible();
  await openTab(page, 'Wishlists');
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await setStandInState(page, { notificationPermission: 'granted' });
  await page.goto('/wishlists');
  await expect(page.getByText('1 target hit')).toBeVisible();
  await captureScreen(page, 'wishlists', { fullPage: true });

  await clickButton(page, /71741/);
  await captureScreen(page, 'wish-sheet');

  await clickButton(page, 'Edit target');
  await expect(page.getByLabel('Target price')).toBeVisible();
  await captureScreen(page, 'wish-form', { fullPage: true });
});

test('alerts', async ({ page }) => {
  await loadSampleCollection(page);
  await setStandInState(page, { notificationPermission: 'denied' });
  await captureScreen(page, 'alerts');

  for (const setNumber of ['10255', '75252']) {
    await page.goto(`/wish/add?kind=set&refId=${setNumber}&priceCents=250000`);
    await clickButton(page, 'Save');
    await expect(page.getByText(/^Saved to/)).toBeVisible();
  }
  await captureScreen(page, 'alerts-many');

  await clickButton(page, /^Also/);
  await captureScreen(page, 'alerts-sheet');

  await clickButton(page, /^Assembly Square hit/);
  await clickButton(page, 'Add another');
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await captureScreen(page, 'wish-fulfilled');
});

test('lists, offline and without the notification permission', async ({ page }) => {
  await loadSampleCollection(page);
  await setStandInState(page, { notificationPermission: 'denied' });
  await disconnectApi(page);
  await page.goto('/wishlists');
  await clickButton(page, /^One day/);
  await expect(page.getByText(/^Prices as of/)).toBeVisible();
  await captureScreen(page, 'wishlists-offline', { fullPage: true });

  await clickButton(page, 'Options for One day');
  await captureScreen(page, 'wishlist-menu');
  await clickButton(page, 'Reorder lists');
  await clickButton(page, 'Move One day up');
  await captureScreen(page, 'wishlist-reorder');
  await clickButton(page, 'Done');

  await clickButton(page, 'Options for One day');
  await clickButton(page, 'Delete list');
  await captureScreen(page, 'wishlist-delete');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'New list');
  await page.getByLabel('List name').fill('one DAY');
  await clickButton(page, 'Create list');
  await captureScreen(page, 'wishlist-name-taken');

  await page.getByLabel('List name').fill('Everything for the winter village layout');
  await clickButton(page, 'Create list');
  await expect(page.getByText('This list is empty')).toBeVisible();
  await captureScreen(page, 'wishlist-empty', { fullPage: true });

  await page.goto('/settings');
  await page.getByText('New sets', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-notifications-denied', { fullPage: true });
});
