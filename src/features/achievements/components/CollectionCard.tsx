import { type ReactElement, type Ref, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LargeAmount } from '@/components/ui/LargeAmount';
import { Typography } from '@/components/ui/Typography';
import { ValueCard } from '@/components/ui/ValueCard';
import { rankItemsByValue } from '@/domain/itemValues';
import type { Portfolio } from '@/domain/portfolio';
import { joinFacts } from '@/features/catalog/itemLabels';
import { useExchange } from '@/features/sync/hooks/useExchange';
import { formatMoney } from '@/i18n/format';

import { TopSetTile } from './TopSetTile';

const TOP_SET_COUNT = 3;

type Props = { portfolio: Portfolio; isValueHidden: boolean; ref: Ref<View> };

/** The image that the user shares. `ref` is the view to capture. */
export function CollectionCard({ portfolio, isValueHidden, ref }: Props): ReactElement {
  const { t } = useTranslation();
  const { currency } = useExchange();
  const { totals, unsoldHoldings } = portfolio;
  const topSets = useMemo(
    () =>
      rankItemsByValue(unsoldHoldings)
        .filter(({ item }) => item.kind === 'set')
        .slice(0, TOP_SET_COUNT),
    [unsoldHoldings],
  );
  const setCountText = t('terms.setCount', { count: totals.setCount });
  const showsValue = !isValueHidden && totals.unpricedCount < totals.copyCount;

  // Android removes a collapsable view that only lays out its children, and cannot capture it.
  return (
    <View ref={ref} collapsable={false}>
      <ValueCard>
        <View>
          <View style={styles.heading}>
            <Typography variant="label" tone="secondary" style={styles.title}>
              {joinFacts([t('achievements.card.title'), showsValue && setCountText])}
            </Typography>
            <Typography variant="heading" tone="watch">
              {t('onboarding.appName')}
            </Typography>
          </View>
          <LargeAmount
            amount={
              showsValue
                ? formatMoney(totals.valueCents, currency, { isRounded: true })
                : setCountText
            }
          />
        </View>
        <View style={styles.sets}>
          {topSets.map(({ item }) => (
            <TopSetTile key={item.refId} item={item} />
          ))}
        </View>
      </ValueCard>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  sets: { flexDirection: 'row', gap: 8 },
});
