const HTTPS_URL_PATTERN = /^https:\/\/[^\s/]\S*$/;

/** Throws unless `value`, the setting EXPO_PUBLIC_API_URL, is an HTTPS URL. */
export function parseApiUrl(value: string | undefined): string {
  if (value && HTTPS_URL_PATTERN.test(value)) return value;
  throw new Error(
    `EXPO_PUBLIC_API_URL is ${value ? `"${value}"` : 'not set'}. A production build requires ` +
      'the HTTPS URL of the price server, such as https://api.example.com.',
  );
}
