import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CatalogSet } from '@/domain/catalog/catalog';
import { getRetailPrice, getUnitPrice } from '@/domain/catalog/prices';
import { getPercentChange } from '@/domain/money/money';
import { CatalogItemRow } from '@/features/catalog/components/CatalogItemRow';
import { formatPercentChange } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { getChangeTone } from '@/theme';

/** A retired set, and how far its market price has moved from its retail price. */
export function ComparableRow({ set, isLast }: { set: CatalogSet; isLast: boolean }): ReactElement {
  const { t } = useTranslation();
  const exchange = useExchange();
  const price = getUnitPrice(set, 'new', exchange);
  const retailCents = getRetailPrice(set, exchange);
  const percent =
    price && !price.isEstimated && retailCents !== null
      ? getPercentChange(retailCents, price.cents)
      : null;
  if (percent === null) return <CatalogItemRow item={set} isLast={isLast} />;

  const change = t('catalog.prediction.againstRetail', { change: formatPercentChange(percent, 0) });
  return (
    <CatalogItemRow
      item={set}
      isLast={isLast}
      change={change}
      changeTone={getChangeTone(percent)}
    />
  );
}
