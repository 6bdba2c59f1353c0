import type { ReactElement } from 'react';

import { CardSkeleton } from '@/components/ui/CardSkeleton';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { ValueCardSkeleton } from '@/components/ui/ValueCardSkeleton';
import type { PortfolioQuery } from '@/features/portfolio/hooks/usePortfolio';

type Props = {
  title: string;
  query: PortfolioQuery;
  /** The empty state, shown once `query` has loaded. */
  children: ReactElement;
};

/** A report screen in its loading, error or empty state. */
export function ReportPlaceholder({ title, query, children }: Props): ReactElement {
  function renderContent(): ReactElement {
    if (query.data) return children;
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    return (
      <>
        <ValueCardSkeleton />
        <CardSkeleton height={220} />
      </>
    );
  }

  return <Screen header={<StackHeader title={title} />}>{renderContent()}</Screen>;
}
