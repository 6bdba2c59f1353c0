import { useMemo } from 'react';

import { type Exchange, hasRate } from '@/domain/money/exchange';

import { useSetting } from './useSetting';
import { useHasCatalog, useSyncState } from './useSyncState';

/** Converts into the user's currency, or into USD if the catalog has no rate for that one. */
export function useExchange(): Exchange {
  const chosenCurrency = useSetting('currency');
  const fxTable = useSyncState((state) => state.fxTable);
  const hasCatalog = useHasCatalog();
  const currency = hasCatalog && !hasRate(fxTable, chosenCurrency) ? 'USD' : chosenCurrency;
  return useMemo(() => ({ currency, fxTable }), [currency, fxTable]);
}
