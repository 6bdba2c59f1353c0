import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { StatRow } from '@/components/ui/StatRow';
import { TextLink } from '@/components/ui/TextLink';
import { Typography } from '@/components/ui/Typography';
import type { SaleStatus } from '@/domain/collection/holdingList';
import type { Cents } from '@/domain/money/money';
import type { HoldingTotals } from '@/domain/portfolio/portfolio';
import { formatPriceCounts, formatValue, getProfitStat } from '@/features/portfolio/holdingLabels';
import { formatMoney, joinFacts } from '@/i18n/format';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';
import { createStyles } from '@/theme';

type Props = {
  saleStatus: SaleStatus;
  totals: HoldingTotals;
  outdatedCount: number;
  /** Whether a search or filter leaves holdings out of `totals`. */
  isNarrowed: boolean;
  isProfitKnown: boolean;
  /** The part of the collection's value that the Minifigures list holds. */
  minifigValueCents: Cents;
};

export function TotalsCard({
  saleStatus,
  totals,
  outdatedCount,
  isNarrowed,
  isProfitKnown,
  minifigValueCents,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { currency } = useExchange();
  const { copyCount, unpricedCount, unknownCostCount } = totals;
  const isValueKnown = copyCount === 0 || unpricedCount < copyCount;
  const countsNote = joinFacts([
    unknownCostCount > 0 && t('collection.totals.unknownCost', { count: unknownCostCount }),
    formatPriceCounts(totals),
    outdatedCount > 0 && t('collection.totals.outdated', { count: outdatedCount }),
  ]);
  const minifigsNote =
    minifigValueCents > 0 &&
    t('collection.totals.minifigs', { amount: formatMoney(minifigValueCents, currency) });
  const footnote = [countsNote, minifigsNote].filter(Boolean).join('\n');
  const stats = [
    {
      label: t(`collection.${isNarrowed ? 'matchingValue' : 'value'}.${saleStatus}`),
      value: formatValue(isValueKnown ? totals.valueCents : null, currency),
    },
    getProfitStat(saleStatus, isProfitKnown ? totals.profitCents : null, currency),
  ];

  return (
    <Card>
      <StatRow size="large" stats={stats} />
      {footnote !== '' && (
        <>
          <Divider />
          <View style={styles.footer}>
            <Typography variant="footnote" tone="secondary" style={styles.footnote}>
              {footnote}
            </Typography>
            {unknownCostCount > 0 && (
              <TextLink
                label={t('collection.totals.addPrices')}
                onPress={() => router.navigate('/prices-paid')}
              />
            )}
          </View>
        </>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  footnote: { flexGrow: 1, flexBasis: '65%' },
}));
