import { act, screen } from '@testing-library/react-native';

import { listOwnedItems } from '@/db/repositories/ownedItems';
import { syncCatalog } from '@/features/sync/services/syncCatalog';
import { emitScannedCode, openScanner, setCameraPermission } from '@test/camera';
import type { TestApp } from '@test/createTestApp';
import { buildMinifigListing, buildOwnedItem, buildSale, buildSetListing } from '@test/factories';
import type { CatalogContent } from '@test/fakes/server';
import { flushPendingWork } from '@test/renderApp';
import {
  ASSEMBLY_SQUARE,
  ASSEMBLY_SQUARE_BARCODE,
  BAG_TEXT,
  buildBagCode,
  FALCON,
  FALCON_BARCODE,
} from '@test/scannerFixtures';
import { pressButton, pressControl } from '@test/userActions';

import { resetScannerStore } from '../scannerStore';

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
    await openScanner({
      ownedItems: [buildOwnedItem({ quantity: 2 }), buildOwnedItem({ sale: buildSale() })],
    });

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
