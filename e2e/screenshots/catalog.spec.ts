import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { ApiSchemas } from '@/api/types';

import { completeOnboarding } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/test';

async function overrideSets(
  page: Page,
  overrides: Partial<ApiSchemas['CatalogSet']>,
): Promise<void> {
  await page.route(`${API_URL}/catalog*`, async (route) => {
    const response = await route.fetch();
    const catalogPage: ApiSchemas['CatalogPage'] = await response.json();
    const sets = catalogPage.sets.map((set) => ({ ...set, ...overrides }));
    await route.fulfill({ json: { ...catalogPage, sets } });
  });
}

test('Set Detail', async ({ page }) => {
  await completeOnboarding(page);
  await page.goto('/set/10255');
  const chart = page.getByRole('img', { name: /^New went from/ });
  await expect(chart).toBeVisible();
  await captureScreen(page, 'set-detail', { fullPage: true });

  await chart.hover();
  await page.mouse.down();
  await captureScreen(page, 'set-detail-scrubbing');
  await page.mouse.up();

  await page.getByRole('button', { name: 'How the Brick Score works' }).click();
  await captureScreen(page, 'set-detail-score-explanation');
});

test('Set Detail with photos', async ({ page }) => {
  const photo = await sharp('assets/artwork/castle-red.webp')
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
  await page.route('https://cdn.rebrickable.com/media/thumbs/**', (route) =>
    route.fulfill({ body: photo, contentType: 'image/jpeg' }),
  );
  await overrideSets(page, { imageUrl: 'https://cdn.rebrickable.com/media/sets/10255-1.jpg' });
  await completeOnboarding(page);
  await page.goto('/set/10255');
  await expect(page.getByText('Outlook')).toBeVisible();
  await captureScreen(page, 'set-detail-photos', { fullPage: true });
});

test('unknown set', async ({ page }) => {
  await completeOnboarding(page);
  await page.goto('/set/99999');
  await expect(page.getByText('Set not found')).toBeVisible();
  await captureScreen(page, 'set-detail-unknown');
});

test('withdrawn set with a very long name', async ({ page }) => {
  const name = 'Assembly Square Tenth Anniversary Modular Building, Limited Collector’s Edition';
  await overrideSets(page, { name, isWithdrawn: true });
  await completeOnboarding(page);
  await page.goto('/set/10255');
  await expect(page.getByText('This set has left the catalogue')).toBeVisible();
  await expect(page.getByRole('img', { name: /^New went from/ })).toBeVisible();
  await captureScreen(page, 'set-detail-withdrawn');
});
