import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Appearance } from 'react-native';

import { createHttpClient } from '@/api/httpClient';

import { parseApiUrl } from './apiUrl';
import { registerBackgroundTask } from './backgroundTask';
import { unavailableBilling } from './billing';
import { deviceFiles } from './files';
import { createNotifier } from './notifier';
import { SystemDatePicker } from './SystemDatePicker';
import { deviceTextRecognizer } from './textRecognizer';
import type { Services } from './types';

/** plugins/withAndroidBackupRules.js names this file too. */
const DATABASE_NAME = 'studbook.db';
const CACHE_NAME = 'catalog.db';

export function createServices(apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL)): Services {
  return {
    http: createHttpClient(apiUrl),
    // Android closes a shared connection when any handle to it is garbage-collected, such as the
    // handle of a failed start.
    openConnection: () => openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }),
    cacheFile: {
      path: `${defaultDatabaseDirectory}/${CACHE_NAME}`,
      deleteFile: () => deleteDatabaseAsync(CACHE_NAME),
    },
    createId: randomUUID,
    getLocales,
    billing: unavailableBilling,
    notifier: createNotifier(),
    files: deviceFiles,
    textRecognizer: deviceTextRecognizer,
    registerBackgroundTask,
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    DatePicker: SystemDatePicker,
  };
}
