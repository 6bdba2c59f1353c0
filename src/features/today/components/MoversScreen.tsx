import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { usePortfolio } from '@/features/portfolio/hooks/usePortfolio';

import { MoverList } from './MoverList';

export function MoversScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: portfolio, isError, refetch } = usePortfolio();
  const placeholder = isError ? <ErrorState onRetry={refetch} /> : <ListSkeleton />;

  return (
    <Screen scrollable={!portfolio} header={<StackHeader title={t('today.movers.allTitle')} />}>
      {portfolio ? <MoverList portfolio={portfolio} /> : placeholder}
    </Screen>
  );
}
