import { fireEvent, screen } from '@testing-library/react-native';

import type { PermissionState } from '@/services/types';

import { createTestApp, type TestAppOptions } from './createTestApp';
import { buildMinifigListing } from './factories';
import { renderApp } from './renderApp';
import { ASSEMBLY_SQUARE, buildBagCode, FALCON } from './scannerFixtures';
import { waitUntilIdle } from './waitUntilIdle';

const mockPermissionMethods = { getMethod: jest.fn(), requestMethod: jest.fn() };

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  useCameraPermissions: jest.requireActual('expo').createPermissionHook(mockPermissionMethods),
}));

function buildPermission(status: PermissionState) {
  return {
    status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
    expires: 'never',
  };
}

/** Sets the permission that the scanner starts with. The system's prompt is always accepted. */
export function setCameraPermission(status: PermissionState) {
  mockPermissionMethods.getMethod.mockResolvedValue(buildPermission(status));
  mockPermissionMethods.requestMethod.mockResolvedValue(buildPermission('granted'));
}

export async function emitScannedCode(data: string, type = 'ean13') {
  fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { nativeEvent: { type, data } });
  await waitUntilIdle();
}

/** Launches the app on the Scanner, with two sets and one blind bag in the catalog. */
export async function openScanner(options: TestAppOptions = {}) {
  const app = await createTestApp({
    sets: [ASSEMBLY_SQUARE, FALCON],
    minifigs: [buildMinifigListing()],
    bagCodes: [buildBagCode()],
    ...options,
  });
  await renderApp(app, '/scan');
  return app;
}
