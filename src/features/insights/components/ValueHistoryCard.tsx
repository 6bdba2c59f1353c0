import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LegendKey } from '@/components/charts/LegendKey';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatRow } from '@/components/ui/StatRow';
import { Typography } from '@/components/ui/Typography';
import type { Cents } from '@/domain/money';
import type { HoldingTotals } from '@/domain/portfolio';
import { useExchange } from '@/features/sync/hooks/useExchange';
import { INVESTED_LINE, PortfolioChart } from '@/features/today/components/PortfolioChart';
import { formatMoney, joinFacts } from '@/i18n/format';

export function ValueHistoryCard({ totals }: { totals: HoldingTotals }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useExchange();
  const { valueCents, costCents, copyCount, estimatedCount, unpricedCount, unknownCostCount } =
    totals;

  const formatTotal = (cents: Cents, unknownCount: number): string | null =>
    copyCount > 0 && unknownCount === copyCount ? null : formatMoney(cents, currency);

  return (
    <Card>
      <SectionHeader variant="card" title={t('insights.history.title')} />
      <StatRow
        stats={[
          {
            label: t('today.value.series'),
            value: formatTotal(valueCents, unpricedCount),
            marker: <LegendKey tone="accent" />,
            caption: joinFacts([
              estimatedCount > 0 && t('collection.totals.estimated', { count: estimatedCount }),
              unpricedCount > 0 && t('collection.totals.unpriced', { count: unpricedCount }),
            ]),
          },
          {
            label: t('today.value.invested'),
            value: formatTotal(costCents, unknownCostCount),
            marker: <LegendKey {...INVESTED_LINE} />,
          },
        ]}
      />
      <PortfolioChart
        currency={currency}
        height={180}
        initialRange="All"
        valueTone="accent"
        rangeVariant="filled"
      />
      {unknownCostCount > 0 && (
        <Typography variant="footnote" tone="secondary">
          {t('insights.history.unknownCost', { count: unknownCostCount })}
        </Typography>
      )}
    </Card>
  );
}
