import { isRunningInExpoGo, requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createServices } from '@/services/createServices';
import type { Services } from '@/services/types';

import { getDevApiUrl } from './apiUrl';
import { SampleCollectionButton } from './sampleCollection/SampleCollectionButton';
import { installBarcodeDecoder } from './standIns/barcodeDecoder';
import { persistentFakeBilling } from './standIns/billing';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { browserFiles } from './standIns/browserFiles';
import { getStandInPushToken, toastNotifier } from './standIns/notifier';
import { fixedTextRecognizer } from './standIns/textRecognizer';

function skipBackgroundTask(): void {}

/** The real services, with a stand-in for each one that the browser or Expo Go lacks. */
export function createDevServices(): Services {
  const services = createServices(getDevApiUrl());
  services.billing = persistentFakeBilling;
  services.CollectionStarter = SampleCollectionButton;

  if (!requireOptionalNativeModule('ExpoTextExtractor')) {
    services.textRecognizer = fixedTextRecognizer;
  }
  if (isRunningInExpoGo()) {
    services.notifier = { ...services.notifier, getPushToken: getStandInPushToken };
    services.registerBackgroundTask = skipBackgroundTask;
  }
  if (Platform.OS === 'web') {
    services.notifier = toastNotifier;
    services.registerBackgroundTask = skipBackgroundTask;
    services.files = browserFiles;
    services.DatePicker = BrowserDatePicker;
    void installBarcodeDecoder();
  }
  return services;
}
