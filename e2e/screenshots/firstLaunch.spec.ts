import { disconnectApi } from '../support/api';
import { completeOnboarding } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/test';

test('onboarding', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Start empty' })).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, 'onboarding');
});

test('onboarding during the first download', async ({ page }) => {
  // A handler that never answers keeps the request pending.
  await page.route(`${API_URL}/**`, () => undefined);
  await page.goto('/');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'onboarding-downloading');
});

test('first launch offline', async ({ page }) => {
  await disconnectApi(page);
  await page.goto('/');
  await expect(page.getByText('The catalogue will download')).toBeVisible();
  await captureScreen(page, 'onboarding-offline');

  await page.getByRole('button', { name: 'Start empty' }).click();
  await expect(page.getByText('No sets yet')).toBeVisible();
  await captureScreen(page, 'today-no-catalog');
});

test('first launch while the server fails', async ({ page }) => {
  await page.route(`${API_URL}/**`, (route) => route.fulfill({ status: 503 }));
  await page.goto('/');
  await expect(page.getByText('Prices are unavailable')).toBeVisible();
  await captureScreen(page, 'onboarding-server-error');
});

test('empty Today', async ({ page }) => {
  await completeOnboarding(page);
  await captureScreen(page, 'today-empty', { fullPage: true });
});

test('a link to no screen', async ({ page }) => {
  await page.goto('/no-such-screen');
  await expect(page.getByText('This page doesn’t exist')).toBeVisible();
  await captureScreen(page, 'not-found');
});
