import { act, screen } from '@testing-library/react-native';

import { listOwnedItems } from '@/db/repositories/ownedItems';
import { deleteAllData } from '@/features/backup/services/replaceUserData';
import { emitScannedCode, openScanner, setCameraPermission } from '@test/camera';
import { relaunchApp } from '@test/renderApp';
import {
  ASSEMBLY_SQUARE,
  ASSEMBLY_SQUARE_BARCODE,
  FALCON,
  FALCON_BARCODE,
  listShelfNumbers,
  resetScannerStore,
} from '@test/scannerFixtures';
import { fillField, pressButton, pressControl, pressText } from '@test/userActions';

import { dismissResult } from '../scannerStore';

async function scanShelf() {
  const retailPrices = { USD: 849.99, GBP: 734.99 };
  const app = await openScanner({
    sets: [ASSEMBLY_SQUARE, { ...FALCON, status: 'available', retailPrices }],
  });
  await pressButton('Scan a whole shelf');
  await emitScannedCode(ASSEMBLY_SQUARE_BARCODE);
  await emitScannedCode(FALCON_BARCODE);
  return app;
}

async function reviewShelf() {
  const app = await scanShelf();
  await pressButton('Review');
  return app;
}

async function openPurchaseForm() {
  await pressButton('Select all');
  await pressButton('Add 2 sets');
}

async function enterShelfPrice(text: string) {
  await pressText('Assembly Square');
  await fillField('Shelf price', text);
  act(dismissResult);
}

async function choosePounds() {
  await pressText('USD');
  await pressText('British pound');
}

beforeEach(() => {
  resetScannerStore();
  setCameraPermission('granted');
});

describe('the shelf list', () => {
  test('stays reachable after the scan is stopped', async () => {
    await scanShelf();

    await pressButton('Stop shelf scan');

    expect(screen.getByRole('button', { name: 'Review' })).toBeOnTheScreen();
  });

  test('keeps its sets and selection after a restart', async () => {
    const app = await reviewShelf();
    await pressControl('checkbox', 'Select Assembly Square');
    screen.unmount();
    resetScannerStore();

    await relaunchApp(app, '/scan/shelf');

    expect(screen.getByRole('checkbox', { name: 'Select Assembly Square' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Select Millennium Falcon' })).not.toBeChecked();
  });

  test('removes one set', async () => {
    const { runtime } = await reviewShelf();

    await pressButton('Remove Assembly Square');

    expect(await listShelfNumbers(runtime)).toEqual(['75192']);
  });

  test('restores a removed set with its selection on undo', async () => {
    await reviewShelf();
    await pressControl('checkbox', 'Select Assembly Square');
    await pressButton('Remove Assembly Square');

    await pressButton('Undo');

    expect(screen.getByRole('checkbox', { name: 'Select Assembly Square' })).toBeChecked();
  });

  test('is emptied by "Delete all data"', async () => {
    const { runtime } = await scanShelf();

    await act(() => deleteAllData(runtime));

    expect(await listShelfNumbers(runtime)).toEqual([]);
  });

  test('judges the shelf price of a row', async () => {
    await reviewShelf();

    await enterShelfPrice('280');

    expect(screen.getByRole('button', { name: /^Assembly Square/ })).toHaveTextContent(
      /PASS\$280\.00.*Buy only up to \$220/,
    );
  });
});

describe('the purchase form', () => {
  test('adds only the selected set, with its price and condition', async () => {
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

    await openPurchaseForm();

    expect(screen.getByLabelText('Price paid for Millennium Falcon')).toHaveDisplayValue('849.99');
    expect(screen.getByLabelText('Price paid for Assembly Square')).toHaveDisplayValue('');
  });

  test('proposes the shelf price where one was entered', async () => {
    await reviewShelf();
    await enterShelfPrice('210');

    await openPurchaseForm();

    expect(screen.getByLabelText('Price paid for Assembly Square')).toHaveDisplayValue('210.00');
  });

  test('proposes the native retail price after a change of currency', async () => {
    await reviewShelf();
    await openPurchaseForm();

    await choosePounds();

    expect(screen.getByLabelText('Price paid for Millennium Falcon')).toHaveDisplayValue('734.99');
  });

  test('keeps a typed price after a change of currency', async () => {
    await reviewShelf();
    await openPurchaseForm();
    await fillField('Price paid for Millennium Falcon', '600');

    await choosePounds();

    expect(screen.getByLabelText('Price paid for Millennium Falcon')).toHaveDisplayValue('600');
  });

  test('leaves the sets on the list if the save fails', async () => {
    const { connection } = await reviewShelf();
    await openPurchaseForm();
    await connection.execAsync('PRAGMA query_only = true');

    await pressButton('Add to collection');
    await pressButton('Close');

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });
});
