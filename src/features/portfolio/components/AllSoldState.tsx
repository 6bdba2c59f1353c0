import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgedIllustration } from '@/components/ui/BadgedIllustration';
import type { Action } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { ItemKind } from '@/domain/catalog/catalog';
import {
  countCopies,
  hasKnownProfit,
  sumHoldings,
  type ValuedHolding,
} from '@/domain/portfolio/portfolio';
import { formatMoney } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';

import { formatProfit } from '../holdingLabels';

type Props = {
  kind: ItemKind;
  sales: ValuedHolding[];
  onShowSales: () => void;
  secondaryAction: Action;
};

/** The empty state of a list whose every item has been sold. */
export function AllSoldState({ kind, sales, onShowSales, secondaryAction }: Props): ReactElement {
  const { t } = useTranslation();
  const { currency } = useExchange();
  const { valueCents, profitCents } = sumHoldings(sales);
  const proceeds = formatMoney(valueCents, currency);
  const profit = formatProfit(profitCents, currency);
  return (
    <EmptyState
      artwork={<BadgedIllustration icon={HandCoins} />}
      title={t(`collection.allSold.${kind}`, { count: countCopies(sales) })}
      message={
        sales.every(hasKnownProfit)
          ? t('collection.allSold.profit', { proceeds, profit })
          : t('collection.allSold.proceeds', { proceeds })
      }
      action={{ label: t('collection.allSold.action'), onPress: onShowSales }}
      secondaryAction={secondaryAction}
    />
  );
}
