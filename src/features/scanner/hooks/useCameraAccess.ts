import { type PermissionResponse, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

export interface CameraAccess {
  /** Null until the system has answered. */
  permission: PermissionResponse | null;
  requestPermission: () => void;
}

/** The camera permission. It is read again when the user returns from the system's settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, requestPermission, readPermission] = useCameraPermissions();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void readPermission();
    });
    return () => subscription.remove();
  }, [readPermission]);

  return { permission, requestPermission };
}
