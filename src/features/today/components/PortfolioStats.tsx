import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Stat, StatRow } from '@/components/ui/StatRow';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { countPieces, hasKnownProfit, type Portfolio } from '@/domain/portfolio/portfolio';
import { useOwnedMinifigCount } from '@/features/minifigs/hooks/useOwnedMinifigCount';
import { TotalsInfoButton } from '@/features/portfolio/components/TotalsInfoButton';
import { formatCount, formatMoney } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { createStyles, getChangeTone } from '@/theme';

/** Amounts of at least this size are rounded to whole units, to fit a third of the card. */
const MIN_ROUNDED_CENTS = { regular: 1000_00, compact: 100_00 };

/** Shows the cost and profit, or item counts if no profit is known. */
export function PortfolioStats({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { currency } = useExchange();
  const minRoundedCents = MIN_ROUNDED_CENTS[useIsCompact() ? 'compact' : 'regular'];
  const minifigCount = useOwnedMinifigCount() ?? 0;
  const { unsoldHoldings, totals } = portfolio;
  const { costCents, profitCents, setCount } = totals;

  function listProfitStats(): Stat[] {
    const isRounded = Math.max(costCents, Math.abs(profitCents)) >= minRoundedCents;
    return [
      {
        label: t('portfolio.totals.unsold.cost'),
        value: formatMoney(costCents, currency, { isRounded }),
      },
      {
        label: t('portfolio.totals.unsold.profit'),
        value: formatMoney(profitCents, currency, { isRounded, isSigned: true }),
        tone: getChangeTone(profitCents),
      },
      { label: t('today.value.sets'), value: formatCount(setCount) },
    ];
  }

  function listCountStats(): Stat[] {
    return [
      { label: t('today.value.sets'), count: setCount },
      { label: t('today.value.minifigs'), count: minifigCount },
      { label: t('today.value.pieces'), count: countPieces(unsoldHoldings) },
    ].flatMap(({ label, count }) => (count > 0 ? { label, value: formatCount(count) } : []));
  }

  return (
    <View style={styles.row}>
      <View style={styles.stats}>
        <StatRow
          stats={unsoldHoldings.some(hasKnownProfit) ? listProfitStats() : listCountStats()}
        />
      </View>
      <TotalsInfoButton holdings={unsoldHoldings} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  stats: { flex: 1, marginRight: -spacing.xs },
}));
