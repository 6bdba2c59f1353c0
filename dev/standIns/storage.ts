// Defines `localStorage` on a phone; a browser keeps its own.
import 'expo-sqlite/localStorage/install';

import { STORAGE_KEY_PREFIX, type StandInState } from './state';

const INITIAL_STATE: StandInState = {
  subscription: 'none',
  purchaseOutcome: 'active',
  isStoreReachable: true,
  notificationPermission: 'undetermined',
  recognizedLines: null,
  databaseFault: null,
  fontScale: 1,
};

export function readState<Key extends keyof StandInState>(key: Key): StandInState[Key] {
  const json = localStorage.getItem(STORAGE_KEY_PREFIX + key);
  return json === null ? INITIAL_STATE[key] : JSON.parse(json);
}

export function writeState<Key extends keyof StandInState>(
  key: Key,
  value: StandInState[Key],
): void {
  localStorage.setItem(STORAGE_KEY_PREFIX + key, JSON.stringify(value));
}
