import { type BarcodeType, CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useDeferredValue, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ScreenToastHost } from '@/components/ui/Toast';
import { useRuntime } from '@/runtime/context';
import { ThemeProvider } from '@/theme';
import { CAMERA_COLORS } from '@/theme/cameraColors';

import {
  cancelPhotoScan,
  restartRepeatTimeout,
  type ScannerState,
  useScannerStore,
} from '../scannerStore';
import { CameraFooter } from './CameraFooter';
import { CameraToolbar } from './CameraToolbar';
import { Viewfinder } from './Viewfinder';
import { scanCode } from '../services/scanCode';
import { scanPhoto } from '../services/scanPhoto';

const PHOTO_OPTIONS = { quality: 0.8, shutterSound: false };
/**
 * Lets a small Data Matrix be read from 20 cm, the closest that some phones can focus. Android
 * multiplies the maximum ratio (8 to 10 on most phones) by `zoom`; iOS raises it to that power.
 */
const BAG_ZOOM = Platform.OS === 'android' ? 0.25 : 0.15;

const BARCODE_TYPES: BarcodeType[] = ['ean13', 'upc_a'];
const BAG_TYPES: BarcodeType[] = ['datamatrix'];
const ALL_TYPES = [...BAG_TYPES, ...BARCODE_TYPES];

function getBarcodeTypes({ mode, bagHint }: ScannerState): BarcodeType[] {
  if (mode !== 'bag') return BARCODE_TYPES;
  // Android reports one code per frame, so the barcode would keep hiding the Data Matrix beside it.
  return bagHint === 'unseen' ? ALL_TYPES : BAG_TYPES;
}

/** The camera and its controls. The camera runs only while this screen is in front. */
export function CameraScanner({ onCameraError }: { onCameraError: () => void }): ReactElement {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const mode = useScannerStore((state) => state.mode);
  const barcodeTypes = useScannerStore(getBarcodeTypes);
  const camera = useRef<CameraView>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  // Android reads `barcodeTypes` only when the camera starts, so new types need a new view. It
  // mounts one commit after the old view unmounts, because unmounting unbinds every camera.
  const deferredBarcodeTypes = useDeferredValue(barcodeTypes);
  const isCameraMounted = isFocused && deferredBarcodeTypes === barcodeTypes;

  useEffect(() => {
    if (!isCameraMounted) return;
    return () => {
      setIsCameraReady(false);
      // On Android, a capture may never settle once its view has unmounted.
      cancelPhotoScan();
    };
  }, [isCameraMounted]);

  function handleCameraReady(): void {
    restartRepeatTimeout();
    setIsCameraReady(true);
  }

  async function takePhoto(): Promise<string> {
    if (!camera.current) throw new Error('takePhoto requires a mounted CameraView.');
    return (await camera.current.takePictureAsync(PHOTO_OPTIONS)).uri;
  }

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      {isCameraMounted && (
        <CameraView
          ref={camera}
          testID="camera"
          zoom={mode === 'bag' ? BAG_ZOOM : 0}
          enableTorch={isTorchOn && isCameraReady}
          barcodeScannerSettings={{ barcodeTypes }}
          onBarcodeScanned={mode === 'box' ? undefined : ({ data }) => void scanCode(runtime, data)}
          onCameraReady={handleCameraReady}
          onMountError={onCameraError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <ThemeProvider appearance="dark">
        <SafeAreaView style={styles.overlay}>
          <CameraToolbar isTorchOn={isTorchOn} onToggleTorch={() => setIsTorchOn(!isTorchOn)} />
          <Viewfinder />
          <ScreenToastHost />
          <CameraFooter
            isCameraReady={isCameraReady}
            onTakePhoto={() => void scanPhoto(runtime, takePhoto)}
          />
        </SafeAreaView>
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: CAMERA_COLORS.background },
  overlay: { flex: 1 },
});
