import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import { CardSkeleton } from '@/components/ui/CardSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

type Props = {
  title: string;
  /** The read that has no data: it is loading, has failed, or found null. */
  query: Pick<UseQueryResult, 'data' | 'isError'> & { refetch: () => unknown };
  /** Selects the message for a null result. */
  subject?: 'catalog' | 'record';
};

/** Renders instead of a modal form while `query` has no data. */
export function FormFallback({ title, query, subject = 'record' }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();

  function renderContent(): ReactElement {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (query.data === undefined) return <CardSkeleton />;
    return (
      <EmptyState
        title={t(`forms.missing.${subject}Title`)}
        message={t(`forms.missing.${subject}Message`)}
        artwork={<BrickIllustration scene="scattered" />}
        action={{ label: t('common.back'), onPress: router.back }}
      />
    );
  }

  return <Screen header={<StackHeader title={title} isModal />}>{renderContent()}</Screen>;
}
