import type { BillingStatus } from '@/services/billing';
import type { PermissionState } from '@/services/types';

/** The stand-ins' state, persisted across reloads. End-to-end tests write it during setup. */
export interface StandInState {
  subscription: BillingStatus['state'];
  purchaseOutcome: BillingStatus['state'];
  isStoreReachable: boolean;
  notificationPermission: PermissionState;
  /** The lines that every photo yields. Null selects the sample box. */
  recognizedLines: string[] | null;
  databaseFault: 'openFailure' | 'attachFailure' | 'readFailure' | 'pendingRead' | null;
  /** The `fontScale` that `useWindowDimensions` returns in the browser. */
  fontScale: number;
}

/** Each field is a JSON value under its own key in `localStorage`. */
export const STORAGE_KEY_PREFIX = 'standIn.';
