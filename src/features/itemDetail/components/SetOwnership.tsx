import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CatalogSet } from '@/domain/catalog/catalog';
import {
  countCopies,
  hasKnownProfit,
  isUnsold,
  sumHoldings,
  type ValuedHolding,
} from '@/domain/portfolio/portfolio';
import { formatMoney } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { getChangeTone } from '@/theme';

import { OwnershipRow, type OwnershipNote } from './OwnershipRow';

type Props = {
  set: CatalogSet;
  holdings: ValuedHolding[];
  /** Includes the copies inside a complete series, which `holdings` lacks. */
  ownedCount: number;
  onPress: () => void;
};

/** Sums the unsold copies of a set or, if none is left, the sold ones. */
export function SetOwnership({ set, holdings, ownedCount, onPress }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { currency } = useExchange();
  // Copies inside a complete series have no cost or value of their own, so only the count shows.
  if (set.collectibleKind === 'single' && ownedCount > countCopies(holdings.filter(isUnsold))) {
    return <OwnershipRow label={t('terms.ownedCount', { count: ownedCount })} note={null} />;
  }
  if (holdings.length === 0) return null;

  const isOwned = holdings.some(isUnsold);
  const summedHoldings = isOwned ? holdings.filter(isUnsold) : holdings;
  const { copyCount, valueCents, profitCents, unpricedCount } = sumHoldings(summedHoldings);
  const hasOwnValue = isOwned && summedHoldings.some(({ ownedItem }) => ownedItem.ownValue);

  /** An amount shows only if it covers every counted copy. */
  function getNote(): OwnershipNote | null {
    if (summedHoldings.every(hasKnownProfit)) {
      const amount = formatMoney(profitCents, currency, { isSigned: true });
      return {
        text: hasOwnValue ? t('portfolio.atOwnValue', { amount }) : amount,
        tone: getChangeTone(profitCents),
      };
    }
    if (!isOwned || unpricedCount > 0) return null;
    const amount = formatMoney(valueCents, currency);
    return {
      text: t(hasOwnValue ? 'portfolio.atOwnValue' : 'catalog.detail.worth', { amount }),
      tone: 'secondary',
    };
  }

  const label = t(isOwned ? 'terms.ownedCount' : 'catalog.detail.soldCount', { count: copyCount });
  return <OwnershipRow label={label} note={getNote()} onPress={onPress} />;
}
