import { completeOnboarding, openTab } from './support/app';
import { test } from './support/camera';
import { expect } from './support/test';

test.beforeEach(async ({ page }) => {
  await completeOnboarding(page);
});

test('a scanned EAN opens its verdict, from which the set is added', async ({
  page,
  setCameraCodes,
}) => {
  await setCameraCodes([{ symbology: 'ean13', text: '5702015869935' }]);

  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await expect(page.getByRole('button', { name: /Millennium Falcon 75192/ })).toBeVisible();
  await page.getByRole('button', { name: '20% off retail' }).click();
  await page.getByRole('button', { name: 'Add to collection' }).click();
  await expect(page.getByRole('textbox', { name: 'Price paid' })).toHaveValue('679.99');
  await setCameraCodes([]);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('tab', { name: 'Barcode' })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await openTab(page, 'Collection');

  await expect(page.getByRole('button', { name: /Millennium Falcon.*Sealed/ })).toBeVisible();
});

test('a scanned Data Matrix names the figure in the bag', async ({ page, setCameraCodes }) => {
  await setCameraCodes([{ symbology: 'datamatrix', text: '6472866 249S3 13960369 025303' }]);

  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await page.getByRole('tab', { name: 'Blind bag' }).click();

  await expect(page.getByRole('button', { name: /Film Noir Detective Series 25/ })).toBeVisible();
});

test('a shelf scan lists three sets and adds the two that are selected', async ({
  page,
  setCameraCodes,
}) => {
  await setCameraCodes([
    { symbology: 'ean13', text: '5702015869935' },
    { symbology: 'upca', text: '673419264358' },
    { symbology: 'ean13', text: '5702016914177' },
  ]);

  // Set box mode reads no barcodes, so no sheet opens before the shelf scan starts.
  await page.goto('/scan?mode=box');
  await page.getByRole('button', { name: 'Scan a whole shelf' }).click();
  await page.getByRole('tab', { name: 'Barcode' }).click();
  await expect(page.getByText('3 sets found')).toBeVisible({ timeout: 120_000 });
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  await page.getByRole('checkbox', { name: 'Select Assembly Square' }).click();
  await page.getByRole('checkbox', { name: 'Select Bonsai Tree' }).click();
  await page.getByRole('button', { name: 'Add 2 sets' }).click();
  await page.getByRole('button', { name: 'Add to collection' }).click();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await expect(page).toHaveURL('/scan/shelf');
  await page.goto('/collection');

  await expect(page.getByRole('tab', { name: 'Sets · 2' })).toBeVisible();
});
