import { CURRENCIES, type Currency } from '@/domain/money';
import { DEFAULT_SETTINGS } from '@/domain/settings';

/** The currency of the first of the device's locales that has a supported one. */
export function getDefaultCurrency(locales: readonly { currencyCode: string | null }[]): Currency {
  const [currency = DEFAULT_SETTINGS.currency] = locales.flatMap(({ currencyCode }) =>
    CURRENCIES.filter((code) => code === currencyCode),
  );
  return currency;
}
