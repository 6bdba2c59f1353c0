import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { SegmentPosition } from '@/components/ui/CardSegment';
import { ItemRow } from '@/components/ui/ItemRow';
import type { ItemRef } from '@/domain/catalog/catalog';
import {
  findSharedPriceType,
  isStandalone,
  type MinifigCopies,
  type OwnedMinifig,
  sumMinifigs,
} from '@/domain/collection/ownedMinifigs';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { getItemName } from '@/features/catalog/itemLabels';
import { i18n } from '@/i18n';
import { formatMoney, formatQuantity, joinFacts } from '@/i18n/format';
import { getItemPath } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';

/** `In 75192 · Trade` */
function formatSources(copies: MinifigCopies[]): string {
  const setNumbers = [...new Set(copies.flatMap(({ setNumber }) => setNumber ?? []))];
  const standaloneSources = new Set(copies.filter(isStandalone).map(({ source }) => source));
  return joinFacts([
    setNumbers.length === 1 && i18n.t('minifigs.inSet', { setNumber: setNumbers.join() }),
    setNumbers.length > 1 && i18n.t('minifigs.inSets', { count: setNumbers.length }),
    ...[...standaloneSources].map((source) => i18n.t(`terms.source.${source}`)),
  ]);
}

export const MinifigRow = memo(function MinifigRow({
  figure,
  ...position
}: SegmentPosition & { figure: OwnedMinifig }): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const exchange = useExchange();
  const { figId, minifig, copies } = figure;
  const item: ItemRef = minifig ?? { kind: 'minifig', refId: figId };
  const { valueCents, copyCount, estimatedCount, unpricedCount } = sumMinifigs([figure], exchange);

  function getPriceCaption(): string {
    if (valueCents === null) return t('terms.noPrice');
    if (unpricedCount > 0) return t('collection.totals.unpriced', { count: unpricedCount });
    if (estimatedCount > 0) return t('terms.estimated');
    const priceType = findSharedPriceType(figure);
    if (!priceType) return t('minifigs.mixedPrices');
    if (copyCount === 1) return t(`terms.priceType.${priceType}`);
    return t('minifigs.unitPrice', {
      amount: formatMoney(valueCents / copyCount, exchange.currency),
    });
  }

  return (
    <ItemRow
      {...position}
      thumbnail={<CatalogPicture item={item} />}
      title={getItemName(item)}
      subtitle={joinFacts([minifig?.bricklinkId, formatSources(copies), formatQuantity(copyCount)])}
      extra={
        minifig?.exclusive && (
          <Badge label={t('catalog.detail.exclusive')} tone="watch" size="small" />
        )
      }
      value={valueCents === null ? undefined : formatMoney(valueCents, exchange.currency)}
      change={getPriceCaption()}
      onPress={() => router.push(getItemPath(item))}
    />
  );
});
