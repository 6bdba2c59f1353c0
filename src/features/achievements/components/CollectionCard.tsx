import { type ReactElement, type Ref, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LargeAmount } from '@/components/ui/LargeAmount';
import { Typography } from '@/components/ui/Typography';
import { ValueCard } from '@/components/ui/ValueCard';
import { rankItemsByValue } from '@/domain/catalog/itemValues';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { formatDate, formatMoney, joinFacts } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useCatalogDate } from '@/runtime/useSyncState';
import { createStyles } from '@/theme';

import { TopSetTile } from './TopSetTile';

const TOP_SET_COUNT = 3;

type Props = { portfolio: Portfolio; isValueHidden: boolean; ref: Ref<View> };

/** The image that the user shares. `ref` is the view to capture. */
export function CollectionCard({ portfolio, isValueHidden, ref }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { currency } = useExchange();
  const catalogDate = useCatalogDate();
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
    <View style={styles.frame}>
      <View ref={ref} collapsable={false}>
        <ValueCard style={styles.card}>
          <View>
            <View style={styles.heading}>
              <Typography
                variant="label"
                tone="secondary"
                allowFontScaling={false}
                style={styles.title}
              >
                {joinFacts([t('achievements.card.title'), showsValue && setCountText])}
              </Typography>
              <Typography variant="heading" allowFontScaling={false} style={styles.appName}>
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
          {showsValue && catalogDate !== null && (
            <Typography variant="micro" tone="secondary" align="center" allowFontScaling={false}>
              {t('achievements.card.valuedOn', { date: formatDate(catalogDate, 'long') })}
            </Typography>
          )}
        </ValueCard>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  // Only the frame is rounded, because messaging apps fill transparent corners with black or white.
  frame: { overflow: 'hidden', borderRadius: radii.valueCard },
  card: { borderRadius: 0 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  appName: { color: colors.brand },
  sets: { flexDirection: 'row', gap: spacing.sm },
}));
