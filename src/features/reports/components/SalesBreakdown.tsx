import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatRow } from '@/components/ui/StatRow';
import { Typography } from '@/components/ui/Typography';
import type { SalesTotals } from '@/domain/reports/salesReport';
import { formatMoney, joinFacts } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';

const AMOUNT_NAMES = ['proceeds', 'cost', 'fees'] as const;

/** Proceeds, cost and fees, and whatever else separates their difference from the profit. */
export function SalesBreakdown({ totals }: { totals: SalesTotals }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useExchange();
  const { excludedCents, excludedCount, unconvertedCount, approximateCount } = totals;
  const stats = AMOUNT_NAMES.map((name) => {
    const cents = totals[`${name}Cents`];
    return {
      label: t(`reports.sales.${name}`),
      value: cents === null ? null : formatMoney(cents, currency),
    };
  });

  return (
    <>
      <StatRow stats={stats} />
      {excludedCount > 0 && (
        <Typography variant="footnote" tone="secondary">
          {t('reports.sales.excluded', {
            count: excludedCount,
            amount: formatMoney(excludedCents, currency),
          })}
        </Typography>
      )}
      {unconvertedCount > 0 && (
        <Typography variant="footnote" tone="secondary">
          {t('reports.sales.unconverted', { count: unconvertedCount })}
        </Typography>
      )}
      {approximateCount > 0 && (
        <Typography variant="footnote" tone="secondary">
          {joinFacts([
            t('portfolio.totals.approximateRate', { count: approximateCount }),
            t('portfolio.totals.approximateRateEffect'),
          ])}
        </Typography>
      )}
    </>
  );
}
