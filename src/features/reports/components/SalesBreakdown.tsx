import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatRow } from '@/components/ui/StatRow';
import { Typography } from '@/components/ui/Typography';
import type { SalesTotals } from '@/domain/reports/salesReport';
import { formatMoney } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';

import { listSalesNotes } from '../reportLabels';

const AMOUNT_NAMES = ['proceeds', 'cost', 'fees'] as const;

/** Proceeds, cost and fees, and whatever else separates their difference from the profit. */
export function SalesBreakdown({ totals }: { totals: SalesTotals }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useExchange();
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
      {listSalesNotes(totals, currency).map((note) => (
        <Typography key={note} variant="footnote" tone="secondary">
          {note}
        </Typography>
      ))}
    </>
  );
}
