import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import { MinifigIllustration } from '@/components/artwork/MinifigIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { listSales } from '@/domain/collection/holdingFilter';
import { CollectionSkeleton } from '@/features/catalog/components/CollectionSkeleton';
import { AllSoldState } from '@/features/portfolio/components/AllSoldState';
import { usePortfolio } from '@/features/portfolio/hooks/usePortfolio';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useSetting } from '@/runtime/useSetting';

import type { MinifigListState } from '../hooks/useMinifigList';

type Props = { list: MinifigListState; onCloseSearch: () => void; onShowSales: () => void };

/** The loading, error and empty states of the list. */
export function MinifigListPlaceholder({ list, onCloseSearch, onShowSales }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { data: ownedMinifigs, isError, refetch } = list.minifigsQuery;
  const layout = useSetting('collectionLayout');
  const sales = listSales(usePortfolio().data?.holdings ?? [], 'minifig');
  const searchAction = {
    label: t('collection.empty.minifig.search'),
    icon: Search,
    onPress: () => router.push('/search?kind=minifig'),
  };

  function clearSearchAndFilter(): void {
    onCloseSearch();
    list.clearFilter();
  }

  if (isError) return <ErrorState onRetry={refetch} />;
  if (!ownedMinifigs) return <CollectionSkeleton layout={layout} />;
  if (ownedMinifigs.length > 0) {
    return (
      <EmptyState
        title={t('collection.noResults.title')}
        message={t('collection.noResults.message')}
        artwork={<BrickIllustration scene="scattered" />}
        action={{ label: t('collection.noResults.action'), onPress: clearSearchAndFilter }}
      />
    );
  }
  if (sales.length > 0) {
    return (
      <AllSoldState
        kind="minifig"
        sales={sales}
        onShowSales={onShowSales}
        secondaryAction={searchAction}
      />
    );
  }
  return (
    <EmptyState
      title={t('minifigs.empty.title')}
      message={t('minifigs.empty.message')}
      artwork={<MinifigIllustration />}
      action={searchAction}
      secondaryAction={{ label: t('minifigs.empty.scan'), onPress: () => router.push('/scan') }}
    />
  );
}
