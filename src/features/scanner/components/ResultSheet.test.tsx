import { act, screen } from '@testing-library/react-native';

import { listOwnedItems } from '@/db/repositories/ownedItems';
import { countOwnedMinifigs } from '@/db/repositories/ownedMinifigs';
import { syncCatalog } from '@/features/sync/services/syncCatalog';
import { emitScannedCode, openScanner, setCameraPermission } from '@test/camera';
import type { TestApp } from '@test/createTestApp';
import { buildMinifigListing, buildOwnedItem, buildSale, buildSetListing } from '@test/factories';
import type { CatalogContent } from '@test/fakes/server';
import {
  ASSEMBLY_SQUARE,
  ASSEMBLY_SQUARE_BARCODE,
  BAG_TEXT,
  buildBagCode,
  FALCON,
  FALCON_BARCODE,
  buildSeriesListing,
  resetScannerStore,
  SERIES_BARCODE,
  SERIES_PACK,
} from '@test/scannerFixtures';
import { pressButton, pressControl } from '@test/userActions';
import { waitUntilIdle } from '@test/waitUntilIdle';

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
});

describe('the series sheet', () => {
  test('leads to Blind bag mode', async () => {
    await openScanner({ sets: [SERIES_PACK] });
    await emitScannedCode(SERIES_BARCODE);

    await pressButton(/Scan the square code/);

    expect(screen.getByRole('tab', { name: 'Blind bag' })).toBeSelected();
  });

  test('leads to the checklist', async () => {
    await openScanner({ sets: [SERIES_PACK, buildSeriesListing()] });
    await emitScannedCode(SERIES_BARCODE);

    await pressButton('Series checklist');

    expect(screen).toHavePathname('/series/71045');
  });

  test('says when the series has no square codes', async () => {
    await openScanner({ sets: [SERIES_PACK], bagCodes: [] });

    await emitScannedCode(SERIES_BARCODE);

    expect(screen.getByText(/no square codes are known/)).toBeOnTheScreen();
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

  test('reaches Minifigures if the catalog lists its figure only as a set', async () => {
    const { runtime } = await openScanner({
      sets: [buildSeriesListing()],
      bagCodes: [buildBagCode({ figId: null })],
    });
    await scanBag();

    await pressButton('Add');
    await pressButton('Save');

    expect(await runtime.database.read(countOwnedMinifigs)).toBe(1);
  });

  test('counts an owned figure that the catalog lists only as a set', async () => {
    await openScanner({
      sets: [buildSeriesListing()],
      bagCodes: [buildBagCode({ figId: null })],
      ownedItems: [buildOwnedItem({ refId: '71045' })],
    });

    await scanBag();

    expect(screen.getByText('You own 1')).toBeOnTheScreen();
  });

  test('counts a standalone figure if its code names only the one-bag set', async () => {
    await openScanner({
      sets: [buildSeriesListing({ minifigIds: ['fig-014655'], minifigQuantities: [1] })],
      bagCodes: [buildBagCode({ figId: null })],
      ownedItems: [buildOwnedItem({ kind: 'minifig', refId: 'fig-014655' })],
    });

    await scanBag();

    expect(screen.getByText('You own 1')).toBeOnTheScreen();
  });

  test('takes the catalog’s spelling of its name', async () => {
    await openScanner({ bagCodes: [buildBagCode({ name: 'Film Nior Detective' })] });

    await scanBag();

    expect(screen.getByText('Film Noir Detective')).toBeOnTheScreen();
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
    await waitUntilIdle();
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
