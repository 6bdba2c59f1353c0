import { CURRENCIES, type Currency } from '@/domain/money';
import { DEFAULT_SETTINGS } from '@/domain/settings';

/** The currency of the first of the device's locales that has a supported one. */
export function getDefaultCurrency(locales: readonly { currencyCode: string | null }[]): Currency {
  for (const { currencyCode } of locales) {
    const currency = CURRENCIES.find((code) => code === currencyCode);
    if (currency) return currency;
  }
  return DEFAULT_SETTINGS.currency;
}
