import type { Page } from '@playwright/test';

import { disconnectApi } from '../support/api';
import { completeOnboarding, loadSampleCollection } from '../support/app';
import { test } from '../support/camera';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { setStandInState } from '../support/standIns';
import { expect } from '../support/test';

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

async function captureWithText(page: Page, name: string, text: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `scanner-${name}`);
}

test('barcode', async ({ page, setCameraCodes }) => {
  await completeOnboarding(page);
  await pressButton(page, 'Scan');
  await captureWithText(page, 'barcode', 'Point at the barcode');
  await pressButton(page, 'Close');
  await setCameraCodes([{ symbology: 'ean13', text: '5702015869935' }]);
  await pressButton(page, 'Scan');
  await captureWithText(page, 'verdict', 'Confidence');
  await pressButton(page, 'Retail');
  await captureWithText(page, 'verdict-retail', 'predicted,');
  await pressButton(page, '30% off retail');
  await captureWithText(page, 'verdict-discount', 'predicted,');
  await page.getByLabel('Shelf price').fill('399.99');
  await captureWithText(page, 'verdict-typed', 'predicted,');
  await page.getByLabel('Shelf price').fill('12.3.4');
  await captureWithText(page, 'verdict-invalid', 'Shelf price');
});

test('set box', async ({ page }) => {
  await completeOnboarding(page);
  await pressButton(page, 'Scan');
  await page.getByRole('tab', { name: 'Set box' }).click();
  await pressButton(page, 'Turn the torch on');
  await captureWithText(page, 'box', 'Photograph the box');
  await setStandInState(page, { recognizedLines: ['STAR WARS', 'Millennium Falcon'] });
  await pressButton(page, 'Take a photo');
  await captureWithText(page, 'choice', 'Which set is it?');
  await pressButton(page, 'Close');
  await setStandInState(page, { recognizedLines: ['PLAYMOBIL', '75192', '68 pcs'] });
  await pressButton(page, 'Take a photo');
  await captureWithText(page, 'choice-single', 'Is it this set?');
  await pressButton(page, 'Close');
  await setStandInState(page, { recognizedLines: [] });
  await pressButton(page, 'Take a photo');
  await captureWithText(page, 'not-found', 'Not found — search manually');
  await pressButton(page, 'Close');
  await pressButton(page, 'Scan a whole shelf');
  await captureWithText(page, 'box-shelf', 'Scanned sets appear here');
});

test('blind bag', async ({ page, setCameraCodes }) => {
  await completeOnboarding(page);
  await setCameraCodes([{ symbology: 'ean13', text: '5702017595573' }]);
  await pressButton(page, 'Scan');
  await captureWithText(page, 'series', 'Which one is inside?');
  await pressButton(page, /Which one is inside/);
  await captureWithText(page, 'bag-hint', 'same for the whole series');
  await pressButton(page, 'Close');
  await setCameraCodes([{ symbology: 'datamatrix', text: '6472866 249S3 13960369 025303' }]);
  await pressButton(page, 'Scan');
  await captureWithText(page, 'bag', 'Film Noir Detective');
});

test('shelf', async ({ page }) => {
  await loadSampleCollection(page);
  await setStandInState(page, { recognizedLines: ['75192', '10255', '10281', '21360'] });
  await page.goto('/scan');
  await page.getByRole('tab', { name: 'Set box' }).click();
  await pressButton(page, 'Scan a whole shelf');
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await pressButton(page, 'Take a photo');
  await captureWithText(page, 'shelf-camera', '4 sets found');
  await pressButton(page, 'Review');
  await page.getByRole('checkbox', { name: 'Select Assembly Square' }).click();
  await page.getByRole('checkbox', { name: 'Select Bonsai Tree' }).click();
  await captureWithText(page, 'shelf', 'Add 2 sets');
  await pressButton(page, 'Add 2 sets');
  await captureWithText(page, 'shelf-form', 'What you paid');
  await page.goto('/scan/shelf');
  await pressButton(page, 'Clear the list');
  await captureWithText(page, 'shelf-empty', 'No sets on the list');
});

