import { act, fireEvent, screen } from '@testing-library/react-native';

import { listOwnedItems } from '@/db/repositories/ownedItems';
import { syncCatalog } from '@/features/sync/services/syncCatalog';
import { emitScannedCode, setCameraPermission } from '@test/camera';
import { createTestApp, type TestApp, type TestAppOptions } from '@test/createTestApp';
import { buildMinifigListing, buildOwnedItem, buildSetListing } from '@test/factories';
import type { CatalogContent } from '@test/fakes/server';
import { flushPendingWork, renderApp } from '@test/renderApp';
import {
  ASSEMBLY_SQUARE,
  ASSEMBLY_SQUARE_BARCODE,
  BAG_TEXT,
  buildBagCode,
  FALCON,
  FALCON_BARCODE,
} from '@test/scannerFixtures';
import { fillField, pressButton, pressControl } from '@test/userActions';

import { resetScannerStore } from '../scannerStore';

const SEARCH_LABEL = 'Name, number or barcode';

async function openScanner(options: TestAppOptions = {}) {
  const app = await createTestApp({
    sets: [ASSEMBLY_SQUARE, FALCON],
    minifigs: [buildMinifigListing()],
    bagCodes: [buildBagCode()],
    ...options,
  });
  await renderApp(app, '/scan');
  return app;
}

async function scanBag() {
  await pressControl('tab', 'Blind bag');
  await emitScannedCode(BAG_TEXT, 'datamatrix');
}

beforeEach(() => {
  resetScannerStore();
  setCameraPermission('granted');
});

