import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sparkline } from '@/components/charts/Sparkline';
import type { SegmentPosition } from '@/components/ui/CardSegment';
import type { PriceHistory } from '@/domain/catalog/catalog';
import { listPricePoints } from '@/domain/catalog/prices';
import type { PriceMove } from '@/domain/portfolio/dailyChange';
import { CatalogItemRow } from '@/features/catalog/components/CatalogItemRow';
import { formatMoney, formatPercentChange, joinFacts } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { getChangeTone } from '@/theme';

const SPARKLINE_POINT_COUNT = 10;

type Props = SegmentPosition & { move: PriceMove; history: PriceHistory | undefined };

export function MoverRow({ move, history, ...position }: Props): ReactElement {
  const { t } = useTranslation();
  const { currency } = useExchange();
  const { item, priceType, priceCents, percent } = move;
  const tone = getChangeTone(percent);
  const recentPrices = listPricePoints(item, history, priceType)
    .slice(-SPARKLINE_POINT_COUNT)
    .map(({ usdCents }) => usdCents);
  // History is weekly, so the previous price makes the line's last step the move that the row shows.
  const previousUsdCents = item.prices[priceType]?.previousUsdCents;
  if (previousUsdCents) recentPrices.splice(-1, 0, previousUsdCents);

  return (
    <CatalogItemRow
      {...position}
      item={item}
      subtitle={joinFacts([item.refId, t(`terms.priceType.${priceType}`)])}
      decoration={history && <Sparkline values={recentPrices} tone={tone} />}
      value={formatMoney(priceCents, currency)}
      change={formatPercentChange(percent)}
      changeTone={tone}
    />
  );
}
