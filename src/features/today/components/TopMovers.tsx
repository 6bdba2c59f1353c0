import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSegmentPosition } from '@/components/ui/CardSegment';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getPriceType } from '@/domain/collection/ownedItem';
import { type PriceMove, rankMovers } from '@/domain/portfolio/valueChange';
import { OwnedAnalystLine } from '@/features/analyst/components/OwnedAnalystLine';
import { CatalogItemRow } from '@/features/catalog/components/CatalogItemRow';
import { formatMoney, formatPercentChange, formatQuantity, joinFacts } from '@/i18n/format';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';
import { getChangeTone } from '@/theme';

const TOP_MOVER_COUNT = 5;

export function TopMovers({ moves }: { moves: PriceMove[] }): ReactElement | null {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { currency } = useExchange();
  const topMoves = useMemo(() => rankMovers(moves).slice(0, TOP_MOVER_COUNT), [moves]);
  if (topMoves.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('today.topMovers')}
        action={{ label: t('common.seeAll'), onPress: () => router.push('/what-changed') }}
      />
      <View>
        {topMoves.map(({ item, condition, quantity, valueCents, percent }, index) => (
          <CatalogItemRow
            key={item.refId}
            item={item}
            subtitle={joinFacts([
              item.refId,
              t(`terms.condition.${condition}`),
              formatQuantity(quantity),
            ])}
            extra={
              item.kind === 'set' && (
                <OwnedAnalystLine set={item} priceType={getPriceType(condition)} />
              )
            }
            value={formatMoney(valueCents, currency)}
            change={formatPercentChange(percent)}
            changeTone={getChangeTone(percent)}
            {...getSegmentPosition(index, topMoves.length)}
          />
        ))}
      </View>
    </>
  );
}
