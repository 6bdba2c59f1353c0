import type { PermissionResponse } from 'expo-camera';
import { openSettings } from 'expo-linking';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgedIllustration } from '@/components/ui/BadgedIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { showToast } from '@/components/ui/Toast';

type Props = {
  /** If it is granted, the camera has failed to start. */
  permission: PermissionResponse;
  onRequestPermission: () => void;
  onRestartCamera: () => void;
};

/** Explains why there is no camera picture, and offers the way to get one. */
export function CameraNotice({
  permission,
  onRequestPermission,
  onRestartCamera,
}: Props): ReactElement {
  const { t } = useTranslation();

  function openSystemSettings(): void {
    openSettings().catch(() => showToast({ message: t('scanner.camera.settingsFailed') }));
  }

  if (permission.granted) {
    return (
      <ErrorState
        title={t('scanner.camera.unavailable.title')}
        message={t('scanner.camera.unavailable.message')}
        onRetry={onRestartCamera}
      />
    );
  }
  if (permission.status === 'undetermined') {
    return (
      <EmptyState
        artwork={<BadgedIllustration icon={ScanLine} />}
        title={t('scanner.camera.undetermined.title')}
        message={t('scanner.camera.undetermined.message')}
        action={{ label: t('scanner.camera.allow'), icon: Camera, onPress: onRequestPermission }}
      />
    );
  }
  const askAgainAction = { label: t('scanner.camera.askAgain'), onPress: onRequestPermission };
  return (
    <EmptyState
      artwork={<BadgedIllustration icon={CameraOff} />}
      title={t('scanner.camera.denied.title')}
      message={t('scanner.camera.denied.message')}
      action={{ label: t('scanner.camera.openSettings'), onPress: openSystemSettings }}
      secondaryAction={permission.canAskAgain ? askAgainAction : undefined}
    />
  );
}
