import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSegmentPosition } from '@/components/ui/CardSegment';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { rankItemsByValue } from '@/domain/catalog/itemValues';
import type { ValuedHolding } from '@/domain/portfolio/portfolio';
import { CatalogItemRow } from '@/features/catalog/components/CatalogItemRow';
import { formatMoney } from '@/i18n/format';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';

const ROW_COUNT = 3;

export function MostValuable({ holdings }: { holdings: ValuedHolding[] }): ReactElement | null {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { currency } = useExchange();
  const topItems = useMemo(() => rankItemsByValue(holdings).slice(0, ROW_COUNT), [holdings]);
  if (topItems.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('today.mostValuable')}
        action={{ label: t('common.seeAll'), onPress: () => router.navigate('/collection') }}
      />
      <View>
        {topItems.map(({ item, quantity, valueCents, isEstimated }, index) => (
          <CatalogItemRow
            key={item.refId}
            item={item}
            quantity={quantity}
            value={formatMoney(valueCents, currency)}
            change={isEstimated ? t('terms.estimated') : undefined}
            {...getSegmentPosition(index, topItems.length)}
          />
        ))}
      </View>
    </>
  );
}
