import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import type { Cents } from '@/domain/money/money';
import type { RealisedProfit } from '@/domain/portfolio/insights';
import { AmountRow } from '@/features/portfolio/components/AmountRow';
import { formatMoney, joinFacts } from '@/i18n/format';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';
import { getChangeTone } from '@/theme';

export function RealisedProfitCard({ years, totals }: RealisedProfit): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { currency } = useExchange();
  const formatProfit = (cents: Cents): string => formatMoney(cents, currency, { isSigned: true });
  const bars = years.map(({ year, profitCents }) => ({
    label: year,
    value: profitCents,
    valueLabel: formatProfit(profitCents),
    tone: getChangeTone(profitCents),
  }));

  return (
    <Card>
      <SectionHeader
        variant="card"
        title={t('insights.realised.title')}
        action={{ label: t('reports.sales.title'), onPress: () => router.push('/reports/sales') }}
      />
      <Typography variant="caption" tone="secondary">
        {joinFacts([
          t('portfolio.soldCount', { count: totals.copyCount }),
          t('insights.realised.proceeds', { amount: formatMoney(totals.valueCents, currency) }),
        ])}
      </Typography>
      {bars.length > 0 && (
        <>
          <BarChart bars={bars} />
          <AmountRow
            isTotal
            label={t('insights.realised.total')}
            amount={formatProfit(totals.profitCents)}
            tone={getChangeTone(totals.profitCents)}
          />
        </>
      )}
      {totals.unknownCostCount > 0 && (
        <Typography variant="footnote" tone="secondary">
          {t('insights.realised.unknownCost', { count: totals.unknownCostCount })}
        </Typography>
      )}
    </Card>
  );
}
