import Constants from 'expo-constants';

import { DEV_API_PORT } from './apiPort';

/** EXPO_PUBLIC_API_URL, or else the dev server on the computer that served the bundle. */
export function getDevApiUrl(): string {
  // Expo sets `hostUri` on a phone only.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? location.host}`);
  return process.env.EXPO_PUBLIC_API_URL || `http://${hostname}:${DEV_API_PORT}`;
}
