import HandCoins from 'lucide-react-native/icons/hand-coins';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import { BadgedIllustration } from '@/components/ui/BadgedIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import type { PortfolioQuery } from '@/features/portfolio/hooks/usePortfolio';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import type { HoldingListState } from '../hooks/useHoldingList';

type Props = { portfolioQuery: PortfolioQuery; list: HoldingListState };

/** Says why the list has no rows, and what to do next. */
export function HoldingListPlaceholder({ portfolioQuery, list }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { filter, setFilter, setQuery } = list;

  function clearSearchAndCondition(): void {
    setQuery('');
    setFilter({ ...filter, condition: null });
  }

  if (portfolioQuery.isError) return <ErrorState onRetry={portfolioQuery.refetch} />;
  if (!portfolioQuery.data) return <ListSkeleton />;
  if (list.isNarrowed) {
    return (
      <EmptyState
        title={t('collection.noResults.title')}
        message={t('collection.noResults.message')}
        artwork={<BrickIllustration scene="scattered" />}
        action={{ label: t('collection.noResults.action'), onPress: clearSearchAndCondition }}
      />
    );
  }
  if (filter.saleStatus === 'sold') {
    return (
      <EmptyState
        artwork={<BadgedIllustration icon={HandCoins} />}
        title={t('collection.noSales.title')}
        message={t('collection.noSales.message')}
        action={{
          label: t('collection.noSales.action'),
          onPress: () => setFilter({ ...filter, saleStatus: 'unsold' }),
        }}
      />
    );
  }
  return (
    <EmptyState
      title={t('collection.empty.title')}
      message={t('collection.empty.message')}
      action={{
        label: t('collection.empty.search'),
        icon: Search,
        onPress: () => router.navigate('/search?kind=set'),
      }}
      secondaryAction={{
        label: t('collection.empty.import'),
        onPress: () => router.navigate('/import'),
      }}
    />
  );
}
