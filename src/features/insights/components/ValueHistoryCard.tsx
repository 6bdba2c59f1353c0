import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LegendKey } from '@/components/charts/LegendKey';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatRow } from '@/components/ui/StatRow';
import { Typography } from '@/components/ui/Typography';
import type { Cents } from '@/domain/money/money';
import type { HoldingTotals } from '@/domain/portfolio/portfolio';
import { INVESTED_LINE, PortfolioChart } from '@/features/portfolio/components/PortfolioChart';
import { formatPriceCounts } from '@/features/portfolio/holdingLabels';
import { formatMoney } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';

export function ValueHistoryCard({ totals }: { totals: HoldingTotals }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useExchange();
  const { valueCents, costCents, copyCount, unpricedCount, unknownCostCount } = totals;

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
            caption: formatPriceCounts(totals),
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
