import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { emitScannedCode, openScanner, setCameraPermission } from '@test/camera';
import { FALCON, FALCON_BARCODE, resetScannerStore } from '@test/scannerFixtures';
import { fillField, pressButton, pressControl } from '@test/userActions';

/** The buy limit is 515.60 ÷ 1.25 = $412.48. */
async function openSheet({ status = 'available', sellingFeePercent = 0 } = {}) {
  const prices = { retailPrices: { USD: 549.99 }, newPrice: 405, prediction24: 515.6 };
  await openScanner({ sets: [{ ...FALCON, ...prices, status }], settings: { sellingFeePercent } });
  await emitScannedCode(FALCON_BARCODE);
}

beforeEach(() => {
  resetScannerStore();
  setCameraPermission('granted');
});

test('the verdict starts at the market price, with the buy limit rounded down', async () => {
  await openSheet();

  expect(screen.getByText('up to $412')).toBeOnTheScreen();
  expect(screen.getByText(/At the market price of \$405\.00/)).toBeOnTheScreen();
});

test('a set on sale shows what paying retail would lose', async () => {
  await openSheet();

  expect(screen.getByText('−$34 at retail')).toBeOnTheScreen();
});

test('a retired set shows no outcome at retail', async () => {
  await openSheet({ status: 'retired' });

  expect(screen.queryByText(/at retail/)).toBeNull();
});

test('the verdict judges the chosen shelf price', async () => {
  await openSheet();

  await pressButton('Retail');

  expect(screen.getByText('PASS')).toBeOnTheScreen();
});

test('the rounded prediction less the fees and the shelf price is the gain', async () => {
  await openSheet({ sellingFeePercent: 12.5 });

  await pressButton('30% off retail');

  // 516 − 65 − 384.99 = 66.01, although the fee of 64.45 alone rounds to 64.
  for (const text of ['$516 predicted,', '$65 fees', '+$66 in 2 years']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('an invalid shelf price is marked', async () => {
  await openSheet();

  await fillField('Shelf price', '12.3.4');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
});

test('the keyboard replaces the buttons, not the verdict', async () => {
  await openSheet();

  act(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 500 } }));
  await fillField('Shelf price', '420');

  expect(screen.getByText('WATCH')).toBeOnTheScreen();
  expect(screen.queryByText('Add to collection')).toBeNull();
});

test.each([
  ['Add to collection', 'Price paid'],
  ['Profit check', 'Asking price'],
])('"%s" carries the shelf price', async (buttonName, fieldLabel) => {
  await openSheet();
  await pressButton('20% off retail');

  await pressButton(buttonName);

  expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('439.99');
});

test('the shelf price is still there after a profit check', async () => {
  await openSheet();
  await fillField('Shelf price', '399,5');

  await pressButton('Profit check');
  await pressButton('Back');

  expect(screen.getByLabelText('Shelf price')).toHaveDisplayValue('399,5');
});

test('"Add to wishlist" offers the buy limit as the target', async () => {
  await openSheet();

  await pressButton('Add to wishlist');

  expect(screen.getByLabelText('Target price')).toHaveDisplayValue('412.00');
});

test('Set Detail shows the same buy limit', async () => {
  await openSheet();

  await pressButton(/Millennium Falcon/);

  expect(screen).toHavePathname('/set/75192');
  expect(screen.getByText('up to $412')).toBeOnTheScreen();
});

test('Set Detail’s badge names the limit of a BUY whose market price exceeds it', async () => {
  const prices = { retailPrices: { USD: 500 }, newPrice: 480, prediction24: 500, brickScore: 80 };
  await openScanner({ sets: [{ ...FALCON, ...prices }], settings: { sellingFeePercent: 13 } });
  await emitScannedCode(FALCON_BARCODE);

  await pressButton(/Millennium Falcon/);

  expect(screen.getByText('BUY up to $435')).toBeOnTheScreen();
});

test('Set Detail judges the used price while that is selected', async () => {
  await openScanner({ sets: [{ ...FALCON, usedPrice: 300, usedPrediction24: 400 }] });
  await emitScannedCode(FALCON_BARCODE);
  await pressButton(/Millennium Falcon/);

  await pressControl('tab', 'Used');

  expect(screen.getByText('up to $320')).toBeOnTheScreen();
});
