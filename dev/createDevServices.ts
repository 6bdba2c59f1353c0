import { isRunningInExpoGo, requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createServices } from '@/services/createServices';
import { pickDocument } from '@/services/files';
import type { Services } from '@/services/types';

import { getDevApiUrl } from './apiUrl';
import { SampleCollectionButton } from './sampleCollection/SampleCollectionButton';
import { installBarcodeDecoder } from './standIns/barcodeDecoder';
import { persistentFakeBilling } from './standIns/billing';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { browserFiles } from './standIns/browserFiles';
import { getBrowserLocales } from './standIns/browserLocales';
import { injectDatabaseFaults } from './standIns/databaseFaults';
import { installFontScale } from './standIns/fontScale';
import { getStandInPushToken, toastNotifier } from './standIns/notifier';
import { installSwitchThumbColor } from './standIns/switchThumb';
import { fixedTextRecognizer } from './standIns/textRecognizer';

function skipBackgroundTask(): void {}

function ignoreAppearance(): void {}

/** The real services, with a stand-in for each one that the browser or Expo Go lacks. */
export function createDevServices(): Services {
  const services = createServices(getDevApiUrl());
  services.billing = persistentFakeBilling;
  services.CollectionStarter = SampleCollectionButton;

  if (!requireOptionalNativeModule('ExpoTextExtractor')) {
    services.textRecognizer = fixedTextRecognizer;
  }
  if (isRunningInExpoGo()) {
    services.notifier = {
      ...services.notifier,
      isPushConfigured: true,
      getPushToken: getStandInPushToken,
    };
    services.registerBackgroundTask = skipBackgroundTask;
  }
  if (isRunningInExpoGo() && Platform.OS === 'android') {
    // Expo Go rejects the creation of a notification channel.
    services.notifier = toastNotifier;
    // The picker's copy lands outside the directories that Expo Go lets a project read.
    const pickFile = () => pickDocument({ copyToCacheDirectory: false });
    services.files = { ...services.files, pickFile };
  }
  if (Platform.OS === 'web') {
    services.setNativeAppearance = ignoreAppearance;
    services.notifier = toastNotifier;
    services.registerBackgroundTask = skipBackgroundTask;
    services.files = browserFiles;
    services.getLocales = getBrowserLocales;
    services.openConnection = injectDatabaseFaults(services.openConnection);
    services.DatePicker = BrowserDatePicker;
    void installBarcodeDecoder();
    installFontScale();
    installSwitchThumbColor();
  }
  return services;
}
