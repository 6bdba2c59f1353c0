import { type PermissionResponse, useCameraPermissions } from 'expo-camera';

import { useForegroundTask } from '@/runtime/useForegroundTask';

interface CameraAccess {
  /** Null until the system has answered. */
  permission: PermissionResponse | null;
  requestPermission: () => void;
}

/** The camera permission. It is read again when the user returns from the system's settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, requestPermission, readPermission] = useCameraPermissions();

  useForegroundTask(readPermission);

  return { permission, requestPermission: () => void requestPermission().catch(console.warn) };
}
