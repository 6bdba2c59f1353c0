import { fireEvent, screen } from '@testing-library/react-native';

import { emitScannedCode, openScanner, setCameraPermission } from '@test/camera';
import { createTestApp } from '@test/createTestApp';
import { renderApp } from '@test/renderApp';
import { FALCON_BARCODE, resetScannerStore } from '@test/scannerFixtures';
import { pressButton, pressControl } from '@test/userActions';
import { waitUntilIdle } from '@test/waitUntilIdle';

beforeEach(() => {
  resetScannerStore();
  setCameraPermission('granted');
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

  test('enables the torch', async () => {
    await openScanner();
    fireEvent(screen.getByTestId('camera'), 'cameraReady');

    await pressButton('Turn the torch on');

    expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
  });

  test('explains a failure to start', async () => {
    await openScanner();

    fireEvent(screen.getByTestId('camera'), 'mountError', { nativeEvent: { message: 'In use' } });
    await waitUntilIdle();

    expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
  });

  test('shows "Not found — search manually" for an unknown barcode', async () => {
    await openScanner();

    await emitScannedCode('4006381333931');

    expect(screen.getByText('Not found — search manually')).toBeOnTheScreen();
  });
});
