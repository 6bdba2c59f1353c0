import { convertMoney } from '@/domain/money/exchange';
import { type Cents, toAmountText } from '@/domain/money/money';
import { optionalAmountSchema } from '@/features/forms/schemas/fieldSchemas';
import { useExchange } from '@/runtime/useExchange';

import { useScannerStore } from '../scannerStore';
import { useShelfActions } from './useShelfActions';
import { useShelfSets } from './useShelfSets';

interface ShelfPrice {
  /** Null while the field is blank or invalid. */
  shelfCents: Cents | null;
  fieldProps: { value: string; error?: string; onChangeText: (text: string) => void };
}

/** The price field of the open Verdict sheet. A set on the shelf list stores its price there. */
export function useShelfPrice(setNumber: string): ShelfPrice {
  const exchange = useExchange();
  const { updateEntries } = useShelfActions();
  const entry = useShelfSets().data?.find((shelfSet) => shelfSet.setNumber === setNumber);
  const storedCents = entry?.price && convertMoney(entry.price, exchange);
  const value = useScannerStore((state) => state.shelfPriceText) ?? toAmountText(storedCents);
  const { data: shelfCents = null, error } = optionalAmountSchema.safeParse(value);

  function onChangeText(text: string): void {
    useScannerStore.setState({ shelfPriceText: text });
    if (!entry) return;
    const { data: cents = null } = optionalAmountSchema.safeParse(text);
    const price = cents === null ? null : { cents, currency: exchange.currency };
    updateEntries([setNumber], { price });
  }

  return { shelfCents, fieldProps: { value, error: error?.issues[0]?.message, onChangeText } };
}
