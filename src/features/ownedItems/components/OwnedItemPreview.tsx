import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { StatRow } from '@/components/ui/StatRow';
import type { Currency, Money } from '@/domain/money/money';
import { type Holding, valueHolding } from '@/domain/portfolio/portfolio';
import { optionalAmountSchema, quantitySchema } from '@/features/forms/schemas/fieldSchemas';
import { getProfitStat, getValueStat } from '@/features/portfolio/holdingLabels';
import { useExchange } from '@/runtime/useExchange';

import type { OwnedItemControl } from '../schemas/ownedItemSchema';

type Props = { control: OwnedItemControl; holding: Holding };

function parseMoney(text: string, currency: Currency): Money | null {
  const cents = optionalAmountSchema.safeParse(text).data ?? null;
  return cents === null ? null : { cents, currency };
}

/** The value and profit that `holding` would have with the form's current values. */
export function OwnedItemPreview({ control, holding }: Props): ReactElement {
  const exchange = useExchange();
  const [price, currency, quantity, condition, purchaseDate, ownValue, ownValueCurrency] = useWatch(
    {
      control,
      name: [
        'price',
        'currency',
        'quantity',
        'condition',
        'purchaseDate',
        'ownValue',
        'ownValueCurrency',
      ],
    },
  );
  const ownedItem = {
    ...holding.ownedItem,
    purchasePrice: parseMoney(price, currency),
    ownValue: parseMoney(ownValue, ownValueCurrency),
    quantity: quantitySchema.safeParse(quantity).data ?? 1,
    condition,
    purchaseDate,
  };
  const preview = valueHolding({ ...holding, ownedItem }, exchange);
  return (
    <StatRow
      stats={[
        getValueStat(preview, exchange.currency),
        getProfitStat(ownedItem.sale ? 'sold' : 'unsold', preview.profitCents, exchange.currency),
      ]}
    />
  );
}
