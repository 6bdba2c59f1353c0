import Constants from 'expo-constants';
import { Platform } from 'react-native';

const LEGAL_PAGE_NAMES = ['privacyPolicy', 'termsOfUse'] as const;

interface LegalPage {
  name: (typeof LEGAL_PAGE_NAMES)[number];
  url: string;
}

/** The pages whose URL app.config.js has set in `extra.legalUrls`. */
export function listLegalPages(): LegalPage[] {
  return LEGAL_PAGE_NAMES.flatMap((name) => {
    const url: string | undefined = Constants.expoConfig?.extra?.legalUrls?.[name];
    return url ? [{ name, url }] : [];
  });
}

/** A push token needs an Expo project id, and on Android a Firebase configuration too. */
export function isPushConfigured(): boolean {
  const { extra, android } = Constants.expoConfig ?? {};
  const hasTransport = Platform.OS !== 'android' || Boolean(android?.googleServicesFile);
  return Boolean(extra?.eas?.projectId) && hasTransport;
}
