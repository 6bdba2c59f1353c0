import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';

type Props = { search: UseQueryResult; query: string };

/** Says why a catalog search has no rows. */
export function SearchPlaceholder({ search, query }: Props): ReactElement {
  const { t } = useTranslation();
  if (search.isError) return <ErrorState onRetry={search.refetch} />;
  if (search.isPending) return <ListSkeleton />;
  return (
    <EmptyState
      artwork={<BrickIllustration scene="scattered" />}
      title={t('catalog.search.noResultsTitle')}
      message={t('catalog.search.noResults', { query: query.trim() })}
    />
  );
}
