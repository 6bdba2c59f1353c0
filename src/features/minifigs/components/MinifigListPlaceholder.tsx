import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import { MinifigIllustration } from '@/components/artwork/MinifigIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import type { MinifigListState } from '../hooks/useMinifigList';

/** Says why the list has no rows, and what to do next. */
export function MinifigListPlaceholder({ list }: { list: MinifigListState }): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { data: ownedMinifigs, isError, refetch } = list.minifigsQuery;
  if (isError) return <ErrorState onRetry={refetch} />;
  if (!ownedMinifigs) return <ListSkeleton />;
  if (ownedMinifigs.length > 0) {
    return (
      <EmptyState
        title={t('collection.noResults.title')}
        message={t('minifigs.noResults')}
        artwork={<BrickIllustration scene="scattered" />}
        action={{ label: t('collection.noResults.action'), onPress: list.clearSearchAndFilter }}
      />
    );
  }
  return (
    <EmptyState
      title={t('minifigs.empty.title')}
      message={t('minifigs.empty.message')}
      artwork={<MinifigIllustration />}
      action={{
        label: t('minifigs.empty.search'),
        icon: Search,
        onPress: () => router.push('/search?kind=minifig'),
      }}
      secondaryAction={{ label: t('minifigs.empty.scan'), onPress: () => router.push('/scan') }}
    />
  );
}
