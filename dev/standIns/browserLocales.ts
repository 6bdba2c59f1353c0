import { getLocales } from 'expo-localization';

import { CURRENCIES, type Currency } from '@/domain/money/money';
import type { DeviceLocale } from '@/services/types';

const REGIONS_BY_CURRENCY: Record<Currency, string[]> = {
  USD: ['US'],
  GBP: ['GB'],
  EUR: 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' '),
  CAD: ['CA'],
  AUD: ['AU'],
  ILS: ['IL'],
};

/** A browser reports each locale's region, but no currency. */
export function getBrowserLocales(): DeviceLocale[] {
  return getLocales().map(({ regionCode }) => ({
    currencyCode:
      CURRENCIES.find((code) => REGIONS_BY_CURRENCY[code].includes(regionCode ?? '')) ?? null,
  }));
}
