import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Stat, StatRow } from '@/components/ui/StatRow';
import type { SoldCopies } from '@/domain/collection/purchaseParts';
import { type Holding, valueHolding } from '@/domain/portfolio/portfolio';
import { optionalAmountSchema, quantitySchema } from '@/features/forms/schemas/fieldSchemas';
import { getProfitStat, getValueStat } from '@/features/portfolio/holdingLabels';
import { formatMoney } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';

import type { SaleFields } from '../schemas/saleSchema';

type Props = { control: Control<SaleFields, unknown, SoldCopies>; holding: Holding };

/** The cost of the copies being sold, and their realised profit or, until it has a price, their value. */
export function SalePreview({ control, holding }: Props): ReactElement {
  const { t } = useTranslation();
  const exchange = useExchange();
  const [quantityText, price, fees, currency, date] = useWatch({
    control,
    name: ['quantity', 'price', 'fees', 'currency', 'date'],
  });
  const priceCents = optionalAmountSchema.safeParse(price).data ?? null;
  const feesCents = optionalAmountSchema.safeParse(fees).data ?? 0;
  const ownedItem = {
    ...holding.ownedItem,
    quantity: quantitySchema.safeParse(quantityText).data ?? 1,
    sale: priceCents === null ? null : { priceCents, feesCents, currency, date },
  };
  const preview = valueHolding({ ...holding, ownedItem }, exchange);
  const { costCents, profitCents } = preview;
  const costStat: Stat = {
    label: t('collection.saleForm.cost'),
    value: costCents === null ? t('common.unknown') : formatMoney(costCents, exchange.currency),
    tone: costCents === null ? 'secondary' : 'primary',
  };
  const resultStat = ownedItem.sale
    ? getProfitStat('sold', profitCents, exchange.currency)
    : getValueStat(preview, exchange.currency);
  return <StatRow stats={[costStat, resultStat]} />;
}