describe('the Verdict sheet', () => {
  test('shows the verdict, the live and retail prices, the trend and the confidence', async () => {
    await openScanner({ sets: [{ ...ASSEMBLY_SQUARE, brickScore: 78 }] });

    await emitScannedCode(ASSEMBLY_SQUARE_BARCODE);

    for (const text of ['BUY', 'Live price', '$250.00', '$299.99', '+4.6%', '86']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('dates a price that is over 30 days old', async () => {
    await openScanner({ sets: [{ ...ASSEMBLY_SQUARE, newPriceDate: '2025-02-22' }] });

    await emitScannedCode(ASSEMBLY_SQUARE_BARCODE);

    expect(screen.getByText('Last price')).toBeOnTheScreen();
    expect(screen.getByText('22 Feb 2025')).toBeOnTheScreen();
  });

  test('counts only unsold copies as owned', async () => {
    const sale = { priceCents: 100, feesCents: 0, currency: 'USD', date: '2026-07-01' } as const;
    await openScanner({ ownedItems: [buildOwnedItem({ quantity: 2 }), buildOwnedItem({ sale })] });

    await emitScannedCode(ASSEMBLY_SQUARE_BARCODE);

    expect(screen.getByText('You own 2')).toBeOnTheScreen();
  });

  test('is still open after a profit check', async () => {
    await openScanner();
    await emitScannedCode(FALCON_BARCODE);

    await pressButton('Profit check');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Add to wishlist' })).toBeOnTheScreen();
  });

  test('leads from the barcode of a series to Blind bag mode', async () => {
    const barcodes = ['5702017595573'];
    await openScanner({
      sets: [buildSetListing({ setNumber: '71045-0', category: 'collectible', barcodes })],
    });
    await emitScannedCode('5702017595573');

    await pressButton(/Scan the square code/);

    expect(screen.getByRole('tab', { name: 'Blind bag' })).toBeSelected();
  });
});

describe('a sync behind an open sheet', () => {
  async function syncContent({ runtime, server }: TestApp, content: CatalogContent) {
    server.publish(content);
    await act(() => syncCatalog(runtime));
    await flushPendingWork();
  }

  test('updates the price of a set', async () => {
    const app = await openScanner();
    await emitScannedCode(FALCON_BARCODE);

    await syncContent(app, { sets: [{ ...FALCON, newPrice: 310 }] });

    expect(screen.getByText('$310.00')).toBeOnTheScreen();
  });

  test('updates the prices of the sets that share a barcode', async () => {
    const app = await openScanner({ sets: [FALCON, { ...FALCON, setNumber: '75192-2' }] });
    await emitScannedCode(FALCON_BARCODE);

    await syncContent(app, { sets: [{ ...FALCON, newPrice: 310 }] });

    expect(screen.getByText('$310.00')).toBeOnTheScreen();
  });

  test('updates the price of the figure in a bag', async () => {
    const app = await openScanner();
    await scanBag();

    await syncContent(app, { minifigs: [buildMinifigListing({ newPrice: 11 })] });

    expect(screen.getByText('$11.00')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  test('starts once the user allows it', async () => {
    setCameraPermission('undetermined');
    await openScanner();

    await pressButton('Use the camera');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test('stops when another screen covers the scanner', async () => {
    await openScanner();

    await pressButton('Search manually');

    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  });

  test('starts in the mode that the link names', async () => {
    await renderApp(await createTestApp(), '/scan?mode=bag');

    expect(screen.getByRole('tab', { name: 'Blind bag' })).toBeSelected();
  });

  test('reads only square codes once Blind bag mode has seen a barcode', async () => {
    await openScanner();
    await pressControl('tab', 'Blind bag');

    await emitScannedCode(FALCON_BARCODE);

    expect(screen.getByTestId('camera')).toHaveProp('barcodeScannerSettings', {
      barcodeTypes: ['datamatrix'],
    });
  });

  test('lights the torch', async () => {
    await openScanner();
    fireEvent(screen.getByTestId('camera'), 'cameraReady');

    await pressButton('Turn the torch on');

    expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
  });

  test('explains a failure to start', async () => {
    await openScanner();

    fireEvent(screen.getByTestId('camera'), 'mountError', { nativeEvent: { message: 'In use' } });
    await flushPendingWork();

    expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
  });

  test('shows "Not found — search manually" for an unknown barcode', async () => {
    await openScanner();

    await emitScannedCode('4006381333931');

    expect(screen.getByText('Not found — search manually')).toBeOnTheScreen();
  });
});

describe('a blind bag', () => {
  test('is added as a collectible pull', async () => {
    const { runtime } = await openScanner();
    await scanBag();

    await pressButton('Add');
    await pressButton('Save');

    expect(await runtime.database.read(listOwnedItems)).toMatchObject([
      { kind: 'minifig', refId: 'fig-014655', source: 'collectiblePull' },
    ]);
  });

  test('counts standalone copies and those inside owned sets', async () => {
    await openScanner({
      sets: [buildSetListing({ minifigIds: ['fig-014655'], minifigQuantities: [2] }), FALCON],
      ownedItems: [
        buildOwnedItem({ quantity: 2 }),
        buildOwnedItem({ refId: '75192' }),
        buildOwnedItem({ kind: 'minifig', refId: 'fig-014655' }),
      ],
    });

    await scanBag();

    expect(screen.getByText('You own 5')).toBeOnTheScreen();
  });

  test('is named even if the catalog lacks its figure', async () => {
    await openScanner({
      bagCodes: [buildBagCode({ name: 'Harpy', figId: null, setNumber: null })],
    });

    await scanBag();

    expect(screen.getByText('Harpy')).toBeOnTheScreen();
  });
});

describe('manual search', () => {
  beforeEach(() => setCameraPermission('denied'));

  test('leads from a name to the Verdict sheet', async () => {
    await openScanner();

    await fillField(SEARCH_LABEL, 'falcon');
    await pressButton(/Millennium Falcon/);

    expect(screen.getByText('75192 · Star Wars · Retired')).toBeOnTheScreen();
  });

  test('dates an old price in its results', async () => {
    await openScanner({ sets: [{ ...FALCON, newPriceDate: '2025-02-22' }] });

    await fillField(SEARCH_LABEL, 'falcon');

    expect(screen.getByText('Last price, 22 Feb 2025')).toBeOnTheScreen();
  });

  test.each([
    ['barcode', '6 73419 26765 6', 'Millennium Falcon'],
    ['bag code', '6472866', 'Film Noir Detective'],
  ])('takes a typed %s', async (kind, text, expectedName) => {
    await openScanner();

    await fillField(SEARCH_LABEL, text);
    await pressButton(new RegExp(`Look up this ${kind}`));

    expect(screen.getByText(expectedName)).toBeOnTheScreen();
  });

  test('says when a typed barcode has a wrong digit', async () => {
    await openScanner();

    await fillField(SEARCH_LABEL, '5702015869985');
    await pressButton(/Look up this barcode/);

    expect(screen.getByText(/5702015869985 is not a valid barcode/)).toBeOnTheScreen();
  });
});

describe('a shelf', () => {
  async function reviewShelf() {
    const app = await openScanner({
      sets: [ASSEMBLY_SQUARE, { ...FALCON, status: 'available', retailPrices: { USD: 849.99 } }],
    });
    await pressButton('Scan a whole shelf');
    await emitScannedCode(ASSEMBLY_SQUARE_BARCODE);
    await emitScannedCode(FALCON_BARCODE);
    await pressButton('Review');
    return app;
  }

  test('adds only the ticked set, with its confirmed price and condition', async () => {
    const { runtime } = await reviewShelf();

    await pressControl('checkbox', 'Select Assembly Square');
    await pressButton('Add 1 set');
    await fillField('Price paid for Assembly Square', '180');
    await pressControl('tab', 'Built');
    await pressButton('Add to collection');

    expect(await runtime.database.read(listOwnedItems)).toMatchObject([
      { refId: '10255', condition: 'built', purchasePrice: { cents: 18_000, currency: 'USD' } },
    ]);
  });

  test('proposes the retail price only for a set that is still on sale', async () => {
    await reviewShelf();

    await pressButton('Select all');
    await pressButton('Add 2 sets');

    expect(screen.getByLabelText('Price paid for Millennium Falcon')).toHaveDisplayValue('849.99');
    expect(screen.getByLabelText('Price paid for Assembly Square')).toHaveDisplayValue('');
  });

  test('keeps its sets if the save fails', async () => {
    const { connection } = await reviewShelf();
    await pressButton('Select all');
    await pressButton('Add 2 sets');
    await connection.execAsync('PRAGMA query_only = true');

    await pressButton('Add to collection');
    await pressButton('Close');

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });
});
