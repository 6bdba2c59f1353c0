import { CURRENCIES, type Currency } from '@/domain/money/money';
import { DEFAULT_SETTINGS } from '@/domain/user/settings';
import type { DeviceLocale } from '@/services/types';

/** The currency of the first of the device's locales that has a supported one. */
export function getDefaultCurrency(locales: DeviceLocale[]): Currency {
  for (const { currencyCode } of locales) {
    const currency = CURRENCIES.find((code) => code === currencyCode);
    if (currency) return currency;
  }
  return DEFAULT_SETTINGS.currency;
}
