import HandCoins from 'lucide-react-native/icons/hand-coins';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import { BadgedIllustration } from '@/components/ui/BadgedIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { listSales, NO_CAVEAT } from '@/domain/collection/holdingFilter';
import { CollectionSkeleton } from '@/features/catalog/components/CollectionSkeleton';
import { AllSoldState } from '@/features/portfolio/components/AllSoldState';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useSetting } from '@/runtime/useSetting';

import type { HoldingListState } from '../hooks/useHoldingList';

type Props = { list: HoldingListState; onCloseSearch: () => void };

/** The loading, error and empty states of the list. */
export function HoldingListPlaceholder({ list, onCloseSearch }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const layout = useSetting('collectionLayout');
  const { portfolioQuery, updateFilter } = list;
  const { kind, saleStatus } = list.filter;

  function clearSearchAndFilter(): void {
    onCloseSearch();
    updateFilter({ ...NO_CAVEAT, facets: {} });
  }

  if (portfolioQuery.isError) return <ErrorState onRetry={portfolioQuery.refetch} />;
  if (!portfolioQuery.data) return <CollectionSkeleton layout={layout} />;
  if (list.isNarrowed) {
    return (
      <EmptyState
        title={t('collection.noResults.title')}
        message={t('collection.noResults.message')}
        artwork={<BrickIllustration scene="scattered" />}
        action={{ label: t('collection.noResults.action'), onPress: clearSearchAndFilter }}
      />
    );
  }
  if (saleStatus === 'sold') {
    return (
      <EmptyState
        artwork={<BadgedIllustration icon={HandCoins} />}
        title={t('collection.noSales.title')}
        message={t('collection.noSales.message')}
        action={{
          label: t('collection.noSales.action'),
          onPress: () => updateFilter({ saleStatus: 'unsold' }),
        }}
      />
    );
  }

  const sales = listSales(list.holdings, kind);
  const searchAction = {
    label: t(`collection.empty.${kind}.search`),
    icon: Search,
    onPress: () => router.navigate({ pathname: '/search', params: { kind } }),
  };
  if (sales.length > 0) {
    return (
      <AllSoldState
        kind={kind}
        sales={sales}
        onShowSales={() => updateFilter({ saleStatus: 'sold' })}
        secondaryAction={searchAction}
      />
    );
  }
  return (
    <EmptyState
      title={t(`collection.empty.${kind}.title`)}
      message={t(`collection.empty.${kind}.message`)}
      action={searchAction}
      secondaryAction={{
        label: t('collection.empty.import'),
        onPress: () => router.navigate('/import'),
      }}
    />
  );
}
