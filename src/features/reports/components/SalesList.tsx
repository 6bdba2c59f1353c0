import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListHeader } from '@/components/ui/ListHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import type { CalendarDate } from '@/domain/calendar/dates';
import type { SalesReport } from '@/domain/reports/salesReport';
import { ItemList } from '@/features/catalog/components/ItemList';
import { AmountRow } from '@/features/portfolio/components/AmountRow';
import { formatProfit } from '@/features/portfolio/holdingLabels';
import { formatDate } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { getChangeTone } from '@/theme';

import { MonthlyProfitChart } from './MonthlyProfitChart';
import { SaleRow } from './SaleRow';
import { SalesBreakdown } from './SalesBreakdown';
import { SalesSummaryCard } from './SalesSummaryCard';

/** The totals, chart and sales of one tax year. Selecting a month narrows the sales to it. */
export function SalesList({ report }: { report: SalesReport }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useExchange();
  const [selectedMonthStart, setSelectedMonthStart] = useState<CalendarDate | null>(null);
  // Editing a sale can leave the selected month empty.
  const month = report.months.find(
    ({ monthStart, sales }) => monthStart === selectedMonthStart && sales.length > 0,
  );
  const { sales } = month ?? report;
  const saleCount = t('reports.sales.saleCount', { count: sales.length });

  const chartCard = (
    <Card>
      <SectionHeader variant="card" title={t('reports.sales.byMonth')} />
      <MonthlyProfitChart
        months={report.months}
        selectedMonth={month}
        onSelect={setSelectedMonthStart}
      />
      {month && (
        <>
          <AmountRow
            isTotal
            label={formatDate(month.monthStart, 'monthYear')}
            amount={formatProfit(month.totals.profitCents, currency)}
            tone={getChangeTone(month.totals.profitCents)}
          />
          <SalesBreakdown totals={month.totals} />
        </>
      )}
    </Card>
  );
  const listTitle = month ? (
    <SectionHeader
      title={t('reports.sales.monthSales', {
        sales: saleCount,
        month: formatDate(month.monthStart, 'month'),
      })}
      action={{ label: t('reports.sales.wholeYear'), onPress: () => setSelectedMonthStart(null) }}
    />
  ) : (
    <SectionHeader
      title={saleCount}
      trailing={
        <Typography variant="caption" tone="secondary">
          {t('reports.sales.newestFirst')}
        </Typography>
      }
    />
  );

  return (
    <ItemList
      layout="list"
      items={sales}
      keyExtractor={({ ownedItem }) => ownedItem.id}
      renderItem={(sale, position) => <SaleRow reportedSale={sale} {...position} />}
      header={
        <ListHeader>
          <SalesSummaryCard totals={report.totals} />
          {report.totals.profitCents !== null && chartCard}
          {listTitle}
        </ListHeader>
      }
    />
  );
}
