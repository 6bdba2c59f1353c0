import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { BadgedIllustration } from '@/components/ui/BadgedIllustration';
import { Button } from '@/components/ui/Button';
import { CardSkeleton } from '@/components/ui/CardSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showToast } from '@/components/ui/Toast';
import { useCommand } from '@/features/forms/hooks/useCommand';
import { usePortfolio } from '@/features/portfolio/hooks/usePortfolio';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { saveSettings } from '@/runtime/saveSettings';
import { useSetting } from '@/runtime/useSetting';

import { BadgeGrid } from './BadgeGrid';
import { CollectionCard } from './CollectionCard';
import { StreakCard } from './StreakCard';
import { useAchievements } from '../hooks/useAchievements';
import { shareCollectionCard } from '../services/shareCollectionCard';

export function AchievementsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const achievements = useAchievements();
  const portfolio = usePortfolio();
  const cardRef = useRef<View>(null);
  const settingsCommand = useCommand(saveSettings);
  // A share that starts before the setting is stored must not capture the value.
  const isValueHidden = useSetting('isCardValueHidden') || settingsCommand.isPending;
  const shareCommand = useCommand(shareCollectionCard, {
    onError: () => showToast({ message: t('achievements.card.shareFailed') }),
  });
  const header = <StackHeader title={t('achievements.title')} />;

  if (!achievements.data || !portfolio.data) {
    const failedQuery = [achievements, portfolio].find(({ isError }) => isError);
    return (
      <Screen header={header}>
        {failedQuery ? (
          <ErrorState onRetry={failedQuery.refetch} />
        ) : (
          <>
            <CardSkeleton height={390} />
            <CardSkeleton height={124} />
            <CardSkeleton height={230} />
          </>
        )}
      </Screen>
    );
  }

  const hasSets = portfolio.data.totals.setCount > 0;
  const shareButton = (
    <Button
      label={t('achievements.card.share')}
      icon={Share}
      loading={shareCommand.isPending}
      onPress={() => cardRef.current && shareCommand.run(cardRef.current)}
    />
  );

  return (
    <Screen header={header} footer={hasSets && shareButton}>
      {hasSets ? (
        <>
          <SyncStatus />
          <CollectionCard ref={cardRef} portfolio={portfolio.data} isValueHidden={isValueHidden} />
          <RowGroup>
            <SwitchRow
              icon={EyeOff}
              title={t('achievements.card.hideValue')}
              value={isValueHidden}
              onValueChange={(isCardValueHidden) => settingsCommand.run({ isCardValueHidden })}
            />
          </RowGroup>
        </>
      ) : (
        <EmptyState
          artwork={<BadgedIllustration icon={Share} />}
          title={t('achievements.card.emptyTitle')}
          message={t('achievements.card.emptyMessage')}
          action={{
            label: t('achievements.card.emptyAction'),
            icon: Search,
            onPress: () => router.push('/search'),
          }}
        />
      )}
      <StreakCard streak={achievements.data.streak} />
      <BadgeGrid badges={achievements.data.badges} />
    </Screen>
  );
}
