import { useCallback, useMemo, useState } from 'react';

import { getRetailAmount, type UnpricedPurchase } from '@/domain/collection/pricePaid';
import { type Cents, type Currency, toAmountText } from '@/domain/money/money';
import { optionalAmountSchema } from '@/features/forms/schemas/fieldSchemas';
import { useExchange } from '@/runtime/useExchange';

/** The content of one price field. `cents` is null if it is blank or invalid. */
interface PriceText {
  text: string;
  cents: Cents | null;
  error?: string;
}

export interface PriceDraft extends PriceText {
  /** The id of the record that represents the purchase. */
  id: string;
  purchase: UnpricedPurchase;
  retailCents: Cents | null;
  /** Whether `fillRetail` supplied the text. */
  isFilled: boolean;
}

export interface PriceDrafts {
  drafts: PriceDraft[];
  setText: (id: string, text: string) => void;
  /** Shows the retail price in every blank field. A typed price always takes precedence. */
  fillRetail: () => void;
  undoRetail: () => void;
}

function parsePriceText(text: string): PriceText {
  const { data, error } = optionalAmountSchema.safeParse(text);
  return { text, cents: data ?? null, error: error?.issues[0]?.message };
}

/** The unsaved prices of `purchases`. The state is outside the rows, which the list recycles. */
export function usePriceDrafts(purchases: UnpricedPurchase[], currency: Currency): PriceDrafts {
  const { fxTable } = useExchange();
  const [typedById, setTypedById] = useState<ReadonlyMap<string, PriceText>>(new Map());
  const [isRetailUsed, setIsRetailUsed] = useState(false);

  const untypedDrafts = useMemo(
    () =>
      purchases.map((purchase): PriceDraft => {
        const retailCents =
          getRetailAmount(purchase.catalogItem, { currency, fxTable })?.cents ?? null;
        const cents = isRetailUsed ? retailCents : null;
        const { id } = purchase.ownedItem;
        return {
          id,
          purchase,
          retailCents,
          cents,
          text: toAmountText(cents),
          isFilled: cents !== null,
        };
      }),
    [purchases, currency, fxTable, isRetailUsed],
  );

  const setText = useCallback((id: string, text: string) => {
    setTypedById((current) => new Map(current).set(id, parsePriceText(text)));
  }, []);

  return {
    drafts: untypedDrafts.map((draft) => {
      const typed = typedById.get(draft.id);
      return typed ? { ...draft, ...typed, isFilled: false } : draft;
    }),
    setText,
    fillRetail: () => {
      setTypedById((current) => new Map([...current].filter(([, { text }]) => text.trim() !== '')));
      setIsRetailUsed(true);
    },
    undoRetail: () => setIsRetailUsed(false),
  };
}
