import { type BarcodeType, CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useRuntime } from '@/runtime/context';
import { ThemeProvider } from '@/theme';
import { CAMERA_COLORS } from '@/theme/cameraColors';

import { restartRepeatTimeout, type ScanMode, useScannerStore } from '../scannerStore';
import { CameraFooter } from './CameraFooter';
import { CameraToolbar } from './CameraToolbar';
import { Viewfinder } from './Viewfinder';
import { scanCode } from '../services/scanCode';
import { scanPhoto } from '../services/scanPhoto';

const PHOTO_OPTIONS = { quality: 0.8, shutterSound: false };

function getBarcodeTypes(mode: ScanMode, isBagHintVisible: boolean): BarcodeType[] {
  if (mode !== 'bag') return ['ean13', 'upc_a'];
  // Android reports one code per frame, so the barcode would keep hiding the Data Matrix beside it.
  return isBagHintVisible ? ['datamatrix'] : ['datamatrix', 'ean13', 'upc_a'];
}

/** The camera and its controls. The camera runs only while this screen is in front. */
export function CameraScanner({ onCameraError }: { onCameraError: () => void }): ReactElement {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const mode = useScannerStore((state) => state.mode);
  const isBagHintVisible = useScannerStore((state) => state.isBagHintVisible);
  const camera = useRef<CameraView>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  // A change of mode or focus replaces the camera view, which then reports that it is ready.
  useEffect(() => () => setIsCameraReady(false), [mode, isFocused]);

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
      {isFocused && (
        <>
          <StatusBar style="light" />
          <CameraView
            key={mode}
            ref={camera}
            testID="camera"
            enableTorch={isTorchOn && isCameraReady}
            barcodeScannerSettings={{ barcodeTypes: getBarcodeTypes(mode, isBagHintVisible) }}
            onBarcodeScanned={
              mode === 'box' ? undefined : ({ data }) => void scanCode(runtime, data)
            }
            onCameraReady={handleCameraReady}
            onMountError={onCameraError}
            style={StyleSheet.absoluteFill}
          />
        </>
      )}
      <ThemeProvider appearance="dark">
        <SafeAreaView style={styles.overlay}>
          <CameraToolbar isTorchOn={isTorchOn} onToggleTorch={() => setIsTorchOn(!isTorchOn)} />
          <Viewfinder />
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
