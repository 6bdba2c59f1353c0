import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSkeleton } from '@/components/ui/CardSkeleton';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

import { useCameraAccess } from '../hooks/useCameraAccess';
import { resetScan, SCAN_MODES, selectMode } from '../scannerStore';
import { CameraNotice } from './CameraNotice';
import { CameraScanner } from './CameraScanner';
import { ManualSearch } from './ManualSearch';
import { ResultSheetHost } from './ResultSheetHost';

/** Opens in the mode of the `mode` parameter, or else in the one used last. */
export function ScannerScreen(): ReactElement {
  const { t } = useTranslation();
  const { permission, requestPermission } = useCameraAccess();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const title = t('scanner.title');
  const params = useLocalSearchParams();
  const requestedMode = SCAN_MODES.find((mode) => mode === params.mode);

  useEffect(() => {
    if (requestedMode) selectMode(requestedMode);
    else resetScan();
  }, [requestedMode]);

  if (!permission) {
    return (
      <Screen header={<StackHeader title={title} />}>
        <CardSkeleton height={240} />
      </Screen>
    );
  }
  if (!permission.granted || hasCameraFailed) {
    return (
      <ManualSearch title={title} label={t('scanner.searchManually')}>
        <CameraNotice
          permission={permission}
          onRequestPermission={requestPermission}
          onRestartCamera={() => setHasCameraFailed(false)}
        />
      </ManualSearch>
    );
  }
  return (
    <ResultSheetHost isOverCamera>
      <CameraScanner onCameraError={() => setHasCameraFailed(true)} />
    </ResultSheetHost>
  );
}
