import { memo, type ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { SegmentPosition } from '@/components/ui/CardSegment';
import { ItemRow } from '@/components/ui/ItemRow';
import type { ItemRef } from '@/domain/catalog/catalog';
import {
  findSharedPriceType,
  isExclusive,
  isStandalone,
  type MinifigCopies,
  type MinifigTotals,
  type OwnedMinifig,
  sumMinifigs,
} from '@/domain/collection/ownedMinifigs';
import type { Currency } from '@/domain/money/money';
import type { ListLayout } from '@/domain/user/settings';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { CatalogTile } from '@/features/catalog/components/CatalogTile';
import { getItemName } from '@/features/catalog/itemLabels';
import { formatValue } from '@/features/portfolio/holdingLabels';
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

function hasOwnValue({ copies }: OwnedMinifig): boolean {
  return copies.some(({ ownValue }) => ownValue);
}

/** Labels the price type of the value; undefined if the value is not from market prices. */
function formatPriceBasis(
  figure: OwnedMinifig,
  { valueCents, copyCount, unpricedCount }: MinifigTotals,
  currency: Currency,
): string | undefined {
  if (valueCents === null || hasOwnValue(figure)) return undefined;
  if (unpricedCount > 0) return i18n.t('collection.totals.unpriced', { count: unpricedCount });
  const priceType = findSharedPriceType(figure);
  if (!priceType) return i18n.t('minifigs.mixedPrices');
  if (copyCount === 1) return i18n.t(`terms.priceType.${priceType}`);
  return i18n.t('minifigs.unitPrice', { amount: formatMoney(valueCents / copyCount, currency) });
}

function findValueMarker(figure: OwnedMinifig, { estimatedCount }: MinifigTotals): string | null {
  if (hasOwnValue(figure)) return i18n.t('portfolio.ownValue');
  return estimatedCount > 0 ? i18n.t('terms.estimated') : null;
}

type Props = SegmentPosition & { figure: OwnedMinifig; layout: ListLayout };

export const MinifigEntry = memo(function MinifigEntry({
  figure,
  layout,
  ...position
}: Props): ReactElement {
  const router = useGuardedRouter();
  const exchange = useExchange();
  const { figId, minifig, copies } = figure;
  const item: ItemRef = minifig ?? { kind: 'minifig', refId: figId };
  const totals = sumMinifigs([figure], exchange);
  const caption = joinFacts([
    minifig?.kind === 'minifig' && minifig.bricklinkId,
    formatSources(copies),
  ]);
  const marker = findValueMarker(figure, totals);
  const exclusiveLabel = isExclusive(figure) ? i18n.t('catalog.detail.exclusive') : null;
  const amountProps = {
    value: formatValue(totals.valueCents, exchange.currency),
    valueTone: totals.valueCents === null ? 'secondary' : 'primary',
    change: formatPriceBasis(figure, totals, exchange.currency),
  } as const;

  if (layout === 'grid') {
    return (
      <CatalogTile
        {...amountProps}
        item={item}
        subtitle={caption}
        quantity={totals.copyCount}
        marker={marker !== null && <Badge label={marker} tone="onSurface" size="small" />}
        // Most minifigures are exclusive, so a badge on the picture would displace the value's marker.
        {...(exclusiveLabel && { change: exclusiveLabel, changeTone: 'watch' })}
      />
    );
  }
  const badgeLabel = marker ?? exclusiveLabel;
  return (
    <ItemRow
      {...position}
      {...amountProps}
      thumbnail={<CatalogPicture item={item} />}
      title={getItemName(item)}
      subtitle={joinFacts([caption, formatQuantity(totals.copyCount)])}
      extra={
        badgeLabel !== null && (
          <Badge label={badgeLabel} tone={marker ? 'neutral' : 'watch'} size="small" />
        )
      }
      onPress={() => router.push(getItemPath(item))}
    />
  );
});