test('shelf with a slow server', async ({ page, setCameraCodes }) => {
  await completeOnboarding(page);
  await page.route(`${API_URL}/catalog/barcode/*`, () => {});
  await setCameraCodes([{ symbology: 'ean13', text: '4006381333931' }]);
  await page.goto('/scan?mode=box');
  await pressButton(page, 'Scan a whole shelf');
  await page.getByRole('tab', { name: 'Barcode' }).click();
  await captureWithText(page, 'shelf-pending', 'Checking that barcode online');
});

test('manual search', async ({ page }) => {
  await loadSampleCollection(page);
  await page.goto('/scan/search');
  const field = page.getByRole('textbox');
  await captureWithText(page, 'search', 'Find it by hand');
  await field.fill('castle');
  await captureWithText(page, 'search-results', 'Neuschwanstein');
  await field.fill('wonka');
  await pressButton(page, /Willy Wonka/);
  await captureWithText(page, 'verdict-low-data', 'Confidence');
  await pressButton(page, 'Dismiss the result');
  await field.fill('5702015592635');
  await captureWithText(page, 'search-code', 'Look up this barcode');
  await field.press('Enter');
  await captureWithText(page, 'verdict-owned', 'Confidence');
});

test('a BUY above its limit', async ({ page }) => {
  await completeOnboarding(page);
  await page.goto('/scan/search');
  await page.getByRole('textbox').fill('10320');
  await pressButton(page, /Eldorado Fortress/);
  await pressButton(page, 'Profit check');
  await page.getByLabel('Selling fee').fill('40');
  await pressButton(page, 'Back');
  await captureWithText(page, 'verdict-above-limit', 'only up to');
});

test('slow and offline', async ({ page }) => {
  await completeOnboarding(page);
  await disconnectApi(page);
  await page.goto('/scan/search');
  const field = page.getByRole('textbox');
  await field.fill('5702016914177');
  await field.press('Enter');
  await captureWithText(page, 'verdict-offline', 'Confidence');
  await pressButton(page, 'Dismiss the result');
  await field.fill('4006381333931');
  await field.press('Enter');
  await captureWithText(page, 'not-found-offline', 'couldn’t be checked online');
  await pressButton(page, 'Close');
  await page.route(`${API_URL}/catalog/barcode/*`, () => {});
  await field.press('Enter');
  await captureWithText(page, 'pending', 'Checking online');
});

test('permission', async ({ page, context }) => {
  await context.clearPermissions();
  await completeOnboarding(page);
  await pressButton(page, 'Scan');
  await captureWithText(page, 'permission', 'Use the camera');
  // Granting an empty list denies every other permission.
  await context.grantPermissions([]);
  await pressButton(page, 'Use the camera');
  await captureWithText(page, 'denied', 'Camera access is off');
});

test('camera failure', async ({ page }) => {
  await completeOnboarding(page);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Device in use', 'NotReadableError'));
  });
  await pressButton(page, 'Scan');
  await captureWithText(page, 'camera-failure', 'The camera didn’t start');
});

test('an old price and a figure that the catalog lacks', async ({ page, request }) => {
  const match = await (await request.get(`${API_URL}/catalog/barcode/5702015865272`)).json();
  const valuation = { ...match.valuation, newPriceDate: '2025-02-22', confidence: 20 };
  const bagCode = {
    code: '6000000',
    series: 'Series 30',
    name: 'Lighthouse Keeper',
    isWithdrawn: false,
  };
  await page.route(`${API_URL}/catalog/barcode/*`, (route) =>
    route.fulfill({ json: { ...match, valuation } }),
  );
  await page.route(`${API_URL}/catalog/bag/*`, (route) => route.fulfill({ json: bagCode }));
  await completeOnboarding(page);
  await page.goto('/scan/search');
  const field = page.getByRole('textbox');
  await field.fill('4006381333931');
  await field.press('Enter');
  await captureWithText(page, 'verdict-last-price', '22 Feb 2025');
  await pressButton(page, '20% off retail');
  await captureWithText(page, 'verdict-last-price-offer', 'Your cost is');
  await pressButton(page, 'Dismiss the result');
  await field.fill(bagCode.code);
  await field.press('Enter');
  await captureWithText(page, 'bag-unlisted', bagCode.name);
});
