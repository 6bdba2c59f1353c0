import { Asset } from 'expo-asset';
// Not a direct dependency: the binary must be of the version that barcode-detector pins.
import wasmAsset from 'zxing-wasm/reader/zxing_reader.wasm';

/** Serves expo-camera's browser decoder from Metro. By default it is downloaded from a CDN. */
export async function installBarcodeDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(wasmAsset).uri } });
}
