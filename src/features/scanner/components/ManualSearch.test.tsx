import { fireEvent, screen } from '@testing-library/react-native';

import { openScanner, setCameraPermission } from '@test/camera';
import { FALCON, resetScannerStore } from '@test/scannerFixtures';
import { fillField, pressButton } from '@test/userActions';
import { waitUntilIdle } from '@test/waitUntilIdle';

const SEARCH_LABEL = 'Name, number or barcode';

beforeEach(() => {
  resetScannerStore();
  setCameraPermission('denied');
});

describe('manual search', () => {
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

  test('offers no bag code lookup for a seven-digit set number', async () => {
    await openScanner({ sets: [{ ...FALCON, setNumber: '5002948', name: 'C-3PO' }] });

    await fillField(SEARCH_LABEL, '5002948');

    expect(screen.getByText('C-3PO')).toBeOnTheScreen();
    expect(screen.queryByText('Look up this bag code')).toBeNull();
  });

  test('opens the set when a seven-digit set number is submitted', async () => {
    await openScanner({ sets: [{ ...FALCON, setNumber: '5002948', name: 'C-3PO' }] });
    await fillField(SEARCH_LABEL, '5002948');

    fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');
    await waitUntilIdle();

    expect(screen.getByText('5002948 · Star Wars · Retired')).toBeOnTheScreen();
  });

  test('says when a typed barcode has a wrong digit', async () => {
    await openScanner();

    await fillField(SEARCH_LABEL, '5702015869985');
    await pressButton(/Look up this barcode/);

    expect(screen.getByText(/5702015869985 isn’t a valid barcode/)).toBeOnTheScreen();
  });
});
