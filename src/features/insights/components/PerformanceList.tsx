import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSegmentPosition } from '@/components/ui/CardSegment';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getDisplayNumber, getItemKey } from '@/domain/catalog/catalog';
import { getPriceType } from '@/domain/collection/ownedItem';
import type { HoldingPerformance } from '@/domain/portfolio/insights';
import { OwnedAnalystLine } from '@/features/analyst/components/OwnedAnalystLine';
import { CatalogItemRow } from '@/features/catalog/components/CatalogItemRow';
import { findTotalMarker } from '@/features/portfolio/holdingLabels';
import { formatMoney, formatPercentChange, formatQuantity, joinFacts } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { getChangeTone } from '@/theme';

type Props = { title: string; performances: HoldingPerformance[] };

export function PerformanceList({ title, performances }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { currency } = useExchange();
  if (performances.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} />
      <View>
        {performances.map(
          ({ item, condition, quantity, profitCents, profitPercent, holdings }, index) => (
            <CatalogItemRow
              key={`${getItemKey(item)} ${condition}`}
              item={item}
              subtitle={joinFacts([
                getDisplayNumber(item),
                t(`terms.condition.${condition}`),
                formatQuantity(quantity),
                findTotalMarker(holdings),
              ])}
              value={formatPercentChange(profitPercent)}
              valueTone={getChangeTone(profitCents)}
              change={formatMoney(profitCents, currency, { isSigned: true })}
              extra={
                item.kind === 'set' && (
                  <OwnedAnalystLine set={item} priceType={getPriceType(condition)} />
                )
              }
              {...getSegmentPosition(index, performances.length)}
            />
          ),
        )}
      </View>
    </>
  );
}
