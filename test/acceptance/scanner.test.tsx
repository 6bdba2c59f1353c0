import { screen } from '@testing-library/react-native';

import { emitScannedCode, setCameraPermission } from '@test/camera';
import { createTestApp } from '@test/createTestApp';
import { renderApp } from '@test/renderApp';
import { ASSEMBLY_SQUARE, ASSEMBLY_SQUARE_BARCODE } from '@test/scannerFixtures';
import { fillField, pressButton, pressControl } from '@test/userActions';

test('check 2: a scanned set added at 50 shows in the Collection with its new price less 50', async () => {
  setCameraPermission('granted');
  await renderApp(
    await createTestApp({ sets: [{ ...ASSEMBLY_SQUARE, newPrice: 255.85 }] }),
    '/collection',
  );

  await pressButton('Scan');
  await emitScannedCode(ASSEMBLY_SQUARE_BARCODE);
  await pressButton('Add to collection');
  await fillField('Price paid', '50');
  await pressControl('tab', 'Sealed');
  await pressButton('Save');
  await pressButton('Close');

  expect(screen.getByRole('tab', { name: 'Sets · 1' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Assembly Square/ })).toHaveTextContent(/\+\$205\.85/);
});

test('check 8: with the camera denied, the Scanner shows the explanation and manual search', async () => {
  setCameraPermission('denied');

  await renderApp(await createTestApp(), '/scan');

  expect(screen.getByText(/Studbook needs the camera to read barcodes/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByPlaceholderText('Name, number or barcode')).toBeOnTheScreen();
});
