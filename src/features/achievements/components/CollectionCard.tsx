import { type ReactElement, type Ref, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LargeAmount } from '@/components/ui/LargeAmount';
import { Typography } from '@/components/ui/Typography';
import { ValueCard } from '@/components/ui/ValueCard';
import { rankItemsByValue } from '@/domain/catalog/itemValues';
import { getValuationDate } from '@/domain/portfolio/caveats';
import { countPieces, type Portfolio } from '@/domain/portfolio/portfolio';
import { formatDate, formatMoney, joinFacts } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { createStyles } from '@/theme';

import { SetPodium } from './SetPodium';

type Props = { portfolio: Portfolio; isValueHidden: boolean; ref: Ref<View> };

/** The image that the user shares. `ref` is the view to capture. */
export function CollectionCard({ portfolio, isValueHidden, ref }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { currency } = useExchange();
  const { totals, unsoldHoldings } = portfolio;
  const { rankedSets, pieceCount, valuationDate } = useMemo(
    () => ({
      rankedSets: rankItemsByValue(unsoldHoldings)
        .map(({ item }) => item)
        .filter(({ kind }) => kind === 'set'),
      pieceCount: countPieces(unsoldHoldings),
      valuationDate: getValuationDate(unsoldHoldings),
    }),
    [unsoldHoldings],
  );
  const showsValue = !isValueHidden && totals.unpricedCount < totals.copyCount;
  const setCountText = t('terms.setCount', { count: totals.setCount });
  // The value includes standalone figures, so the card counts them too.
  const minifigCount = totals.copyCount - totals.setCount;
  const countsText = joinFacts([
    showsValue && setCountText,
    minifigCount > 0 && t('achievements.card.minifigCount', { count: minifigCount }),
  ]);
  const dateText = valuationDate
    ? t('achievements.card.valuedOn', { date: formatDate(valuationDate) })
    : t('achievements.card.estimated');

  // Android removes a collapsable view that only lays out its children, and cannot capture it.
  return (
    <View style={styles.frame}>
      <View ref={ref} collapsable={false}>
        <ValueCard style={styles.card}>
          <View>
            <View style={styles.line}>
              <Typography variant="label" tone="secondary" allowFontScaling={false}>
                {t('achievements.card.title')}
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
            {countsText !== '' && (
              <Typography variant="bodyStrong" allowFontScaling={false}>
                {countsText}
              </Typography>
            )}
          </View>
          <SetPodium sets={rankedSets} />
          <View style={styles.line}>
            <Typography variant="micro" tone="secondary" allowFontScaling={false}>
              {pieceCount > 0 && t('achievements.card.pieceCount', { count: pieceCount })}
            </Typography>
            <Typography variant="micro" tone="secondary" allowFontScaling={false}>
              {showsValue && dateText}
            </Typography>
          </View>
        </ValueCard>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  // Only the frame is rounded, because messaging apps fill transparent corners with black or white.
  frame: { overflow: 'hidden', borderRadius: radii.valueCard },
  card: { borderRadius: 0 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  appName: { color: colors.brand },
}));
