import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgedIllustration } from '@/components/ui/BadgedIllustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { CalendarDate } from '@/domain/calendar/dates';
import { listSalesReports } from '@/domain/reports/salesReport';
import { usePortfolio } from '@/features/portfolio/hooks/usePortfolio';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';
import { useSetting } from '@/runtime/useSetting';

import { ReportPlaceholder } from './ReportPlaceholder';
import { SalesList } from './SalesList';
import { TaxYearPicker } from './TaxYearPicker';
import { useExportCommand } from '../hooks/useExportCommand';
import { exportSalesReport } from '../services/exportWorkbooks';

export function SalesReportScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const exchange = useExchange();
  const taxYearStart = useSetting('taxYearStart');
  const portfolioQuery = usePortfolio();
  const exportCommand = useExportCommand(exportSalesReport);
  const [selectedFirstDate, setSelectedFirstDate] = useState<CalendarDate | null>(null);
  const holdings = portfolioQuery.data?.holdings;
  const reports = useMemo(
    () => listSalesReports(holdings ?? [], exchange, taxYearStart),
    [holdings, exchange, taxYearStart],
  );
  const report =
    reports.find(({ taxYear }) => taxYear.firstDate === selectedFirstDate) ?? reports[0];
  const title = t('reports.sales.title');

  if (!report) {
    return (
      <ReportPlaceholder title={title} query={portfolioQuery}>
        <EmptyState
          artwork={<BadgedIllustration icon={ReceiptText} />}
          title={t('reports.sales.empty.title')}
          message={t('reports.sales.empty.message')}
          action={{
            label: t('reports.sales.empty.action'),
            onPress: () => router.dismissTo('/collection'),
          }}
        />
      </ReportPlaceholder>
    );
  }
  const picker = (
    <TaxYearPicker reports={reports} value={report.taxYear} onSelect={setSelectedFirstDate} />
  );
  return (
    <Screen
      scrollable={false}
      header={<StackHeader title={title} actions={picker} />}
      footer={
        <Button
          label={t('reports.sales.export')}
          icon={Share}
          loading={exportCommand.isPending}
          onPress={() => exportCommand.run({ report, currency: exchange.currency })}
        />
      }
    >
      <SalesList key={report.taxYear.firstDate} report={report} />
    </Screen>
  );
}
