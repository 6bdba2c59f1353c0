import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { Typography } from '@/components/ui/Typography';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { useManualRefresh } from '@/features/sync/hooks/useManualRefresh';
import { useSyncState } from '@/runtime/useSyncState';

import { SourceCreditCard } from './SourceCreditCard';

/** The credits that the cached catalog version carries. */
export function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  const credits = useSyncState((state) => state.version?.credits) ?? [];
  const { isRefreshing, onRefresh } = useManualRefresh();
  return (
    <Screen
      header={<StackHeader title={t('settings.credits.title')} />}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
    >
      <SyncStatus />
      {credits.length > 0 ? (
        <>
          <Typography tone="secondary">{t('settings.credits.introduction')}</Typography>
          {credits.map((credit) => (
            <SourceCreditCard key={credit.name} credit={credit} />
          ))}
        </>
      ) : (
        <EmptyState
          title={t('settings.credits.emptyTitle')}
          message={t('settings.credits.emptyMessage')}
          action={{ label: t('settings.credits.refresh'), onPress: onRefresh }}
        />
      )}
    </Screen>
  );
}
