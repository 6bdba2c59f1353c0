import { screen } from '@testing-library/react-native';

import { listOwnedItems } from '@/db/repositories/ownedItems';
import { emitScannedCode, openScanner, setCameraPermission } from '@test/camera';
import {
  ASSEMBLY_SQUARE,
  ASSEMBLY_SQUARE_BARCODE,
  FALCON,
  FALCON_BARCODE,
} from '@test/scannerFixtures';
import { fillField, pressButton, pressControl } from '@test/userActions';

import { resetScannerStore } from '../scannerStore';

beforeEach(() => {
  resetScannerStore();
  setCameraPermission('granted');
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

  test('adds only the selected set, with its confirmed price and condition', async () => {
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
