import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { listRetailPricesPaid, type PricePaid } from '@/domain/collection/pricePaid';
import type { Exchange } from '@/domain/money/exchange';
import type { Holding } from '@/domain/portfolio/portfolio';
import { useFormCommand } from '@/features/forms/hooks/useFormCommand';

import { editOwnedItems } from '../services/editOwnedItems';

type Props = { holdings: Holding[]; exchange: Exchange; onSaved: (prices: PricePaid[]) => void };

/** Records the retail price of all `holdings` that lack a price paid. Hidden unless several do. */
export function RetailForAllButton({ holdings, exchange, onSaved }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const saveCommand = useFormCommand<PricePaid[], void>(editOwnedItems, {
    onSuccess: (_result, savedPrices) => onSaved(savedPrices),
  });
  const prices = listRetailPricesPaid(holdings, exchange);
  if (prices.length < 2) return null;

  return (
    <>
      <Button
        label={t('collection.pricesPaid.retailForAll', { count: prices.length })}
        variant="plain"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('collection.pricesPaid.retailForAllTitle', { count: prices.length })}
        message={t('collection.pricesPaid.retailForAllMessage')}
        confirmLabel={t('collection.pricesPaid.retailForAllConfirm')}
        loading={saveCommand.isPending}
        error={saveCommand.errorMessage}
        onConfirm={() => saveCommand.run(prices)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
