import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title="" />}>
      <EmptyState
        artwork={<BrickIllustration scene="scattered" />}
        title={t('navigation.notFoundTitle')}
        message={t('navigation.notFoundMessage')}
        action={{ label: t('navigation.goToToday'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
