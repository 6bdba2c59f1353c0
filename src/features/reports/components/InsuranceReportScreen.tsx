import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgedIllustration } from '@/components/ui/BadgedIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePortfolio } from '@/features/portfolio/hooks/usePortfolio';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { InsuranceForm } from './InsuranceForm';
import { ReportPlaceholder } from './ReportPlaceholder';

export function InsuranceReportScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const portfolioQuery = usePortfolio();
  const holdings = portfolioQuery.data?.unsoldHoldings ?? [];

  if (holdings.length > 0) return <InsuranceForm unsoldHoldings={holdings} />;
  return (
    <ReportPlaceholder title={t('reports.insurance.title')} query={portfolioQuery}>
      <EmptyState
        artwork={<BadgedIllustration icon={ShieldCheck} />}
        title={t('reports.insurance.empty.title')}
        message={t('reports.insurance.empty.message')}
        action={{
          label: t('reports.insurance.empty.action'),
          icon: Search,
          onPress: () => router.push('/search'),
        }}
      />
    </ReportPlaceholder>
  );
}
