import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MinifigIllustration } from '@/components/artwork/MinifigIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { CatalogReadFallback } from '@/features/completion/components/CatalogReadFallback';
import { ChecklistSkeleton } from '@/features/completion/components/ChecklistSkeleton';
import { useChecklist } from '@/features/completion/hooks/useChecklist';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { SeriesChecklist } from './SeriesChecklist';
import { useSeriesName } from '../hooks/useSeriesName';

export function SeriesScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { seriesNumber } = useLocalSearchParams<{ seriesNumber: string }>();
  const name = useSeriesName(seriesNumber);
  const read = useChecklist('series', seriesNumber);
  const header = <StackHeader title={name ?? t('completion.series.title')} />;
  if (read.data?.length) return <SeriesChecklist header={header} entries={read.data} />;

  const emptyReason = name === null ? 'unknown' : 'unannounced';
  return (
    <Screen header={header}>
      {read.data ? (
        <EmptyState
          artwork={<MinifigIllustration />}
          title={t(`series.${emptyReason}.title`)}
          message={t(`series.${emptyReason}.message`)}
          action={{ label: t('series.seeAll'), onPress: () => router.replace('/series') }}
        />
      ) : (
        <CatalogReadFallback read={read} skeleton={<ChecklistSkeleton headlineHeight={72} />} />
      )}
    </Screen>
  );
}
