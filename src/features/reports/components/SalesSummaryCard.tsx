import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Divider } from '@/components/ui/Divider';
import { LargeAmount } from '@/components/ui/LargeAmount';
import { Typography } from '@/components/ui/Typography';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { ValueCard } from '@/components/ui/ValueCard';
import type { SalesTotals } from '@/domain/reports/salesReport';
import { formatMoney, formatPercentChange } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { createStyles, getChangeTone } from '@/theme';

import { SalesBreakdown } from './SalesBreakdown';

/** Leads with the profit or, while no cost is known, with the proceeds after fees. */
export function SalesSummaryCard({ totals }: { totals: SalesTotals }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { currency } = useExchange();
  const isCompact = useIsCompact();
  const { proceedsCents, feesCents, profitCents, profitPercent } = totals;
  const label = t(profitCents === null ? 'portfolio.totals.sold.value' : 'reports.sales.profit');
  const amount =
    profitCents === null
      ? formatMoney(proceedsCents - feesCents, currency)
      : formatMoney(profitCents, currency, { isSigned: true });

  return (
    <ValueCard>
      <View style={!isCompact && styles.row}>
        <View
          accessible
          accessibilityLabel={`${label} ${amount}`}
          style={!isCompact && styles.amount}
        >
          <Typography variant="label" tone="secondary">
            {label}
          </Typography>
          <LargeAmount amount={amount} />
        </View>
        {profitPercent !== null && (
          <View style={styles.badge}>
            <Badge
              label={t('reports.sales.returnOnCost', {
                percent: formatPercentChange(profitPercent, 0),
              })}
              tone={getChangeTone(profitCents)}
            />
          </View>
        )}
      </View>
      <Divider />
      <SalesBreakdown totals={totals} />
    </ValueCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  amount: { flex: 1 },
  badge: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
}));
