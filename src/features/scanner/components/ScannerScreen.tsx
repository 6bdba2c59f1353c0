import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSkeleton } from '@/components/ui/CardSkeleton';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

import { useCameraAccess } from '../hooks/useCameraAccess';
import { resetScan } from '../scannerStore';
import { CameraNotice } from './CameraNotice';
import { CameraScanner } from './CameraScanner';
import { ManualSearch } from './ManualSearch';
import { ResultSheetHost } from './ResultSheetHost';

export function ScannerScreen(): ReactElement {
  const { t } = useTranslation();
  const { permission, requestPermission } = useCameraAccess();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const title = t('scanner.title');

  useEffect(resetScan, []);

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
